import {execFileSync} from 'node:child_process';

import {calculateSiteFigures} from 'domain/reports/siteFigures';
import {listDates} from 'domain/time';
import {getReportCollection, getReportRef} from 'functions/src/reports/collections';

import {buildTestAsset, buildTestSite} from './sites';

export const MAY = {firstDate: '2026-05-01', lastDate: '2026-05-31'};
export const APRIL = {firstDate: '2026-04-01', lastDate: '2026-04-30'};
export const MAY_PERIOD = {periodStart: MAY.firstDate, periodEnd: MAY.lastDate};
export const REPORT_TIME = Date.parse('2026-06-16T11:00:00Z');
export const TARIFFS = [{effectiveFrom: '2020-01-01', importPricePerKwh: 0.3, exportPricePerKwh: 0.1}];

/** Returns fully covered days that have `totals`, which may be a function of the day's index. */
export function listDays({firstDate, lastDate}, totals) {
  return listDates(firstDate, lastDate).map((date, index) => ({
    date,
    coveredHours: 24,
    ...(typeof totals === 'function' ? totals(index) : totals),
  }));
}

/** Returns the figures, by default for May, of a priced site in Berlin with one 10 kW solar asset. */
export function buildSiteFigures({site = {}, dates = MAY, now = REPORT_TIME, ...records} = {}) {
  const pricedSite = buildTestSite({currency: 'EUR', tariffs: TARIFFS, co2KgPerKwh: 0.4, ...site});
  const defaults = {site: pricedSite, assets: [buildTestAsset()], days: [], alerts: [], visits: []};
  return calculateSiteFigures({...defaults, ...records}, dates, now);
}

/** Needs `pdftotext` from poppler-utils. Runs of white space become one space. */
export function extractPdfText(bytes: Uint8Array) {
  return execFileSync('pdftotext', ['-raw', '-', '-'], {input: bytes}).toString().replace(/\s+/g, ' ');
}

export async function listReports({context, orgId}) {
  const {docs} = await getReportCollection(context.firestore, orgId).orderBy('createdAt').get();
  return docs.map(report => report.data());
}

export async function getReport({context, orgId}, reportId) {
  return (await getReportRef(context.firestore, {orgId, reportId}).get()).data();
}

/** Runs a command that queues a report on a monitored site, then its job, and returns the report with its text. */
export async function generateReport(site, input = {}, command = 'createReport') {
  const {reportId} = await site.run(command, {siteId: site.address.siteId, ...MAY_PERIOD, ...input});
  await site.runDueTasks();
  const report = await getReport(site, reportId);
  const bytes = report.fileKey && (await site.context.mediaStore.read(report.fileKey));
  return {...report, bytes, text: bytes && extractPdfText(bytes)};
}

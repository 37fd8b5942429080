import {getEnergyKwh, getPerformanceRatio} from 'domain/reports/periodFigures';
import {getReportDates} from 'domain/reports/periods';
import {PortfolioAccumulator} from 'domain/reports/portfolioAccumulator';
import type {SiteFigures, SummaryFigures} from 'domain/reports/siteFigures';
import type {Report, ReportHeadline} from 'domain/reports/types';
import {getOrganisationRef, getSiteCollection} from 'functions/src/collections';
import type {ServerContext} from 'functions/src/context';

import {mapInBatches} from './mapInBatches';
import type {RenderedPdf} from './pdf/document';
import {renderPortfolioReport, renderSiteReport, type ReportOrigin} from './pdf/performanceReports';
import {renderServiceRecord} from './pdf/serviceRecord';
import {readAssetFigures, readSiteFigures} from './readFigures';
import {readServiceHistory} from './readServiceHistory';

export interface ReportContent {
  headline: ReportHeadline | null;
  /** The sites whose later readings put the report out of date. */
  sites: SiteFigures[];
  render(): Promise<RenderedPdf>;
}

function toHeadline({profile, period: {totals, coverageRatio}}: SummaryFigures): ReportHeadline {
  return {
    profile,
    energyKwh: getEnergyKwh(profile, totals),
    performanceRatio: getPerformanceRatio(totals),
    coverageRatio,
  };
}

/** Reads what a report holds. Returns null when its site or asset has been deleted. */
export async function composeReport(
  context: ServerContext,
  report: Report,
  onProgress: (doneRatio: number) => Promise<unknown>,
): Promise<ReportContent | null> {
  const {firestore, clock} = context;
  const {orgId, siteId, assetId} = report;
  const dates = getReportDates(report);
  const organisation = await getOrganisationRef(firestore, orgId).get();
  const origin: ReportOrigin = {organisationName: organisation.get('name'), createdAt: clock.now()};

  if (siteId === null) {
    const {docs} = await getSiteCollection(firestore, orgId).select().get();
    const accumulator = new PortfolioAccumulator(dates);
    const addSite = async ({id}: {id: string}): Promise<void> => {
      const stored = await readSiteFigures(context, {orgId, siteId: id}, dates);
      if (stored !== null) {
        accumulator.addSite(stored.figures);
      }
    };
    await mapInBatches(docs, addSite, onProgress);
    const [portfolio, sites] = [accumulator.calculateFigures(), accumulator.listSites()];
    return {
      headline: toHeadline(portfolio),
      sites,
      render: () => renderPortfolioReport(origin, portfolio, sites),
    };
  }
  if (assetId !== null) {
    const history = await readServiceHistory(context, {orgId, siteId}, assetId, onProgress);
    return history && {headline: null, sites: [], render: () => renderServiceRecord(origin, history)};
  }
  const site = await readSiteFigures(context, {orgId, siteId}, dates);
  if (site === null) {
    return null;
  }
  const {figures} = site;
  const assets = await readAssetFigures(context, figures, site.assets, onProgress);
  return {
    headline: toHeadline(figures),
    sites: [figures],
    render: () => renderSiteReport(origin, figures, assets),
  };
}

import {getEnergyKwh, getPerformanceRatio} from 'domain/reports/periodFigures';
import {getReportDates} from 'domain/reports/periods';
import type {SiteFigures, SummaryFigures} from 'domain/reports/siteFigures';
import type {Report, ReportHeadline} from 'domain/reports/types';
import {getOrganisationRef} from 'functions/src/collections';
import type {ServerContext} from 'functions/src/context';

import type {RenderedPdf} from './pdf/document';
import {renderPortfolioReport, renderSiteReport, type ReportOrigin} from './pdf/performanceReports';
import {renderServiceRecord} from './pdf/serviceRecord';
import {readAssetFigures, readPortfolioFigures, readSiteFigures} from './readFigures';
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
    const accumulator = await readPortfolioFigures(context, orgId, dates, onProgress);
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

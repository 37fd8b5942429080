import {describeAlertSubject} from 'domain/alerts/wording';
import {ASSET_TYPES, isGeneratorType} from 'domain/assets/types';
import {ASSET_TYPE_LABELS} from 'domain/format/labels';
import {formatCount} from 'domain/format/numbers';
import {formatPower} from 'domain/format/units';
import type {AssetFigures} from 'domain/reports/assetFigures';
import {REPORT_KIND_LABELS} from 'domain/reports/labels';
import {countDays, formatPeriod} from 'domain/reports/periods';
import {summariseInSentences, type LossSource} from 'domain/reports/sentences';
import type {SiteFigures, SummaryFigures} from 'domain/reports/siteFigures';

import {renderDocument, type DocumentHeading, type RenderedPdf} from './document';
import {addAlerts} from './sections/alerts';
import {addAssets} from './sections/assets';
import {addDailyEnergy} from './sections/dailyEnergy';
import {addDefinitions} from './sections/definitions';
import {addDegradation} from './sections/degradation';
import {addEnergyBalance} from './sections/energyBalance';
import {addLosses} from './sections/losses';
import {addSites} from './sections/sites';
import {addSummary} from './sections/summary';
import {addVisits} from './sections/visits';

const MAX_ALERT_ROW_COUNT = 60;
const UTC_OFFSETS = [{from: 0, offsetMin: 0}];

export type ReportOrigin = Pick<DocumentHeading, 'organisationName' | 'createdAt'>;

function joinDetails(
  {capacityKw, period, isFinished}: SummaryFigures,
  subject: string,
  zone: string,
): string {
  const length = `${formatCount(countDays(period.dates), 'day')}${isFinished ? '' : ', the last not yet over'}`;
  return [subject, capacityKw !== null && `${formatPower(capacityKw)} installed`, length, zone]
    .filter(Boolean)
    .join('  ·  ');
}

export function renderSiteReport(
  origin: ReportOrigin,
  figures: SiteFigures,
  assets: readonly AssetFigures[],
): Promise<RenderedPdf> {
  const {site} = figures;
  const types = ASSET_TYPES.filter(
    type => type !== 'component' && type !== 'meter' && assets.some(({asset}) => asset.type === type),
  );
  const lossSources: LossSource[] = assets
    .filter(({asset}) => isGeneratorType(asset.type))
    .map(({asset, totals}) => ({name: asset.name, totals}));
  const heading = {
    ...origin,
    kindLabel: REPORT_KIND_LABELS.site,
    title: site.name,
    period: formatPeriod(figures.period.dates),
    details: joinDetails(
      figures,
      types.map(type => ASSET_TYPE_LABELS[type]).join(', '),
      `${site.timezone.replaceAll('_', ' ')} time`,
    ),
    utcOffsets: site.utcOffsets,
  };
  return renderDocument(heading, flow => {
    addSummary(flow, figures, summariseInSentences(figures, 'site', lossSources));
    addDailyEnergy(flow, figures);
    addEnergyBalance(flow, figures, assets);
    addAssets(flow, assets);
    addLosses(flow, figures, 'Asset', lossSources);
    addAlerts(flow, figures.alerts, {
      maxRowCount: MAX_ALERT_ROW_COUNT,
      getUtcOffsets: () => site.utcOffsets,
      getNote: ({alert}) => alert.assetName ?? '',
    });
    addVisits(flow, figures.visits, {showsSite: false});
    addDegradation(flow, assets);
    addDefinitions(flow, figures.profile);
  });
}

export function renderPortfolioReport(
  origin: ReportOrigin,
  portfolio: SummaryFigures,
  sites: readonly SiteFigures[],
): Promise<RenderedPdf> {
  const offsetsBySiteId = new Map(sites.map(({site}) => [site.id, site.utcOffsets]));
  const lossSources = sites.map(({site, period}) => ({name: site.name, totals: period.totals}));
  const heading = {
    ...origin,
    kindLabel: REPORT_KIND_LABELS.portfolio,
    title: 'All sites',
    period: formatPeriod(portfolio.period.dates),
    details: joinDetails(portfolio, formatCount(sites.length, 'site'), 'each site’s local time'),
    utcOffsets: sites[0]?.site.utcOffsets ?? UTC_OFFSETS,
  };
  return renderDocument(heading, flow => {
    addSummary(flow, portfolio, summariseInSentences(portfolio, 'portfolio', lossSources));
    addSites(flow, portfolio, sites);
    addDailyEnergy(flow, portfolio);
    addLosses(flow, portfolio, 'Site', lossSources);
    addAlerts(flow, portfolio.alerts, {
      maxRowCount: MAX_ALERT_ROW_COUNT,
      getUtcOffsets: siteId => offsetsBySiteId.get(siteId) ?? UTC_OFFSETS,
      getNote: ({alert}) => describeAlertSubject(alert),
    });
    addVisits(flow, portfolio.visits, {showsSite: true});
    addDefinitions(flow, portfolio.profile);
  });
}

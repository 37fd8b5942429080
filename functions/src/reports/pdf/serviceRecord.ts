import type {Asset} from 'domain/assets/types';
import {formatDate, formatDateTime} from 'domain/format/dates';
import {ASSET_TYPE_LABELS} from 'domain/format/labels';
import {formatSetting, MISSING_VALUE} from 'domain/format/numbers';
import {REPORT_KIND_LABELS} from 'domain/reports/labels';
import type {AlertResponse} from 'domain/reports/responseTimes';
import type {Site} from 'domain/sites/types';
import type {EpochMs} from 'domain/time';

import {renderDocument, type RenderedPdf} from './document';
import type {PageFlow} from './pageFlow';
import type {ReportOrigin} from './performanceReports';
import {addAlerts, toTimeCell} from './sections/alerts';
import {addServiceVisits, type ServiceVisit} from './sections/serviceVisits';
import {COLORS, CONTENT_WIDTH, PAGE, TEXT} from './style';
import {addTable, type Column} from './table';
import {drawText, measureHeight} from './text';

const MAX_ALERT_ROW_COUNT = 500;
const FACT_COLUMN_COUNT = 3;
const PANEL_PADDING = 14;

export interface IdentityChange {
  changedAt: EpochMs;
  authorName: string;
  field: 'serial' | 'firmware';
  before: string;
  after: string;
}

/** The lists are ascending in time. */
export interface ServiceHistory {
  site: Site;
  asset: Asset;
  parentName: string | null;
  changes: IdentityChange[];
  alerts: AlertResponse[];
  visits: ServiceVisit[];
  unverifiedVisitCount: number;
}

function addIdentity(flow: PageFlow, {site, asset, parentName}: ServiceHistory): void {
  const {pdf} = flow;
  const facts = Object.entries({
    Make: asset.make,
    Model: asset.model,
    'Serial number': asset.serial,
    Type: ASSET_TYPE_LABELS[asset.type],
    Capacity: `${formatSetting(asset.capacityKw)} kW`,
    'Current firmware': asset.firmware,
    'Part of': parentName ?? site.name,
    'In Fieldwatt since': formatDate(site.utcOffsets, asset.createdAt),
    'Last reading': asset.lastSeenAt === null ? '' : formatDateTime(site.utcOffsets, asset.lastSeenAt),
  }).map(([label, value]) => ({label, value: value || MISSING_VALUE}));
  const style = {...TEXT.lead, weight: 'medium'} as const;
  const columnWidth = (CONTENT_WIDTH - PANEL_PADDING) / FACT_COLUMN_COUNT;
  const width = columnWidth - PANEL_PADDING;
  const rowHeight = 24 + Math.max(...facts.map(({value}) => measureHeight(pdf, value, style, {width})));
  const height = (facts.length / FACT_COLUMN_COUNT) * rowHeight + PANEL_PADDING;
  const top = flow.reserveBlock(height);
  pdf.roundedRect(PAGE.margin, top, CONTENT_WIDTH, height, 9).fill(COLORS.panel);
  facts.forEach(({label, value}, index) => {
    const x = PAGE.margin + PANEL_PADDING + (index % FACT_COLUMN_COUNT) * columnWidth;
    const y = top + PANEL_PADDING + Math.floor(index / FACT_COLUMN_COUNT) * rowHeight;
    drawText(pdf, label, TEXT.caption, {x, y, width});
    drawText(pdf, value, style, {x, y: y + 11, width});
  });
}

function addChanges(flow: PageFlow, {site, changes}: ServiceHistory): void {
  if (changes.length === 0) {
    flow.addSection('Firmware history', 'No change of firmware or serial number has been recorded.', 0);
    return;
  }
  const columns: Column<IdentityChange>[] = [
    {
      title: 'Recorded',
      width: 56,
      align: 'left',
      getCell: ({changedAt}) => toTimeCell(site.utcOffsets, changedAt),
    },
    {title: 'Change', getCell: ({field}) => (field === 'serial' ? 'Serial number' : 'Firmware')},
    {title: 'From', getCell: ({before}) => before || MISSING_VALUE},
    {title: 'To', getCell: ({after}) => after || MISSING_VALUE},
    {title: 'By', getCell: ({authorName}) => authorName},
  ];
  flow.addSection('Firmware history', 'Every recorded change of firmware or serial number.');
  addTable(flow, columns, changes);
}

export function renderServiceRecord(origin: ReportOrigin, history: ServiceHistory): Promise<RenderedPdf> {
  const {site, asset} = history;
  const heading = {
    ...origin,
    kindLabel: REPORT_KIND_LABELS.service_record,
    title: asset.name,
    period: `History up to ${formatDate(site.utcOffsets, origin.createdAt)}`,
    details: `${site.name}  ·  ${site.timezone.replaceAll('_', ' ')} time`,
    utcOffsets: site.utcOffsets,
  };
  return renderDocument(heading, flow => {
    addIdentity(flow, history);
    addChanges(flow, history);
    addAlerts(flow, history.alerts, {
      maxRowCount: MAX_ALERT_ROW_COUNT,
      getUtcOffsets: () => site.utcOffsets,
      getNote: ({alert}) => alert.note ?? '',
    });
    addServiceVisits(flow, history.visits, history.unverifiedVisitCount);
  });
}

import {SEVERITIES} from 'domain/alerts/types';
import {describeAlert, SEVERITY_LABELS} from 'domain/alerts/wording';
import {formatDate, formatTime} from 'domain/format/dates';
import {formatCount, formatNumber} from 'domain/format/numbers';
import {calculateMedianTimes, type AlertResponse, type ResponseTimes} from 'domain/reports/responseTimes';
import type {EpochMs, UtcOffsets} from 'domain/time';

import {formatOptionalDuration} from '../cells';
import type {PageFlow} from '../pageFlow';
import {COLORS} from '../style';
import {addTable, type Cell, type Column} from '../table';
import {addTiles, type Tile} from '../tiles';

const SEVERITY_COLORS = {info: COLORS.secondary, warning: COLORS.warningText, critical: COLORS.faultText};

export interface AlertListOptions {
  maxRowCount: number;
  getUtcOffsets(siteId: string): UtcOffsets;
  /** The line under an alert's headline. */
  getNote(response: AlertResponse): string;
}

export function toTimeCell(utcOffsets: UtcOffsets, time: EpochMs): Cell {
  return {text: formatDate(utcOffsets, time), note: formatTime(utcOffsets, time)};
}

function toResolutionCell({alert, resolveMs}: AlertResponse): Cell | string {
  if (!alert.isResolved) {
    return {text: 'Unresolved', color: COLORS.warningText};
  }
  if (alert.resolution === 'superseded') {
    return 'Replaced';
  }
  return resolveMs === null
    ? 'Withdrawn'
    : {text: formatOptionalDuration(resolveMs), note: alert.resolution === 'cleared' ? 'cleared' : undefined};
}

function listColumns({getUtcOffsets, getNote}: AlertListOptions): Column<AlertResponse>[] {
  return [
    {
      title: 'Opened',
      width: 56,
      align: 'left',
      getCell: ({alert}) => toTimeCell(getUtcOffsets(alert.siteId), alert.openedAt),
    },
    {title: 'Alert', getCell: row => ({text: describeAlert(row.alert), note: getNote(row)})},
    {
      title: 'Severity',
      width: 40,
      align: 'left',
      getCell: ({alert: {severity}}) => ({text: SEVERITY_LABELS[severity], color: SEVERITY_COLORS[severity]}),
    },
    {
      title: 'Time to\nacknowledge',
      width: 56,
      getCell: ({acknowledgeMs}) => formatOptionalDuration(acknowledgeMs),
    },
    {title: 'Time to\narrive', width: 54, getCell: ({arriveMs}) => formatOptionalDuration(arriveMs)},
    {title: 'Time to\nresolve', width: 54, getCell: toResolutionCell},
  ];
}

function listTiles(responses: readonly AlertResponse[]): Tile[] {
  const medians = calculateMedianTimes(responses);
  const buildTimeTile = (label: string, step: keyof ResponseTimes): Tile => {
    const count = responses.filter(response => response[step] !== null).length;
    return {
      label,
      value: formatOptionalDuration(medians[step]),
      note: count === 0 ? 'none recorded' : `median of ${formatCount(count, 'alert')}`,
    };
  };
  const criticalCount = responses.filter(({alert}) => alert.severity === 'critical').length;
  return [
    {label: 'Alerts', value: formatNumber(responses.length), note: `${formatNumber(criticalCount)} critical`},
    buildTimeTile('To acknowledge', 'acknowledgeMs'),
    buildTimeTile('To arrive', 'arriveMs'),
    buildTimeTile('To resolve', 'resolveMs'),
  ];
}

/** Keeps the most severe, and among those the ones that cost most energy, in their order of opening. */
function selectListed(responses: readonly AlertResponse[], maxCount: number): AlertResponse[] {
  return responses
    .toSorted(
      ({alert: a}, {alert: b}) =>
        SEVERITIES.indexOf(b.severity) - SEVERITIES.indexOf(a.severity) ||
        (b.lostEnergyKwh ?? 0) - (a.lostEnergyKwh ?? 0),
    )
    .slice(0, maxCount)
    .sort((a, b) => a.alert.openedAt - b.alert.openedAt);
}

export function addAlerts(
  flow: PageFlow,
  responses: readonly AlertResponse[],
  options: AlertListOptions,
): void {
  if (responses.length === 0) {
    flow.addSection('Alerts', 'There were no alerts.', 0);
    return;
  }
  flow.addSection('Alerts', 'Response times count from the moment an alert opened, around the clock.', 150);
  addTiles(flow, listTiles(responses));
  addTable(flow, listColumns(options), selectListed(responses, options.maxRowCount));
  if (responses.length > options.maxRowCount) {
    flow.addFootnote(
      `These are the ${options.maxRowCount} most serious of ${formatCount(responses.length, 'alert')}. The figures above cover all of them.`,
    );
  }
}

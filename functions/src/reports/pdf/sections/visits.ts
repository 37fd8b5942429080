import {formatDuration} from 'domain/format/dates';
import {formatCount, formatNumber} from 'domain/format/numbers';
import type {Visit} from 'domain/visits/types';
import {getVisitUtcOffsets} from 'domain/visits/visit';

import type {PageFlow} from '../pageFlow';
import {COLORS} from '../style';
import {addTable, type Cell, type Column} from '../table';
import {toTimeCell} from './alerts';

const MAX_LISTED_VISIT_COUNT = 100;
export const NO_SUMMARY_TEXT = 'No summary was written.';

export function describeProof({checkInMethod, verification}: Visit): string {
  if (checkInMethod === 'qr') {
    return verification?.isPositionConfirmed ? 'QR code and position' : 'QR code';
  }
  return 'position';
}

/** The check-out time of an overdue visit is a time limit, so it gives no time on site. */
export function describeTimeOnSite({state, checkInAt, checkOutAt}: Visit): string {
  if (state === 'completed' && checkOutAt !== null) {
    return `${formatDuration(checkOutAt - checkInAt)} on site`;
  }
  return state === 'active' ? 'still on site' : 'no check-out';
}

function toVerificationCell(visit: Visit): Cell {
  return visit.verification?.isVerified
    ? {text: 'Verified', note: `by ${describeProof(visit)}`, color: COLORS.accentText}
    : {text: 'Unverified', color: COLORS.warningText};
}

function listColumns(showsSite: boolean): Column<Visit>[] {
  return [
    {
      title: 'Arrived',
      width: 56,
      align: 'left',
      getCell: visit => toTimeCell(getVisitUtcOffsets(visit), visit.checkInAt),
    },
    {
      title: 'Engineer',
      width: 88,
      align: 'left',
      getCell: visit => ({text: visit.userName, note: describeTimeOnSite(visit)}),
    },
    {
      title: 'Work done',
      getCell: ({workDone, siteName, assetNames}) => ({
        text: workDone || NO_SUMMARY_TEXT,
        color: workDone ? undefined : COLORS.tertiary,
        note: [...(showsSite ? [siteName] : []), ...assetNames].join(' · '),
      }),
    },
    {title: 'Attendance', width: 92, getCell: toVerificationCell},
  ];
}

export function addVisits(flow: PageFlow, visits: readonly Visit[], {showsSite}: {showsSite: boolean}): void {
  if (visits.length === 0) {
    flow.addSection('Site visits', 'No visit was recorded in this period.', 0);
    return;
  }
  const verifiedCount = visits.filter(({verification}) => verification?.isVerified).length;
  flow.addSection(
    'Site visits',
    `${formatCount(visits.length, 'visit')}, with attendance verified for ${formatNumber(verifiedCount)}.`,
  );
  addTable(flow, listColumns(showsSite), visits.slice(-MAX_LISTED_VISIT_COUNT));
  if (visits.length > MAX_LISTED_VISIT_COUNT) {
    flow.addFootnote(`These are the last ${MAX_LISTED_VISIT_COUNT} visits of the period.`);
  }
}

import {getMonthlyReportTime, getMonthStart} from 'domain/reports/periods';
import type {ReportSchedule} from 'domain/reports/types';
import type {Site} from 'domain/sites/types';
import {getLocalDate, type EpochMs} from 'domain/time';
import type {ServerContext} from 'functions/src/context';
import type {DocumentWriter} from 'functions/src/documentWriter';

import {getReportScheduleCollection} from './collections';

/** Returns a schedule without recipients, whose first report covers the month of `now`. */
export function buildReportSchedule({id, orgId, utcOffsets}: Site, now: EpochMs): ReportSchedule {
  const monthStart = getMonthStart(getLocalDate(utcOffsets, now));
  return {
    id,
    orgId,
    memberIds: [],
    externalEmails: [],
    monthStart,
    dueAt: getMonthlyReportTime(utcOffsets, monthStart),
  };
}

export function scheduleMonthlyReports({firestore}: ServerContext, writer: DocumentWriter, site: Site): void {
  writer.set(
    getReportScheduleCollection(firestore, site.orgId).doc(site.id),
    buildReportSchedule(site, site.createdAt),
  );
}

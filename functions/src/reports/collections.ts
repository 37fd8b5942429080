import type {CollectionReference, DocumentReference, Firestore} from 'firebase-admin/firestore';

import {buildMediaKey} from 'domain/media/keys';
import type {Report, ReportSchedule} from 'domain/reports/types';
import {getOrganisationCollection} from 'functions/src/collections';

export interface ReportAddress {
  orgId: string;
  reportId: string;
}

export function getReportCollection(firestore: Firestore, orgId: string): CollectionReference<Report> {
  return getOrganisationCollection(firestore, orgId, 'reports');
}

export function getReportRef(
  firestore: Firestore,
  {orgId, reportId}: ReportAddress,
): DocumentReference<Report> {
  return getReportCollection(firestore, orgId).doc(reportId);
}

export function getReportScheduleCollection(
  firestore: Firestore,
  orgId: string,
): CollectionReference<ReportSchedule> {
  return getOrganisationCollection(firestore, orgId, 'reportSchedules');
}

export function getReportFileKey({orgId, reportId}: ReportAddress): string {
  return buildMediaKey({area: 'reports', orgId, segments: [`${reportId}.pdf`]});
}

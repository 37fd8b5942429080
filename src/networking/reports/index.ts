import {doc, limit, orderBy, query, where} from 'firebase/firestore';

import type {Report, ReportSchedule} from 'domain/reports/types';
import {observeDocument, observeQuery, type Observer} from 'src/networking/observe';
import {getOrganisationCollection, type OrganisationBackend} from 'src/networking/paths';
import type {Unsubscribe} from 'src/types/common';

export interface ReportFilter {
  siteId?: string;
  assetId?: string;
}

export function observeLatestReports(
  backend: OrganisationBackend,
  {siteId, assetId}: ReportFilter,
  maxCount: number,
  observer: Observer<Report[]>,
): Unsubscribe {
  const filters = assetId ? [where('assetId', '==', assetId)] : siteId ? [where('siteId', '==', siteId)] : [];
  const reports = getOrganisationCollection(backend, 'reports');
  return observeQuery(query(reports, ...filters, orderBy('createdAt', 'desc'), limit(maxCount)), observer);
}

export function observeReport(
  backend: OrganisationBackend,
  reportId: string,
  observer: Observer<Report | null>,
): Unsubscribe {
  return observeDocument(doc(getOrganisationCollection(backend, 'reports'), reportId), observer);
}

export function observeReportSchedule(
  backend: OrganisationBackend,
  siteId: string,
  observer: Observer<ReportSchedule | null>,
): Unsubscribe {
  return observeDocument(doc(getOrganisationCollection(backend, 'reportSchedules'), siteId), observer);
}

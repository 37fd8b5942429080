import type {Report, ReportSubject} from './types';

export const QUEUED_FIELDS = {state: 'queued', stage: 'waiting', progressRatio: 0} as const;

export function buildReport(
  identity: Pick<Report, 'id' | 'orgId' | 'isAutomatic' | 'createdAt'>,
  subject: ReportSubject,
): Report {
  return {
    ...identity,
    ...subject,
    ...QUEUED_FIELDS,
    isMailPending: identity.isAutomatic,
    fileKey: null,
    pageCount: null,
    headline: null,
    readyAt: null,
    isOutdated: false,
  };
}

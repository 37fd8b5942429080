import type {EpochMs, IsoDate} from 'domain/time';

export type ReportKind = 'site' | 'portfolio' | 'service_record';
export type ReportState = 'queued' | 'ready' | 'failed';
export type ReportStage = 'waiting' | 'reading' | 'drawing' | 'saving';

/** Which energy leads a report: generated, consumed or discharged. */
export type EnergyProfile = 'generation' | 'consumption' | 'storage';

/** What the list shows of a performance report. */
export interface ReportHeadline {
  profile: EnergyProfile;
  energyKwh: number | null;
  /** Actual over expected energy. */
  performanceRatio: number | null;
  coverageRatio: number;
}

export interface ReportSubject {
  kind: ReportKind;
  /** Null for a portfolio report. */
  siteId: string | null;
  /** Null except for a service record. */
  assetId: string | null;
  /** The name of the site, the organisation or the asset. */
  subjectName: string;
  /** Local dates; both are included. */
  periodStart: IsoDate;
  periodEnd: IsoDate;
}

/** `organisations/{orgId}/reports/{reportId}` */
export interface Report extends ReportSubject {
  id: string;
  orgId: string;
  isAutomatic: boolean;
  /** True for a monthly report until it is first ready, so that an update is not e-mailed again. */
  isMailPending: boolean;
  state: ReportState;
  stage: ReportStage;
  /** From 0 to 1. */
  progressRatio: number;
  /** Null until the report is first ready, as are the three fields below. */
  fileKey: string | null;
  pageCount: number | null;
  headline: ReportHeadline | null;
  readyAt: EpochMs | null;
  /** The period's energy or coverage has changed since `readyAt`. */
  isOutdated: boolean;
  createdAt: EpochMs;
}

export interface ReportRecipients {
  /** User ids. One who has left the organisation is skipped. */
  memberIds: string[];
  externalEmails: string[];
}

/** `organisations/{orgId}/reportSchedules/{siteId}`: a site's next monthly report, and who receives it. */
export interface ReportSchedule extends ReportRecipients {
  id: string;
  orgId: string;
  /** The first date of the month that is reported next. */
  monthStart: IsoDate;
  dueAt: EpochMs;
}

import type {EpochMs} from 'domain/time';

export const MAX_REJECTION_COUNT = 20;
/** Matches a subject that is a position in a request. */
export const POSITION_PATTERN = /^(Line|Frame|Input|Reading) \d+$/;
const MAX_SUBJECT_LENGTH = 160;

/** The readings that one key sent and that were refused for one cause. */
export interface Rejection {
  keyId: string;
  /** A channel's name, a data source ID, or a part of the request such as "Line 3". */
  subject: string;
  /** The channel whose mapping produced the readings, if any. */
  channelId: string | null;
  /** That of the latest reading. */
  reason: string;
  count: number;
  lastAt: EpochMs;
}

export type RejectionCause = Pick<Rejection, 'subject' | 'reason'> & Partial<Pick<Rejection, 'channelId'>>;

export function createRejection(
  {subject, reason, channelId = null}: RejectionCause,
  keyId: string,
  now: EpochMs,
): Rejection {
  return {keyId, subject: subject.slice(0, MAX_SUBJECT_LENGTH), channelId, reason, count: 1, lastAt: now};
}

/** Rejections that differ only in a value or a position have the same cause. */
export function getCauseKey({keyId, subject, reason}: Rejection): string {
  const subjectKey = subject.replace(POSITION_PATTERN, '$1');
  return `${keyId}\n${subjectKey}\n${reason.replace(/-?\d[\d.e+-]*/g, '')}`;
}

/** Adds up the rejections of each cause, and returns the most recent causes first. */
export function mergeRejections(known: readonly Rejection[], added: readonly Rejection[]): Rejection[] {
  const rejectionsByCause = new Map<string, Rejection>();
  for (const rejection of [...known, ...added]) {
    const causeKey = getCauseKey(rejection);
    const previous = rejectionsByCause.get(causeKey) ?? {...rejection, count: 0};
    const latest = rejection.lastAt > previous.lastAt ? rejection : previous;
    rejectionsByCause.set(causeKey, {...latest, count: previous.count + rejection.count});
  }
  return [...rejectionsByCause.values()].sort((a, b) => b.lastAt - a.lastAt).slice(0, MAX_REJECTION_COUNT);
}

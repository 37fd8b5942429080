import {METRIC_LABELS, toMetricQuantity} from 'domain/format/labels';
import {formatCount, formatQuantity} from 'domain/format/numbers';
import {getCauseKey, POSITION_PATTERN, type Rejection} from 'domain/ingest/rejections';
import type {IngestKey} from 'domain/ingest/types';
import {METRICS} from 'domain/readings/metrics';
import {DAY_MS, HOUR_MS, type EpochMs, type UtcOffsets} from 'domain/time';
import {formatAge} from 'src/utils/freshness';

const MAX_SHOWN_AGE_MS = 7 * DAY_MS;
const MAX_ONGOING_AGE_MS = HOUR_MS;

export interface RejectionRow extends Pick<Rejection, 'subject' | 'reason' | 'channelId'> {
  id: string;
  context: string;
  isOngoing: boolean;
}

/** A reason is written for whoever programs a logger. A manager reads "Power of 4,200 kW" for "power_kw 4200". */
function describeReason({reason, channelId}: Rejection): string {
  const [, metricName, valueText, rest] = /^(\w+) (-?\d\S*) (.*)$/.exec(reason) ?? [];
  const metric = METRICS.find(name => name === metricName);
  if (metric === undefined) {
    return reason;
  }
  const quantity = formatQuantity(toMetricQuantity(metric, Number(valueText)));
  const finding =
    channelId === null
      ? rest
      : `${rest.split('. ')[0].replace(/\.$/, '')}. Check the channel’s unit and sign.`;
  return `${METRIC_LABELS[metric].name} of ${quantity} ${finding}`;
}

export function buildRejectionRows(
  rejections: readonly Rejection[],
  keys: readonly IngestKey[],
  utcOffsets: UtcOffsets,
  now: EpochMs,
): RejectionRow[] {
  return rejections
    .filter(({lastAt}) => now - lastAt <= MAX_SHOWN_AGE_MS)
    .map(rejection => ({
      id: getCauseKey(rejection),
      subject: rejection.subject.replace(POSITION_PATTERN, '$& of a request'),
      channelId: rejection.channelId,
      reason: describeReason(rejection),
      context: [
        keys.find(({id}) => id === rejection.keyId)?.name,
        rejection.count > 1 && formatCount(rejection.count, 'time'),
        formatAge(utcOffsets, rejection.lastAt, now),
      ]
        .filter(Boolean)
        .join(' · '),
      isOngoing: now - rejection.lastAt <= MAX_ONGOING_AGE_MS,
    }));
}

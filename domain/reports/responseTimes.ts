import type {Alert} from 'domain/alerts/alert';
import {calculateMedian} from 'domain/statistics';
import type {EpochMs} from 'domain/time';
import type {Visit} from 'domain/visits/types';

/** Each counts from the opening of the alert. Null means that the step has not happened. */
export interface ResponseTimes {
  acknowledgeMs: number | null;
  arriveMs: number | null;
  resolveMs: number | null;
}

export interface AlertResponse extends ResponseTimes {
  alert: Alert;
}

/** A visit answers an alert if it was started from it, or worked on its asset while it was unresolved. */
function isAnswer(
  {alertId, assetIds, checkInAt}: Visit,
  {id, assetId, openedAt, resolvedAt}: Alert,
): boolean {
  const isOnAsset = assetId !== null && assetIds.includes(assetId) && checkInAt < (resolvedAt ?? Infinity);
  return checkInAt >= openedAt && (alertId === id || isOnAsset);
}

/** `visits` are ascending by check-in. A withdrawn or superseded alert has no time to resolve. */
export function calculateAlertResponse(alert: Alert, visits: readonly Visit[]): AlertResponse {
  const getDelayMs = (time: EpochMs | null | undefined): number | null =>
    typeof time === 'number' ? time - alert.openedAt : null;
  return {
    alert,
    acknowledgeMs: getDelayMs(alert.events.find(({type}) => type === 'acknowledged')?.ts),
    arriveMs: getDelayMs(visits.find(visit => isAnswer(visit, alert))?.checkInAt),
    resolveMs: getDelayMs(
      alert.resolution === 'withdrawn' || alert.resolution === 'superseded' ? null : alert.resolvedAt,
    ),
  };
}

export function calculateMedianTimes(responses: readonly ResponseTimes[]): ResponseTimes {
  const findMedian = (step: keyof ResponseTimes): number | null => {
    const values = responses.flatMap(response => response[step] ?? []);
    return values.length > 0 ? calculateMedian(values) : null;
  };
  return {
    acknowledgeMs: findMedian('acknowledgeMs'),
    arriveMs: findMedian('arriveMs'),
    resolveMs: findMedian('resolveMs'),
  };
}

import {DAY_MS, MINUTE_MS} from 'domain/time';

/** A less accurate fix allows no proximity check-in, and is ignored for the geofence and the route. */
export const MAX_FIX_ACCURACY_M = 100;
export const GEOFENCE_EXIT_DELAY_MS = 5 * MINUTE_MS;
export const OVERDUE_DELAY_MS = 30 * MINUTE_MS;
export const TRACKING_TIMEOUT_MS = 10 * MINUTE_MS;

// firestore.rules repeats these three, and OVERDUE_DELAY_MS.
export const MAX_PLANNED_DURATION_MS = DAY_MS;
export const MAX_WORK_DONE_LENGTH = 20_000;
export const MAX_VISIT_ASSET_COUNT = 200;

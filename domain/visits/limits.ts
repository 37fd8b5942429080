import {DAY_MS, MINUTE_MS} from 'domain/time';

// firestore.rules repeats the limits on what the phone writes.

/** A less accurate fix allows no proximity check-in, and is ignored for the geofence and the route. */
export const MAX_FIX_ACCURACY_M = 100;
/** An older fix no longer shows where the user is. */
export const MAX_CHECK_IN_FIX_AGE_MS = MINUTE_MS;
export const GEOFENCE_EXIT_DELAY_MS = 5 * MINUTE_MS;
export const OVERDUE_DELAY_MS = 30 * MINUTE_MS;
export const TRACKING_TIMEOUT_MS = 10 * MINUTE_MS;

export const MAX_PLANNED_DURATION_MS = DAY_MS;
export const MAX_WORK_DONE_LENGTH = 20_000;
export const MAX_VISIT_ASSET_COUNT = 200;

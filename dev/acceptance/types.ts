import type {SiteLocation} from 'dev/control/types';
import type {TestLogin} from 'dev/demo/testLogins';
import type {Role} from 'domain/members/types';
import type {LocationFix} from 'domain/visits/locationFix';
import type {Visit} from 'domain/visits/types';

export const CHECK_NUMBERS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12] as const;
export type CheckNumber = (typeof CHECK_NUMBERS)[number];

export const CHECK_SITE_NAME = 'Mill Lane';
export const CHECK_ASSET_NAME = 'Main roof';
export const OTHER_SITE_NAME = 'Quarry Farm';

/** What the server has set up for an acceptance check, and what the phone needs to match it. */
export interface StartingState {
  logins: Record<Role, TestLogin>;
  /** The phone stands at the first. */
  sites: SiteLocation[];
  /** The engineer's visit in progress. `fix` is null for a visit without location. */
  checkIn: {visit: Visit; fix: LocationFix | null} | null;
}

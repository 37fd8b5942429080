import type {LocationFix} from 'domain/visits/locationFix';
import type {Unsubscribe} from 'src/types/common';

export interface LocationService {
  /** Rejects when no fix arrives within the adapter's timeout. */
  getCurrentFix(): Promise<LocationFix>;
  /** Reports fixes while the app is in the foreground. */
  watchFixes(onFix: (fix: LocationFix) => void): Unsubscribe;
  /** Reports fixes also while the screen is locked. Android shows `notice` for the duration. */
  trackInBackground(notice: {title: string; body: string}, onFix: (fix: LocationFix) => void): Unsubscribe;
}

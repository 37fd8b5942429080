import {createStore, type StoreApi} from 'zustand/vanilla';

import type {Coordinates} from 'domain/sites/types';
import {SECOND_MS} from 'domain/time';
import type {LocationFix} from 'domain/visits/locationFix';
import type {Clock} from 'src/device/clock';
import type {LocationService} from 'src/device/location';
import type {Unsubscribe} from 'src/types/common';

import type {FakePermissions} from './permissions';

export const DEFAULT_POSITION: Coordinates = {lat: 50.66, lng: -3.67};

const FIX_INTERVAL_MS = 15 * SECOND_MS;
const DEFAULT_ACCURACY_M = 8;

interface LocationState {
  position: Coordinates;
  accuracyM: number;
  isReporting: boolean;
  /** The notice of the running background tracking; null when none runs. */
  backgroundNotice: {title: string; body: string} | null;
}

export interface FakeLocation extends LocationService {
  state: StoreApi<LocationState>;
  /** Reports the new position at once, and then at every interval. */
  moveTo(position: Coordinates, accuracyM?: number): void;
  setReporting(isReporting: boolean): void;
}

export function createFakeLocation(
  clock: Clock,
  permissions: FakePermissions,
  initialPosition = DEFAULT_POSITION,
): FakeLocation {
  const state = createStore<LocationState>(() => ({
    position: initialPosition,
    accuracyM: DEFAULT_ACCURACY_M,
    isReporting: true,
    backgroundNotice: null,
  }));

  function readFix(): LocationFix | null {
    const {position, accuracyM, isReporting} = state.getState();
    const isGranted = permissions.state.getState().statuses.location === 'granted';
    return isReporting && isGranted
      ? {lat: position.lat, lng: position.lng, accuracyM, ts: clock.now()}
      : null;
  }

  function watchFixes(onFix: (fix: LocationFix) => void): Unsubscribe {
    let isWatching = true;
    function reportFix(): void {
      const fix = readFix();
      if (isWatching && fix !== null) {
        onFix(fix);
      }
    }
    const stopInterval = clock.scheduleInterval(FIX_INTERVAL_MS, reportFix);
    const stopObserving = state.subscribe((current, previous) => {
      if (current.backgroundNotice === previous.backgroundNotice) {
        reportFix();
      }
    });
    // A native watch never reports before it returns.
    Promise.resolve().then(reportFix);
    return () => {
      isWatching = false;
      stopInterval();
      stopObserving();
    };
  }

  return {
    state,
    moveTo: (position, accuracyM = DEFAULT_ACCURACY_M) => state.setState({position, accuracyM}),
    setReporting: isReporting => state.setState({isReporting}),
    async getCurrentFix() {
      const fix = readFix();
      if (fix === null) {
        throw new Error('No location fix is available');
      }
      return fix;
    },
    watchFixes,
    trackInBackground(backgroundNotice, onFix) {
      state.setState({backgroundNotice});
      const stopWatching = watchFixes(onFix);
      return () => {
        stopWatching();
        state.setState({backgroundNotice: null});
      };
    },
  };
}

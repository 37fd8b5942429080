import {AppState, Platform} from 'react-native';
import Geolocation, {type GeoPosition, type GeoWatchOptions} from 'react-native-geolocation-service';

import {SECOND_MS} from 'domain/time';
import type {LocationFix} from 'domain/visits/locationFix';
import type {Clock} from 'src/device/clock';
import type {LocationService} from 'src/device/location';
import type {Unsubscribe} from 'src/types/common';

import {registerForegroundService} from './foregroundService';

const FIX_TIMEOUT_MS = 30 * SECOND_MS;
const MAX_FIX_AGE_MS = 30 * SECOND_MS;
const MIN_FIX_INTERVAL_MS = 5 * SECOND_MS;

/** The library applies the first watch's options to every later one, so all watches share these. */
const WATCH_OPTIONS: GeoWatchOptions = {
  enableHighAccuracy: true,
  // The default of 100 m would report no fix for a stationary user.
  distanceFilter: 0,
  interval: 2 * MIN_FIX_INTERVAL_MS,
  fastestInterval: MIN_FIX_INTERVAL_MS,
  showsBackgroundLocationIndicator: true,
};

export function createLocationService(clock: Clock): LocationService {
  const startForegroundService = Platform.OS === 'android' ? registerForegroundService() : null;

  function toFix({coords}: GeoPosition): LocationFix {
    return {lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy, ts: clock.now()};
  }

  /** Errors are not reported: the caller notices that fixes stop. */
  function startWatch(onFix: (fix: LocationFix) => void): Unsubscribe {
    let lastTimestamp = -Infinity;
    function handlePosition(position: GeoPosition): void {
      // iOS starts with its cached position, of any age, and then reports once a second.
      const isSkipped =
        Platform.OS === 'ios' &&
        (Date.now() - position.timestamp > MAX_FIX_AGE_MS ||
          Math.abs(position.timestamp - lastTimestamp) < MIN_FIX_INTERVAL_MS);
      if (!isSkipped) {
        lastTimestamp = position.timestamp;
        onFix(toFix(position));
      }
    }
    const watchId = Geolocation.watchPosition(handlePosition, undefined, WATCH_OPTIONS);
    return () => Geolocation.clearWatch(watchId);
  }

  return {
    getCurrentFix: () =>
      new Promise((resolve, reject) => {
        Geolocation.getCurrentPosition(
          position => resolve(toFix(position)),
          ({code, message}) => reject(new Error(`Location error ${code}: ${message}`)),
          {enableHighAccuracy: true, distanceFilter: 0, timeout: FIX_TIMEOUT_MS, maximumAge: MAX_FIX_AGE_MS},
        );
      }),
    watchFixes(onFix) {
      // On iOS every watch continues in the background, where only a visit may use the location.
      let stopWatch: Unsubscribe | null = startWatch(onFix);
      const subscription = AppState.addEventListener('change', appState => {
        if (Platform.OS === 'ios') {
          stopWatch?.();
          stopWatch = appState === 'background' ? null : startWatch(onFix);
        }
      });
      return () => {
        subscription.remove();
        stopWatch?.();
      };
    },
    trackInBackground(notice, onFix) {
      const stopService = startForegroundService?.(notice);
      const stopWatch = startWatch(onFix);
      return () => {
        stopWatch();
        stopService?.();
      };
    },
  };
}

import {getPosition} from 'suncalc';

import type {Coordinates} from 'domain/sites/types';
import {HOUR_MS, type EpochMs} from 'domain/time';

/** suncalc adds this refraction at every elevation below the horizon, where none applies after sunset. */
const HORIZON_REFRACTION_DEG = 0.484;
const SUNSET_ELEVATION_DEG = -0.833;

/** From this elevation a working array produces power under all but the darkest cloud. */
const FULL_DAYLIGHT_ELEVATION_DEG = 15;

export interface SunPosition {
  /** Above the horizon, with atmospheric refraction. */
  elevationDeg: number;
  /** Clockwise from north. */
  azimuthDeg: number;
}

/** Meeus, Astronomical Algorithms (1998), chapter 25, as implemented by suncalc. */
export function calculateSunPosition({lat, lng}: Coordinates, ts: EpochMs): SunPosition {
  const {altitude, azimuth} = getPosition(new Date(ts), lat, lng);
  const unrefractedDeg = altitude - HORIZON_REFRACTION_DEG;
  return {
    elevationDeg: unrefractedDeg < SUNSET_ELEVATION_DEG ? unrefractedDeg : altitude,
    azimuthDeg: azimuth,
  };
}

/** Local mean solar time, from 0 to 24. */
export function calculateSolarHour({lng}: Coordinates, ts: EpochMs): number {
  return (ts / HOUR_MS + lng / 15) % 24;
}

export function isFullDaylight(sun: SunPosition): boolean {
  return sun.elevationDeg >= FULL_DAYLIGHT_ELEVATION_DEG;
}

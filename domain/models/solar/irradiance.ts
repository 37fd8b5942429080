import {memoize} from 'domain/memoize';
import {clamp} from 'domain/statistics';
import {DAY_MS, type EpochMs} from 'domain/time';

import type {SunPosition} from './sunPosition';

const RADIANS_PER_DEGREE = Math.PI / 180;
const SOLAR_CONSTANT_W_M2 = 1366.1;
const GROUND_ALBEDO = 0.2;

/** Perez et al. (1990): circumsolar and horizon brightening for each class of sky clearness. */
const PEREZ_SKY_CLASSES = [
  {minClearness: 6.2, circumsolar: [0.678, -0.327, -0.25], horizon: [0.156, -1.377, 0.251]},
  {minClearness: 4.5, circumsolar: [1.06, -1.6, -0.359], horizon: [0.264, -1.127, 0.131]},
  {minClearness: 2.8, circumsolar: [1.132, -1.237, -0.412], horizon: [0.288, -0.823, 0.056]},
  {minClearness: 1.95, circumsolar: [0.873, -0.392, -0.362], horizon: [0.226, -0.462, 0.001]},
  {minClearness: 1.5, circumsolar: [0.568, 0.187, -0.295], horizon: [0.109, -0.152, -0.014]},
  {minClearness: 1.23, circumsolar: [0.33, 0.487, -0.221], horizon: [0.055, -0.064, -0.026]},
  {minClearness: 1.065, circumsolar: [0.13, 0.683, -0.151], horizon: [-0.019, 0.066, -0.029]},
  {minClearness: -Infinity, circumsolar: [-0.008, 0.588, -0.062], horizon: [-0.06, 0.072, -0.022]},
];

export interface SkyIrradiance {
  globalHorizontalWM2: number;
  directNormalWM2: number;
  diffuseHorizontalWM2: number;
}

export interface ArrayOrientation {
  tiltDeg: number;
  /** Clockwise from north. */
  azimuthDeg: number;
}

const sinDeg = (angleDeg: number): number => Math.sin(angleDeg * RADIANS_PER_DEGREE);
const cosDeg = (angleDeg: number): number => Math.cos(angleDeg * RADIANS_PER_DEGREE);

/** Normal irradiance above the atmosphere in W/m², on a day since the epoch. Spencer (1971). */
const calculateExtraterrestrialIrradiance = memoize((dayNumber: number) => {
  const dayOfYear = dayNumber - Date.UTC(new Date(dayNumber * DAY_MS).getUTCFullYear(), 0, 1) / DAY_MS;
  const angleDeg = (360 * dayOfYear) / 365;
  const firstHarmonic = 0.034221 * cosDeg(angleDeg) + 0.00128 * sinDeg(angleDeg);
  const secondHarmonic = 0.000719 * cosDeg(2 * angleDeg) + 0.000077 * sinDeg(2 * angleDeg);
  return SOLAR_CONSTANT_W_M2 * (1.00011 + firstHarmonic + secondHarmonic);
});

function getExtraterrestrialIrradiance(ts: EpochMs): number {
  return calculateExtraterrestrialIrradiance(Math.floor(ts / DAY_MS));
}

/** Kasten and Young (1989). */
function calculateRelativeAirmass({elevationDeg}: SunPosition): number {
  return 1 / (sinDeg(elevationDeg) + 0.50572 * (6.07995 + elevationDeg) ** -1.6364);
}

/** Global horizontal irradiance under a cloudless sky in W/m². Haurwitz (1945). */
export function calculateClearSkyGhi({elevationDeg}: SunPosition): number {
  return elevationDeg > 0 ? 1098 * sinDeg(elevationDeg) * Math.exp(-0.059 / sinDeg(elevationDeg)) : 0;
}

/** Erbs, Klein and Duffie (1982). */
function calculateDiffuseFraction(clearnessIndex: number): number {
  if (clearnessIndex <= 0.22) {
    return 1 - 0.09 * clearnessIndex;
  }
  if (clearnessIndex > 0.8) {
    return 0.165;
  }
  const coefficients = [0.9511, -0.1604, 4.388, -16.638, 12.336];
  return coefficients.reduce((sum, coefficient, power) => sum + coefficient * clearnessIndex ** power, 0);
}

/** Splits global horizontal irradiance into direct and diffuse. Below 3° of elevation all of it is diffuse. */
export function decomposeGhi(globalHorizontalWM2: number, sun: SunPosition, ts: EpochMs): SkyIrradiance {
  if (sun.elevationDeg < 3) {
    return {globalHorizontalWM2, directNormalWM2: 0, diffuseHorizontalWM2: globalHorizontalWM2};
  }
  const maximumWM2 = getExtraterrestrialIrradiance(ts) * Math.max(0.065, sinDeg(sun.elevationDeg));
  const diffuseHorizontalWM2 =
    globalHorizontalWM2 * calculateDiffuseFraction(globalHorizontalWM2 / maximumWM2);
  const directNormalWM2 = (globalHorizontalWM2 - diffuseHorizontalWM2) / sinDeg(sun.elevationDeg);
  return {globalHorizontalWM2, directNormalWM2, diffuseHorizontalWM2};
}

/** The cosine of the angle between the sun and the array's normal; 0 when the sun is behind the array. */
function calculateIncidenceCosine({tiltDeg, azimuthDeg}: ArrayOrientation, sun: SunPosition): number {
  const vertical = cosDeg(tiltDeg) * sinDeg(sun.elevationDeg);
  const horizontal = sinDeg(tiltDeg) * cosDeg(sun.elevationDeg) * cosDeg(sun.azimuthDeg - azimuthDeg);
  return clamp(vertical + horizontal, 0, 1);
}

/** Diffuse sky irradiance on a tilted plane in W/m². Perez et al. (1990). */
function calculateSkyDiffuse(
  sky: SkyIrradiance,
  array: ArrayOrientation,
  sun: SunPosition,
  ts: EpochMs,
): number {
  const {directNormalWM2, diffuseHorizontalWM2} = sky;
  if (diffuseHorizontalWM2 <= 0 || sun.elevationDeg <= 0) {
    return 0;
  }
  const zenithRad = (90 - sun.elevationDeg) * RADIANS_PER_DEGREE;
  const clearness = 1 + directNormalWM2 / diffuseHorizontalWM2 / (1 + 1.041 * zenithRad ** 3);
  const brightness =
    (diffuseHorizontalWM2 * calculateRelativeAirmass(sun)) / getExtraterrestrialIrradiance(ts);
  const [skyClass] = PEREZ_SKY_CLASSES.filter(({minClearness}) => clearness >= minClearness);
  const calculateBrightening = ([constant, perBrightness, perZenith]: number[]): number =>
    constant + perBrightness * brightness + perZenith * zenithRad;

  const circumsolarShare = Math.max(0, calculateBrightening(skyClass.circumsolar));
  const isotropic = ((1 - circumsolarShare) * (1 + cosDeg(array.tiltDeg))) / 2;
  const circumsolar =
    (circumsolarShare * calculateIncidenceCosine(array, sun)) / sinDeg(Math.max(5, sun.elevationDeg));
  const horizon = calculateBrightening(skyClass.horizon) * sinDeg(array.tiltDeg);
  return Math.max(0, diffuseHorizontalWM2 * (isotropic + circumsolar + horizon));
}

/** Plane-of-array irradiance in W/m²: direct, diffuse from the sky, and reflected by the ground. */
export function transposeToArray(
  sky: SkyIrradiance,
  array: ArrayOrientation,
  sun: SunPosition,
  ts: EpochMs,
): number {
  const directWM2 = sky.directNormalWM2 * calculateIncidenceCosine(array, sun);
  const reflectedWM2 = (sky.globalHorizontalWM2 * GROUND_ALBEDO * (1 - cosDeg(array.tiltDeg))) / 2;
  return directWM2 + calculateSkyDiffuse(sky, array, sun, ts) + reflectedWM2;
}

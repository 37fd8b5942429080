import {calculateExpectedPower} from 'domain/models/expectedPower';
import {calculateClearSkyGhi} from 'domain/models/solar/irradiance';
import {calculateSunPosition} from 'domain/models/solar/sunPosition';
import {DAY_MS, MINUTE_MS} from 'domain/time';

import {buildTestAsset, buildTestSite} from './sites';

export const SOLAR_MODEL = {asset: buildTestAsset({id: 'roof'}), site: buildTestSite(), calibration: null};

/**
 * Returns `{ts, power_kw, poa_irradiance_w_m2}` rows of a 10 kW array under changing cloud. `getFactors` gives
 * the share of the nameplate estimate that the array produces, and of the true irradiance that its sensor reads.
 */
export function simulateSolarRows({start, dayCount, stepMin = 30, model = SOLAR_MODEL}, getFactors) {
  return Array.from({length: (dayCount * DAY_MS) / (stepMin * MINUTE_MS)}, (_, index) => {
    const ts = start + index * stepMin * MINUTE_MS;
    const poaWM2 = calculateClearSkyGhi(calculateSunPosition(model.site, ts)) * (0.8 + 0.2 * Math.sin(index));
    const {powerFactor = 1, sensorFactor = 1} = getFactors(Math.floor((ts - start) / DAY_MS), ts);
    const {expectedPowerKw} = calculateExpectedPower(model, ts, {poa_irradiance_w_m2: poaWM2});
    return {ts, power_kw: expectedPowerKw * powerFactor, poa_irradiance_w_m2: poaWM2 * sensorFactor};
  });
}

/** Turns rows of `{ts, metric: value}` into a series for each metric. */
export function toSeriesByMetric(rows) {
  const metrics = Object.keys(rows[0]).filter(key => key !== 'ts');
  return Object.fromEntries(
    metrics.map(metric => [metric, {times: rows.map(({ts}) => ts), values: rows.map(row => row[metric])}]),
  );
}

export function toSourceReadings(sourceId, rows) {
  return rows.flatMap(({ts, ...values}) =>
    Object.entries(values).map(([metric, value]) => ({sourceId, ts, metric, value})),
  );
}

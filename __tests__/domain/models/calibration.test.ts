import {simulateSolarRows, SOLAR_MODEL, toSeriesByMetric} from '__tests__/support/modelSeries';
import {buildTestAsset} from '__tests__/support/sites';
import {fitCalibration} from 'domain/models/calibration';
import {buildCalibrationSamples} from 'domain/models/calibrationSamples';
import {calculateExpectedPower} from 'domain/models/expectedPower';
import {createSiteReadings} from 'domain/models/inputs';
import {DAY_MS, HOUR_MS} from 'domain/time';

const START = Date.parse('2026-06-01T00:00:00Z');
const {site} = SOLAR_MODEL;

function fitRows(rows, {model = SOLAR_MODEL, alertPeriods = []} = {}) {
  const series = toSeriesByMetric(rows);
  const readings = createSiteReadings([model.asset], {[model.asset.id]: series});
  const samples = buildCalibrationSamples({...model, readings}, series.power_kw);
  return {...model, calibration: fitCalibration(model, {samples, alertPeriods, now: rows.at(-1).ts})};
}

const fitSolar = (dayCount, getFactors, options = {}) =>
  fitRows(simulateSolarRows({start: START, dayCount}, getFactors), options);

/** Returns the calibrated expectation as a multiple of the nameplate's, at the given hour in UTC. */
function getSolarFactor(model, hour = 11) {
  const calculatePowerKw = candidate =>
    calculateExpectedPower(candidate, START + hour * HOUR_MS, {poa_irradiance_w_m2: 600}).expectedPowerKw;
  return calculatePowerKw(model) / calculatePowerKw(SOLAR_MODEL);
}

const listHourlyRows = (dayCount, getValues) =>
  Array.from({length: dayCount * 24}, (_, index) => ({ts: START + index * HOUR_MS, ...getValues(index)}));

describe('solar', () => {
  const calibrated = fitSolar(10, () => ({powerFactor: 0.9}));

  it('learns the usual share of the nameplate', () => {
    expect(getSolarFactor(calibrated)).toBeCloseTo(0.9, 2);
  });

  it('has no calibration after two days', () => {
    expect(fitSolar(2, () => ({})).calibration).toBeNull();
  });

  it('learns shade in the afternoon', () => {
    const model = fitSolar(20, (_, ts) => ({powerFactor: new Date(ts).getUTCHours() >= 14 ? 0.6 : 1}));

    expect(getSolarFactor(model, 15) / getSolarFactor(model, 8)).toBeCloseTo(0.6, 1);
  });

  it.each([
    ['an outage', {powerFactor: 0}],
    ['snow on the modules', {powerFactor: 0.3}],
    ['a sensor that reads double', {powerFactor: 0.9, sensorFactor: 2}],
    ['a sensor that reads half', {powerFactor: 0.9, sensorFactor: 0.5}],
  ])('learns nothing from %s on most days', (_, fault) => {
    const model = fitSolar(30, day => (day < 8 ? {powerFactor: 0.9} : fault), {model: calibrated});

    expect(getSolarFactor(model)).toBeCloseTo(0.9, 2);
  });

  it('learns nothing from a period under an alert', () => {
    const alertPeriods = [{start: START + 5 * DAY_MS, end: Infinity}];

    const model = fitSolar(20, day => ({powerFactor: day < 5 ? 0.9 : 0.72}), {
      model: calibrated,
      alertPeriods,
    });

    expect(getSolarFactor(model)).toBeCloseTo(0.9, 2);
  });

  it('keeps the previous fit when no day is healthy', () => {
    expect(fitSolar(20, () => ({powerFactor: 0}), {model: calibrated}).calibration).toBe(
      calibrated.calibration,
    );
  });

  it('gives up a nameplate that has been under an alert for two weeks', () => {
    const options = {alertPeriods: [{start: START, end: Infinity}]};

    expect(fitSolar(13, () => ({powerFactor: 0.7}), options).calibration).toBeNull();
    expect(getSolarFactor(fitSolar(15, () => ({powerFactor: 0.7}), options))).toBeCloseTo(0.7, 2);
  });

  it('learns nothing while a full battery holds an off-grid array back', () => {
    const rows = simulateSolarRows({start: START, dayCount: 10}, () => ({powerFactor: 0.8}));
    const model = {...SOLAR_MODEL, site: {...site, isOffGrid: true}};

    expect(
      fitRows(
        rows.map(row => ({...row, soc_pct: 100})),
        {model},
      ).calibration,
    ).toBeNull();
  });
});

it('learns a wind turbine’s power curve', () => {
  const asset = buildTestAsset({type: 'wind', capacityKw: 2000});
  const getPowerKw = speedMS => 2000 * Math.min(1, (speedMS / 13) ** 3);
  const rows = listHourlyRows(40, index => {
    const speedMS = 4 + ((index * 0.37) % 12);
    return {wind_speed_m_s: speedMS, power_kw: getPowerKw(speedMS)};
  });

  const model = fitRows(rows, {model: {asset, site, calibration: null}});

  expect(
    calculateExpectedPower(model, START, {wind_speed_m_s: 8}).expectedPowerKw / getPowerKw(8),
  ).toBeCloseTo(1, 2);
});

it('learns the head of a hydro plant', () => {
  const asset = buildTestAsset({type: 'hydro', capacityKw: 500});
  const rows = listHourlyRows(5, index => ({flow_m3_s: 2 + (index % 3), power_kw: 90 * (2 + (index % 3))}));

  const model = fitRows(rows, {model: {asset, site, calibration: null}});

  expect(calculateExpectedPower(model, START, {flow_m3_s: 3}).expectedPowerKw).toBeCloseTo(270);
});

it('learns a load’s profile by local hour of the week', () => {
  const asset = buildTestAsset({type: 'ev_charger'});
  const rows = listHourlyRows(15, index => ({power_kw: index % 168 === 8 ? 7 : 0}));

  const model = fitRows(rows, {model: {asset, site, calibration: null}});

  expect(calculateExpectedPower(model, START + 21 * DAY_MS + 8 * HOUR_MS, {})).toMatchObject({
    source: 'profile',
    expectedPowerKw: 7,
  });
  expect(model.calibration.profileKw.indexOf(7)).toBe(10);
});

it('learns the longest time that a plant stands idle', () => {
  const asset = buildTestAsset({type: 'hydro'});
  const rows = listHourlyRows(10, index => ({power_kw: index > 50 && index < 90 ? 0 : 5}));

  expect(fitRows(rows, {model: {asset, site, calibration: null}}).calibration.longestIdleMin).toBe(40 * 60);
});

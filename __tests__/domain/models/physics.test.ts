import {buildTestAsset} from '__tests__/support/sites';
import {estimateHydroPower} from 'domain/models/hydro';
import {
  calculateAcPowerKw,
  calculateCellTempC,
  calculateDcPowerKw,
  calculateModuleTempC,
} from 'domain/models/solar/conversion';
import {calculateClearSkyGhi, decomposeGhi, transposeToArray} from 'domain/models/solar/irradiance';
import {calculateSunPosition} from 'domain/models/solar/sunPosition';
import {estimateWindPower} from 'domain/models/wind';

/** Computed with pvlib 0.16.1: NREL SPA, Haurwitz, Erbs, Perez, SAPM, and PVWatts for 10 kW with a 7.5 kW inverter. */
const PVLIB_CASES = [
  {
    time: '2027-05-04T17:00:00Z',
    position: {lat: 0.2695, lng: -155.6765},
    array: {tiltDeg: 30, azimuthDeg: 351},
    sky: {globalHorizontalWM2: 126.6, directNormalWM2: 316.6, diffuseHorizontalWM2: 72.2},
    weather: {ambientTempC: 20.7, windSpeedMS: 4.2},
    expected: {
      zenithDeg: 80.108,
      azimuthDeg: 73.76,
      clearSkyWM2: 133.8,
      erbsDiffuseWM2: 68.7,
      poaWM2: 144.24,
      acKw: 1.173,
    },
  },
  {
    time: '2021-08-28T09:52:00Z',
    position: {lat: -26.4128, lng: 23.3777},
    array: {tiltDeg: 37, azimuthDeg: 349},
    sky: {globalHorizontalWM2: 239.9, directNormalWM2: 5.3, diffuseHorizontalWM2: 235.7},
    weather: {ambientTempC: 8.9, windSpeedMS: 2.5},
    expected: {
      zenithDeg: 36.992,
      azimuthDeg: 14.713,
      clearSkyWM2: 814.6,
      erbsDiffuseWM2: 234.9,
      poaWM2: 219.55,
      acKw: 1.876,
    },
  },
];

describe.each(PVLIB_CASES)('solar chain at $time', ({time, position, array, sky, weather, expected}) => {
  const ts = Date.parse(time);
  const sun = calculateSunPosition(position, ts);

  it('places the sun within 0.05°', () => {
    expect(90 - sun.elevationDeg).toBeCloseTo(expected.zenithDeg, 1);
    expect(sun.azimuthDeg).toBeCloseTo(expected.azimuthDeg, 1);
  });

  it('gives the clear sky within 0.5 W/m²', () => {
    expect(calculateClearSkyGhi(sun)).toBeCloseTo(expected.clearSkyWM2, 0);
  });

  it('gives the diffuse part within 5 W/m²', () => {
    expect(decomposeGhi(sky.globalHorizontalWM2, sun, ts).diffuseHorizontalWM2).toBeCloseTo(
      expected.erbsDiffuseWM2,
      -1,
    );
  });

  it('gives the plane-of-array irradiance within 0.5 W/m²', () => {
    expect(transposeToArray(sky, array, sun, ts)).toBeCloseTo(expected.poaWM2, 0);
  });

  it('gives the AC power within 5 W', () => {
    const moduleTempC = calculateModuleTempC(expected.poaWM2, weather.ambientTempC, weather.windSpeedMS);
    const dcPowerKw = calculateDcPowerKw(
      10,
      expected.poaWM2,
      calculateCellTempC(expected.poaWM2, moduleTempC),
    );

    expect(calculateAcPowerKw(dcPowerKw, 7.5)).toBeCloseTo(expected.acKw, 2);
  });
});

it('holds AC power at the inverter’s limit', () => {
  expect(calculateAcPowerKw(10, 7.5)).toBe(7.5);
});

describe('wind', () => {
  const turbine = buildTestAsset({type: 'wind', capacityKw: 2000, rotorDiameterM: 80});
  const getPowerKw = (speedMS, tempC = 15) =>
    estimateWindPower(turbine, {wind_speed_m_s: speedMS, ambient_temp_c: tempC}).powerKw;

  it.each([2.9, 25.1])('gives nothing at %d m/s', speedMS => {
    expect(getPowerKw(speedMS)).toBe(0);
  });

  it('approaches the rated power in a strong wind', () => {
    expect(getPowerKw(20)).toBeCloseTo(2000, -1);
  });

  it('gives about 10% more in air that is 10% denser', () => {
    expect(getPowerKw(7, -11) / getPowerKw(7)).toBeCloseTo(1.1, 1);
  });
});

it('gives hydro power from flow and head', () => {
  expect(estimateHydroPower(buildTestAsset({type: 'hydro', headM: 10}), {flow_m3_s: 2}).powerKw).toBeCloseTo(
    157,
    0,
  );
});

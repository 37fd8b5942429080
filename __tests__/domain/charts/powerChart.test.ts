import fc from 'fast-check';

import {downsamplePoints, MAX_CHART_POINT_COUNT} from 'domain/charts/downsample';
import {buildPowerChart} from 'domain/charts/powerChart';
import {loadPowerHistory} from 'domain/charts/powerHistory';
import {mergeReadingDay} from 'domain/readings/readingDay';
import {createRollupDocument} from 'domain/rollups/rollupDocument';
import {DAY_MS, getUtcDate, getUtcDayStart, HOUR_MS, listDates, MINUTE_MS} from 'domain/time';

const NOW = Date.parse('2026-03-01T12:00Z');
const OWNER = {orgId: 'org', siteId: 'site', assetId: 'roof'};
const SOURCE = {
  asset: {type: 'solar', capacityKw: 5, counterKind: 'lifetime'},
  flow: 'generation',
  utcOffsets: [{from: 0, offsetMin: 0}],
};
const LAST_DAY = {start: NOW - DAY_MS, end: NOW};

function createDay(date, samples) {
  return mergeReadingDay(undefined, {owner: OWNER, date, samples, counterKind: 'lifetime', now: NOW}).day;
}

/** `valuesByAgeMin` maps minutes before NOW to the values of `metric`. */
function loadLastDay(metric, valuesByAgeMin) {
  const samples = Object.entries(valuesByAgeMin).map(([ageMin, value]) => ({
    ts: NOW - Number(ageMin) * MINUTE_MS,
    value,
  }));
  const reader = {readDays: async () => [createDay(getUtcDate(NOW), {[metric]: samples})]};
  return loadPowerHistory(reader, SOURCE, LAST_DAY, NOW);
}

function createPoint(ageMin, actualKw) {
  return {ts: NOW - ageMin * MINUTE_MS, actualKw, expectedKw: null};
}

const listPower = ({points}) => points.map(({actualKw}) => actualKw);

describe('loadPowerHistory', () => {
  it('keeps a gap, and the lone sample after it', async () => {
    expect(listPower(await loadLastDay('power_kw', {120: 1, 115: 2, 110: 3, 10: 4}))).toEqual([
      1,
      2,
      3,
      null,
      4,
    ]);
  });

  it('draws a counter as its mean power', async () => {
    expect(listPower(await loadLastDay('energy_kwh', {120: 10, 60: 12, 0: 15}))).toEqual([2, 3, 3]);
  });

  it.each([1, 3, 7, 30, 59, 90, 700])(
    'reads at most 4 documents for %d days, also across February',
    async dayCount => {
      let documentCount = 0;
      const readAll =
        (idLength, createDocument) =>
        async ({firstId, lastId}) => {
          const dates = listDates(getUtcDate(NOW - 800 * DAY_MS), getUtcDate(NOW));
          const ids = [...new Set(dates.map(date => date.slice(0, idLength)))].filter(
            id => id >= firstId && id <= lastId,
          );
          documentCount += ids.length;
          return ids.map(createDocument);
        };
      const reader = {
        readDays: readAll(10, date => createDay(date, {power_kw: [{ts: getUtcDayStart(date), value: 1}]})),
        readMonths: readAll(7, id => createRollupDocument(OWNER, id)),
        readYears: readAll(4, id => createRollupDocument(OWNER, id)),
      };
      await loadPowerHistory(reader, SOURCE, {start: NOW - dayCount * DAY_MS, end: NOW}, NOW);
      expect(documentCount).toBeLessThanOrEqual(4);
    },
  );
});

describe('buildPowerChart', () => {
  const history = {
    range: LAST_DAY,
    points: [createPoint(65, 1), createPoint(60, 2)],
    lastSampleTime: NOW - HOUR_MS,
  };

  it('appends only the live points that the history lacks', () => {
    expect(listPower(buildPowerChart(history, [createPoint(60, 2), createPoint(55, 3)], LAST_DAY))).toEqual([
      1, 2, 3,
    ]);
  });

  it('does not join a live point to the history across a gap', () => {
    expect(listPower(buildPowerChart(history, [createPoint(0, 3)], LAST_DAY))).toEqual([1, 2, null, 3]);
  });
});

describe('downsample', () => {
  it('gives at most 500 points, among them the highest, the lowest and a gap', () => {
    const values = fc.array(fc.integer({min: -1000, max: 1000}), {
      minLength: 400,
      maxLength: 3000,
      size: 'max',
    });
    fc.assert(
      fc.property(values, fc.nat(399), (numbers, gapIndex) => {
        const points = numbers.toSpliced(gapIndex, 0, null).map((value, ts) => ({ts, value}));
        const sampledValues = downsamplePoints(points, ({value}) => value).map(({value}) => value);
        expect(sampledValues.length).toBeLessThanOrEqual(MAX_CHART_POINT_COUNT);
        expect(sampledValues).toEqual(
          expect.arrayContaining([Math.min(...numbers), Math.max(...numbers), null]),
        );
      }),
      {seed: 20260301, numRuns: 30},
    );
  });
});

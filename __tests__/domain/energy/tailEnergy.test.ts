import fc from 'fast-check';

import {integrateToday} from 'domain/energy/energyToday';
import {createTail, integrateFromTail} from 'domain/energy/tailEnergy';
import {addUnsavedSamples, packTailSamples, unpackTail} from 'domain/readings/assetTail';
import {mergeExpectedSamples, mergeReadingDay} from 'domain/readings/readingDay';
import {getUtcDayStart, MINUTE_MS} from 'domain/time';

const DATE = '2026-06-16';
const OWNER = {orgId: 'org', siteId: 'site', assetId: 'roof'};
const ORIGIN = {source: 'weather', modelVersion: '1/nameplate', isCurtailed: false};

/** A tail is saved after this many requests, and shortened by the next. */
const SAVE_INTERVAL = 7;

const arbitraryStep = fc.record({
  intervalMin: fc.oneof({weight: 60, arbitrary: fc.constantFrom(0.5, 1, 5, 5, 14)}, fc.constantFrom(20, 90)),
  powerKw: fc.integer({min: -100, max: 500}).map(value => value / 100),
  event: fc.oneof(
    {weight: 60, arbitrary: fc.constant('none')},
    fc.constantFrom('dropout', 'spike', 'reset', 'silentCounter', 'silentPower', 'curtailment'),
  ),
});

function listRequests(steps, counterKind) {
  let [ts, counterKwh] = [getUtcDayStart(DATE), 3];
  return steps.map(({intervalMin, powerKw, event}) => {
    const riseKwh = (Math.abs(powerKw) * intervalMin) / 60;
    ts += intervalMin * MINUTE_MS;
    counterKwh = event === 'reset' ? 0.1 : counterKwh + riseKwh;
    const value = counterKind === 'interval' ? riseKwh : ({dropout: 0, spike: 900}[event] ?? counterKwh);
    const hasPower = event !== 'silentPower';
    return {
      ts,
      samples: {
        power_kw: hasPower ? [{ts, value: powerKw}] : [],
        energy_kwh: event === 'silentCounter' ? [] : [{ts, value}],
      },
      expected: hasPower ? [{...ORIGIN, ts, expectedPowerKw: 2, isCurtailed: event === 'curtailment'}] : [],
    };
  });
}

/** Applies each request to a whole day and to a stored day with a tail, and returns both results of each. */
function replayRequests(requests, counterKind, offsetMin) {
  const source = {
    asset: {type: 'solar', capacityKw: 5, counterKind, latestSamples: {}},
    flow: 'generation',
    utcOffsets: [{from: 0, offsetMin}],
  };
  let wholeDay, storedDay, tail;
  return requests.map(({ts: now, samples, expected}, index) => {
    const merge = day =>
      mergeExpectedSamples(
        mergeReadingDay(day, {owner: OWNER, date: DATE, samples, counterKind, now}).day,
        expected,
      );
    wholeDay = merge(wholeDay);
    const integrals = integrateToday(source, [wholeDay], now);
    const tailDay = tail && merge(unpackTail(tail, OWNER));
    const tailIntegrals = tail ? integrateFromTail(source, tail, tailDay, now) : null;
    if (tailIntegrals) {
      const unsavedFrom = tail.unsavedFrom ?? now;
      const input = {days: [tailDay], integrals: tailIntegrals, unsavedFrom};
      const shorterTail = tail.unsavedFrom === null ? createTail(source, tailDay, input, now) : null;
      tail = shorterTail ?? {...tail, ...packTailSamples(tailDay), unsavedFrom};
    } else {
      storedDay = wholeDay;
      tail = createTail(source, wholeDay, {days: [wholeDay], integrals, unsavedFrom: null}, now);
    }
    const joinedDay = addUnsavedSamples(storedDay, {tail, counterKind});
    if (tail && index % SAVE_INTERVAL === 0) {
      [storedDay, tail] = [joinedDay, {...tail, unsavedFrom: null}];
    }
    return {integrals, tailIntegrals, wholeDay, joinedDay};
  });
}

function listCloseValues(integrals) {
  return Object.values(integrals).map(value => (value === null ? null : expect.closeTo(value, 9)));
}

describe.each(['lifetime', 'daily', 'interval'])('a tail with a %s counter', counterKind => {
  /** Calls `assertResult` for each seeded request that its tail could take. */
  function assertTailResults(assertResult) {
    let tailResultCount = 0;
    fc.assert(
      fc.property(
        fc.array(arbitraryStep, {minLength: 100, maxLength: 100}),
        fc.constantFrom(0, 720, -300),
        (steps, offsetMin) => {
          const results = replayRequests(listRequests(steps, counterKind), counterKind, offsetMin);
          for (const result of results.filter(({tailIntegrals}) => tailIntegrals !== null)) {
            tailResultCount++;
            assertResult(result);
          }
        },
      ),
      {seed: 1, numRuns: 6},
    );
    return tailResultCount;
  }

  it('gives the energy of the whole day whenever it gives one', () => {
    const resultCount = assertTailResults(({integrals, tailIntegrals}) =>
      expect(Object.values(tailIntegrals)).toEqual(listCloseValues(integrals)),
    );

    expect(resultCount).toBeGreaterThan(50);
  });

  it('completes its stored day to the whole day', () => {
    const resultCount = assertTailResults(({joinedDay, wholeDay}) => expect(joinedDay).toEqual(wholeDay));

    expect(resultCount).toBeGreaterThan(50);
  });
});

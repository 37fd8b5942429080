import fc from 'fast-check';

import {integrateToday} from 'domain/energy/energyToday';
import {createTail, cutTail, integrateFromTail} from 'domain/energy/tailEnergy';
import {joinTail, toTailDay} from 'domain/readings/dayTail';
import {mergeExpectedSamples, mergeReadingDay} from 'domain/readings/readingDay';
import {getUtcDayStart, MINUTE_MS} from 'domain/time';

const DATE = '2026-06-16';
const OWNER = {orgId: 'org', siteId: 'site', assetId: 'roof'};
const ORIGIN = {source: 'weather', modelVersion: '1/nameplate', isCurtailed: false};

/** A tail is cut after this many requests, much sooner than in ingest. */
const CUT_INTERVAL = 7;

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

/** Applies each request to a whole day and to a day with a tail, and returns both results of each. */
function replayRequests(requests, counterKind, offsetMin) {
  const source = {
    asset: {type: 'solar', capacityKw: 5, counterKind, latestSamples: {}},
    flow: 'generation',
    utcOffsets: [{from: 0, offsetMin}],
  };
  let wholeDay, storedDay;
  return requests.map(({ts: now, samples, expected}, index) => {
    const merge = day =>
      mergeExpectedSamples(
        mergeReadingDay(day, {owner: OWNER, date: DATE, samples, counterKind, now}).day,
        expected,
      );
    wholeDay = merge(wholeDay);
    const integrals = integrateToday(source, [wholeDay], now);
    const tail = storedDay?.tail;
    const tailDay = tail && merge(toTailDay(storedDay, tail));
    const tailIntegrals = tail ? integrateFromTail(source, tail, tailDay, now) : null;
    if (!tailIntegrals) {
      storedDay = createTail(source, wholeDay, {days: [wholeDay], integrals}, now);
    } else if (index % CUT_INTERVAL === 0) {
      storedDay = cutTail(source, {head: storedDay, tailDay}, tailIntegrals, now);
    } else {
      storedDay = {...storedDay, tail: {...tail, series: tailDay.series, expected: tailDay.expected}};
    }
    return {integrals, tailIntegrals, wholeDay, storedDay};
  });
}

function listCloseValues(integrals) {
  return Object.values(integrals).map(value => (value === null ? null : expect.closeTo(value, 9)));
}

describe.each(['lifetime', 'daily', 'interval'])('a tail with a %s counter', counterKind => {
  it('gives the energy of the whole day whenever it gives one', () => {
    let tailResultCount = 0;
    fc.assert(
      fc.property(
        fc.array(arbitraryStep, {minLength: 100, maxLength: 100}),
        fc.constantFrom(0, 720, -300),
        (steps, offsetMin) => {
          const results = replayRequests(listRequests(steps, counterKind), counterKind, offsetMin);
          for (const {integrals, tailIntegrals} of results.filter(result => result.tailIntegrals !== null)) {
            tailResultCount++;
            expect(Object.values(tailIntegrals)).toEqual(listCloseValues(integrals));
          }
        },
      ),
      {seed: 1, numRuns: 6},
    );

    expect(tailResultCount).toBeGreaterThan(50);
  });

  it('joins to the whole day', () => {
    const steps = Array(60).fill({intervalMin: 1, powerKw: 2, event: 'none'});
    const {storedDay, wholeDay} = replayRequests(listRequests(steps, counterKind), counterKind, 0).at(-1);

    expect(storedDay.tail).not.toBeNull();
    expect(joinTail(storedDay)).toEqual(wholeDay);
  });
});

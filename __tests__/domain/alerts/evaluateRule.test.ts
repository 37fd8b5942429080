import {SOLAR_MODEL} from '__tests__/support/modelSeries';
import {buildTestAsset} from '__tests__/support/sites';
import {BUILT_IN_RULES} from 'domain/alerts/builtInRules';
import {evaluateRule} from 'domain/alerts/evaluateRule';
import {INITIAL_RULE_STATE, restartRuleState} from 'domain/alerts/ruleState';
import {HOUR_MS, MINUTE_MS} from 'domain/time';

const NOON = Date.parse('2026-06-16T11:00:00Z');
const DEVIATION_RULE = {operator: 'deviation_pct', threshold: 20, durationMin: 15};

/** Returns a function that feeds a 10 kW asset the same sample every 5 min, and tells whether the rule is active. */
function createMonitor(rule, {model = SOLAR_MODEL, start = NOON} = {}) {
  const monitor = {
    state: INITIAL_RULE_STATE,
    ts: start,
    feed(
      sampleCount,
      value,
      expectedKw = null,
      {source = 'weather', isCurtailed = false, precision = undefined} = {},
    ) {
      for (let index = 0; index < sampleCount; index++, monitor.ts += 5 * MINUTE_MS) {
        const expected = expectedKw === null ? null : {expectedPowerKw: expectedKw, source};
        const sample = {ts: monitor.ts, value, expected, isCurtailed, precision};
        monitor.state = evaluateRule({rule, model, gapLimitMs: 15 * MINUTE_MS}, monitor.state, sample);
      }
      return monitor.state.isActive;
    },
  };
  return monitor;
}

describe('deviation', () => {
  it('opens when the shortfall has lasted the whole duration', () => {
    const {feed} = createMonitor(DEVIATION_RULE);

    expect([feed(3, 5, 8), feed(1, 5, 8)]).toEqual([false, true]);
  });

  it.each([
    ['exactly at the threshold', [8, 10]],
    ['below 5% of capacity', [0, 0.49]],
    ['against the clear sky', [1, 8, {source: 'clear_sky'}]],
    ['against the usual profile', [1, 8, {source: 'profile'}]],
    ['during curtailment', [1, 8, {isCurtailed: true}]],
  ])('does not open %s', (_, sample) => {
    expect(createMonitor(DEVIATION_RULE).feed(24, ...sample)).toBe(false);
  });

  it('restarts the duration after one normal sample', () => {
    const {feed} = createMonitor(DEVIATION_RULE);

    expect([feed(3, 5, 8), feed(1, 8, 8), feed(3, 5, 8)]).toEqual([false, false, false]);
  });

  it('restarts the duration after a gap', () => {
    const monitor = createMonitor(DEVIATION_RULE);
    monitor.feed(3, 5, 8);
    monitor.ts += 11 * MINUTE_MS;

    expect([monitor.feed(3, 5, 8), monitor.feed(1, 5, 8)]).toEqual([false, true]);
  });

  it('resolves after 15 min of normal output', () => {
    const {feed} = createMonitor(DEVIATION_RULE);

    expect([feed(4, 5, 8), feed(3, 8, 8), feed(1, 8, 8)]).toEqual([true, true, false]);
  });

  it('stays open through the night', () => {
    const {feed} = createMonitor(DEVIATION_RULE);

    expect([feed(4, 5, 8), feed(100, 0, 0)]).toEqual([true, true]);
  });

  it('needs the whole duration again after a manual resolve', () => {
    const monitor = createMonitor(DEVIATION_RULE);
    monitor.feed(10, 5, 8);
    monitor.state = restartRuleState(monitor.state);

    expect([monitor.feed(3, 5, 8), monitor.feed(1, 5, 8)]).toEqual([false, true]);
  });

  it('ignores a sample that is not the newest', () => {
    const monitor = createMonitor(DEVIATION_RULE);
    monitor.feed(3, 5, 8);
    const {state} = monitor;
    monitor.ts = NOON;

    monitor.feed(3, 8, 8);

    expect(monitor.state).toBe(state);
  });
});

describe('outage', () => {
  const {outage} = BUILT_IN_RULES;
  const sampleCount = outage.durationMin / 5 + 1;
  const windModel = {...SOLAR_MODEL, asset: buildTestAsset({type: 'wind'})};

  it('opens for solar in full daylight without a sensor', () => {
    expect(createMonitor(outage).feed(sampleCount, 0)).toBe(true);
  });

  it('opens for solar when its peers have failed too', () => {
    expect(createMonitor(outage).feed(sampleCount, 0, 0, {source: 'peers'})).toBe(true);
  });

  it('does not open at night', () => {
    expect(createMonitor(outage, {start: NOON + 10 * HOUR_MS}).feed(48, 0)).toBe(false);
  });

  it('does not open when the sensor says that it is dark', () => {
    expect(createMonitor(outage).feed(24, 0, 0.1)).toBe(false);
  });

  it('opens for wind without a sensor only after an unusually long stop', () => {
    const {feed} = createMonitor(outage, {model: {...windModel, calibration: {longestIdleMin: 20 * 60}}});

    expect([feed(30 * 12, 0), feed(sampleCount, 0)]).toEqual([false, true]);
  });

  it('waits 20 h longer for a 10 kW turbine whose counter shows whole kilowatt-hours', () => {
    const {feed} = createMonitor(outage, {model: {...windModel, calibration: {longestIdleMin: 20 * 60}}});
    const options = {precision: {resolutionKwh: 1, uncertaintyKw: 0.5}};

    expect([feed(50 * 12, 0, null, options), feed(sampleCount, 0, null, options)]).toEqual([false, true]);
  });

  it('counts only daylight toward the standstill of a solar counter', () => {
    const {feed} = createMonitor(outage);
    const options = {precision: {resolutionKwh: 1, uncertaintyKw: 0.5}};

    expect([feed(30 * 12, 0, null, options), feed(24 * 12, 0, null, options)]).toEqual([false, true]);
  });

  it('gives a turbine the whole duration to start after a calm', () => {
    const {feed} = createMonitor(outage, {model: windModel});

    expect([feed(100, 0, 0), feed(sampleCount - 1, 0, 5), feed(1, 0, 5)]).toEqual([false, false, true]);
  });
});

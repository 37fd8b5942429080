import {BUILT_IN_RULES, listBuiltInRuleKinds} from 'domain/alerts/builtInRules';
import {evaluateRule} from 'domain/alerts/evaluateRule';
import {INITIAL_RULE_STATE} from 'domain/alerts/ruleState';
import {CALIBRATION_WINDOW_MS, fitCalibration} from 'domain/models/calibration';
import {buildCalibrationSamples} from 'domain/models/calibrationSamples';
import {calculateExpectedPower} from 'domain/models/expectedPower';
import {createInputReader, type InputAsset, type SiteReadings} from 'domain/models/inputs';
import type {ExpectationContext} from 'domain/models/expectedSeries';
import {getGapLimitMs} from 'domain/readings/gapLimit';
import {toSamples} from 'domain/readings/series';
import {getLocalDate, getLocalDayRange, type EpochMs, type TimeRange} from 'domain/time';

export interface ReplayResult {
  expectedPowerKw: number | null;
  isAlertActive: boolean;
}

/** Steps through the ascending `times` as the server does: the built-in rules at each reading, a fit each night. */
export function replaySeries(
  asset: InputAsset,
  site: ExpectationContext['site'],
  readings: SiteReadings,
  times: readonly EpochMs[],
): ReplayResult[] {
  const model: ExpectationContext = {asset, site, readings, calibration: null};
  const power = readings.seriesByAssetId[asset.id]?.power_kw ?? {times: [], values: []};
  const powerByTime = new Map(toSamples(power).map(({ts, value}) => [ts, value]));
  const gapLimitMs = getGapLimitMs(power.times);
  const readInputs = createInputReader(asset, site, readings);
  const calibrationSamples = buildCalibrationSamples(model, power);
  const monitors = listBuiltInRuleKinds(asset.type).map(kind => ({
    rule: BUILT_IN_RULES[kind],
    state: INITIAL_RULE_STATE,
    alertPeriods: [] as TimeRange[],
  }));
  let nextFitAt = -Infinity;

  const refitCalibration = (now: EpochMs): void => {
    const windowStart = now - CALIBRATION_WINDOW_MS;
    model.calibration = fitCalibration(model, {
      samples: calibrationSamples.filter(({ts}) => ts >= windowStart && ts < now),
      alertPeriods: monitors.flatMap(({alertPeriods}) => alertPeriods).filter(({end}) => end > windowStart),
      now,
    });
  };

  return times.map(ts => {
    if (ts >= nextFitAt) {
      const today = getLocalDayRange(site.utcOffsets, getLocalDate(site.utcOffsets, ts));
      refitCalibration(today.start);
      nextFitAt = today.end;
    }
    const {inputs, isCurtailed} = readInputs(ts);
    const expected = calculateExpectedPower(model, ts, inputs);
    const value = powerByTime.get(ts);
    if (value !== undefined) {
      for (const monitor of monitors) {
        const {rule, state, alertPeriods} = monitor;
        monitor.state = evaluateRule({rule, model, gapLimitMs}, state, {ts, value, expected, isCurtailed});
        if (monitor.state.isActive && !state.isActive) {
          alertPeriods.push({start: monitor.state.metSince ?? ts, end: Infinity});
        } else if (state.isActive && !monitor.state.isActive) {
          alertPeriods[alertPeriods.length - 1].end = ts;
        }
      }
    }
    return {
      expectedPowerKw: expected?.expectedPowerKw ?? null,
      isAlertActive: monitors.some(({state}) => state.isActive),
    };
  });
}

import {deriveCounterSamples} from 'domain/alerts/counterSamples';
import type {RuleSample} from 'domain/alerts/evaluateRule';
import {listLossSteps} from 'domain/alerts/lostEnergy';
import type {Asset} from 'domain/assets/types';
import {isCounterOnly} from 'domain/energy/counterPower';
import {getPowerSample} from 'domain/energy/liveFlows';
import {toExpectedSample} from 'domain/models/expectedPower';
import {calculateExpectedSeries} from 'domain/models/expectedSeries';
import type {SiteReadings} from 'domain/models/inputs';
import {getGapLimitMs} from 'domain/readings/gapLimit';
import type {Metric, Series} from 'domain/readings/metrics';
import type {ExpectedSample} from 'domain/readings/packing';
import {toSamples} from 'domain/readings/series';
import type {Site} from 'domain/sites/types';
import {DAY_MS, type EpochMs} from 'domain/time';
import {evaluateConditions, type NewSamples} from 'functions/src/alerts/evaluateConditions';
import type {AssetUpdate} from 'functions/src/assets/assetUpdate';

const MAX_EVALUATED_AGE_MS = DAY_MS;
const EMPTY_SERIES: Series = {times: [], values: []};

export interface SiteEvaluation {
  site: Site;
  siteAssets: readonly Asset[];
  readings: SiteReadings;
  /** The series' samples before this time are context from earlier requests. */
  firstTs: EpochMs;
  isImport: boolean;
  now: EpochMs;
}

/** Only a recent sample that extends its series is evaluated. The rollup gives the others their expectation. */
export function isEvaluated(storedAsset: Asset, metric: Metric, ts: EpochMs, now: EpochMs): boolean {
  return ts > (storedAsset.latestSamples[metric]?.ts ?? -Infinity) && now - ts <= MAX_EVALUATED_AGE_MS;
}

/** Sets the `counterPower` of a counter-only generator, and returns its new power samples. */
function updateCounterPower(asset: Asset, {site, siteAssets, readings, now}: SiteEvaluation): RuleSample[] {
  const range = {start: now - MAX_EVALUATED_AGE_MS, end: now};
  const {samples, counterPower} = deriveCounterSamples({asset, site, siteAssets}, readings, range);
  if (counterPower !== undefined) {
    asset.counterPower = counterPower;
  }
  return samples;
}

/** Sets the asset's expected power, evaluates its alert conditions, and returns the expectations to store. */
export function evaluateAsset(update: AssetUpdate, evaluation: SiteEvaluation): ExpectedSample[] {
  const {site, siteAssets, readings, firstTs, isImport, now} = evaluation;
  const {asset, storedAsset} = update;
  const listNewSamples = (metric: Metric): NewSamples => {
    const series = readings.seriesByAssetId[asset.id]?.[metric] ?? EMPTY_SERIES;
    const samples = toSamples(series)
      .filter(({ts}) => ts >= firstTs && isEvaluated(storedAsset, metric, ts, now))
      .map(({ts, value}) => ({ts, value, expected: null, isCurtailed: false}));
    return {samples, gapLimitMs: getGapLimitMs(series.times)};
  };

  const powerMetric =
    getPowerSample(asset) === asset.latestSamples.consumption_kw ? 'consumption_kw' : 'power_kw';
  const usesCounter = isCounterOnly(asset);
  const {samples, gapLimitMs} = listNewSamples(usesCounter ? 'energy_kwh' : powerMetric);
  const expectations = calculateExpectedSeries(
    {asset, site, calibration: asset.calibration, readings},
    samples.map(({ts}) => ts),
  );
  const powerSamples: RuleSample[] = usesCounter
    ? updateCounterPower(asset, evaluation)
    : samples.map(({ts, value}, index) => {
        const {expected, isCurtailed} = expectations[index];
        return {ts, value, expected, isCurtailed};
      });
  const latest = powerSamples.at(-1) ?? expectations.at(-1);
  if (latest !== undefined) {
    asset.expected = latest.expected && toExpectedSample(latest.expected, latest.isCurtailed);
  }

  if (!isImport) {
    evaluateConditions(update, {
      site,
      siteAssets,
      getNewSamples: metric =>
        metric === powerMetric ? {samples: powerSamples, gapLimitMs} : listNewSamples(metric),
      lossSteps: listLossSteps(
        powerSamples,
        (usesCounter ? storedAsset.counterPower : storedAsset.latestSamples[powerMetric])?.ts ?? -Infinity,
        gapLimitMs,
      ),
    });
  }
  return expectations
    .map(({expected, isCurtailed}) => expected && toExpectedSample(expected, isCurtailed))
    .filter(sample => sample !== null);
}

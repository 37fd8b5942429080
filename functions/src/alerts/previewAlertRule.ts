import {toCounterSamples} from 'domain/alerts/counterSamples';
import type {RuleSample} from 'domain/alerts/evaluateRule';
import {previewRule, RULE_PREVIEW_DAY_COUNT, type RulePreview} from 'domain/alerts/previewRule';
import type {CommandInput} from 'domain/commands';
import {CommandError} from 'domain/commands/commandError';
import {isCounterOnly, listStoredCounterWindows} from 'domain/energy/counterPower';
import {addUnsavedSamples} from 'domain/readings/assetTail';
import {getGapLimitMs} from 'domain/readings/gapLimit';
import type {Series} from 'domain/readings/metrics';
import type {ExpectedSample} from 'domain/readings/packing';
import {unpackExpectedSamples, unpackMetric} from 'domain/readings/readingDay';
import {toSamples} from 'domain/readings/series';
import {DAY_MS, getUtcDate} from 'domain/time';
import {getAssetCollection} from 'functions/src/collections';
import type {MemberCommandContext} from 'functions/src/commands/handler';
import {getAssetOwner, queryReadingDays} from 'functions/src/readings/readDays';
import {readRollupSite} from 'functions/src/rollups/readRollupInput';

function toRuleSamples(series: Series, expectedSamples: readonly ExpectedSample[]): RuleSample[] {
  const expectedByTime = new Map(expectedSamples.map(expected => [expected.ts, expected]));
  return toSamples(series).map(sample => {
    const expected = expectedByTime.get(sample.ts) ?? null;
    return {...sample, expected, isCurtailed: expected?.isCurtailed ?? false};
  });
}

/** Replays a rule on the asset's stored readings and expected power. It reads a document for each day. */
export async function previewAlertRule(
  context: MemberCommandContext,
  {assetId, ...rule}: CommandInput<'previewAlertRule'>,
): Promise<RulePreview> {
  const {firestore, clock, orgId} = context;
  const asset = (await getAssetCollection(firestore, orgId).doc(assetId).get()).data();
  const stored = asset && (await readRollupSite(context, {orgId, siteId: asset.siteId}));
  if (asset === undefined || !stored) {
    throw new CommandError('not-found', 'This asset has been deleted.');
  }
  const now = clock.now();
  const start = now - RULE_PREVIEW_DAY_COUNT * DAY_MS;
  const snapshots = await queryReadingDays(
    firestore,
    getAssetOwner(asset),
    getUtcDate(start),
    getUtcDate(now),
  ).get();
  const days = snapshots.docs.map(snapshot => addUnsavedSamples(snapshot.data(), asset));
  const {site, assets: siteAssets} = stored;
  const usesCounter = rule.metric === 'power_kw' && isCounterOnly(asset);
  const series = unpackMetric(days, usesCounter ? 'energy_kwh' : rule.metric);
  const expectedSamples = unpackExpectedSamples(days);
  const samples = usesCounter
    ? toCounterSamples(
        {asset, site, siteAssets},
        listStoredCounterWindows(asset, site.utcOffsets, series),
        expectedSamples,
      )
    : toRuleSamples(series, expectedSamples);
  const model = {asset, site, calibration: asset.calibration};
  return previewRule(
    {rule, model, gapLimitMs: getGapLimitMs(series.times)},
    samples.filter(({ts}) => ts >= start),
  );
}

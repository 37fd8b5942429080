import type {RuleSample} from 'domain/alerts/evaluateRule';
import {previewRule, RULE_PREVIEW_DAY_COUNT, type RulePreview} from 'domain/alerts/previewRule';
import type {CommandInput} from 'domain/commands';
import {CommandError} from 'domain/commands/commandError';
import {getGapLimitMs} from 'domain/readings/gapLimit';
import {unpackExpectedSamples, unpackMetric} from 'domain/readings/readingDay';
import {toSamples} from 'domain/readings/series';
import {DAY_MS, getUtcDate} from 'domain/time';
import {getAssetCollection, getSiteCollection} from 'functions/src/collections';
import type {MemberCommandContext} from 'functions/src/commands/handler';
import {getAssetOwner, queryReadingDays} from 'functions/src/readings/readDays';

/** Replays a rule on the asset's stored readings and expected power. It reads a document for each day. */
export async function previewAlertRule(
  {firestore, clock, orgId}: MemberCommandContext,
  {assetId, ...rule}: CommandInput<'previewAlertRule'>,
): Promise<RulePreview> {
  const asset = (await getAssetCollection(firestore, orgId).doc(assetId).get()).data();
  const site = asset && (await getSiteCollection(firestore, orgId).doc(asset.siteId).get()).data();
  if (asset === undefined || site === undefined) {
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
  const days = snapshots.docs.map(snapshot => snapshot.data());
  const series = unpackMetric(days, rule.metric);
  const expectedByTime = new Map(unpackExpectedSamples(days).map(expected => [expected.ts, expected]));
  const samples = toSamples(series)
    .filter(({ts}) => ts >= start)
    .map((sample): RuleSample => {
      const expected = expectedByTime.get(sample.ts) ?? null;
      return {...sample, expected, isCurtailed: expected?.isCurtailed ?? false};
    });
  const model = {asset, site, calibration: asset.calibration};
  return previewRule({rule, model, gapLimitMs: getGapLimitMs(series.times)}, samples);
}

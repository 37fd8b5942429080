import {getAlertKey, type Alert} from 'domain/alerts/alert';
import {isGeneratorType, type Asset} from 'domain/assets/types';
import {
  compareWithReference,
  findFixedReference,
  listDailyRatios,
  type ReferenceComparison,
} from 'domain/condition/reference';
import {getAllDates} from 'domain/energy/periods';
import type {Site} from 'domain/sites/types';
import {getLocalDate, getLocalDayStart} from 'domain/time';
import {
  addAssetAlert,
  createAssetChange,
  removeAssetAlert,
  writeAssetChange,
  type AlertScope,
} from 'functions/src/assets/assetUpdate';
import {getAssetCollection} from 'functions/src/collections';
import type {ServerContext} from 'functions/src/context';
import {getAssetOwner} from 'functions/src/readings/readDays';
import {readDayTotals} from 'functions/src/readings/readTotals';
import {markSiteStale} from 'functions/src/sites/staleSites';

function getDegradationAlertKey({id}: Asset): string {
  return getAlertKey({assetId: id, kind: 'degradation'});
}

async function readComparison(
  {firestore, clock}: ServerContext,
  site: Site,
  asset: Asset,
  recentAlerts: readonly Alert[],
): Promise<ReferenceComparison | null> {
  const dates = getAllDates(site.utcOffsets, clock.now());
  const days = await readDayTotals(firestore, getAssetOwner(asset), dates);
  const ratios = listDailyRatios(days, asset.capacityKw);
  const reference = findFixedReference(ratios, site.utcOffsets, asset.calibrationResetAt);
  // As for any rule, a resolve restarts the duration: only later days can open the next alert.
  const resolveTimes = recentAlerts
    .filter(({key}) => key === getDegradationAlertKey(asset))
    .map(({resolvedAt}) => resolvedAt ?? 0);
  const resolveDate = getLocalDate(site.utcOffsets, Math.max(0, ...resolveTimes));
  return (
    reference &&
    compareWithReference(
      ratios.filter(({date}) => date > resolveDate),
      reference,
      dates.lastDate,
    )
  );
}

/** Opens a warning on a generator's lasting fall against its fixed reference, and resolves it on recovery. */
export async function updateDegradationAlert(
  context: ServerContext,
  scope: AlertScope,
  asset: Asset,
  recentAlerts: readonly Alert[],
): Promise<void> {
  const {site} = scope;
  const comparison = isGeneratorType(asset.type)
    ? await readComparison(context, site, asset, recentAlerts)
    : null;
  const key = getDegradationAlertKey(asset);
  const isOpen = asset.unresolvedAlerts.some(alert => alert.key === key);
  if (comparison === null || (comparison.isLastingFall ?? isOpen) === isOpen) {
    return;
  }
  const now = context.clock.now();
  await context.firestore.runTransaction(async transaction => {
    const current = (
      await transaction.get(getAssetCollection(context.firestore, asset.orgId).doc(asset.id))
    ).data();
    if (current === undefined || current.calibrationResetAt !== asset.calibrationResetAt) {
      return;
    }
    const change = createAssetChange(current);
    if (isOpen) {
      removeAssetAlert(change, key, {resolution: 'cleared', resolvedAt: now});
    } else {
      addAssetAlert(change, scope, {
        kind: 'degradation',
        severity: 'warning',
        startedAt: getLocalDayStart(site.utcOffsets, comparison.firstDate),
        openedAt: now,
        evidence: {value: (1 - comparison.ratio) * 100, expectedKw: null, expectationSource: null},
      });
    }
    writeAssetChange(context, transaction, change);
    markSiteStale(context, transaction, asset);
  });
}

import type {Firestore} from 'firebase-admin/firestore';

import type {Asset} from 'domain/assets/types';
import type {FlowSource} from 'domain/energy/assetFlows';
import {integrateToday, listLiveEnergyDates, toEnergyToday} from 'domain/energy/energyToday';
import {createTail, integrateFromTail} from 'domain/energy/tailEnergy';
import {getUtcDate, type EpochMs} from 'domain/time';
import {readLiveEnergyDays} from 'functions/src/readings/liveEnergy';

import {listDays, readWholeDays, type AssetDays} from './assetDays';

/** An asset with its new `latestSamples`, and its days with the request's readings merged. */
export interface EnergyTarget extends FlowSource {
  asset: Asset;
  days: AssetDays;
}

/** Returns false when the tail does not suffice. */
function updateFromTail(target: EnergyTarget, now: EpochMs): boolean {
  const today = target.days.get(getUtcDate(now));
  const integrals =
    today?.isTailOnly && today.storedTail
      ? integrateFromTail(target, today.storedTail, today.day, now)
      : null;
  if (integrals !== null) {
    target.asset.energyToday = toEnergyToday(integrals, target.utcOffsets, now);
  }
  return integrals !== null;
}

async function updateFromWholeDays(firestore: Firestore, target: EnergyTarget, now: EpochMs): Promise<void> {
  const {asset, utcOffsets} = target;
  const days = await readLiveEnergyDays(firestore, {...target, days: listDays(target.days), now});
  const integrals = integrateToday(target, days, now);
  asset.energyToday = toEnergyToday(integrals, utcOffsets, now);

  const date = getUtcDate(now);
  const today = target.days.get(date);
  // A change to any day may move the offset of a stored tail, which is therefore cut again.
  const isWritten =
    today?.isChanged || (today?.storedTail && [...target.days.values()].some(({isChanged}) => isChanged));
  if (isWritten) {
    const isNewest = getUtcDate(asset.lastSeenAt ?? now) === date;
    const day = isNewest ? createTail(target, today.day, {days, integrals}, now) : today.day;
    target.days.set(date, {...today, day, isChanged: true});
  }
}

/** Sets each asset's `energyToday`, and leaves today's document in the form in which it is stored. */
export async function updateEnergyToday(
  firestore: Firestore,
  targets: readonly EnergyTarget[],
  now: EpochMs,
): Promise<void> {
  const remainingTargets = targets.filter(target => !updateFromTail(target, now));
  await readWholeDays(
    firestore,
    remainingTargets
      .filter(({days}) => days.get(getUtcDate(now))?.isTailOnly)
      .map(target => ({...target, dates: listLiveEnergyDates(target.utcOffsets, now)})),
  );
  await Promise.all(remainingTargets.map(target => updateFromWholeDays(firestore, target, now)));
}

import type {Firestore} from 'firebase-admin/firestore';

import type {Asset} from 'domain/assets/types';
import type {FlowSource} from 'domain/energy/assetFlows';
import {
  integrateToday,
  listLiveEnergyDates,
  toEnergyToday,
  type EnergyIntegrals,
} from 'domain/energy/energyToday';
import {createTail, cutTail, integrateFromTail, MAX_TAIL_SAMPLE_COUNT} from 'domain/energy/tailEnergy';
import {countLargestSeries} from 'domain/readings/dayTail';
import {getUtcDate, type EpochMs} from 'domain/time';
import {readLiveEnergyDays} from 'functions/src/readings/liveEnergy';

import {listDays, readHeads, readWholeDays, type AssetDays, type LoadedDay} from './assetDays';

/** An asset with its new `latestSamples`, and its days with the request's readings merged. */
export interface EnergyTarget extends FlowSource {
  asset: Asset;
  days: AssetDays;
}

/** An asset whose energy today follows from its tail. */
interface TailResult {
  target: EnergyTarget;
  today: LoadedDay;
  integrals: EnergyIntegrals;
}

/** Returns null when the tail does not suffice. */
function integrateTail(target: EnergyTarget, now: EpochMs): TailResult | null {
  const today = target.days.get(getUtcDate(now));
  if (!today?.isTailOnly || today.storedTail === null) {
    return null;
  }
  const integrals = integrateFromTail(target, today.storedTail, today.day, now);
  return integrals && {target, today, integrals};
}

/** Each day keeps the update time of its tail, so that a head that has changed since fails the commit. */
async function cutLongTails(
  firestore: Firestore,
  results: readonly TailResult[],
  now: EpochMs,
): Promise<void> {
  const date = getUtcDate(now);
  const longResults = results.filter(({today}) => countLargestSeries(today.day) > MAX_TAIL_SAMPLE_COUNT);
  const heads = await readHeads(
    firestore,
    longResults.map(({target}) => target.asset),
    date,
  );
  longResults.forEach(({target, today, integrals}, index) => {
    const day = cutTail(target, {head: heads[index], tailDay: today.day}, integrals, now);
    target.days.set(date, {...today, day, isTailOnly: false});
  });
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
  const tailResults: TailResult[] = [];
  const remainingTargets: EnergyTarget[] = [];
  for (const target of targets) {
    const result = integrateTail(target, now);
    if (result === null) {
      remainingTargets.push(target);
    } else {
      target.asset.energyToday = toEnergyToday(result.integrals, target.utcOffsets, now);
      tailResults.push(result);
    }
  }
  await cutLongTails(firestore, tailResults, now);
  await readWholeDays(
    firestore,
    remainingTargets
      .filter(({days}) => days.get(getUtcDate(now))?.isTailOnly)
      .map(target => ({...target, dates: listLiveEnergyDates(target.utcOffsets, now)})),
  );
  await Promise.all(remainingTargets.map(target => updateFromWholeDays(firestore, target, now)));
}

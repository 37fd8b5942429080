import type {Firestore} from 'firebase-admin/firestore';

import type {Asset} from 'domain/assets/types';
import type {FlowSource} from 'domain/energy/assetFlows';
import {
  integrateToday,
  listLiveEnergyDates,
  toEnergyToday,
  type EnergyIntegrals,
} from 'domain/energy/energyToday';
import {
  createTail,
  hasRoomForTail,
  integrateFromTail,
  MAX_SAVED_TAIL_SAMPLE_COUNT,
  MAX_TAIL_SAMPLE_COUNT,
  type TailInput,
} from 'domain/energy/tailEnergy';
import {packTailSamples, type AssetTail} from 'domain/readings/assetTail';
import type {Reading} from 'domain/readings/metrics';
import {countLargestSeries, type ReadingDay} from 'domain/readings/readingDay';
import {floorTime, getUtcDate, SECOND_MS, type EpochMs, type IsoDate} from 'domain/time';
import {readLiveEnergyDays} from 'functions/src/readings/liveEnergy';

import {listDays, readWholeDays, type AssetDays, type DayRequest} from './assetDays';

/** An asset with its new `latestSamples`, and its days with the request's `readings` merged. */
export interface EnergyTarget extends FlowSource {
  asset: Asset;
  readings: readonly Reading[];
  days: AssetDays;
}

/** A tail that has grown too long, and the integrals that it gave. */
interface LongTail {
  target: EnergyTarget;
  tailDay: ReadingDay;
  integrals: EnergyIntegrals;
}

/** Stores `tailDay` in the asset's tail. It returns today's integrals, or null when they need the whole days. */
function extendTail(
  target: EnergyTarget,
  tail: AssetTail,
  tailDay: ReadingDay,
  now: EpochMs,
): EnergyIntegrals | null {
  const firstTs = target.readings.reduce(
    (earliestTs, {ts}) => Math.min(earliestTs, ts),
    tail.unsavedFrom ?? Infinity,
  );
  const unsavedFrom = floorTime(firstTs, SECOND_MS);
  const integrals = integrateFromTail(target, tail, tailDay, now);
  const isShortened = tail.unsavedFrom === null && countLargestSeries(tailDay) > MAX_SAVED_TAIL_SAMPLE_COUNT;
  const shorterTail =
    integrals && isShortened
      ? createTail(target, tailDay, {days: [tailDay], integrals, unsavedFrom}, now)
      : null;
  target.asset.tail = shorterTail ?? Object.assign({}, tail, packTailSamples(tailDay), {unsavedFrom});
  return integrals;
}

/** Loads whole days in place of extended tails. Each day of `date` takes over the dirty mark of its tail. */
async function moveTailsToDays(
  firestore: Firestore,
  requests: readonly DayRequest[],
  date: IsoDate,
): Promise<void> {
  const dueTimes = requests.map(({days}) => days.get(date)?.day.rollupDueAt ?? null);
  await readWholeDays(firestore, requests);
  requests.forEach(({days}, index) => {
    const today = days.get(date);
    if (today) {
      today.day.rollupDueAt ??= dueTimes[index];
    }
  });
}

/** Gives a new tail, or none, to an asset whose changed days are about to be written whole. */
function replaceTail(
  target: EnergyTarget,
  {days, integrals}: Omit<TailInput, 'unsavedFrom'>,
  now: EpochMs,
): void {
  const {asset} = target;
  const date = getUtcDate(now);
  const today = target.days.get(date);
  const day = days.find(({id}) => id === date);
  const lastSeenAt = asset.lastSeenAt ?? now;
  if (today && day && getUtcDate(lastSeenAt) === date && hasRoomForTail(today.day)) {
    // The rollup that this commit schedules also saves the samples that follow.
    const unsavedFrom = today.isChanged && today.day.rollupDueAt !== null ? lastSeenAt + SECOND_MS : null;
    asset.tail = createTail(target, day, {days, integrals, unsavedFrom}, now);
  } else if (asset.tail) {
    asset.tail = null;
  }
}

async function updateFromWholeDays(firestore: Firestore, target: EnergyTarget, now: EpochMs): Promise<void> {
  const days = await readLiveEnergyDays(firestore, {...target, days: listDays(target.days), now});
  const integrals = integrateToday(target, days, now);
  target.asset.energyToday = toEnergyToday(integrals, target.utcOffsets, now);
  // A change to any day may move the offset of a stored tail.
  if ([...target.days.values()].some(({isChanged}) => isChanged)) {
    replaceTail(target, {days, integrals}, now);
  }
}

/** Sets each asset's `energyToday` and `tail`. Where the tail cannot keep the new samples, it loads whole days. */
export async function updateEnergyToday(
  firestore: Firestore,
  targets: readonly EnergyTarget[],
  now: EpochMs,
): Promise<void> {
  const longTails: LongTail[] = [];
  const remainingTargets: EnergyTarget[] = [];
  for (const target of targets) {
    const {asset, days, utcOffsets} = target;
    const today = days.get(getUtcDate(now));
    const integrals = today?.isTailOnly && asset.tail ? extendTail(target, asset.tail, today.day, now) : null;
    if (today === undefined || integrals === null) {
      remainingTargets.push(target);
      continue;
    }
    asset.energyToday = toEnergyToday(integrals, utcOffsets, now);
    if (countLargestSeries(today.day) > MAX_TAIL_SAMPLE_COUNT) {
      longTails.push({target, tailDay: today.day, integrals});
    }
  }
  await moveTailsToDays(
    firestore,
    [
      ...longTails.map(({target}) => ({...target, dates: []})),
      ...remainingTargets
        .filter(({days}) => days.get(getUtcDate(now))?.isTailOnly)
        .map(target => ({...target, dates: listLiveEnergyDates(target.utcOffsets, now)})),
    ],
    getUtcDate(now),
  );
  longTails.forEach(({target, tailDay, integrals}) => replaceTail(target, {days: [tailDay], integrals}, now));
  await Promise.all(remainingTargets.map(target => updateFromWholeDays(firestore, target, now)));
}

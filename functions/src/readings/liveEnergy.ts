import type {Firestore} from 'firebase-admin/firestore';

import type {Asset, AssetEnergyToday} from 'domain/assets/types';
import type {FlowSource} from 'domain/energy/assetFlows';
import {calculateEnergyToday, getTodayRange, listLiveEnergyDates} from 'domain/energy/energyToday';
import type {ReadingDay} from 'domain/readings/readingDay';
import type {EpochMs} from 'domain/time';

import {readCounterContext, sortDays} from './readDays';

export interface LiveEnergyInput extends FlowSource {
  /** With `latestSamples` as they are about to be written. */
  asset: Asset;
  /** The days of `listLiveEnergyDates` that exist, and any other that is about to be written, in any order. */
  days: readonly ReadingDay[];
  now: EpochMs;
}

/** Computes today's energy from the stored samples, as the rollup does, so that the two cannot drift apart. */
export async function calculateLiveEnergy(
  firestore: Firestore,
  {days, now, ...source}: LiveEnergyInput,
): Promise<AssetEnergyToday> {
  const dates = listLiveEnergyDates(source.utcOffsets, now);
  const window = {
    days: sortDays(days.filter(({id, isDerived}) => dates.includes(id) && !isDerived)),
    dates,
    range: getTodayRange(source.utcOffsets, now),
  };
  const storedContext = await readCounterContext(firestore, source.asset, window);
  const unsavedContext = days.filter(({id, energyMetrics}) => id < dates[0] && energyMetrics.length > 0);
  return calculateEnergyToday(source, sortDays([...storedContext, ...unsavedContext, ...window.days]), now);
}

import type {Firestore} from 'firebase-admin/firestore';

import type {Asset} from 'domain/assets/types';
import type {FlowSource} from 'domain/energy/assetFlows';
import {getTodayRange, listLiveEnergyDates} from 'domain/energy/energyToday';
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

/** Returns the ascending days from which today's energy is computed, as the rollup does. */
export async function readLiveEnergyDays(
  firestore: Firestore,
  {days, now, ...source}: LiveEnergyInput,
): Promise<ReadingDay[]> {
  const dates = listLiveEnergyDates(source.utcOffsets, now);
  const window = {
    days: sortDays(days.filter(({id, isDerived}) => dates.includes(id) && !isDerived)),
    dates,
    range: getTodayRange(source.utcOffsets, now),
  };
  const storedContext = await readCounterContext(firestore, source.asset, window);
  const unsavedContext = days.filter(({id, energyMetrics}) => id < dates[0] && energyMetrics.length > 0);
  return sortDays([...storedContext, ...unsavedContext, ...window.days]);
}

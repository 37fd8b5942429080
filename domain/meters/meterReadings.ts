import type {Asset} from 'domain/assets/types';
import {isPlausibleRise} from 'domain/energy/counter';
import type {FlowKind} from 'domain/energy/flowTree';
import {formatSetting} from 'domain/format/numbers';
import {COUNTER_METRICS, type CounterMetric, type Sample} from 'domain/readings/metrics';
import {unpackMetric, type ReadingDay} from 'domain/readings/readingDay';
import {toSamples} from 'domain/readings/series';
import type {EpochMs} from 'domain/time';

/** The energy code takes a counter's zero for a logger's dropout, so an entered zero is stored as this. */
export const MIN_METER_VALUE_KWH = 1e-6;

/** What a meter's registers showed at one time. */
export interface MeterReading {
  id: string;
  ts: EpochMs;
  valuesKwh: Partial<Record<CounterMetric, number>>;
  /** True for the first reading of a meter that replaced another. */
  isNewMeter: boolean;
}

/** Returns the registers that an asset with `flow` usually has, or those that its logger sends. */
export function listRegisters(
  flow: FlowKind | null,
  {isReadManually, latestSamples}: Pick<Asset, 'isReadManually' | 'latestSamples'>,
): CounterMetric[] {
  if (!isReadManually) {
    return COUNTER_METRICS.filter(metric => metric in latestSamples);
  }
  return flow === 'grid' || flow === 'storage' ? ['import_energy_kwh', 'export_energy_kwh'] : ['energy_kwh'];
}

/** Returns the newest `maxCount` readings in the ascending `days`, newest first. */
export function listMeterReadings(days: readonly ReadingDay[], maxCount: number): MeterReading[] {
  const replacementTimes = days.flatMap(day => day.meterReplacementTimes);
  const readingsByTime = new Map<EpochMs, MeterReading>();
  for (const metric of COUNTER_METRICS) {
    for (const {ts, value} of toSamples(unpackMetric(days, metric)).slice(-maxCount)) {
      const valuesKwh = {...readingsByTime.get(ts)?.valuesKwh, [metric]: value};
      readingsByTime.set(ts, {id: String(ts), ts, valuesKwh, isNewMeter: replacementTimes.includes(ts)});
    }
  }
  return [...readingsByTime.values()].sort((a, b) => b.ts - a.ts).slice(0, maxCount);
}

/** The stored samples of one register around a new one, ascending, and the times of meter replacements. */
export interface RegisterHistory {
  samples: readonly Sample[];
  replacementTimes: readonly EpochMs[];
}

/** Says why the energy code would not count from or to `sample`, or returns null when it fits its neighbours. */
export function findMeterValueError(
  sample: Sample,
  {samples, replacementTimes}: RegisterHistory,
  capacityKw: number,
): string | null {
  const isSameMeter = (from: Sample, to: Sample): boolean =>
    !replacementTimes.some(ts => ts > from.ts && ts <= to.ts);
  const previous = samples.filter(({ts, value}) => ts < sample.ts && value > 0).at(-1);
  if (previous && isSameMeter(previous, sample) && !isPlausibleRise(previous, sample, capacityKw)) {
    const previousText = `${formatSetting(previous.value)} kWh`;
    return sample.value < previous.value
      ? `This is below the reading before it, ${previousText}. If it’s a new meter, record the replacement.`
      : `This is too far above the reading before it, ${previousText}, for ${formatSetting(capacityKw)} kW. Check the digits.`;
  }
  const next = samples.find(({ts, value}) => ts > sample.ts && value > 0);
  if (next && isSameMeter(sample, next) && !isPlausibleRise(sample, next, capacityKw)) {
    return `This doesn’t lead up to the reading after it, ${formatSetting(next.value)} kWh. Check the digits and the date.`;
  }
  return null;
}

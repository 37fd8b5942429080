import type {Asset} from 'domain/assets/types';
import {calculateDegradationRate, type DegradationRate} from 'domain/condition/degradation';
import {findFixedReference, listDailyRatios, type FixedReference} from 'domain/condition/reference';
import {calculateSpecificYield} from 'domain/energy/assetRatios';
import {buildFlowTree, type FlowKind, type FlowNode} from 'domain/energy/flowTree';
import type {DateRange} from 'domain/energy/periods';
import {aggregateTotals, calculateRatio, type DayTotals, type Totals} from 'domain/rollups/totals';
import {calculateMedian} from 'domain/statistics';
import {HOUR_MS, type IsoDate} from 'domain/time';

import {getCoverageRatio, selectDays, type ReportClock} from './periodFigures';
import {getPeriodRange} from './periods';

const REGISTER_FIELDS = {
  forward: {opening: 'openingForwardKwh', closing: 'closingForwardKwh', energy: 'forwardKwh'},
  reverse: {opening: 'openingReverseKwh', closing: 'closingReverseKwh', energy: 'reverseKwh'},
} as const;

export interface ListedAsset {
  asset: Asset;
  flow: FlowKind | null;
  /** The number of ancestors that have the same flow, and so include this asset's energy. */
  depth: number;
}

export interface MeterRegister {
  direction: keyof typeof REGISTER_FIELDS;
  opening: {date: IsoDate; valueKwh: number};
  closing: {date: IsoDate; valueKwh: number};
  /** Differs from closing minus opening after a reset or a replacement. */
  countedKwh: number | null;
}

export interface Degradation {
  reference: FixedReference | null;
  /** The period's median day over the reference; null unless the period has days after the reference's. */
  referenceRatio: number | null;
  rate: DegradationRate | null;
}

export interface AssetFigures extends ListedAsset {
  totals: Totals;
  coverageRatio: number;
  specificYield: number | null;
  capacityFactor: number | null;
  /** The performance ratio of solar practice: energy over capacity times measured insolation. */
  insolationRatio: number | null;
  registers: MeterRegister[];
  /** Null for an asset that has no day to compare with a model. */
  degradation: Degradation | null;
}

/** Returns each parent before its children, and siblings by name. */
export function listReportAssets(assets: readonly Asset[]): ListedAsset[] {
  const compareNames = new Intl.Collator('en', {numeric: true}).compare;
  const listSubtrees = (nodes: readonly FlowNode[], parent: ListedAsset | null): ListedAsset[] =>
    [...nodes]
      .sort((a, b) => compareNames(a.asset.name, b.asset.name))
      .flatMap(({asset, flow, children}) => {
        const reportAsset = {asset, flow, depth: parent?.flow === flow ? parent.depth + 1 : 0};
        return [reportAsset, ...listSubtrees(children, reportAsset)];
      });
  return listSubtrees(buildFlowTree(assets), null);
}

function listRegisters(days: readonly DayTotals[], totals: Totals): MeterRegister[] {
  return (['forward', 'reverse'] as const).flatMap(direction => {
    const fields = REGISTER_FIELDS[direction];
    const listReadings = (field: keyof Totals): MeterRegister['opening'][] =>
      days.flatMap(({date, [field]: valueKwh}) => (valueKwh === undefined ? [] : {date, valueKwh}));
    const [opening, closing] = [listReadings(fields.opening).at(0), listReadings(fields.closing).at(-1)];
    return opening && closing ? {direction, opening, closing, countedKwh: totals[fields.energy] ?? null} : [];
  });
}

function calculateDegradation(
  asset: Asset,
  history: readonly DayTotals[],
  {firstDate}: DateRange,
  {utcOffsets}: ReportClock,
): Degradation | null {
  const ratios = listDailyRatios(history, asset.capacityKw);
  if (ratios.length === 0) {
    return null;
  }
  const reference = findFixedReference(ratios, utcOffsets, asset.calibrationResetAt);
  const periodValues = reference
    ? ratios
        .filter(({date}) => date >= firstDate && date > reference.lastDate)
        .map(({value}) => value / reference.ratio)
    : [];
  return {
    reference,
    referenceRatio: periodValues.length > 0 ? calculateMedian(periodValues) : null,
    rate: calculateDegradationRate(ratios),
  };
}

/** `history` holds the asset's days up to the end of `dates`; those before `dates` serve only degradation. */
export function calculateAssetFigures(
  reportAsset: ListedAsset,
  history: readonly DayTotals[],
  dates: DateRange,
  clock: ReportClock,
): AssetFigures {
  const {asset, flow} = reportAsset;
  const days = selectDays(history, dates);
  const totals = aggregateTotals(days);
  const {start, end} = getPeriodRange(clock.utcOffsets, dates);
  // A meter's capacity is its own rating, not that of the generators behind it.
  const isGenerator = flow === 'generation' && asset.type !== 'meter';
  const specificYield = isGenerator ? calculateSpecificYield(asset, totals.forwardKwh ?? null) : null;
  return {
    ...reportAsset,
    totals,
    coverageRatio: getCoverageRatio(totals.coveredHours, dates, clock),
    specificYield,
    capacityFactor: calculateRatio(specificYield ?? undefined, (Math.min(end, clock.now) - start) / HOUR_MS),
    insolationRatio: calculateRatio(totals.nominalActualKwh, totals.nominalKwh),
    registers: asset.type === 'meter' ? listRegisters(days, totals) : [],
    degradation: isGenerator ? calculateDegradation(asset, history, dates, clock) : null,
  };
}

import type {ExpectedPower} from 'domain/assets/types';
import type {EpochMs} from 'domain/time';

import type {CurtailmentSettings} from './curtailment';
import {calculateExpectedPower, calculateReferencePowerKw} from './expectedPower';
import {createInputReader, type InputAsset, type SiteReadings} from './inputs';
import type {Calibration, ModelSite} from './types';

export interface ExpectationContext {
  asset: InputAsset;
  site: ModelSite & CurtailmentSettings;
  calibration: Calibration | null;
  readings: SiteReadings;
}

export interface Expectation {
  expected: ExpectedPower | null;
  /** A curtailed sample enters no deviation or outage rule and no calibration. */
  isCurtailed: boolean;
  /** The same source's estimate without calibration, which a slow loss cannot move. Null when not comparable. */
  referenceKw: number | null;
}

/** Returns one expectation for each of `times`. Ingest, the rollup and the backtest all call this. */
export function calculateExpectedSeries(
  context: ExpectationContext,
  times: readonly EpochMs[],
): Expectation[] {
  const readInputs = createInputReader(context.asset, context.site, context.readings);
  return times.map(ts => {
    const {inputs, isCurtailed} = readInputs(ts);
    const expected = calculateExpectedPower(context, ts, inputs);
    const referenceKw =
      expected && !isCurtailed ? calculateReferencePowerKw(context, expected, inputs) : null;
    return {expected, isCurtailed, referenceKw};
  });
}

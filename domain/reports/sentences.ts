import {MIN_NOTABLE_LOSS_RATIO} from 'domain/energy/losses';
import {formatDuration} from 'domain/format/dates';
import {formatCount} from 'domain/format/numbers';
import {formatEnergy} from 'domain/format/units';
import {calculateRatio, type Totals} from 'domain/rollups/totals';

import {formatAmounts} from './currencyAmounts';
import {ENERGY_VERBS, formatRatio} from './labels';
import {FAULT_CAUSES, getTotalLoss, getTotalLostKwh, type LossCause} from './losses';
import {
  getAvailabilityRatio,
  getEnergyKwh,
  getPerformanceRatio,
  MIN_COMPARABLE_COVERAGE_RATIO,
} from './periodFigures';
import {formatPeriod} from './periods';
import {calculateMedianTimes} from './responseTimes';
import {calculateEnergyChange, type SummaryFigures} from './siteFigures';

const MIN_NOTABLE_CHANGE_RATIO = 0.005;

const CAUSE_PHRASES: Record<LossCause, string> = {
  outage: 'outages',
  underperformance: 'output below the expected level',
  silence: 'generators that went silent',
  curtailment: 'curtailment',
};

/** A site of a portfolio, or a generator of a site. */
export interface LossSource {
  name: string;
  totals: Totals;
}

/** Returns the sources that lost energy, most first. */
export function rankLossSources(sources: readonly LossSource[]): (LossSource & {lostKwh: number})[] {
  return sources
    .map(source => ({...source, lostKwh: getTotalLostKwh(source.totals) ?? 0}))
    .filter(({lostKwh}) => lostKwh > 0)
    .sort((a, b) => b.lostKwh - a.lostKwh);
}

function describeEnergy(figures: SummaryFigures, subject: string): string {
  const {profile, period, previous} = figures;
  const energyKwh = getEnergyKwh(profile, period.totals);
  if (energyKwh === null) {
    return `No energy readings arrived for this period, so what the ${subject} ${ENERGY_VERBS[profile]} is unknown, not zero.`;
  }
  const ratio = getPerformanceRatio(period.totals);
  const change = calculateEnergyChange(figures);
  const comparisons = ratio === null ? [] : [`${formatRatio(ratio)} of what was expected`];
  if (change !== null) {
    const size = `${formatRatio(Math.abs(change), 0)} ${change > 0 ? 'more' : 'less'} than`;
    const phrase = Math.abs(change) < MIN_NOTABLE_CHANGE_RATIO ? 'about the same as' : size;
    comparisons.push(`${phrase} in ${formatPeriod(previous.dates)}`);
  }
  const scope =
    period.coverageRatio < MIN_COMPARABLE_COVERAGE_RATIO
      ? ` in the ${formatRatio(period.coverageRatio, 0)} of the period that has readings`
      : '';
  const amount = `The ${subject} ${ENERGY_VERBS[profile]} ${formatEnergy(energyKwh)}${scope}`;
  return comparisons.length > 0 ? `${amount}, ${comparisons.join(' and ')}.` : `${amount}.`;
}

function describeLosses({losses, period}: SummaryFigures, sources: readonly LossSource[]): string {
  const {energyKwh: lostKwh, value} = getTotalLoss(losses);
  if (lostKwh === null) {
    return 'Lost energy is not estimated, since no weather readings, similar assets or supplier figures say what to expect.';
  }
  if (lostKwh <= (period.totals.generationKwh ?? 0) * MIN_NOTABLE_LOSS_RATIO) {
    const availability = getAvailabilityRatio(period.totals);
    const uptime =
      availability === null
        ? ''
        : `, and the generators were available ${formatRatio(availability)} of the time they were needed`;
    return `Losses were no more than ${formatRatio(MIN_NOTABLE_LOSS_RATIO, 0)} of the output${uptime}.`;
  }
  const [mainCause] = [...FAULT_CAUSES].sort(
    (a, b) => (losses[b].energyKwh ?? 0) - (losses[a].energyKwh ?? 0),
  );
  const [worstSource] = rankLossSources(sources);
  const valueClause = value.length === 1 ? `, worth ${formatAmounts(value)},` : '';
  const origin = sources.length > 1 && worstSource ? `; ${worstSource.name} lost the most` : '';
  return `About ${formatEnergy(lostKwh)}${valueClause} was lost, mainly to ${CAUSE_PHRASES[mainCause]}${origin}.`;
}

function describeSupply({period: {totals}, importCost}: SummaryFigures): string {
  if (totals.importKwh === undefined) {
    return 'No grid meter reported, so the energy bought and its cost are unknown.';
  }
  const cost = importCost.length === 1 ? `, at a cost of ${formatAmounts(importCost)}` : '';
  return `${formatEnergy(totals.importKwh)} came from the grid${cost}.`;
}

function describeStorage({period: {totals}}: SummaryFigures): string {
  const ratio = calculateRatio(totals.dischargeKwh, totals.chargeKwh);
  return ratio === null
    ? 'No charging was measured, so the round-trip efficiency is unknown.'
    : `Charging took ${formatEnergy(totals.chargeKwh ?? null)}, so ${formatRatio(ratio)} of the energy that went in came out again.`;
}

function describeOperations({alerts, visits}: SummaryFigures): string {
  const visitText =
    visits.length === 0
      ? 'no site visit was recorded'
      : `engineers made ${formatCount(visits.length, 'site visit')}`;
  if (alerts.length === 0) {
    return `There were no alerts, and ${visitText}.`;
  }
  const unresolvedCount = alerts.filter(({alert}) => !alert.isResolved).length;
  const {resolveMs} = calculateMedianTimes(alerts);
  const isSingle = alerts.length === 1;
  const speed =
    resolveMs === null
      ? 'now closed'
      : `${isSingle ? '' : 'typically '}resolved in ${formatDuration(resolveMs)}`;
  const outcome =
    unresolvedCount === 0 ? speed : `${isSingle ? '' : `${unresolvedCount} of them `}still unresolved`;
  return `There ${isSingle ? 'was' : 'were'} ${formatCount(alerts.length, 'alert')}, ${outcome}, and ${visitText}.`;
}

/** Returns three sentences: the energy, what became of it, and how the assets were looked after. */
export function summariseInSentences(
  figures: SummaryFigures,
  subject: 'site' | 'portfolio',
  lossSources: readonly LossSource[],
): [string, string, string] {
  const describeOutcome = {generation: describeLosses, consumption: describeSupply, storage: describeStorage}[
    figures.profile
  ];
  const hasEnergy = getEnergyKwh(figures.profile, figures.period.totals) !== null;
  return [
    describeEnergy(figures, subject),
    hasEnergy
      ? describeOutcome(figures, lossSources)
      : 'If the readings arrive later, this report is marked as out of date and can be updated.',
    describeOperations(figures),
  ];
}

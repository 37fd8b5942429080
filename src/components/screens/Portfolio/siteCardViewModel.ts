import {isGeneratorType} from 'domain/assets/types';
import {STATUS_LABELS} from 'domain/format/labels';
import {formatPercent, formatQuantity, type Quantity} from 'domain/format/numbers';
import {formatEnergy, toPowerQuantity} from 'domain/format/units';
import type {Site, SiteSummary} from 'domain/sites/types';
import type {IsoDate} from 'domain/time';
import type {DotStatus} from 'src/components/common';
import {describeDirection} from 'src/components/monitoring/assetState';
import {calculatePerformancePct} from 'src/components/monitoring/performance';
import {getSiteAppearance} from 'src/components/monitoring/siteAppearance';
import type {Appearance} from 'src/theme/appearance';

/** Below this, a site that has a problem shows its performance in amber. */
const LOW_PERFORMANCE_PCT = 90;

export interface SiteCardViewModel extends Appearance {
  status: DotStatus;
  statusLabel: string;
  power: Quantity;
  context: string | null;
  isUnderperforming: boolean;
  accessibilityLabel: string;
}

function describeStatus({
  status,
  worstAsset,
  assetCount,
  lastSeenAt,
}: SiteSummary): Pick<SiteCardViewModel, 'status' | 'statusLabel'> {
  if (assetCount === 0) {
    return {status: 'neutral', statusLabel: 'No assets yet'};
  }
  if (lastSeenAt === null) {
    // Assets that are read by hand are never offline.
    return status === 'ok'
      ? {status: 'neutral', statusLabel: 'No readings yet'}
      : {status: 'offline', statusLabel: 'Offline · no readings yet'};
  }
  return {
    status,
    statusLabel: worstAsset
      ? `${STATUS_LABELS[worstAsset.status]} · ${worstAsset.name}`
      : STATUS_LABELS[status],
  };
}

/** A site leads with its generation; one that has no generator, with the flow that it does have. */
function selectMainFlow(
  {assetTypes, power, energyToday}: SiteSummary,
  today: IsoDate,
): {powerKw: number | null; context: string | null} {
  if (assetTypes.some(isGeneratorType) || power.generationKw !== null) {
    const performancePct = calculatePerformancePct(power.performance);
    const todayKwh = energyToday?.date === today ? energyToday.generationKwh : null;
    const energyContext = todayKwh === null ? null : `${formatEnergy(todayKwh)} today`;
    return {
      powerKw: power.generationKw,
      context: performancePct === null ? energyContext : `${formatPercent(performancePct)} of expected`,
    };
  }
  if (power.batteryKw !== null && !power.consumptionKw) {
    return {powerKw: Math.abs(power.batteryKw), context: describeDirection('storage', power.batteryKw)};
  }
  return {powerKw: power.consumptionKw, context: power.consumptionKw === null ? null : 'Consuming'};
}

/** `today` is the site's local date. */
export function buildSiteCard({name, summary}: Site, today: IsoDate): SiteCardViewModel {
  const {status, statusLabel} = describeStatus(summary);
  const {powerKw, context} = selectMainFlow(summary, today);
  const power = toPowerQuantity(powerKw);
  const performancePct = calculatePerformancePct(summary.power.performance);
  return {
    ...getSiteAppearance(summary),
    status,
    statusLabel,
    power,
    context,
    isUnderperforming: status !== 'ok' && performancePct !== null && performancePct < LOW_PERFORMANCE_PCT,
    accessibilityLabel: [name, statusLabel, powerKw !== null && formatQuantity(power), context]
      .filter(Boolean)
      .join(', '),
  };
}

import {PUBLIC_METRICS, type PublicMetric} from 'domain/publicPages/types';
import type {Site} from 'domain/sites/types';
import type {IconName, Tone} from 'src/theme';

interface MetricAppearance {
  label: string;
  description: string;
  icon: IconName;
  tone: Tone;
}

export interface MetricRow extends MetricAppearance {
  metric: PublicMetric;
  isSelected: boolean;
  /** The last selected metric cannot be switched off. */
  isRequired: boolean;
}

const METRIC_APPEARANCES: Record<PublicMetric, MetricAppearance> = {
  power: {
    label: 'Live power',
    description: 'What each generator produces now, and each day’s curve',
    icon: 'bolt',
    tone: 'solar',
  },
  energy: {
    label: 'Energy generated',
    description: 'Totals by day, month and year',
    icon: 'bar-chart',
    tone: 'wind',
  },
  co2: {
    label: 'CO₂ avoided',
    description: 'From generation and the site’s CO₂ factor',
    icon: 'eco',
    tone: 'ok',
  },
  battery: {
    label: 'Battery charge',
    description: 'How full it is. How fast it empties can hint at use.',
    icon: 'battery-charging-full',
    tone: 'battery',
  },
  consumption: {
    label: 'Consumption',
    description: 'With the grid, chargers and heat pumps. Shows when a building is empty.',
    icon: 'apartment',
    tone: 'warning',
  },
};

export function buildMetricRows(
  site: Pick<Site, 'co2KgPerKwh'>,
  selectedMetrics: readonly PublicMetric[],
): MetricRow[] {
  return PUBLIC_METRICS.map(metric => {
    const isSelected = selectedMetrics.includes(metric);
    const appearance = METRIC_APPEARANCES[metric];
    const isFactorMissing = metric === 'co2' && site.co2KgPerKwh === null;
    return {
      ...appearance,
      description: isFactorMissing
        ? 'Appears once you enter a CO₂ factor in Edit site'
        : appearance.description,
      metric,
      isSelected,
      isRequired: isSelected && selectedMetrics.length === 1,
    };
  });
}

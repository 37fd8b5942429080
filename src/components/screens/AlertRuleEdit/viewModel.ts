import {RULE_PREVIEW_DAY_COUNT, type RulePreview} from 'domain/alerts/previewRule';
import type {AlertRuleSettings, RuleOperator} from 'domain/alerts/types';
import type {Asset} from 'domain/assets/types';
import {METRIC_LABELS, toMetricQuantity} from 'domain/format/labels';
import {formatCount, formatQuantity} from 'domain/format/numbers';
import {METRICS, type Metric} from 'domain/readings/metrics';
import type {NoticeTone, Option} from 'src/components/common';

/** More alerts than one a week are likely to be ignored. */
const MAX_USEFUL_ALERT_COUNT = 4;

export interface RuleValues extends Omit<AlertRuleSettings, 'threshold' | 'durationMin'> {
  threshold: number | null;
  durationMin: number | null;
}

export function createRuleValues({latestSamples}: Pick<Asset, 'latestSamples'>): RuleValues {
  return {
    metric: latestSamples.temp_c ? 'temp_c' : 'power_kw',
    operator: 'gt',
    threshold: null,
    durationMin: 15,
    severity: 'warning',
    enabled: true,
  };
}

/** The metrics that the asset reports come first, with their latest value. */
export function listMetricOptions({latestSamples}: Pick<Asset, 'latestSamples'>): Option<Metric>[] {
  const reportedMetrics = METRICS.filter(metric => latestSamples[metric]);
  const otherMetrics = METRICS.filter(metric => !latestSamples[metric]);
  return [...reportedMetrics, ...otherMetrics].map(metric => {
    const sample = latestSamples[metric];
    return {
      value: metric,
      label: METRIC_LABELS[metric].name,
      description: sample
        ? `Latest reading ${formatQuantity(toMetricQuantity(metric, sample.value))}`
        : 'No readings yet',
    };
  });
}

export function listOperatorOptions(metric: Metric): Option<RuleOperator>[] {
  const limitOptions: Option<RuleOperator>[] = [
    {value: 'gt', label: 'Above'},
    {value: 'lt', label: 'Below'},
  ];
  return metric === 'power_kw'
    ? [...limitOptions, {value: 'deviation_pct', label: 'Shortfall'}]
    : limitOptions;
}

export function describePreview({alertCount, evaluatedSampleCount}: RulePreview): {
  message: string;
  tone: NoticeTone;
} {
  const period = `the last ${RULE_PREVIEW_DAY_COUNT} days`;
  if (evaluatedSampleCount === 0) {
    return {tone: 'neutral', message: `There are no readings from ${period} to try this rule on.`};
  }
  if (alertCount === 0) {
    return {tone: 'ok', message: `It would have raised no alerts in ${period}.`};
  }
  const message = `It would have raised ${formatCount(alertCount, 'alert')} in ${period}.`;
  return alertCount > MAX_USEFUL_ALERT_COUNT
    ? {tone: 'warning', message: `${message} A wider limit or a longer time would raise fewer.`}
    : {tone: 'info', message};
}

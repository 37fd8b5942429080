import {useMemo, type ReactElement} from 'react';

import type {AlertRuleSettings} from 'domain/alerts/types';
import {formatThreshold} from 'domain/alerts/wording';
import {findTypedAsset, indexAssets} from 'domain/energy/flowTree';
import {METRIC_LABELS, toMetricQuantity} from 'domain/format/labels';
import {formatQuantity} from 'domain/format/numbers';
import {formatPower} from 'domain/format/units';
import {isPerformanceSource} from 'domain/models/expectedPower';
import {DAY_MS, type EpochMs, type TimeRange, type UtcOffsets} from 'domain/time';
import {CHART_HEIGHT, TimeSeriesChart} from 'src/components/charts';
import {Card, DataBoundary, Skeleton} from 'src/components/common';
import {useMetricChart} from 'src/hooks/useMetricChart';
import {usePowerChartForRange} from 'src/hooks/usePowerChart';
import {ASSET_APPEARANCE, type Tone} from 'src/theme';

import {isShortfallAlert, type AssetAlertScope} from '../diagnosis';
import {getChartRange} from '../viewModel';

/** Only power has rollups to draw from, so another metric shows the start of a longer alert. */
const MAX_METRIC_SPAN_MS = 3 * DAY_MS;
const SKELETON = <Skeleton height={CHART_HEIGHT} radius="small" />;

interface ChartProps {
  scope: AssetAlertScope;
  range: TimeRange;
  options: {
    tone: Tone;
    utcOffsets: UtcOffsets;
    highlightedRange?: TimeRange;
    threshold?: {value: number; label: string};
  };
}

function PowerEvidence({scope: {alert, asset, site}, range, options}: ChartProps): ReactElement {
  const chart = usePowerChartForRange(asset, site, range);
  const source = alert.evidence?.expectationSource ?? asset.expected?.source;
  const hasExpectation = source !== undefined && isPerformanceSource(source);
  const points = useMemo(
    () =>
      chart.data?.points.map(({ts, actualKw, expectedKw, isCurtailed}) => ({
        ts,
        actual: actualKw,
        expected: hasExpectation ? expectedKw : null,
        isCurtailed,
      })) ?? [],
    [chart.data, hasExpectation],
  );
  const showsShortfall = hasExpectation && (isShortfallAlert(alert) || alert.kind === 'fault');
  return (
    <DataBoundary source={chart} skeleton={SKELETON} isCompact>
      {data => (
        <TimeSeriesChart
          {...options}
          title="Power around this alert"
          points={points}
          range={data.range}
          formatValue={formatPower}
          hasShortfall={showsShortfall}
          highlightedRange={showsShortfall ? undefined : options.highlightedRange}
          hasLatestMarker={!alert.isResolved && asset.status !== 'offline'}
        />
      )}
    </DataBoundary>
  );
}

function MetricEvidence({
  scope,
  range,
  options,
  rule: {metric},
}: ChartProps & {rule: AlertRuleSettings}): ReactElement {
  const {start, end} = range;
  const chart = useMetricChart(scope.asset, metric, {start, end: Math.min(end, start + MAX_METRIC_SPAN_MS)});
  const {name} = METRIC_LABELS[metric];
  return (
    <DataBoundary source={chart} skeleton={SKELETON} isCompact>
      {data => (
        <TimeSeriesChart
          {...options}
          {...data}
          title={`${name} around this alert`}
          actualLabel={name}
          formatValue={value => formatQuantity(toMetricQuantity(metric, value))}
          isZeroBased={false}
        />
      )}
    </DataBoundary>
  );
}

export function EvidenceCard({scope, asOf}: {scope: AssetAlertScope; asOf: EpochMs}): ReactElement {
  const {alert, asset, site, siteAssets} = scope;
  const limitRule = alert.kind === 'threshold' ? alert.rule : null;
  const range = getChartRange(alert, asOf);
  const options = {
    tone: ASSET_APPEARANCE[(findTypedAsset(asset, indexAssets(siteAssets)) ?? asset).type].tone,
    utcOffsets: site.utcOffsets,
    highlightedRange: {start: alert.startedAt, end: alert.resolvedAt ?? asOf},
    threshold: limitRule
      ? {value: limitRule.threshold, label: `Limit ${formatThreshold(limitRule)}`}
      : undefined,
  };
  return (
    <Card>
      {limitRule && limitRule.metric !== 'power_kw' ? (
        <MetricEvidence scope={scope} range={range} options={options} rule={limitRule} />
      ) : (
        <PowerEvidence scope={scope} range={range} options={options} />
      )}
    </Card>
  );
}

import type {ReactElement} from 'react';

import type {FlowKind} from 'domain/energy/flowTree';
import {METRIC_LABELS, toMetricQuantity} from 'domain/format/labels';
import {formatQuantity} from 'domain/format/numbers';
import type {ImportChart, ImportSummary} from 'domain/imports/types';
import {TimeSeriesChart} from 'src/components/charts';
import {Card, QuantityText, Row, Stack, Text} from 'src/components/common';
import {describeSummary, listEnergyTotals} from 'src/components/history/viewModel';
import type {Tone} from 'src/theme';

interface PreviewCardProps {
  summary: ImportSummary;
  chart: ImportChart;
  flow: FlowKind | null;
  tone: Tone;
  isStale: boolean;
}

export function PreviewCard({
  summary,
  chart: {metric, ...chart},
  flow,
  tone,
  isStale,
}: PreviewCardProps): ReactElement {
  const totals = listEnergyTotals(summary, flow);
  const label = metric === null ? 'Energy per day' : METRIC_LABELS[metric].name;
  return (
    <Card>
      <Stack gap="none">
        <Row wraps gap="xl">
          {totals.map(({label: totalLabel, quantity}) => (
            <Stack
              key={totalLabel}
              gap="none"
              accessible
              aria-label={`${totalLabel}: ${formatQuantity(quantity)}`}>
              <Text variant="overline" color="secondary">
                {totalLabel}
              </Text>
              <QuantityText quantity={quantity} variant="displaySmall" color={isStale ? 'tertiary' : tone} />
            </Stack>
          ))}
        </Row>
        {totals.length === 0 && <Text weight="semibold">These columns add no energy to this asset</Text>}
        <Text variant="bodySmall" color="secondary">
          {describeSummary(summary)}
        </Text>
      </Stack>
      <TimeSeriesChart
        {...chart}
        title={`${label} in the file`}
        actualLabel={label}
        formatValue={value => formatQuantity(toMetricQuantity(metric ?? 'energy_kwh', value))}
        tone={tone}
        isDaily={metric === null}
        isStale={isStale}
        height={170}
      />
    </Card>
  );
}

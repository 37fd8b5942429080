import {useMemo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {ChartPeriod} from 'domain/charts/powerChart';
import {formatPercent} from 'domain/format/numbers';
import {formatPower} from 'domain/format/units';
import type {Site} from 'domain/sites/types';
import {CHART_HEIGHT, TimeSeriesChart} from 'src/components/charts';
import {
  Badge,
  Card,
  DataBoundary,
  DetailRow,
  ProgressBar,
  QuantityText,
  Row,
  SegmentedControl,
  Skeleton,
  Stack,
  Text,
} from 'src/components/common';
import type {AssetState} from 'src/components/monitoring/assetState';
import {PERIOD_KEYS, PERIODS} from 'src/components/monitoring/periods';
import {usePowerChart} from 'src/hooks/usePowerChart';
import {ASSET_APPEARANCE} from 'src/theme';
import type {DataTime} from 'src/utils/freshness';

import {buildPower} from '../viewModel';

const PERIOD_OPTIONS = PERIOD_KEYS.map(value => ({value, label: value}));
const LEGEND_HEIGHT = 18;

interface PowerCardProps {
  site: Site;
  state: AssetState;
  time: DataTime;
  period: ChartPeriod;
  onChangePeriod: (period: ChartPeriod) => void;
}

export function PowerCard({site, state, time, period, onChangePeriod}: PowerCardProps): ReactElement {
  const chart = usePowerChart(state.asset, site, period);
  const {data} = chart;
  const points = useMemo(
    () =>
      data?.points.map(({ts, actualKw, expectedKw, isCurtailed}) => ({
        ts,
        actual: actualKw,
        expected: expectedKw,
        isCurtailed,
      })) ?? [],
    [data],
  );
  const power = buildPower(state, site, time);
  const {tone} = ASSET_APPEARANCE[state.machineType];

  return (
    <Card>
      <View accessible>
        <Row justify="space-between" style={styles.headingRow}>
          <Text variant="overline" color="secondary">
            {power.heading}
          </Text>
          {power.badge && <Badge {...power.badge} />}
        </Row>
        <QuantityText
          quantity={power.power}
          variant="display"
          color={state.powerKw === null ? 'secondary' : tone}
        />
        {power.explanation !== null && (
          <Text variant="caption" color="secondary">
            {power.explanation}
          </Text>
        )}
      </View>
      {power.socPct !== null && (
        <Stack gap="xs">
          <DetailRow label="State of charge" value={formatPercent(power.socPct)} />
          <ProgressBar label="State of charge" progress={power.socPct / 100} tone={tone} />
        </Stack>
      )}
      <SegmentedControl label="Period" options={PERIOD_OPTIONS} value={period} onChange={onChangePeriod} />
      <DataBoundary
        source={chart}
        skeleton={<Skeleton height={CHART_HEIGHT + LEGEND_HEIGHT} radius="small" />}
        isCompact>
        {({range}) => (
          <TimeSeriesChart
            title={`Power over ${PERIODS[period].chartLabel}`}
            points={points}
            range={range}
            utcOffsets={site.utcOffsets}
            formatValue={formatPower}
            tone={tone}
            expectedLabel={power.expectedLabel}
            hasShortfall={power.hasShortfall}
            hasLatestMarker={state.powerKw !== null}
            isStale={chart.isPlaceholder}
          />
        )}
      </DataBoundary>
      {power.signNote !== null && (
        <Text variant="caption" color="tertiary">
          {power.signNote}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({headingRow: {minHeight: 24}});

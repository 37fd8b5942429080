import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {BarChart} from 'react-native-chart-kit/v2';
import {Rect} from 'react-native-svg';

import {calculateValueDomain} from 'domain/charts/axes';
import type {PeriodEnergy} from 'domain/energy/periods';
import {formatSetting} from 'domain/format/numbers';
import {formatEnergy} from 'domain/format/units';
import {createChartTheme} from 'src/components/charts';
import {Card, Row, StatusLine, Text} from 'src/components/common';
import {useLayoutWidth} from 'src/hooks/useLayoutWidth';
import {SPACING, useTheme} from 'src/theme';

import {describeEnergyBars, listEnergyBars, listEnergySeries, type EnergyBar} from '../energyBars';
import type {EnergyPeriod} from '../energyPeriods';

const CHART_HEIGHT = 180;
const UNSELECTED_OPACITY = 0.35;

/** A period's energy by day or month. A tap on a bar puts its values in the legend. */
export function EnergyChartCard({
  period,
  energy,
}: {
  period: EnergyPeriod;
  energy: PeriodEnergy;
}): ReactElement | null {
  const theme = useTheme();
  const {width, onLayout} = useLayoutWidth();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const bars = listEnergyBars(period, energy);
  const series = listEnergySeries(bars);
  if (series.length === 0) {
    return null;
  }
  const selectedBar = selectedIndex === null ? null : bars[selectedIndex];
  return (
    <Card style={styles.card}>
      <Row justify="space-between">
        <Text variant="overline" color="secondary">
          {selectedBar?.title ?? (period === 'year' ? 'Month by month' : 'Day by day')}
        </Text>
        <Text variant="caption" color="tertiary">
          kWh
        </Text>
      </Row>
      <View onLayout={onLayout} style={styles.canvas}>
        {width > 0 && (
          <BarChart<EnergyBar>
            data={bars}
            xKey="date"
            series={series.map(({key, label, tone}) => ({yKey: key, label, color: theme.tones[tone].fill}))}
            width={width}
            height={CHART_HEIGHT}
            theme={createChartTheme(theme)}
            yDomain={calculateValueDomain([0, ...bars.flatMap(bar => series.map(({key}) => bar[key] ?? 0))])}
            formatXLabel={(_, index) => bars[index].axisLabel}
            formatYLabel={formatSetting}
            labelStrategy={period === '30d' ? 'show' : 'auto'}
            barRadius={3}
            renderBar={({bar, radius}) => (
              <Rect
                x={bar.x}
                y={bar.y}
                width={bar.width}
                height={bar.height}
                rx={radius}
                fill={bar.color}
                opacity={selectedIndex === null || selectedIndex === bar.dataIndex ? 1 : UNSELECTED_OPACITY}
              />
            )}
            barWidthRatio={0.8}
            legend={false}
            tooltip={false}
            interaction={{
              mode: 'tap',
              onSelect: ({dataIndex}) => setSelectedIndex(dataIndex),
              onDeselect: () => setSelectedIndex(null),
            }}
            accessibilityLabel={describeEnergyBars(bars)}
          />
        )}
      </View>
      <Row wraps style={{rowGap: 0}}>
        {series.map(({key, label, tone}) => (
          <StatusLine
            key={key}
            status={tone}
            label={selectedBar ? `${label} ${formatEnergy(selectedBar[key])}` : label}
            color={selectedBar ? 'primary' : 'secondary'}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0},
  // The margins cancel chart-kit's padding, so that the chart lines up with the text of the card.
  canvas: {height: CHART_HEIGHT, marginLeft: -SPACING.sm, marginRight: -SPACING.md},
});

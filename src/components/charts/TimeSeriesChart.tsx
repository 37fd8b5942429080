import {useCallback, useMemo, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {LineChart, type LayoutDebugModel, type LineChartProps} from 'react-native-chart-kit/v2';

import {calculateValueDomain, formatValueTick} from 'domain/charts/axes';
import type {Box, ChartPoint} from 'domain/charts/types';
import {formatDate, formatLocal} from 'domain/format/dates';
import {DAY_MS, type TimeRange} from 'domain/time';
import {Text} from 'src/components/common';
import {useLayoutWidth} from 'src/hooks/useLayoutWidth';
import {usePhoneUtcOffsets} from 'src/hooks/usePhoneUtcOffsets';
import {SPACING, TYPOGRAPHY, useTheme, type Theme, type Tone} from 'src/theme';
import {describeSiteTime} from 'src/utils/freshness';

import {ChartLegend, EXPECTED_DASH_PATTERN} from './ChartLegend';
import {createChartTheme} from './chartTheme';
import {ChartTooltip} from './ChartTooltip';
import {ChartUnderlay} from './ChartUnderlay';
import {describeChart, type ChartContent} from './describeChart';

export const CHART_HEIGHT = 210;
/** Room under the plot for the time labels, beyond chart-kit's own padding. */
const TIME_AXIS_HEIGHT = 14;
/** Over a longer range a point stands for a day or more, so its time of day means nothing. */
const MAX_TIME_OF_DAY_SPAN_MS = 62 * DAY_MS;
/** A longer range is drawn with thinner lines. */
const DENSE_SPAN_MS = 2 * DAY_MS;

interface TimeSeriesChartProps extends ChartContent {
  tone: Tone;
  actualLabel?: string;
  /** Tints the area by which `actual` falls below `expected`: amber, or grey at curtailed points. */
  hasShortfall?: boolean;
  /** Marks the last point, for data that is live. */
  hasLatestMarker?: boolean;
  /** False for a quantity with no meaningful zero, such as temperature: no area, and a fitted axis. */
  isZeroBased?: boolean;
  /** The least span of the value axis, so that noise does not fill the chart. */
  minValueSpan?: number;
  threshold?: {value: number; label: string};
  /** A period to shade, such as that of an alert. */
  highlightedRange?: TimeRange;
  /** Dims the chart while the next range loads. */
  isStale?: boolean;
  /** Each point stands for one or more whole days, so no time of day is shown. */
  isDaily?: boolean;
  height?: number;
}

function createChartStyle(
  theme: Theme,
  tone: Tone,
  hasArea: boolean,
  isDense: boolean,
): Partial<LineChartProps<ChartPoint>> {
  const {text, tones} = theme;
  return {
    theme: createChartTheme(theme),
    series: [
      {
        yKey: 'expected',
        color: text.tertiary,
        strokeWidth: isDense ? 1 : 1.5,
        strokeDasharray: EXPECTED_DASH_PATTERN,
        strokeLinecap: 'butt',
      },
      {
        yKey: 'actual',
        color: text[tone],
        strokeWidth: isDense ? 1.25 : 2,
        area: hasArea,
        areaFill: {fromColor: tones[tone].fill, toColor: tones[tone].fill, fromOpacity: 0.3, toOpacity: 0.02},
      },
    ],
  };
}

/** A value over time, with an optional dashed line of what was expected. Dragging shows the values. */
export function TimeSeriesChart(props: TimeSeriesChartProps): ReactElement {
  const {points, range, utcOffsets, formatValue, tone, threshold, highlightedRange, minValueSpan, isDaily} =
    props;
  const {
    actualLabel = 'Actual',
    expectedLabel = 'Expected',
    isZeroBased = true,
    height = CHART_HEIGHT,
  } = props;
  const theme = useTheme();
  const phoneUtcOffsets = usePhoneUtcOffsets();
  const {width, onLayout} = useLayoutWidth();
  const [plot, setPlot] = useState<Box | null>(null);
  const [selectedPoint, setSelectedPoint] = useState<ChartPoint | null>(null);
  const spanMs = range.end - range.start;
  const thresholdValue = threshold?.value;

  // The empty points at both ends make the time axis span the whole range.
  const data = useMemo(
    (): ChartPoint[] =>
      [
        {ts: range.start, actual: null},
        ...points.filter(({ts}) => ts >= range.start && ts <= range.end),
        {ts: range.end, actual: null},
      ].map(point => ({expected: null, ...point})),
    [points, range.start, range.end],
  );
  const domain = useMemo(() => {
    const values = [
      ...data.flatMap(({actual, expected}) => [actual, expected]),
      thresholdValue,
      isZeroBased ? 0 : null,
    ];
    return calculateValueDomain(
      values.filter(value => typeof value === 'number'),
      minValueSpan,
    );
  }, [data, thresholdValue, isZeroBased, minValueSpan]);
  const chartStyle = useMemo(
    () => createChartStyle(theme, tone, isZeroBased, !isDaily && spanMs > DENSE_SPAN_MS),
    [theme, tone, isZeroBased, isDaily, spanMs],
  );
  // chart-kit reports where it placed the plot only through this callback.
  const handleChartLayout = useCallback(({rects}: LayoutDebugModel) => {
    const box = rects.find(({kind}) => kind === 'plot') ?? null;
    setPlot(previous => (JSON.stringify(previous) === JSON.stringify(box) ? previous : box));
  }, []);

  const hasExpected = data.some(({expected}) => expected !== null);
  const hasShortfall = hasExpected && Boolean(props.hasShortfall);
  const hasTimeOfDay = !isDaily && spanMs <= MAX_TIME_OF_DAY_SPAN_MS;
  return (
    <View accessible role="img" aria-label={describeChart(props)} style={props.isStale && styles.stale}>
      <View onLayout={onLayout} aria-hidden style={[styles.canvas, {height}]}>
        {plot && (
          <ChartUnderlay
            {...{width, height, plot, range, domain, utcOffsets, tone, hasShortfall, highlightedRange}}
            points={data}
            hasLatestMarker={Boolean(props.hasLatestMarker)}
          />
        )}
        {width > 0 && (
          <LineChart<ChartPoint>
            {...chartStyle}
            data={data}
            xKey="ts"
            width={width}
            height={height - TIME_AXIS_HEIGHT}
            yDomain={domain}
            formatYLabel={value => formatValueTick(value, domain)}
            formatXLabel={String}
            labelStrategy="hide"
            decimation={false}
            legend={false}
            showDots={false}
            showHorizontalGridLines
            crosshair
            referenceLines={
              threshold && [
                {
                  y: threshold.value,
                  label: threshold.label,
                  color: theme.text.warning,
                  labelColor: theme.text.warning,
                  labelFontSize: TYPOGRAPHY.micro.fontSize,
                  labelPosition: 'start',
                  strokeDasharray: EXPECTED_DASH_PATTERN,
                },
              ]
            }
            interaction={{
              mode: 'scrub',
              selectionPersistence: 'whileActive',
              onSelect: ({raw}) => setSelectedPoint(raw ?? null),
              onGestureEnd: () => setSelectedPoint(null),
            }}
            onLayoutDebug={handleChartLayout}
          />
        )}
        {data.every(({actual}) => actual === null) && (
          <Text variant="bodySmall" color="secondary" align="center" style={styles.emptyMessage}>
            No readings in this period
          </Text>
        )}
        {selectedPoint && (
          <ChartTooltip
            side={selectedPoint.ts - range.start > spanMs / 2 ? 'left' : 'right'}
            tone={tone}
            time={
              hasTimeOfDay
                ? formatLocal(utcOffsets, selectedPoint.ts, 'ddd D MMM, HH:mm')
                : formatDate(utcOffsets, selectedPoint.ts)
            }
            actual={`${actualLabel} ${formatValue(selectedPoint.actual)}`}
            expected={hasExpected ? `${expectedLabel} ${formatValue(selectedPoint.expected ?? null)}` : null}
          />
        )}
      </View>
      <ChartLegend
        tone={tone}
        actualLabel={actualLabel}
        expectedLabel={hasExpected ? expectedLabel : null}
        hasShortfall={hasShortfall}
        hasCurtailment={hasShortfall && data.some(({isCurtailed}) => isCurtailed)}
        note={hasTimeOfDay ? describeSiteTime(utcOffsets, phoneUtcOffsets, range.end) : null}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The margins cancel chart-kit's padding, so that the chart lines up with the text of its card.
  canvas: {
    marginLeft: -SPACING.sm,
    marginRight: -SPACING.md,
    marginTop: -SPACING.xs,
    marginBottom: SPACING.xs,
  },
  stale: {opacity: 0.5},
  emptyMessage: {position: 'absolute', top: '38%', left: 0, right: 0, pointerEvents: 'none'},
});

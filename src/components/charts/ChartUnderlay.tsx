import {memo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Circle, Path, Rect, Text as SvgText} from 'react-native-svg';

import {listTimeTicks} from 'domain/charts/axes';
import {buildShortfallPath, createProjection, projectActualRuns} from 'domain/charts/geometry';
import type {Box, ChartPoint, ValueDomain} from 'domain/charts/types';
import type {EpochMs, TimeRange, UtcOffsets} from 'domain/time';
import {FONTS, TYPOGRAPHY, useTheme, type Tone} from 'src/theme';

import {LatestMarker} from './LatestMarker';

export const SHORTFALL_OPACITY = 0.32;
const TICK_SPACING = 52;
const TICK_CHARACTER_WIDTH = 6.5;
const TICK_LABEL_OFFSET = 20;

interface ChartUnderlayProps {
  width: number;
  height: number;
  plot: Box;
  points: readonly ChartPoint[];
  range: TimeRange;
  domain: ValueDomain;
  utcOffsets: UtcOffsets;
  tone: Tone;
  hasShortfall: boolean;
  hasLatestMarker: boolean;
  highlightedRange?: TimeRange;
}

/** What chart-kit cannot draw: an area between two lines, lone readings, and ticks in the site's time. */
export const ChartUnderlay = memo(function ChartUnderlay({
  width,
  height,
  plot,
  points,
  range,
  domain,
  utcOffsets,
  tone,
  hasShortfall,
  hasLatestMarker,
  highlightedRange,
}: ChartUnderlayProps): ReactElement {
  const {text, tones} = useTheme();
  const project = createProjection(plot, range, domain);
  const getX = (ts: EpochMs): number => project(Math.min(Math.max(ts, range.start), range.end), 0).x;
  const runs = projectActualRuns(points, project);
  const latestPosition = runs.at(-1)?.at(-1);
  const ticks = listTimeTicks(range, utcOffsets, Math.floor(plot.width / TICK_SPACING));
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill} aria-hidden>
      {highlightedRange && (
        <Rect
          x={getX(highlightedRange.start)}
          y={plot.y}
          width={getX(highlightedRange.end) - getX(highlightedRange.start)}
          height={plot.height}
          fill={tones.neutral.fill}
          opacity={0.1}
        />
      )}
      {hasShortfall && (
        <>
          <Path
            d={buildShortfallPath(points, project, {isCurtailed: false})}
            fill={tones.warning.fill}
            opacity={SHORTFALL_OPACITY}
          />
          <Path
            d={buildShortfallPath(points, project, {isCurtailed: true})}
            fill={tones.neutral.fill}
            opacity={SHORTFALL_OPACITY}
          />
        </>
      )}
      {runs.map(([{x, y}, next]) => !next && <Circle key={x} cx={x} cy={y} r={2} fill={text[tone]} />)}
      {hasLatestMarker && latestPosition && <LatestMarker {...latestPosition} color={text[tone]} />}
      {ticks.map(({ts, label}) => (
        <SvgText
          key={ts}
          x={Math.min(getX(ts), width - (label.length * TICK_CHARACTER_WIDTH) / 2)}
          y={plot.y + plot.height + TICK_LABEL_OFFSET}
          textAnchor="middle"
          fontFamily={FONTS.regular}
          fontSize={TYPOGRAPHY.micro.fontSize}
          fill={text.tertiary}>
          {label}
        </SvgText>
      ))}
    </Svg>
  );
});

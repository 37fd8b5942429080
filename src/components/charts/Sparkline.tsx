import {useId, type ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Defs, LinearGradient, Path, Stop} from 'react-native-svg';

import {createProjection, projectActualRuns, toLinePath} from 'domain/charts/geometry';
import type {ChartPoint} from 'domain/charts/types';
import type {TimeRange} from 'domain/time';
import {useLayoutWidth} from 'src/hooks/useLayoutWidth';

import {LATEST_MARKER_RADIUS, LatestMarker} from './LatestMarker';

interface SparklineProps {
  points: readonly ChartPoint[];
  range: TimeRange;
  color: string;
  height: number;
}

/** The shape of a series from zero up, with no axes. It is decorative: the figures beside it are spoken. */
export function Sparkline({points, range, color, height}: SparklineProps): ReactElement {
  const {width, onLayout} = useLayoutWidth();
  const gradientId = useId();
  const margin = LATEST_MARKER_RADIUS;
  const plot = {x: 0, y: margin, width: width - margin, height: height - 2 * margin};
  const maxValue = Math.max(...points.map(({actual}) => actual ?? 0), Number.EPSILON);
  const runs = projectActualRuns(points, createProjection(plot, range, [0, maxValue]));
  const latestPosition = runs.at(-1)?.at(-1);
  const areaPath = runs.map(run => `${toLinePath(run)}V${height}H${run[0].x}Z`).join('');
  return (
    <View onLayout={onLayout} aria-hidden style={{height}}>
      {width > 0 && latestPosition && (
        <Svg width={width} height={height}>
          <Defs>
            <LinearGradient id={gradientId} gradientUnits="userSpaceOnUse" x1={0} y1={0} x2={0} y2={height}>
              <Stop offset={0} stopColor={color} stopOpacity={0.35} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Path d={areaPath} fill={`url(#${gradientId})`} />
          <Path
            d={runs.map(toLinePath).join('')}
            fill="none"
            stroke={color}
            strokeWidth={2}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
          <LatestMarker {...latestPosition} color={color} />
        </Svg>
      )}
    </View>
  );
}

import {useId, type ReactElement, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Defs, G, LinearGradient, Path, Rect, Stop} from 'react-native-svg';

import {useTheme} from 'src/theme';

import {PALETTE} from './palette';

const SCENE_WIDTH = 360;
/** Sky and hills extend this far past the view box, so that they fill a frame of any proportions. */
const BLEED = 1000;

/** Each ridge starts at x = 0 and ends at x = 360, with y measured up from the bottom edge. */
const HILLS = [
  {startY: -84, ridge: 'C60 -122 130 -112 190 -88S310 -70 360 -98', opacity: 0.1},
  {startY: -52, ridge: 'C70 -40 130 -54 200 -66S320 -70 360 -56', opacity: 0.14},
  {startY: -26, ridge: 'C80 -42 170 -30 240 -20S330 -18 360 -24', opacity: 0.16},
];

/** Fills its parent with sky and hills. `children` are drawn on a canvas of 360 by `height`, at the bottom. */
export function Scene({height, children}: {height: number; children: ReactNode}): ReactElement {
  const gradientId = useId();
  const [light, middle, dark] = useTheme().summary.gradient;
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${SCENE_WIDTH} ${height}`}
      preserveAspectRatio="xMidYMax meet"
      style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1={0}
          y1={0}
          x2={SCENE_WIDTH / 2}
          y2={height}>
          <Stop offset={0} stopColor={light} />
          <Stop offset={0.55} stopColor={middle} />
          <Stop offset={1} stopColor={dark} />
        </LinearGradient>
      </Defs>
      <Rect
        x={-BLEED}
        y={-BLEED}
        width={SCENE_WIDTH + 2 * BLEED}
        height={height + 2 * BLEED}
        fill={`url(#${gradientId})`}
      />
      <G transform={`translate(0 ${height})`} fill={PALETTE.accent}>
        {HILLS.map(({startY, ridge, opacity}) => (
          <Path key={ridge} d={`M${-BLEED} 1V${startY}H0${ridge}h${BLEED}V1z`} opacity={opacity} />
        ))}
      </G>
      {children}
    </Svg>
  );
}

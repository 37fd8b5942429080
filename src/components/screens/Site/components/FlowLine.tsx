import {useEffect, type ReactElement} from 'react';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {Path} from 'react-native-svg';

import {useTheme} from 'src/theme';

import type {FlowNodeViewModel} from '../flowViewModel';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const DOT_SPACING = 14;
const DOT_PERIOD_MS = 700;

interface FlowLineProps {
  /** Runs from the node to the hub. */
  path: string;
  node: FlowNodeViewModel;
  isAnimated: boolean;
}

/** A track whose width follows the power, with dots that move the way the energy does. */
export function FlowLine({path, node: {tone, direction, weight}, isAnimated}: FlowLineProps): ReactElement {
  const {tones, colors} = useTheme();
  const dashOffset = useSharedValue(0);
  useEffect(() => {
    dashOffset.set(0);
    if (isAnimated && direction !== 'none') {
      const distance = direction === 'in' ? -DOT_SPACING : DOT_SPACING;
      dashOffset.set(withRepeat(withTiming(distance, {duration: DOT_PERIOD_MS, easing: Easing.linear}), -1));
    }
  }, [dashOffset, direction, isAnimated]);
  const animatedProps = useAnimatedProps(() => ({strokeDashoffset: dashOffset.value}), [dashOffset]);

  if (direction === 'none') {
    return <Path d={path} fill="none" stroke={colors.border} strokeWidth={2} />;
  }
  const dotSize = 3 + 3.5 * weight;
  return (
    <>
      <Path d={path} fill="none" stroke={tones[tone].fill} strokeOpacity={0.2} strokeWidth={dotSize + 2.5} />
      <AnimatedPath
        d={path}
        fill="none"
        stroke={tones[tone].fill}
        strokeWidth={dotSize}
        strokeLinecap="round"
        strokeDasharray={[0.1, DOT_SPACING - 0.1]}
        animatedProps={animatedProps}
      />
    </>
  );
}

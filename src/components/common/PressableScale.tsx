import type {ReactElement, ReactNode} from 'react';
import {Pressable, type PressableProps, type StyleProp, type ViewStyle} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';

import {MOTION} from 'src/theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface PressableScaleProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of everything that can be tapped: it shrinks slightly while pressed. */
export function PressableScale({style, role = 'button', ...props}: PressableScaleProps): ReactElement {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({transform: [{scale: scale.value}]}), [scale]);
  const animateScale = (value: number): void => scale.set(withTiming(value, {duration: MOTION.fastMs}));
  return (
    <AnimatedPressable
      role={role}
      onPressIn={() => animateScale(MOTION.pressedScale)}
      onPressOut={() => animateScale(1)}
      style={[style, animatedStyle]}
      {...props}
    />
  );
}

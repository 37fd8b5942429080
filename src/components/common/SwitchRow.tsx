import type {ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

import {createThemedStyles, MOTION, RADII, type IconName, type Tone} from 'src/theme';

import {ListRow} from './ListRow';
import {PressableScale} from './PressableScale';

const THUMB_TRAVEL = 20;

export interface SwitchRowProps {
  label: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch, so that it can be hit with a glove. */
export function SwitchRow({
  label,
  description,
  icon,
  tone,
  value,
  onChange,
  isDisabled,
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(
    () => ({transform: [{translateX: withTiming(value ? THUMB_TRAVEL : 0, {duration: MOTION.fastMs})}]}),
    [value],
  );
  return (
    <PressableScale
      role="switch"
      aria-label={label}
      accessibilityHint={description}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}>
      <ListRow
        title={label}
        subtitle={description}
        icon={icon}
        tone={tone}
        trailing={
          <View style={[styles.track, value && styles.checkedTrack, isDisabled && styles.disabled]}>
            <Animated.View style={[styles.thumb, thumbStyle]} />
          </View>
        }
      />
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({colors, text, tones}) => ({
  track: {
    width: 30 + THUMB_TRAVEL,
    padding: 3,
    borderRadius: RADII.full,
    backgroundColor: colors.inputBorder,
  },
  checkedTrack: {backgroundColor: tones.accent.fill},
  disabled: {opacity: 0.4},
  thumb: {width: 24, height: 24, borderRadius: RADII.full, backgroundColor: text.onDanger},
}));

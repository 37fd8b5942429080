import type {ReactElement} from 'react';
import {View} from 'react-native';

import {createThemedStyles, RADII, SIZES, SPACING} from 'src/theme';

import type {ChoiceProps} from './option';
import {PressableScale} from './PressableScale';
import {Text} from './Text';

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
  label,
}: ChoiceProps<Value> & {label?: string}): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}>
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="bodySmall"
                align="center"
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'onAccent' : 'secondary'}>
                {option.label}
              </Text>
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({colors, tones}) => ({
  track: {flexDirection: 'row', borderRadius: RADII.full, backgroundColor: colors.divider},
  target: {flex: 1, minHeight: SIZES.touchTarget, padding: SPACING.xs},
  segment: {flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACING.xs, borderRadius: RADII.full},
  selected: {backgroundColor: tones.accent.fill},
}));

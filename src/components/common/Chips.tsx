import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';

import {createThemedStyles, RADII, SIZES, SPACING, type IconName} from 'src/theme';

import {Icon} from './Icon';
import type {ChoiceProps} from './option';
import {PressableScale} from './PressableScale';
import {Text} from './Text';

const CHIP_HEIGHT = 38;
const CHIP_TOUCH_MARGIN = (SIZES.touchTarget - CHIP_HEIGHT) / 2;

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
}

function Chip({label, isSelected, onPress, icon}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onAccent' : 'primary';
  return (
    <PressableScale
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.target}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="bodySmall" weight={isSelected ? 'semibold' : 'medium'} color={color}>
          {label}
        </Text>
      </View>
    </PressableScale>
  );
}

function renderChips<Value>({options, value, onChange}: ChoiceProps<Value>): ReactElement[] {
  return options.map(option => (
    <Chip
      key={String(option.value)}
      label={option.label}
      icon={option.icon}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));
}

/** One choice among filters, in a row that scrolls to the edges of the screen. */
export function ChipRow<Value>(props: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}>
      {renderChips(props)}
    </ScrollView>
  );
}

/** One choice in a form. The chips wrap, so that every option is in view. */
export function ChipGroup<Value>(props: ChoiceProps<Value>): ReactElement {
  return <View style={useStyles().group}>{renderChips(props)}</View>;
}

const useStyles = createThemedStyles(({colors, tones}) => ({
  row: {flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg, marginVertical: -CHIP_TOUCH_MARGIN},
  rowContent: {gap: SPACING.sm, paddingHorizontal: SPACING.lg},
  group: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, marginVertical: -CHIP_TOUCH_MARGIN},
  target: {paddingVertical: CHIP_TOUCH_MARGIN},
  chip: {
    minHeight: CHIP_HEIGHT,
    minWidth: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADII.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: {borderColor: tones.accent.fill, backgroundColor: tones.accent.fill},
}));

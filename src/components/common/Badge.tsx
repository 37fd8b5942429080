import type {ReactElement} from 'react';
import {View} from 'react-native';

import {createThemedStyles, RADII, SPACING, useTheme, type IconName, type Tone} from 'src/theme';

import {Icon} from './Icon';
import {Text} from './Text';

const MAX_DISPLAYED_COUNT = 99;

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({label, tone = 'neutral', icon}: BadgeProps): ReactElement {
  const {tones} = useTheme();
  const styles = useStyles();
  // The opaque outer view keeps the contrast of the tint the same on a card, the page and a map.
  return (
    <View style={styles.backdrop}>
      <View style={[styles.badge, {backgroundColor: tones[tone].tint}]}>
        {icon && <Icon name={icon} size={14} color={tone} />}
        <Text variant="micro" weight="semibold" color={tone} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </View>
  );
}

export function CountBadge({count}: {count: number}): ReactElement {
  return (
    <View style={useStyles().count}>
      <Text variant="micro" weight="semibold" color="onDanger" maxFontSizeMultiplier={1.2} numberOfLines={1}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  backdrop: {borderRadius: RADII.full, backgroundColor: colors.card},
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.full,
  },
  count: {
    minWidth: 18,
    minHeight: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.full,
    backgroundColor: colors.danger,
  },
}));

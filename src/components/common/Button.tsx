import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';

import {createThemedStyles, RADII, SIZES, SPACING, useTheme, type IconName, type TextColor} from 'src/theme';

import {Icon} from './Icon';
import {PressableScale} from './PressableScale';
import {Stack} from './Stack';
import {Text} from './Text';

type ButtonVariant = 'primary' | 'secondary' | 'text' | 'danger' | 'dangerText';

const LABEL_COLORS: Record<ButtonVariant, TextColor> = {
  primary: 'onAccent',
  secondary: 'primary',
  text: 'accent',
  danger: 'onDanger',
  dangerText: 'fault',
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Lower and with a smaller label, for use inside a card or a row. */
  isCompact?: boolean;
  /** Shares the width of a row with the other buttons in it. */
  isFlexible?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Disables the button, and says why underneath. */
  disabledReason?: string | null;
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isFlexible = false,
  isBusy = false,
  isDisabled = false,
  disabledReason,
  accessibilityLabel = label,
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  const isUnavailable = isDisabled || Boolean(disabledReason);
  const hasFill = variant === 'primary' || variant === 'danger';
  const color = isUnavailable ? 'tertiary' : LABEL_COLORS[variant];
  return (
    <Stack gap="xs" style={isFlexible && styles.flexible}>
      <PressableScale
        aria-label={accessibilityLabel}
        aria-busy={isBusy}
        accessibilityHint={disabledReason ?? undefined}
        disabled={isUnavailable || isBusy}
        onPress={() => onPress()}
        style={[
          styles.button,
          styles[variant],
          isCompact && styles.compact,
          isFlexible && styles.narrowPadding,
          isUnavailable && hasFill && styles.unavailable,
        ]}>
        {isBusy ? (
          <ActivityIndicator color={theme.text[color]} />
        ) : (
          icon && <Icon name={icon} size={20} color={color} />
        )}
        <Text
          variant={isCompact ? 'body' : 'bodyLarge'}
          weight="semibold"
          color={color}
          align="center"
          style={styles.label}>
          {label}
        </Text>
      </PressableScale>
      {disabledReason ? (
        <Text variant="caption" color="secondary" align="center">
          {disabledReason}
        </Text>
      ) : null}
    </Stack>
  );
}

const useStyles = createThemedStyles(({colors, tones}) => ({
  flexible: {flexGrow: 1, flexBasis: 130},
  button: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xxl,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.full,
  },
  compact: {minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.lg},
  // Two buttons with icons fit side by side at 320 points.
  narrowPadding: {paddingHorizontal: SPACING.sm},
  label: {flexShrink: 1},
  primary: {backgroundColor: tones.accent.fill},
  secondary: {backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border},
  text: {paddingHorizontal: SPACING.lg},
  danger: {backgroundColor: colors.danger},
  dangerText: {paddingHorizontal: SPACING.lg},
  unavailable: {backgroundColor: tones.neutral.tint},
}));

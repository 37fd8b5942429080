import type {ReactElement} from 'react';

import {createThemedStyles, RADII, SIZES, type IconName, type TextColor} from 'src/theme';

import {Icon} from './Icon';
import {PressableScale} from './PressableScale';

interface IconButtonProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  color?: TextColor;
  /** Without the round background, for use inside a card or an input. */
  isPlain?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isPlain,
  isDisabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <PressableScale
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, !isPlain && styles.filled]}>
      <Icon name={icon} color={isDisabled ? 'tertiary' : color} />
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
  filled: {backgroundColor: colors.card, borderWidth: 1, borderColor: colors.divider},
}));

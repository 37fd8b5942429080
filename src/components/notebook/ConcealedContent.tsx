import {useIsFocused} from '@react-navigation/native';
import {useState, type ReactElement, type ReactNode} from 'react';

import {Icon, PressableScale, Text} from 'src/components/common';
import {createThemedStyles, RADII, SIZES, SPACING} from 'src/theme';

/** Keeps access details from onlookers: `children` are not rendered until a tap, nor after leaving the screen. */
export function ConcealedContent({children}: {children: ReactNode}): ReactElement {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const [isRevealed, setIsRevealed] = useState(false);
  if (isRevealed && !isFocused) {
    setIsRevealed(false);
  }
  const label = isRevealed ? 'Hide access details' : 'Show access details';
  return (
    <>
      {isRevealed && children}
      <PressableScale aria-label={label} onPress={() => setIsRevealed(!isRevealed)} style={styles.toggle}>
        <Icon name={isRevealed ? 'visibility-off' : 'visibility'} size={18} color="accent" />
        <Text variant="bodySmall" weight="semibold" color="accent">
          {label}
        </Text>
      </PressableScale>
    </>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  toggle: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderRadius: RADII.small,
    backgroundColor: colors.muted,
  },
}));

import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Text} from 'src/components/common';
import {createThemedStyles, RADII, SPACING, type Tone} from 'src/theme';

interface ChartTooltipProps {
  /** The side that the finger is not on. */
  side: 'left' | 'right';
  tone: Tone;
  time: string;
  actual: string;
  expected: string | null;
}

export function ChartTooltip({side, tone, time, actual, expected}: ChartTooltipProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.tooltip, styles[side]]}>
      <Text variant="micro" color="secondary">
        {time}
      </Text>
      <Text variant="bodySmall" weight="semibold" color={tone}>
        {actual}
      </Text>
      {expected !== null && (
        <Text variant="caption" color="secondary">
          {expected}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  tooltip: {
    position: 'absolute',
    top: 0,
    pointerEvents: 'none',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.small,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
  },
  left: {left: SPACING.md},
  right: {right: SPACING.md},
}));

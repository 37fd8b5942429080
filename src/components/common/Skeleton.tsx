import {useEffect, type ReactElement} from 'react';
import type {DimensionValue} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue, withRepeat, withTiming} from 'react-native-reanimated';

import {useIsMotionEnabled} from 'src/hooks/useIsMotionEnabled';
import {RADII, useTheme} from 'src/theme';

import {Card} from './Card';
import {Row, Stack} from './Stack';

const PULSE_DURATION_MS = 900;

interface SkeletonProps {
  height: DimensionValue;
  width?: DimensionValue;
  radius?: keyof typeof RADII;
}

export function Skeleton({height, width = '100%', radius = 'card'}: SkeletonProps): ReactElement {
  const {tones} = useTheme();
  const isMotionEnabled = useIsMotionEnabled();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(isMotionEnabled ? withRepeat(withTiming(0.5, {duration: PULSE_DURATION_MS}), -1, true) : 1);
  }, [isMotionEnabled, opacity]);
  const animatedStyle = useAnimatedStyle(() => ({opacity: opacity.value}), [opacity]);
  return (
    <Animated.View
      style={[
        {height, width, borderRadius: RADII[radius], backgroundColor: tones.neutral.tint},
        animatedStyle,
      ]}
    />
  );
}

/** A card with a label, a figure and a chart or picture that fills the rest of `height`. */
export function SkeletonCard({height, radius = 'card'}: Omit<SkeletonProps, 'width'>): ReactElement {
  return (
    <Card style={{height, borderRadius: RADII[radius]}}>
      <Skeleton width="30%" height={10} />
      <Skeleton width="45%" height={32} radius="small" />
      <Stack isFlexible>
        <Skeleton height="100%" radius="small" />
      </Stack>
    </Card>
  );
}

function SkeletonRow({hasBadge = false}: {hasBadge?: boolean}): ReactElement {
  return (
    <Row align={hasBadge ? 'flex-start' : 'center'}>
      <Skeleton width={44} height={44} radius="small" />
      <Stack gap={hasBadge ? 'md' : 'sm'} isFlexible>
        <Skeleton width="60%" height={14} />
        <Skeleton width="35%" height={10} />
        {hasBadge && <Skeleton width={72} height={24} radius="full" />}
      </Stack>
    </Row>
  );
}

/** A section label above one card of rows. */
export function SkeletonSection({rowCount = 3}: {rowCount?: number}): ReactElement {
  return (
    <Stack>
      <Skeleton width={90} height={20} />
      <Card>
        {Array.from({length: rowCount}, (_, index) => (
          <SkeletonRow key={index} />
        ))}
      </Card>
    </Stack>
  );
}

/** Cards with an icon and two lines, the shape of most lists. */
export function SkeletonList({
  rowCount = 4,
  hasBadge = false,
}: {
  rowCount?: number;
  hasBadge?: boolean;
}): ReactElement {
  return (
    <Stack>
      {Array.from({length: rowCount}, (_, index) => (
        <Card key={index}>
          <SkeletonRow hasBadge={hasBadge} />
        </Card>
      ))}
    </Stack>
  );
}

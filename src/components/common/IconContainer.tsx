import type {ReactElement} from 'react';
import {View} from 'react-native';

import {RADII, useTheme, type IconName, type Tone} from 'src/theme';

import {Icon} from './Icon';

interface IconContainerProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconContainer({
  icon,
  tone = 'neutral',
  size = 40,
  isRound = false,
}: IconContainerProps): ReactElement {
  const {tones} = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: isRound ? RADII.full : RADII.small,
        backgroundColor: tones[tone].tint,
      }}>
      <Icon name={icon} size={Math.round(size * 0.54)} color={tone} />
    </View>
  );
}

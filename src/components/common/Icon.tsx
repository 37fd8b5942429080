import {MaterialIcons} from '@react-native-vector-icons/material-icons/static';
import type {ReactElement} from 'react';

import {useTheme, type IconName, type TextColor} from 'src/theme';

interface IconProps {
  name: IconName;
  size?: number;
  color?: TextColor;
}

/** Decorative: the control or text beside it carries the meaning for a screen reader. */
export function Icon({name, size = 22, color = 'primary'}: IconProps): ReactElement {
  return <MaterialIcons name={name} size={size} color={useTheme().text[color]} aria-hidden />;
}

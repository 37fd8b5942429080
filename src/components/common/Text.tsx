import type {ReactElement} from 'react';
import {Text as NativeText, type TextProps as NativeTextProps} from 'react-native';

import {FONTS, TYPOGRAPHY, useTheme, type FontWeight, type TextColor, type TextVariant} from 'src/theme';

/** Text that is already large grows less with the phone's text size, so that figures stay on one line. */
const LARGE_FONT_SIZE = 18;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: TextColor;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'primary',
  weight,
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const theme = useTheme();
  const typography = TYPOGRAPHY[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={typography.fontSize >= LARGE_FONT_SIZE ? 1.3 : 2}
      style={[
        typography,
        {color: theme.text[color], textAlign: align},
        weight && {fontFamily: FONTS[weight]},
        style,
      ]}
      {...props}
    />
  );
}

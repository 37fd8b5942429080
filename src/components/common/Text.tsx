import type {ReactElement} from 'react';
import {Text as NativeText, useWindowDimensions, type TextProps as NativeTextProps} from 'react-native';

import {FONTS, TYPOGRAPHY, useTheme, type FontWeight, type TextColor, type TextVariant} from 'src/theme';

/** Text that is already large grows less with the phone's text size, so that figures stay on one line. */
const LARGE_FONT_SIZE = 18;

/** Added to the height of a FittedText. */
const ROUNDING_MARGIN = 0.5;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: TextColor;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
}

function getMaxFontScale(variant: TextVariant): number {
  return TYPOGRAPHY[variant].fontSize >= LARGE_FONT_SIZE ? 1.3 : 2;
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
      maxFontSizeMultiplier={getMaxFontScale(variant)}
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

/** One line, whose font shrinks to fit the width. */
export function FittedText({
  variant = 'body',
  maxFontSizeMultiplier = getMaxFontScale(variant),
  ...props
}: Omit<TextProps, 'style'> & {maxFontSizeMultiplier?: number}): ReactElement {
  const fontScale = Math.min(useWindowDimensions().fontScale, maxFontSizeMultiplier);
  // iOS shrinks the font to 4 points when the frame is rounded to less than the line height (react-native#52642).
  const minHeight = TYPOGRAPHY[variant].lineHeight * fontScale + ROUNDING_MARGIN;
  return (
    <Text
      variant={variant}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={{minHeight}}
      {...props}
    />
  );
}

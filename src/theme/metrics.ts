import type {TextStyle} from 'react-native';

export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32} as const;

export const RADII = {small: 12, card: 20, large: 28, full: 999} as const;

/** `touchTarget` is Android's minimum, which also covers the 44 points of iOS. */
export const SIZES = {touchTarget: 48, control: 52} as const;

export const MOTION = {fastMs: 180, slowMs: 240, pressedScale: 0.97} as const;

/** Each weight is a family of its own, which is how Android resolves font assets. */
export const FONTS = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semibold: 'Poppins-SemiBold',
  bold: 'Poppins-Bold',
} as const;
export type FontWeight = keyof typeof FONTS;

export const TYPOGRAPHY = {
  display: {fontFamily: FONTS.semibold, fontSize: 40, lineHeight: 50, letterSpacing: -0.5},
  displaySmall: {fontFamily: FONTS.semibold, fontSize: 32, lineHeight: 42, letterSpacing: -0.4},
  title: {fontFamily: FONTS.bold, fontSize: 24, lineHeight: 32, letterSpacing: -0.4},
  heading: {fontFamily: FONTS.semibold, fontSize: 20, lineHeight: 28},
  subheading: {fontFamily: FONTS.semibold, fontSize: 18, lineHeight: 26},
  bodyLarge: {fontFamily: FONTS.regular, fontSize: 16, lineHeight: 24},
  body: {fontFamily: FONTS.regular, fontSize: 14, lineHeight: 21},
  bodySmall: {fontFamily: FONTS.regular, fontSize: 13, lineHeight: 19},
  caption: {fontFamily: FONTS.regular, fontSize: 12, lineHeight: 18},
  micro: {fontFamily: FONTS.medium, fontSize: 11, lineHeight: 16},
  overline: {
    fontFamily: FONTS.semibold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof TYPOGRAPHY;

import {THEMES} from 'domain/theme/colors';

const {colors, text, tones, summary} = THEMES.light;

export const PAGE = {width: 595.28, height: 841.89, margin: 44, contentTop: 72, contentBottom: 782};
export const CONTENT_WIDTH = PAGE.width - 2 * PAGE.margin;
export const CONTENT_RIGHT = PAGE.width - PAGE.margin;

/** The app's light theme, which also prints well. */
export const COLORS = {
  primary: text.primary,
  secondary: text.secondary,
  tertiary: text.tertiary,
  rule: colors.border,
  panel: colors.muted,
  white: text.onSummary,
  accent: tones.accent.fill,
  accentText: text.accent,
  accentLight: summary.line,
  accentDark: summary.gradient[2],
  onAccentMuted: text.onSummaryMuted,
  logo: THEMES.dark.tones.accent.fill,
  neutral: THEMES.dark.text.neutral,
  grid: tones.info.fill,
  warning: tones.warning.fill,
  warningText: text.warning,
  fault: tones.fault.fill,
  faultText: text.fault,
};

export type FontWeight = 'regular' | 'medium' | 'semibold';

export interface TextStyle {
  size: number;
  weight: FontWeight;
  color: string;
  /** A multiple of `size`. */
  lineHeight: number;
}

function defineStyle(size: number, weight: FontWeight, color: string, lineHeight = 1.45): TextStyle {
  return {size, weight, color, lineHeight};
}

export const TEXT = {
  display: defineStyle(36, 'semibold', COLORS.primary, 1.2),
  title: defineStyle(25, 'semibold', COLORS.white, 1.22),
  figure: defineStyle(17, 'semibold', COLORS.primary, 1.35),
  heading: defineStyle(14, 'semibold', COLORS.primary),
  subheading: defineStyle(9.5, 'semibold', COLORS.primary),
  lead: defineStyle(10, 'regular', COLORS.primary, 1.5),
  body: defineStyle(8.5, 'regular', COLORS.secondary, 1.5),
  cell: defineStyle(8, 'regular', COLORS.primary),
  label: defineStyle(8, 'medium', COLORS.secondary),
  caption: defineStyle(7.2, 'regular', COLORS.tertiary),
  columnTitle: defineStyle(7, 'medium', COLORS.tertiary, 1.35),
};

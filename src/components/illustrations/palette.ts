import {THEMES} from 'src/theme';

const {colors, text, tones, summary} = THEMES.dark;

/** Illustrations sit on the summary gradient, which is dark in both modes, so they use the dark tokens. */
export const PALETTE = {
  panel: colors.card,
  inset: colors.raised,
  outline: colors.border,
  ink: colors.page,
  paper: text.primary,
  muted: text.secondary,
  line: summary.line,
  accent: tones.accent.fill,
  deepAccent: THEMES.light.text.accent,
  solar: tones.solar.fill,
  wind: tones.wind.fill,
  hydro: tones.hydro.fill,
  warning: tones.warning.text,
};

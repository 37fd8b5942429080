import {THEMES, TONES, type Theme} from 'domain/theme/colors';

import {COMPONENT_STYLES} from './componentStyles';

export const FONT_FILES = [
  {
    name: 'poppins-400.ttf',
    weight: 400,
    resolvePath: () => require.resolve('@expo-google-fonts/poppins/400Regular/Poppins_400Regular.ttf'),
  },
  {
    name: 'poppins-600.ttf',
    weight: 600,
    resolvePath: () => require.resolve('@expo-google-fonts/poppins/600SemiBold/Poppins_600SemiBold.ttf'),
  },
];

function declareColors({mode, colors, text, tones, summary}: Theme): string {
  const variables = {
    page: colors.page,
    card: colors.card,
    muted: colors.muted,
    divider: colors.divider,
    border: colors.border,
    'input-border': colors.inputBorder,
    primary: text.primary,
    secondary: text.secondary,
    'on-accent': text.onAccent,
    'on-summary': text.onSummary,
    'on-summary-muted': text.onSummaryMuted,
    'summary-start': summary.gradient[0],
    'summary-middle': summary.gradient[1],
    'summary-end': summary.gradient[2],
    'summary-line': summary.line,
    'summary-overlay': summary.overlay,
    'summary-divider': summary.divider,
  };
  const declarations = [
    ...Object.entries(variables).map(([name, color]) => `--${name}:${color}`),
    ...TONES.flatMap(tone =>
      Object.entries(tones[tone]).map(([role, color]) => `--${tone}-${role}:${color}`),
    ),
  ];
  return `:root{color-scheme:${mode};${declarations.join(';')}}`;
}

/** `basePath` is the path of the function `pages`, which also serves the fonts. */
export function buildStylesheet(basePath: string): string {
  return [
    ...FONT_FILES.map(
      ({name, weight}) =>
        `@font-face{font-family:Poppins;font-weight:${weight};font-display:swap;src:url(${basePath}/fonts/${name})}`,
    ),
    declareColors(THEMES.light),
    `@media(prefers-color-scheme:dark){${declareColors(THEMES.dark)}}`,
    ...TONES.map(
      tone =>
        `.tone-${tone}{--fill:var(--${tone}-fill);--tint:var(--${tone}-tint);--text:var(--${tone}-text)}`,
    ),
    COMPONENT_STYLES,
  ].join('\n');
}

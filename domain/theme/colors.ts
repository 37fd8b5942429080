import type {AssetType} from 'domain/assets/types';

export type ColorMode = 'dark' | 'light';

/** What a colour means. The asset types have their own; `info` also stands for meters and the grid. */
export type Tone =
  | 'accent'
  | 'neutral'
  | 'solar'
  | 'wind'
  | 'hydro'
  | 'battery'
  | 'ev_charger'
  | 'heat_pump'
  | 'info'
  | 'ok'
  | 'warning'
  | 'fault';

export const ASSET_TONES: Record<AssetType, Tone> = {
  solar: 'solar',
  wind: 'wind',
  hydro: 'hydro',
  battery: 'battery',
  ev_charger: 'ev_charger',
  heat_pump: 'heat_pump',
  meter: 'info',
  component: 'neutral',
};

export interface ToneColors {
  /** Dots, bars and areas. Never text. */
  fill: string;
  /** The translucent background behind `text`. */
  tint: string;
  /** Text, icons and lines. */
  text: string;
}

export type TextColor =
  Tone | 'primary' | 'secondary' | 'tertiary' | 'onAccent' | 'onDanger' | 'onSummary' | 'onSummaryMuted';

export interface Theme {
  mode: ColorMode;
  colors: {
    page: string;
    card: string;
    raised: string;
    muted: string;
    divider: string;
    border: string;
    inputBorder: string;
    /** The fill of a destructive button and of a count. */
    danger: string;
    scrim: string;
  };
  text: Record<TextColor, string>;
  tones: Record<Tone, ToneColors>;
  summary: {gradient: readonly [string, string, string]; line: string; overlay: string; divider: string};
}

const TINT_OPACITY = 0.13;

/** Appends `opacity`, from 0 to 1, to a `#RRGGBB` colour. */
function withOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

const TONE_PALETTE: Record<Tone, {fill: string; darkFill?: string} & Record<ColorMode, string>> = {
  accent: {fill: '#10B981', darkFill: '#34D399', dark: '#34D399', light: '#047857'},
  neutral: {fill: '#8B95A5', dark: '#B6BDC8', light: '#4B5563'},
  solar: {fill: '#84CC16', dark: '#84CC16', light: '#4D7C0F'},
  wind: {fill: '#06B6D4', dark: '#06B6D4', light: '#0E7490'},
  hydro: {fill: '#818CF8', dark: '#A5B4FC', light: '#4338CA'},
  battery: {fill: '#A855F7', dark: '#C084FC', light: '#7E22CE'},
  ev_charger: {fill: '#EC4899', dark: '#F472B6', light: '#BE185D'},
  heat_pump: {fill: '#F97316', dark: '#F97316', light: '#C2410C'},
  info: {fill: '#3B82F6', dark: '#60A5FA', light: '#1D4ED8'},
  ok: {fill: '#10B981', dark: '#34D399', light: '#047857'},
  warning: {fill: '#F59E0B', dark: '#FBBF24', light: '#92400E'},
  fault: {fill: '#EF4444', dark: '#F87171', light: '#B91C1C'},
};

export const TONES = Object.keys(TONE_PALETTE) as Tone[];

function mapTones<Value>(getValue: (tone: Tone) => Value): Record<Tone, Value> {
  return Object.fromEntries(TONES.map(tone => [tone, getValue(tone)])) as Record<Tone, Value>;
}

function createTones(mode: ColorMode): Record<Tone, ToneColors> {
  return mapTones(tone => {
    const palette = TONE_PALETTE[tone];
    const fill = (mode === 'dark' && palette.darkFill) || palette.fill;
    return {fill, tint: withOpacity(fill, TINT_OPACITY), text: palette[mode]};
  });
}

const TEXT_ON_FILLS = {onAccent: '#0A0E1A', onDanger: '#FFFFFF', onSummary: '#FFFFFF'};

export const THEMES: Record<ColorMode, Theme> = {
  dark: {
    mode: 'dark',
    colors: {
      page: '#0A0E1A',
      card: '#111827',
      raised: '#1F2937',
      muted: '#171F2E',
      divider: withOpacity('#FFFFFF', 0.06),
      border: '#374151',
      inputBorder: '#6B7280',
      danger: '#DC2626',
      scrim: withOpacity('#000000', 0.64),
    },
    text: {
      ...mapTones(tone => TONE_PALETTE[tone].dark),
      ...TEXT_ON_FILLS,
      primary: '#FAFAFA',
      secondary: '#9CA3AF',
      tertiary: '#8B95A5',
      onSummaryMuted: '#9CD9C0',
    },
    tones: createTones('dark'),
    summary: {
      gradient: ['#12392F', '#08261D', '#031914'],
      line: '#6EE7B7',
      overlay: withOpacity('#FFFFFF', 0.1),
      divider: withOpacity('#FFFFFF', 0.1),
    },
  },
  light: {
    mode: 'light',
    colors: {
      page: '#F4F5F7',
      card: '#FFFFFF',
      raised: '#FFFFFF',
      muted: '#F4F5F7',
      divider: withOpacity('#000000', 0.06),
      border: '#E5E7EB',
      inputBorder: '#6B7280',
      danger: '#DC2626',
      scrim: withOpacity('#0A0E1A', 0.48),
    },
    text: {
      ...mapTones(tone => TONE_PALETTE[tone].light),
      ...TEXT_ON_FILLS,
      primary: '#111827',
      secondary: '#4B5563',
      tertiary: '#636B78',
      onSummaryMuted: '#D1FAE5',
    },
    tones: createTones('light'),
    summary: {
      gradient: ['#047857', '#065F46', '#064E3B'],
      line: '#6EE7B7',
      overlay: withOpacity('#000000', 0.18),
      divider: withOpacity('#FFFFFF', 0.16),
    },
  },
};

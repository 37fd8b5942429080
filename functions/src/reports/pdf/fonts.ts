import type {FontWeight} from './style';

const POPPINS_PATHS: Record<FontWeight, string> = {
  regular: require.resolve('@expo-google-fonts/poppins/400Regular/Poppins_400Regular.ttf'),
  medium: require.resolve('@expo-google-fonts/poppins/500Medium/Poppins_500Medium.ttf'),
  semibold: require.resolve('@expo-google-fonts/poppins/600SemiBold/Poppins_600SemiBold.ttf'),
};

const NOTO_SANS_PATHS: Record<FontWeight, string> = {
  regular: require.resolve('@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf'),
  medium: require.resolve('@expo-google-fonts/noto-sans/500Medium/NotoSans_500Medium.ttf'),
  semibold: require.resolve('@expo-google-fonts/noto-sans/600SemiBold/NotoSans_600SemiBold.ttf'),
};

export const DEFAULT_FONT_PATH = POPPINS_PATHS.regular;

/** The Latin letters and the punctuation in the character map of Poppins. */
const POPPINS_TEXT =
  /^[\u0020-\u007e\u00a0-\u0107\u010a-\u011b\u011e-\u0123\u0128-\u0131\u0136\u0137\u0139-\u0148\u014c-\u015b\u015e-\u0165\u0168-\u017e\u0218-\u021b\u1e80-\u1e85\u2013\u2014\u2018-\u201a\u201c-\u201e\u2022\u2026\u20ac\u20b9\u2212]*$/;
const WORD_OR_SYMBOL = /[\p{L}\p{M}]+|./gsu;

export interface FontRun {
  text: string;
  fontPath: string;
}

/** A word that Poppins cannot write goes into Noto Sans whole, so that no word mixes two typefaces. */
export function splitByFont(text: string, weight: FontWeight): FontRun[] {
  const runs: FontRun[] = [];
  for (const token of text.match(WORD_OR_SYMBOL) ?? []) {
    const fontPath = (POPPINS_TEXT.test(token) ? POPPINS_PATHS : NOTO_SANS_PATHS)[weight];
    const lastRun = runs.at(-1);
    if (lastRun?.fontPath === fontPath) {
      lastRun.text += token;
    } else {
      runs.push({text: token, fontPath});
    }
  }
  return runs;
}

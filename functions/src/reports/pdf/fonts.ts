import type {FontWeight} from './style';
import {hasRightToLeftText, listVisualTokens} from './visualOrder';

type FontPaths = Record<FontWeight, string>;

const POPPINS_PATHS: FontPaths = {
  regular: require.resolve('@expo-google-fonts/poppins/400Regular/Poppins_400Regular.ttf'),
  medium: require.resolve('@expo-google-fonts/poppins/500Medium/Poppins_500Medium.ttf'),
  semibold: require.resolve('@expo-google-fonts/poppins/600SemiBold/Poppins_600SemiBold.ttf'),
};

const NOTO_SANS_PATHS: FontPaths = {
  regular: require.resolve('@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf'),
  medium: require.resolve('@expo-google-fonts/noto-sans/500Medium/NotoSans_500Medium.ttf'),
  semibold: require.resolve('@expo-google-fonts/noto-sans/600SemiBold/NotoSans_600SemiBold.ttf'),
};

const ARABIC_PATHS: FontPaths = {
  regular: require.resolve('@expo-google-fonts/noto-sans-arabic/400Regular/NotoSansArabic_400Regular.ttf'),
  medium: require.resolve('@expo-google-fonts/noto-sans-arabic/500Medium/NotoSansArabic_500Medium.ttf'),
  semibold: require.resolve('@expo-google-fonts/noto-sans-arabic/600SemiBold/NotoSansArabic_600SemiBold.ttf'),
};

const HEBREW_PATHS: FontPaths = {
  regular: require.resolve('@expo-google-fonts/noto-sans-hebrew/400Regular/NotoSansHebrew_400Regular.ttf'),
  medium: require.resolve('@expo-google-fonts/noto-sans-hebrew/500Medium/NotoSansHebrew_500Medium.ttf'),
  semibold: require.resolve('@expo-google-fonts/noto-sans-hebrew/600SemiBold/NotoSansHebrew_600SemiBold.ttf'),
};

const THAI_PATHS: FontPaths = {
  regular: require.resolve('@expo-google-fonts/noto-sans-thai/400Regular/NotoSansThai_400Regular.ttf'),
  medium: require.resolve('@expo-google-fonts/noto-sans-thai/500Medium/NotoSansThai_500Medium.ttf'),
  semibold: require.resolve('@expo-google-fonts/noto-sans-thai/600SemiBold/NotoSansThai_600SemiBold.ttf'),
};

export const DEFAULT_FONT_PATH = POPPINS_PATHS.regular;

/** The Latin letters and the punctuation in the character map of Poppins. */
const POPPINS_TEXT =
  /^[\u0020-\u007e\u00a0-\u0107\u010a-\u011b\u011e-\u0123\u0128-\u0131\u0136\u0137\u0139-\u0148\u014c-\u015b\u015e-\u0165\u0168-\u017e\u0218-\u021b\u1e80-\u1e85\u2013\u2014\u2018-\u201a\u201c-\u201e\u2022\u2026\u20ac\u20b9\u2212]*$/;

/** The first match applies. Any other text is set in Noto Sans. */
const TYPEFACES = [
  {pattern: POPPINS_TEXT, paths: POPPINS_PATHS},
  {pattern: /[\u0590-\u05ff]/, paths: HEBREW_PATHS},
  {pattern: /[\u0600-\u06ff]/, paths: ARABIC_PATHS},
  {pattern: /[\u0e00-\u0e7f]/, paths: THAI_PATHS},
];

export interface FontRun {
  text: string;
  fontPath: string;
}

/** Returns the runs of one line from left to right. No word mixes two typefaces. */
export function splitByFont(text: string, weight: FontWeight): FontRun[] {
  const runs: FontRun[] = [];
  for (const token of listVisualTokens(text)) {
    const fontPath = (TYPEFACES.find(({pattern}) => pattern.test(token))?.paths ?? NOTO_SANS_PATHS)[weight];
    const lastRun = runs.at(-1);
    // The font engine would reverse the tokens of a right-to-left run again.
    if (lastRun?.fontPath === fontPath && !hasRightToLeftText(token)) {
      lastRun.text += token;
    } else {
      runs.push({text: token, fontPath});
    }
  }
  return runs;
}

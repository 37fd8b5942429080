/** The app's mark, in a square of 64 units: a filled bolt above the stroked furrows of a field. */
export const LOGO_PATHS = {
  bolt: 'M36 9 20 29h10l-2 13 16-20H34z',
  furrows: 'M14 48q18-6 36 0M20 55q12-4 24 0',
};

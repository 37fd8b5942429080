import {THEMES, TONES} from 'domain/theme/colors';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

function parseColor(color) {
  const [red, green, blue, alpha = 255] = color.match(/\w\w/g).map(hex => parseInt(hex, 16));
  return {channels: [red, green, blue], opacity: alpha / 255};
}

/** The relative luminance of WCAG 2.2, for `layers` painted from bottom to top. */
function calculateLuminance(layers) {
  const [red, green, blue] = layers
    .map(parseColor)
    .reduce(
      (below, {channels, opacity}) =>
        channels.map((value, index) => value * opacity + below[index] * (1 - opacity)),
      [0, 0, 0],
    )
    .map(value => value / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function listFailures(pairs, minContrast) {
  return pairs.flatMap(({color, background}) => {
    const luminances = [calculateLuminance([color]), calculateLuminance(background)];
    const contrast = (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
    return contrast < minContrast ? `${color} on ${background.join(' + ')}: ${contrast.toFixed(2)}` : [];
  });
}

function listColorPairs(colors, backgrounds) {
  return colors.flatMap(color => backgrounds.map(background => ({color, background})));
}

describe.each(Object.values(THEMES))('$mode theme', ({colors, text, tones, summary}) => {
  const surfaces = [[colors.page], [colors.card], [colors.raised], [colors.muted]];

  it('has readable text on every surface', () => {
    const textColors = [text.primary, text.secondary, text.tertiary, ...TONES.map(tone => text[tone])];
    expect(listFailures(listColorPairs(textColors, surfaces), MIN_TEXT_CONTRAST)).toEqual([]);
  });

  it('has readable text on the tint of each tone', () => {
    const pairs = TONES.map(tone => ({color: text[tone], background: [colors.card, tones[tone].tint]}));
    expect(listFailures(pairs, MIN_TEXT_CONTRAST)).toEqual([]);
  });

  it('has readable text on buttons and on the track of a segmented control', () => {
    const pairs = [
      {color: text.onAccent, background: [tones.accent.fill]},
      {color: text.onDanger, background: [colors.danger]},
      ...listColorPairs(
        [text.secondary],
        [
          [colors.page, colors.divider],
          [colors.card, colors.divider],
        ],
      ),
    ];
    expect(listFailures(pairs, MIN_TEXT_CONTRAST)).toEqual([]);
  });

  it('has readable text across the summary gradient', () => {
    const backgrounds = summary.gradient.flatMap(color => [[color], [color, summary.overlay]]);
    expect(
      listFailures(listColorPairs([text.onSummary, text.onSummaryMuted], backgrounds), MIN_TEXT_CONTRAST),
    ).toEqual([]);
  });

  it('has visible icons, input borders and summary curve', () => {
    const pairs = [
      ...TONES.map(tone => ({color: text[tone], background: [colors.page, tones[tone].tint]})),
      ...listColorPairs([colors.inputBorder], surfaces),
      ...listColorPairs(
        [summary.line],
        summary.gradient.map(color => [color]),
      ),
    ];
    expect(listFailures(pairs, MIN_GRAPHIC_CONTRAST)).toEqual([]);
  });
});

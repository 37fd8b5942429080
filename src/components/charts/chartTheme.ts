import type {CartesianChartTheme} from 'react-native-chart-kit/v2';

import {FONTS, TYPOGRAPHY, type Theme} from 'src/theme';

export function createChartTheme({text, tones}: Theme): CartesianChartTheme {
  return {
    background: 'transparent',
    plotBackground: 'transparent',
    grid: tones.neutral.tint,
    axis: text.tertiary,
    text: text.primary,
    mutedText: text.tertiary,
    typography: {fontFamily: FONTS.regular, axisLabelSize: TYPOGRAPHY.micro.fontSize},
  };
}

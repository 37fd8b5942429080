import {Appearance} from 'react-native';

import type {SystemAppearance} from 'src/device/appearance';

export const appearance: SystemAppearance = {
  setColorScheme: colorScheme => Appearance.setColorScheme(colorScheme ?? 'unspecified'),
};

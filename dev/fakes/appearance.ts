import type {SystemAppearance} from 'src/device/appearance';

export interface FakeAppearance extends SystemAppearance {
  colorScheme: 'dark' | 'light' | null;
}

export function createFakeAppearance(): FakeAppearance {
  return {
    colorScheme: null,
    setColorScheme(colorScheme) {
      this.colorScheme = colorScheme;
    },
  };
}

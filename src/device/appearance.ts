export interface SystemAppearance {
  /** Applies to what the system draws for the app: pickers, menus and the share sheet. Null follows the phone. */
  setColorScheme(colorScheme: 'dark' | 'light' | null): void;
}

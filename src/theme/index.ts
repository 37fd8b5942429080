export * from './appearance';
export * from './colors';
export * from './metrics';
export * from './navigationTheme';
export * from './ThemeProvider';

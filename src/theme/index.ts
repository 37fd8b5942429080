export * from './appearance';
export * from 'domain/theme/colors';
export * from './metrics';
export * from './navigationTheme';
export * from './ThemeProvider';

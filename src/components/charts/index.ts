export * from './chartTheme';
export * from './Sparkline';
export * from './TimeSeriesChart';

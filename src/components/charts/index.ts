export * from './Sparkline';
export * from './TimeSeriesChart';

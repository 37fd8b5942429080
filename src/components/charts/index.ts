export * from './Sparkline';
export * from './TimeSeriesChart';
export type {ChartPoint} from 'domain/charts/types';

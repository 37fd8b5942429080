import {METRIC_LABELS} from 'domain/format/labels';
import {listInputUnits, type InputUnit} from 'domain/readings/inputUnits';
import {METRICS} from 'domain/readings/metrics';

export interface Unit {
  symbol: InputUnit;
  /** The stored unit of the metrics that this one can measure. */
  baseSymbol: string;
}

/** Reduces "K Wh", "W/m²" and "w_m2" to "kwh" and "wm2". "kW/h" is no unit of power or energy. */
function toUnitKey(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/deg(rees?)?/, '°')
    .replace(/pct|percent/, '%')
    .replace(/[\s_^]|(?<!w)\/|\/(?!h)/g, '');
}

const UNITS_BY_KEY = new Map<string, Unit>(
  METRICS.flatMap(metric =>
    listInputUnits(metric).map(
      symbol => [toUnitKey(symbol), {symbol, baseSymbol: METRIC_LABELS[metric].unit}] as const,
    ),
  ),
);

/** Accepts any letter case and spacing, except "mW" and "mWh", which would read as mega. */
export function findUnit(text: string): Unit | undefined {
  return /^mWh?$/.test(text) ? undefined : UNITS_BY_KEY.get(toUnitKey(text));
}

import type {FlowKind} from 'domain/energy/flowTree';
import {formatDateTime} from 'domain/format/dates';
import {formatSetting, type Quantity} from 'domain/format/numbers';
import {formatEnergy} from 'domain/format/units';
import type {MeterReading} from 'domain/meters/meterReadings';
import {COUNTER_METRICS, type CounterMetric} from 'domain/readings/metrics';
import type {EpochMs, UtcOffsets} from 'domain/time';
import {getRegisterLabel} from 'src/components/monitoring/registerLabels';
import {joinNumbersToUnits} from 'src/utils/lineBreaks';

export interface RegisterViewModel {
  label: string;
  quantity: Quantity;
  /** The energy since the same meter's previous reading. */
  rise: string | null;
}

export interface MeterRow {
  ts: EpochMs;
  time: string;
  isNewMeter: boolean;
  registers: RegisterViewModel[];
  /** The reading itself, or its time when it has several registers. */
  title: string;
  lines: string[];
}

/** `readings` are newest first, and start with the one to describe. */
function describeRise(
  readings: readonly MeterReading[],
  metric: CounterMetric,
  valueKwh: number,
): string | null {
  const previousIndex = readings.findIndex(({valuesKwh}, index) => index > 0 && metric in valuesKwh);
  const previousKwh = readings[previousIndex]?.valuesKwh[metric];
  const isSameMeter = !readings.slice(0, previousIndex).some(({isNewMeter}) => isNewMeter);
  return previousKwh !== undefined && isSameMeter && valueKwh >= previousKwh
    ? `+${formatEnergy(valueKwh - previousKwh)}`
    : null;
}

function describeReading(
  time: string,
  registers: RegisterViewModel[],
  hasEnergyRegister: boolean,
): Pick<MeterRow, 'title' | 'lines'> {
  const appendRise = (text: string, rise: string | null): string =>
    rise === null ? text : `${text} · ${joinNumbersToUnits(rise)}`;
  if (hasEnergyRegister && registers.length === 1) {
    const [{quantity, rise}] = registers;
    return {title: `${quantity.value} ${quantity.unit}`, lines: [appendRise(time, rise)]};
  }
  return {
    title: time,
    lines: registers.map(({label, quantity, rise}) =>
      appendRise(`${label} ${quantity.value} ${quantity.unit}`, rise),
    ),
  };
}

export function buildMeterRows(
  readings: readonly MeterReading[],
  flow: FlowKind | null,
  utcOffsets: UtcOffsets,
): MeterRow[] {
  return readings.map(({ts, valuesKwh, isNewMeter}, index) => {
    const registers = COUNTER_METRICS.flatMap(metric => {
      const valueKwh = valuesKwh[metric];
      return valueKwh === undefined
        ? []
        : {
            label: getRegisterLabel(flow, metric),
            quantity: {value: formatSetting(valueKwh), unit: 'kWh'},
            rise: describeRise(readings.slice(index), metric, valueKwh),
          };
    });
    const time = formatDateTime(utcOffsets, ts);
    return {ts, time, isNewMeter, registers, ...describeReading(time, registers, 'energy_kwh' in valuesKwh)};
  });
}

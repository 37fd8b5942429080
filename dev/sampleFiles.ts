import {addDays} from 'domain/time';

const FIRST_DATE = '2025-03-01';

/** A day's energy in kWh: it rises into summer, and dips on cloudy days. */
function getDayEnergyKwh(dayIndex: number): number {
  return (150 + 130 * Math.sin((dayIndex / 245) * Math.PI)) * (0.78 + 0.22 * Math.sin(dayIndex * dayIndex));
}

function listDayRows(dayCount: number, formatRow: (date: string, energyKwh: number) => string): string[] {
  return Array.from({length: dayCount}, (_, index) =>
    formatRow(addDays(FIRST_DATE, index), getDayEnergyKwh(index)),
  );
}

function toDayFirst(date: string): string {
  return date.split('-').reverse().join('/');
}

/** Files for a solar asset of 20 kW or more, by the name that the picker gives them. */
export const SAMPLE_FILES = {
  'portal-report.csv': [
    'Energy report',
    '',
    'Date;Yield (kWh);Consumption (kWh)',
    ...listDayRows(180, (date, kwh) => `${toDayFirst(date)};${kwh.toFixed(1).replace('.', ',')};96`),
    '28/08/2025;#REF!;96',
    '29/08/2025;214000;96',
    '31/09/2025;180,2;96',
  ].join('\r\n'),
  'ambiguous.csv': [
    'Date,Yield',
    ...listDayRows(12, (date, kwh) => `${toDayFirst(date)},${kwh.toFixed(1)}`),
  ].join('\n'),
  'contacts.csv': 'Name,Role\nSam,Engineer\nPriya,Manager\n',
};

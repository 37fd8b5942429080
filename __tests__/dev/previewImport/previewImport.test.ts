import {previewImport} from 'dev/previewImport/previewImport';

const NOW = Date.UTC(2026, 5, 16);

function previewLines(lines, options = {}) {
  const bytes = Buffer.from(lines.join('\n'));
  return previewImport(bytes, {timezone: 'Europe/Helsinki', capacityKw: 5, ...options}, NOW);
}

function getTotals(lines, options = {}) {
  return previewLines(lines, options).dailyEnergyKwh;
}

function listHourRows(date, hours, value) {
  return hours.map(hour => `${date} ${String(hour).padStart(2, '0')}:00,${value}`);
}

const ALL_HOURS = [...Array(24).keys()];
const TOTALS = {'2025-03-13': 12.5, '2025-03-14': 8, '2025-03-15': 10.25};

describe('layouts', () => {
  it.each([
    ['commas', ['Date,Yield (kWh)', '2025-03-13,12.5', '2025-03-14,8', '2025-03-15,10.25']],
    [
      'semicolons and decimal commas',
      ['sep=;', 'Tag;Ertrag [kWh]', '13.03.2025;12,5', '14.03.2025;8', '15.03.2025;10,25'],
    ],
    ['tabs, newest first', ['Date\tkWh', '3/15/2025\t10.25', '3/14/2025\t8', '3/13/2025\t12.5']],
    [
      'a unit row',
      ['Datum;Energie', '[dd.MM.yyyy];[Wh]', '13.03.2025;12500', '14.03.2025;8000', '15.03.2025;10250'],
    ],
    [
      'titles, empty rows and a total',
      [
        'Report,2025-04-01',
        '',
        'Date,Energy_kwh',
        '13 Mar 2025,12.5',
        ',',
        '14 Mar 2025,8',
        '15 Mar 2025,10.25',
        'Total,30.75',
      ],
    ],
    [
      'quoted thousands',
      ['Date,Energy (Wh)', '2025/03/13,"12,500.0"', '2025/03/14,"8,000"', '2025/03/15,"10,250"'],
    ],
    ['units in the cells', ['Date,Yield', '20250313,12.5 kWh', '20250314,8000 Wh', '20250315,10.25 kWh']],
    ['serial dates after an index', [',Date,Yield kWh', '0,45729,12.5', '1,45730,8', '2,45731,10.25']],
    [
      'totals stamped at the end of the day',
      ['Time,kWh', '2025-03-13 23:59,12.5', '2025-03-14 23:59,8', '2025-03-15 23:59,10.25'],
    ],
    [
      'whole watt-hours in quotes',
      ['Date,Energy (Wh)', '2025-03-13,"12,500"', '2025-03-14,"8,000"', '2025-03-15,"10,250"'],
    ],
    [
      'a line break in a note',
      ['Date,kWh,Note', '2025-03-13,12.5,"Panels\r\ncleaned"', '2025-03-14,8,', '2025-03-15,10.25,'],
    ],
    ['a repeated row', ['Date,kWh', '2025-03-13,12.5', '2025-03-14,8', '2025-03-14,8', '2025-03-15,10.25']],
  ])('reads daily rows with %s', (_, lines) => {
    expect(previewLines(lines)).toEqual({dailyEnergyKwh: TOTALS, rejectedRowCount: 0});
  });

  it('joins a date column and a time column', () => {
    const lines = [
      'Date,Time,Power (W)',
      '2025-03-13,11:45 AM,2000',
      '2025-03-13,12:00 PM,4000',
      '2025-03-13,12:15 PM,0',
    ];
    expect(getTotals(lines)).toEqual({'2025-03-13': 1.5});
  });

  it('keeps the entities of a Home Assistant export apart', () => {
    const lines = [
      'entity_id,state,last_changed',
      'sensor.grid,900,2025-03-13T10:00:00.000Z',
      'sensor.grid,905,2025-03-13T11:00:00.000Z',
      'sensor.solar,300,2025-03-13T10:00:00.000Z',
      'sensor.solar,unavailable,2025-03-13T10:30:00.000Z',
      'sensor.solar,302,2025-03-13T11:00:00.000Z',
    ];
    expect(previewLines(lines, {column: 'sensor.solar', unit: 'kWh', kind: 'lifetime'})).toEqual({
      dailyEnergyKwh: {'2025-03-13': 2},
      rejectedRowCount: 0,
    });
  });

  it('takes the date order from a stacked header', () => {
    const lines = [
      ',Inverter',
      ',Metering.TotWhOut',
      ',Analog',
      'DD.MM.YYYY hh:mm:ss,[Wh]',
      '01.02.2025 00:00:00,9000000',
      '02.02.2025 00:00:00,9004000',
    ];
    expect(getTotals(lines, {column: 'Metering.TotWhOut'})).toEqual({'2025-02-01': 4});
  });
});

describe('local times', () => {
  it('gives 23 kWh for 1 kW on the day that the clocks go forward', () => {
    const rows = [
      ...listHourRows('2025-03-29', ALL_HOURS, 1),
      ...listHourRows(
        '2025-03-30',
        ALL_HOURS.filter(hour => hour !== 3),
        1,
      ),
      '2025-03-31 00:00,1',
    ];
    expect(getTotals(['time,power_kw', ...rows])).toEqual({'2025-03-29': 24, '2025-03-30': 23});
  });

  it.each([
    ['oldest first', rows => rows],
    ['newest first', rows => rows.reverse()],
  ])('counts both repeated hours of a file sorted %s', (_, sortRows) => {
    const rows = listHourRows('2025-10-26', [0, 1, 2, 3, ...ALL_HOURS.slice(3)], 1);
    expect(previewLines(['time,energy_kwh', ...sortRows(rows)])).toEqual({
      dailyEnergyKwh: {'2025-10-26': 25},
      rejectedRowCount: 0,
    });
  });

  it('rejects a time that the clocks skipped', () => {
    expect(previewLines(['time,energy_kwh', ...listHourRows('2025-03-30', ALL_HOURS, 1)])).toEqual({
      dailyEnergyKwh: {'2025-03-30': 23},
      rejectedRowCount: 1,
    });
  });

  it('reads a column named as UTC in UTC', () => {
    expect(getTotals(['Time (UTC),kWh', ...listHourRows('2025-03-13', [20, 21, 22, 23], 1)])).toEqual({
      '2025-03-13': 2,
      '2025-03-14': 2,
    });
  });

  it('books energy before a time that is named as the end of its period', () => {
    const lines = ['Period end,kWh', ...listHourRows('2025-03-13', [22, 23], 1), '2025-03-13 24:00,1'];
    expect(getTotals(lines)).toEqual({'2025-03-13': 3});
  });
});

describe('kinds', () => {
  const listDayRows = (date, getValue) =>
    [8, 9, 10, 11, 12, 13, 14, 15].flatMap((hour, index) => listHourRows(date, [hour], getValue(index)));
  const getDailyCount = index => index;

  it('detects a counter that restarts each day', () => {
    const rows = [...listDayRows('2025-03-13', getDailyCount), ...listDayRows('2025-03-14', getDailyCount)];
    expect(getTotals(['time,kWh', ...rows])).toEqual({'2025-03-13': 7, '2025-03-14': 7});
  });

  it('detects a lifetime counter with a dropout', () => {
    expect(
      getTotals(['time,kWh', '2025-03-13 12:00,9300', '2025-03-13 12:05,0', '2025-03-13 12:10,9300.2']),
    ).toEqual({'2025-03-13': 0.2});
  });

  it('takes one row a day of a daily counter as the totals of those days', () => {
    const lines = ['Date,kWh', '2025-03-13,12.5', '2025-03-14,8', '2025-03-15,10.25'];
    expect(getTotals(lines, {kind: 'daily'})).toEqual(TOTALS);
  });
});

describe('ambiguous and faulty files', () => {
  const ambiguousDates = ['Date,kWh', '01/02/2025,9', '02/02/2025,4', '03/02/2025,7'];

  it.each([
    [
      'day-first or month-first dates',
      ambiguousDates,
      /line 2 could be day-first or month-first.*--date-format/,
    ],
    ['dates in both orders', ['Date,kWh', '13/02/2025,9', '02/14/2025,4'], /line 3 is in another order/],
    ['no unit', ['Date,Yield', '2025-03-13,9', '2025-03-14,4'], /"Yield" states no unit/],
    ['a unit per area', ['Date,insolation_kwh_m2', '2025-03-13,9', '2025-03-14,4'], /states no unit/],
    [
      'a separator before three digits',
      ['Date;kWh', '2025-03-13;9,100', '2025-03-14;4,200'],
      /“9,100” could have decimals/,
    ],
    [
      'values that only rise',
      ['time,kWh', '2025-03-13 08:00,1', '2025-03-13 09:00,2', '2025-03-13 10:00,3'],
      /--kind/,
    ],
    [
      'a counter in the wrong unit',
      ['time,kWh', '2025-03-13 08:00,91000', '2025-03-13 09:00,92000', '2025-03-13 10:00,93000'],
      /rises faster/,
    ],
    [
      'unquoted decimal commas',
      ['Date,kWh', '2025-03-13,9,1', '2025-03-14,4,2', '2025-03-15,4,3', '2025-03-16,0'],
      /Line 2 has more cells/,
    ],
    [
      'many values for one time',
      ['Date,kWh', '2025-03-13,1', '2025-03-13,2', '2025-03-13,3', '2025-03-13,4'],
      /Line 3 and many others/,
    ],
    [
      'an unclosed quote',
      ['Date,kWh', '2025-03-13,9', '2025-03-14,"4', '2025-03-15,7'],
      /Line 3 can’t be read/,
    ],
  ])('names the cause for %s', (_, lines, message) => {
    expect(() => previewLines(lines)).toThrow(message);
  });

  it.each(['DD/MM/YYYY', 'dd/MM/yyyy HH:mm', '%d/%m/%Y', 'day-first', 'DMY'])(
    'accepts the date format %s',
    dateFormat => {
      expect(getTotals(ambiguousDates, {dateFormat})).toEqual({
        '2025-02-01': 9,
        '2025-02-02': 4,
        '2025-02-03': 7,
      });
    },
  );

  it('counts each faulty row, and no empty cell', () => {
    const lines = [
      'Date,kWh',
      'yesterday,3',
      '2025-03-13,12.5',
      '2025-03-14,8',
      '2025-03-15,10.25',
      '2025-03-16,#REF!',
      '2025-03-17,',
      '2025-03-18,9000',
      '2099-01-01,1',
    ];
    expect(previewLines(lines, {kind: 'interval'})).toEqual({dailyEnergyKwh: TOTALS, rejectedRowCount: 4});
  });

  it('rejects the total of a day that is not over', () => {
    expect(previewLines(['Date,kWh', '2026-06-14,9', '2026-06-15,7', '2026-06-16,1'])).toEqual({
      dailyEnergyKwh: {'2026-06-14': 9, '2026-06-15': 7},
      rejectedRowCount: 1,
    });
  });
});

import {calculateEnergyValue} from 'domain/energy/money';

const SITE = {
  isOffGrid: false,
  co2KgPerKwh: 0.25,
  tariffs: [
    {effectiveFrom: '2026-01-01', importPricePerKwh: 0.25, exportPricePerKwh: 0.125},
    {effectiveFrom: '2026-04-01', importPricePerKwh: 0.5, exportPricePerKwh: 0.25},
  ],
};
const DAY = {date: '2026-03-31', generationKwh: 12, exportKwh: 8, importKwh: 2};

describe('calculateEnergyValue', () => {
  it('keeps export revenue and savings apart', () => {
    expect(calculateEnergyValue(SITE, [DAY])).toEqual({
      exportRevenue: 1,
      savings: 1,
      importCost: 0.5,
      co2AvoidedKg: 3,
    });
  });

  it('prices each day with the tariff in effect on it', () => {
    expect(calculateEnergyValue(SITE, [DAY, {...DAY, date: '2026-04-01'}]).exportRevenue).toBe(3);
  });

  it('gives no money before the first tariff', () => {
    expect(calculateEnergyValue(SITE, [{...DAY, date: '2025-12-31'}])).toMatchObject({
      exportRevenue: null,
      savings: null,
    });
  });

  it('takes all generation as exported where nothing else is measured', () => {
    const day = {date: DAY.date, generationKwh: 8};
    expect(calculateEnergyValue(SITE, [day])).toMatchObject({exportRevenue: 1, savings: 0});
  });

  it('takes all generation as saved on an off-grid site', () => {
    const day = {date: DAY.date, generationKwh: 8};
    expect(calculateEnergyValue({...SITE, isOffGrid: true}, [day])).toMatchObject({
      exportRevenue: 0,
      savings: 2,
    });
  });
});

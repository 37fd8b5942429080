import {buildTestAsset} from '__tests__/support/sites';
import {addDays} from 'domain/time';
import {buildDegradation} from 'src/components/screens/AssetCondition/degradationViewModel';
import {listIndicatorCards} from 'src/components/screens/AssetCondition/viewModel';

const TODAY = '2026-06-16';
const UTC = [{from: 0, offsetMin: 0}];

const listDays = (dayCount, getTotals) =>
  Array.from({length: dayCount}, (_, index) => ({
    date: addDays(TODAY, index + 1 - dayCount),
    ...getTotals(index),
  }));
const getTemperatures = meanTempC => ({minTempC: meanTempC - 5, meanTempC, maxTempC: meanTempC + 5});

it('shows a sensor’s average, range and trend, and no card for what is not reported', () => {
  const days = listDays(30, index => getTemperatures(index < 15 ? 40 : 50));

  expect(listIndicatorCards(days, 'month', TODAY, UTC)).toMatchObject([
    {
      heading: 'Temperature',
      quantity: {value: '45.0'},
      context: 'Average · from 35.0 °C to 55.0 °C',
      badge: {label: 'Up 10.0 °C'},
    },
  ]);
});

it('does not call performance steady after a fall on the last day', () => {
  const days = listDays(30, index => ({comparedKwh: index < 29 ? 40 : 26, expectedKwh: 40}));

  expect(listIndicatorCards(days, 'month', TODAY, UTC)[0].badge).toMatchObject({
    label: 'Lately 65%',
    tone: 'warning',
  });
});

it('weights the COP by energy', () => {
  const days = listDays(
    2,
    index =>
      [
        {heatKwh: 90, heatInputKwh: 30},
        {heatKwh: 10, heatInputKwh: 1},
      ][index],
  );

  expect(listIndicatorCards(days, 'month', TODAY, UTC)[0].quantity.value).toBe('3.2');
});

it('shows no output as 0%, and a day without readings as a gap', () => {
  const days = listDays(3, index => (index === 1 ? {} : {comparedKwh: 0, expectedKwh: 40}));

  const [{chart}] = listIndicatorCards(days, 'all', TODAY, UTC);

  expect(chart.points.map(({actual}) => actual)).toEqual([0, null, 0]);
});

it('keeps the card of a sensor that is silent in the period', () => {
  const days = listDays(60, index => (index < 20 ? getTemperatures(40) : {}));

  expect(listIndicatorCards(days, 'month', TODAY, UTC)).toMatchObject([
    {context: 'Nothing measured in this period'},
  ]);
});

it('draws ten years with a point a month', () => {
  const [{chart}] = listIndicatorCards(
    listDays(3650, () => getTemperatures(40)),
    'all',
    TODAY,
    UTC,
  );

  expect(chart).toMatchObject({actualLabel: 'Monthly average', points: {length: 122}});
});

describe('degradation', () => {
  const buildFallingAsset = dayCount => {
    const days = listDays(dayCount, index => ({
      referenceKwh: 40,
      referenceActualKwh: 40 * (1 - (0.02 * index) / 365),
    }));
    return buildDegradation(buildTestAsset(), days, TODAY, UTC);
  };

  it('gives a yearly rate after two years', () => {
    expect(buildFallingAsset(800).card.quantity).toEqual({value: '−2.0', unit: '% a year'});
  });

  it('says that it is too early before that', () => {
    expect(buildFallingAsset(400).card).toMatchObject({
      quantity: null,
      context: expect.stringContaining('too early'),
    });
  });

  it('compares the last 30 days with the first months', () => {
    expect(buildFallingAsset(800).comparison).toMatchObject({
      message: expect.stringContaining('at 96% of'),
      isWarning: false,
    });
  });
});

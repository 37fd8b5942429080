import {calculateDegradationRate} from 'domain/condition/degradation';
import {addDays} from 'domain/time';

/** A loss of 1% a year under a seasonal swing of 10%. */
function listDays(dayCount, getNoise = _index => 0) {
  return Array.from({length: dayCount}, (_, index) => ({
    date: addDays('2019-03-01', index),
    value:
      0.9 * (1 - (0.01 * index) / 365 + 0.1 * Math.sin((2 * Math.PI * index) / 365.25) + getNoise(index)),
  }));
}

it('finds the yearly loss under a larger seasonal swing', () => {
  expect(calculateDegradationRate(listDays(1500)).ratePct).toBeCloseTo(-1, 1);
});

it('is not moved by a month of outliers', () => {
  const days = listDays(1500, index => (index > 1400 && index < 1430 ? -0.5 : 0));

  expect(calculateDegradationRate(days).ratePct).toBeCloseTo(-1, 1);
});

it('gives an interval around the true rate of noisy data', () => {
  const {lowerPct, upperPct} = calculateDegradationRate(listDays(1500, index => 0.03 * Math.sin(index ** 2)));

  expect(lowerPct).toBeLessThan(-1);
  expect(upperPct).toBeGreaterThan(-1);
  expect(upperPct - lowerPct).toBeLessThan(0.6);
});

it('pairs a day with one near its anniversary when that is missing', () => {
  const weeklyDays = listDays(1500).filter((_, index) => index % 7 === 0);

  expect(calculateDegradationRate(weeklyDays).ratePct).toBeCloseTo(-1, 0);
});

it('gives no rate for under two years', () => {
  expect(calculateDegradationRate(listDays(729))).toBeNull();
  expect(calculateDegradationRate(listDays(730))).not.toBeNull();
});

it('gives no rate for no data', () => {
  expect(calculateDegradationRate([])).toBeNull();
});

import {
  compareWithReference,
  findFixedReference,
  listDailyRatios,
  REFERENCE_DAY_COUNT,
} from 'domain/condition/reference';
import {addDays, getUtcDayStart} from 'domain/time';

const FIRST_DATE = '2026-01-01';
const UTC = [{from: 0, offsetMin: 0}];

function listRatios(dayCount, getRatio) {
  const days = Array.from({length: dayCount}, (_, index) => ({
    date: addDays(FIRST_DATE, index),
    referenceKwh: 40,
    referenceActualKwh: 40 * getRatio(index),
  }));
  return listDailyRatios(days, 10);
}

function compareLastDays(getRatio) {
  const ratios = listRatios(200, getRatio);
  return compareWithReference(ratios, findFixedReference(ratios, UTC, null), addDays(FIRST_DATE, 200));
}

it('leaves out a day that is an outage or a sensor fault', () => {
  expect(listRatios(10, index => [0.2, 1.9][index] ?? 1)).toHaveLength(8);
});

it('has no reference before enough healthy days', () => {
  expect(
    findFixedReference(
      listRatios(REFERENCE_DAY_COUNT - 1, () => 1),
      UTC,
      null,
    ),
  ).toBeNull();
});

it('starts the reference anew after a reset', () => {
  const resetAt = getUtcDayStart(addDays(FIRST_DATE, 100));

  expect(
    findFixedReference(
      listRatios(200, index => (index < 100 ? 1 : 0.8)),
      UTC,
      resetAt,
    ).ratio,
  ).toBeCloseTo(0.8);
});

it('finds a slow fall', () => {
  expect(compareLastDays(index => 1.1 - 0.0012 * index).isLastingFall).toBe(true);
});

it('does not take two bad weeks for a lasting fall', () => {
  expect(compareLastDays(index => (index < 186 ? 1 : 0.5)).isLastingFall).toBe(false);
});

it('gives no verdict between the limits for opening and clearing', () => {
  expect(compareLastDays(index => (index < 100 ? 1 : 0.91)).isLastingFall).toBeNull();
});

import {memoize} from 'domain/memoize';

it('computes the result of an input once', () => {
  const compute = jest.fn(input => input * 2);
  const double = memoize(compute);

  expect([double(1), double(2), double(1)]).toEqual([2, 4, 2]);
  expect(compute).toHaveBeenCalledTimes(2);
});

it('forgets old results when it has many', () => {
  const compute = jest.fn(input => input * 2);
  const double = memoize(compute);
  Array.from({length: 2000}, (_, input) => double(input));
  double(0);

  expect(compute).toHaveBeenCalledTimes(2001);
});

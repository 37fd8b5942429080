import {formatValueTick} from 'domain/charts/axes';

it.each([
  {domain: [0, 5000], labels: ['0', '2,500', '5,000']},
  {domain: [0, 10_000], labels: ['0', '5k', '10k']},
  {domain: [0, 2_500_000], labels: ['0', '1.25M', '2.5M']},
])('labels the ticks of $domain with one suffix', ({domain, labels}) => {
  const values = [0, domain[1] / 2, domain[1]];

  expect(values.map(value => formatValueTick(value, domain))).toEqual(labels);
});

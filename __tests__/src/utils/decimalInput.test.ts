import {parseDecimalInput} from 'src/utils/decimalInput';

it.each([
  {text: '4,5', expected: 4.5},
  {text: ' −3.5 ', expected: -3.5},
  {text: '1,', expected: 1},
  {text: '.5', expected: 0.5},
  {text: '', expected: null},
  {text: '-', expected: NaN},
  {text: '1,234.5', expected: NaN},
  {text: '1e3', expected: NaN},
  {text: '0x10', expected: NaN},
])('reads "$text" as $expected', ({text, expected}) => {
  expect(parseDecimalInput(text)).toBe(expected);
});

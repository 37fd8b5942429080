import {joinNumbersToUnits, joinParenthesisedWords} from 'src/utils/lineBreaks';

it('joins a number to the word after it', () => {
  expect(joinNumbersToUnits('above 80 °C')).toBe('above 80\u00a0°C');
});

it('joins only the words inside parentheses', () => {
  expect(joinParenthesisedWords('at 14:12 (5 min ago).')).toBe('at 14:12 (5\u00a0min\u00a0ago).');
});

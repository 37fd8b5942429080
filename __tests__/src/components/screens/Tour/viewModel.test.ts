import {getIndexAfterSwipe} from 'src/components/screens/Tour/viewModel';

it.each([
  {name: 'a short drag stays', index: 2, translationX: -60, velocityX: 0, expectedIndex: 2},
  {name: 'a long drag advances', index: 2, translationX: -200, velocityX: 0, expectedIndex: 3},
  {name: 'a flick goes back one card', index: 2, translationX: 30, velocityX: 4000, expectedIndex: 1},
  {name: 'the first card stays', index: 0, translationX: 200, velocityX: 0, expectedIndex: 0},
  {name: 'the last card stays', index: 4, translationX: -200, velocityX: 0, expectedIndex: 4},
])('$name', ({index, expectedIndex, ...swipe}) => {
  expect(getIndexAfterSwipe(swipe, {index, cardCount: 5, cardWidth: 390})).toBe(expectedIndex);
});

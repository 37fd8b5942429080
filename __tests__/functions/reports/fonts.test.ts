import {splitByFont} from 'functions/src/reports/pdf/fonts';

const listRunTexts = (line: string) => splitByFont(line, 'regular').map(({text}) => text);

it('orders the words of a right-to-left name from right to left', () => {
  expect(listRunTexts('At בית ספר 12 today')).toEqual(['At 12 ', 'ספר', ' ', 'בית', ' today']);
});

it('mirrors the brackets inside a right-to-left name', () => {
  expect(listRunTexts('גג (צפון)')).toEqual(['(', 'צפון', ') ', 'גג']);
});

it('keeps a date after a middle dot to the right of a right-to-left name', () => {
  expect(listRunTexts('محطة · 16 Jun')).toEqual(['محطة', ' · 16 Jun']);
});

it('keeps Arabic-Indic digits from left to right', () => {
  expect(listRunTexts('محطة ١٢')).toEqual(['١', '٢', ' ', 'محطة']);
});

import {INLINE_PATTERNS, parseBlocks} from 'src/components/notebook/markdown';

it('recognises headings and list items', () => {
  expect(parseBlocks('# Gate\n\n- Key\n2. Turn\nPlain')).toEqual([
    {text: 'Gate', marker: null, isHeading: true},
    {text: 'Key', marker: '•', isHeading: false},
    {text: 'Turn', marker: '2.', isHeading: false},
    {text: 'Plain', marker: null, isHeading: false},
  ]);
});

it.each(['#4711', '*1234*', '-5 °C', '1.5 bar', 'pass_word_1', '3012345678'])('leaves %s as typed', text => {
  expect(parseBlocks(text)).toEqual([{text, marker: null, isHeading: false}]);
  expect(Object.values(INLINE_PATTERNS).filter(pattern => pattern.test(text))).toEqual([]);
});

it('ends a link before the sentence’s punctuation', () => {
  expect(INLINE_PATTERNS.url.exec('See https://example.com/manual.pdf.')[0]).toBe(
    'https://example.com/manual.pdf',
  );
});

import {detectLayout} from 'functions/src/imports/csv/layout';
import {visitRecords} from 'functions/src/imports/csv/records';

it('refuses a row of delimiters without making a cell of each', () => {
  const bytes = Buffer.from(`time,energy\n${','.repeat(200_000)}`);

  expect(() => visitRecords(bytes, ',', {}, () => {})).toThrow('Line 2 can’t be read');
});

it.each(['\n', '\r'])('refuses a file of over 2 million lines that end in %j', lineBreak => {
  const bytes = Buffer.from(`time,energy\n2026-06-01T00:00Z,1\n${`1${lineBreak}`.repeat(2_000_001)}`);

  expect(() => detectLayout(bytes)).toThrow('2 million lines');
});

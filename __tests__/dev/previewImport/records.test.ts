import {visitRecords, type CsvRecord} from 'functions/src/imports/csv/records';

function listRecords(text: string, fromLine: number): CsvRecord[] {
  const records: CsvRecord[] = [];
  visitRecords(Buffer.from(text), ';', {fromLine}, record => records.push(record));
  return records;
}

describe('a file without quotation marks', () => {
  it.each([
    {name: 'mixed line breaks', text: 'a;b\r\n1;2\r3;4\n5;6'},
    {name: 'empty lines and rows', text: '\na;b\n\n;\n \n1;2\n\n'},
    {name: 'padded cells and a byte-order mark', text: '\ufeffa; b\n\t1 ;2\u00a0\n'},
    {name: 'rows of different lengths', text: 'a;b\n1\n2;3;4;\n'},
  ])('has the same records as with a quoted cell, given $name', ({text}) => {
    for (const fromLine of [1, 2]) {
      const records = listRecords(text, fromLine);

      expect(records).not.toEqual([]);
      expect(records).toEqual(listRecords(text.replace('a', '"a"'), fromLine));
    }
  });
});

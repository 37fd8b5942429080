import {visitRecords, type CsvRecord} from 'functions/src/imports/csv/records';

function listRecords(text: string, fromLine: number): CsvRecord[] {
  const records: CsvRecord[] = [];
  visitRecords(Buffer.from(text), ';', {fromLine}, record => records.push(record));
  return records;
}

/** A delimiter in quotation marks leaves the whole file to csv-parse. */
const ESCAPED_LINE = '\n"x;y"';

it.each([
  {name: 'mixed line breaks', text: 'a;b\r\n1;2\r3;4\n5;6'},
  {name: 'empty lines and rows', text: '\na;b\n\n;\n \n1;2\n\n'},
  {name: 'padded cells and a byte-order mark', text: '\ufeffa; b\n\t1 ;2\u00a0\n'},
  {name: 'rows of different lengths', text: 'a;b\n1\n2;3;4;\n'},
  {name: 'quoted cells', text: '\ufeff"a";"b"\n" 1";""\n2;"3"'},
])('splits a file with $name into the records that csv-parse gives', ({text}) => {
  for (const fromLine of [1, 2]) {
    const records = listRecords(text, fromLine);

    expect(records).not.toEqual([]);
    expect(records).toEqual(listRecords(text + ESCAPED_LINE, fromLine).slice(0, -1));
  }
});

it('keeps a delimiter, a line break and a doubled quotation mark within a quoted cell', () => {
  const cells = ['"a;b"', '"a\nb"', '"a""b"'].map(cell => listRecords(`${cell};1`, 1)[0].cells[0]);

  expect(cells).toEqual(['a;b', 'a\nb', 'a"b']);
});

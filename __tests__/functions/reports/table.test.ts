import PdfDocument from 'pdfkit';

import {PageFlow} from 'functions/src/reports/pdf/pageFlow';
import {PAGE} from 'functions/src/reports/pdf/style';
import {addTable} from 'functions/src/reports/pdf/table';

/** Returns the y position below a table that starts at `top`. */
function drawTable(rowCount: number, top = PAGE.contentTop) {
  const flow = new PageFlow(new PdfDocument({size: 'A4', margin: 0}));
  flow.y = top;
  addTable(flow, [{title: 'Site', getCell: (name: string) => name}], Array(rowCount).fill('Mill Lane'));
  return flow.y;
}

it('moves two rows to the next page when only the last one overflows', () => {
  const tableHeight = drawTable(5) - PAGE.contentTop;

  expect(drawTable(5, PAGE.contentBottom - tableHeight + 1)).toBeCloseTo(drawTable(2));
});

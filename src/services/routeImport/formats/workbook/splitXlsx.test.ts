import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync } from 'fflate';
import { writeXlsx } from 'hucre/xlsx';
import { createSourceFile } from '@test/support/parseRouteBytes';
import { readXlsxSheets } from './readExcelSheets';

/** Writes a workbook, passes the text of each entry through `editXml`, and reads the result. */
const readEditedSheets = async (sheets, editXml = (xml) => xml, reportProgress = async () => {}) => {
  const entries = Object.entries(unzipSync(await writeXlsx({ sheets })));
  return readXlsxSheets(
    entries.map(([path, bytes]) => createSourceFile(editXml(path), strToU8(editXml(strFromU8(bytes))))),
    reportProgress,
  );
};

const LIST_SHEET = { name: 'List', rows: [['P1', 8], ['P2']] };
const LIST_ROWS = [
  { rowNumber: 1, cells: ['P1', '8'] },
  { rowNumber: 2, cells: ['P2'] },
];

it('keeps the text, sheet and number of every row across slices', async () => {
  const text = fc.constantFrom('Béton', 'a r="A7" t="s">', '<row r="9"><v>3</v>', 'x'.repeat(40));
  const row = fc.array(fc.oneof(text, fc.nat()), { maxLength: 30, size: 'max' });
  const rowsBySheet = fc.array(fc.array(row, { minLength: 100, maxLength: 150 }), { minLength: 2, maxLength: 3 });

  await fc.assert(
    fc.asyncProperty(rowsBySheet, async (allRows) => {
      const sheets = await readEditedSheets(allRows.map((rows, index) => ({ name: `S${index}`, rows })));

      expect(sheets.map(({ rows }) => rows.map(({ rowNumber, cells }) => [rowNumber, ...cells].join()))).toEqual(
        allRows.map((rows) =>
          rows.flatMap((values, index) => (values.length > 0 ? [index + 1, ...values].join() : [])),
        ),
      );
    }),
    { numRuns: 3 },
  );
});

it('reports progress while it parses one sheet', async () => {
  const fractions = [];
  const rows = Array.from({ length: 1000 }, (_, index) => [index]);

  await readEditedSheets([{ name: 'List', rows }], undefined, async (fraction) => fractions.push(fraction));

  expect(fractions.filter((fraction) => fraction > 0)).toHaveLength(1);
});

it.each([
  ['without row and cell references', (xml) => xml.replace(/ r="\w+"/g, '')],
  ['with namespace prefixes', (xml) => xml.replace(/<(\/?)(sheetData|row|c|v|sst|si|t)\b/g, '<$1x:$2')],
  ['with a formula before a shared string', (xml) => xml.replaceAll('t="s">', 't="s"><f>A9</f>')],
  [
    'with a formatted cell in its last row',
    (xml) => xml.replace('</sheetData>', '<row r="1048576"><c r="Z1048576" s="0"/></row></sheetData>'),
  ],
])('reads a sheet %s', async (_description, editXml) => {
  expect(await readEditedSheets([LIST_SHEET], editXml)).toMatchObject([{ rows: LIST_ROWS }]);
});

it('reads a workbook that has a chart sheet', async () => {
  const declareChartSheet = (xml) =>
    xml
      .replace('worksheet" Target="worksheets/sheet1', 'chartsheet" Target="worksheets/sheet1')
      .replace('worksheets/sheet1', 'chartsheets/sheet1');

  const sheets = await readEditedSheets([{ name: 'Chart', rows: [] }, LIST_SHEET], declareChartSheet);

  expect(sheets).toMatchObject([{ rows: [] }, { name: 'List', rows: LIST_ROWS }]);
});

it('rejects a sheet whose rows do not end', async () => {
  const removeEnd = (xml) => xml.replace(/<\/sheetData>.*/s, '');

  await expect(readEditedSheets([LIST_SHEET], removeEnd)).rejects.toThrow('malformed_file');
});

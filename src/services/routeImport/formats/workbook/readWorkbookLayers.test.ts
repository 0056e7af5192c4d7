import { writeOds } from 'hucre/ods';
import { writeXlsx } from 'hucre/xlsx';
import { createSourceFile, readerAdapters } from '@test/support/parseRouteBytes';
import { parseRouteContent, POLES, readRouteFixture } from '@test/support/routeFiles';
import { parseRouteFile } from '../../parseRouteFile';

const buildSheet = (name, pointNames) => ({
  name,
  rows: [['name', 'lat', 'lon'], ...pointNames.map((pointName) => [pointName, 45.1, 3.1])],
});

// The library uses these where they exist, and Hermes has none of them.
beforeAll(() => {
  for (const name of ['DecompressionStream', 'ReadableStream', 'Blob']) delete globalThis[name];
});

// The list is on the second sheet, under a title. Its coordinates are displayed rounded, and two rows are grouped.
describe.each(['poles.xlsx', 'poles.xls', 'poles.ods'])('%s', (fileName) => {
  it('has the displayed names and the stored coordinates', async () => {
    expect(await parseRouteContent(readRouteFixture(fileName))).toMatchObject({
      layerName: 'Appuis',
      points: POLES,
      skippedRows: [],
    });
  });

  it('has dates in ISO form, and no text from a cell comment', async () => {
    const { points } = await parseRouteContent(readRouteFixture(fileName));

    expect(points[0].importedAttributes).toEqual({ état: 'À remplacer', hauteur: '8.5', pose: '1998-05-04' });
  });
});

it('formats a number without its thousands separator', async () => {
  const rows = [
    ['name', 'lat', 'lon', 'length'],
    ['P1', 45.1, 3.1, 1250],
  ];
  const cells = new Map([['1,3', { value: 1250, style: { numFmt: '#,##0" m"' } }]]);

  const { points } = await parseRouteContent(await writeXlsx({ sheets: [{ name: 'A', rows, cells }] }));

  expect(points[0].importedAttributes).toEqual({ length: '1250 m' });
});

it('reads a header of two rows', async () => {
  const rows = [
    ['N°', 'Rue', 'N° appui', 'Coordonnées'],
    [null, null, null, 'Latitude', 'Longitude'],
    [12, 'rue Haute', 747699, 45.1, 3.1],
  ];

  const { points } = await parseRouteContent(await writeXlsx({ sheets: [{ name: 'A', rows }] }));

  expect(points).toEqual([
    { name: '747699', lat: 45.1, lon: 3.1, importedAttributes: { 'N°': '12', Rue: 'rue Haute' } },
  ]);
});

describe.each([
  ['XLSX', writeXlsx],
  ['ODS', writeOds],
])('a merged cell of %s', (_format, writeWorkbook) => {
  /** Merges the second and third rows of the second sheet, in each of `columnIndexes`. */
  const parseMergedRows = async (columnIndexes, ...dataRows) => {
    const rows = [['name', 'lat', 'lon', 'note', 'town'], ...dataRows];
    const merges = columnIndexes.map((index) => ({ startRow: 1, endRow: 2, startCol: index, endCol: index }));
    return parseRouteContent(await writeWorkbook({ sheets: [buildSheet('A', []), { name: 'B', rows, merges }] }));
  };

  it('fills each row that it spans', async () => {
    const { points } = await parseMergedRows([4], ['P1', 45, 3, null, 'Riom'], ['P2', 45, 3], ['P3', 45, 3]);

    expect(points.map(({ importedAttributes }) => importedAttributes.town)).toEqual(['Riom', 'Riom', undefined]);
  });

  it('gives one point if it holds the position', async () => {
    expect(await parseMergedRows([0, 1, 2], ['P1', 45, 3, 'Cable'], [null, null, null, 'Drop'])).toMatchObject({
      points: [{ name: 'P1' }],
      skippedRows: [{ rowNumber: 3, name: 'P1' }],
    });
  });
});

describe('a workbook with several lists', () => {
  const sheets = [buildSheet('North', ['N1', 'N2']), { name: 'Notes', rows: [['Lot 4']] }, buildSheet('South', ['S1'])];

  it('offers each list with its point count', async () => {
    const files = [createSourceFile('job.xlsx', await writeXlsx({ sheets }))];

    const { source, result } = await parseRouteFile(readerAdapters, { files });

    expect(result).toEqual({ status: 'needsLayer' });
    expect(source.layerOptions).toEqual([
      { name: 'North', pointCount: 2 },
      { name: 'South', pointCount: 1 },
    ]);
  });

  it('imports the chosen one', async () => {
    const { points } = await parseRouteContent(await writeXlsx({ sheets }), { layerName: 'South' });

    expect(points).toMatchObject([{ name: 'S1' }]);
  });
});

it.each([
  ['XLSX', () => writeXlsx({ sheets: [buildSheet('A', ['P1'])], encryption: { password: 'secret', spinCount: 1 } })],
  ['XLS', () => readRouteFixture('password.xls')],
  ['ODS', () => readRouteFixture('password.ods')],
])('names the password as the cause for a protected %s', async (_format, readBytes) => {
  expect((await parseRouteContent(await readBytes())).rejectionReason).toBe('password_protected');
});

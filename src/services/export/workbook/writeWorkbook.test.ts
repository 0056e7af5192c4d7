import fc from 'fast-check';
import { readXlsx } from 'hucre/xlsx';
import { SaxesParser } from 'saxes';
import { createPhotoAt, exportEntries, readArchiveEntries } from '@test/support/archives';
import { createTestServices } from '@test/support/createTestServices';
import { insertMission, insertTemplate, listPhotos } from '@test/support/records';
import { parseRouteContent } from '@test/support/routeFiles';
import { createTaskControl } from '@test/support/taskControls';
import { spans } from '@/services/database/schema';
import { createWorkbookFile } from '../createWorkbookFile';
import { createSheet } from './createSheet';
import { writeWorkbook } from './writeWorkbook';

const FIELDS = [
  { id: 'height', label: 'Height', type: 'number', unit: 'm' },
  { id: 'state', label: 'State', type: 'choice', choices: ['Sound', 'Cracked'], defectAnswers: ['Cracked'] },
];
const POINTS = [
  { name: '0747699', lat: 45.7772, lon: 3.087, importedAttributes: { Remark: '=1+1' } },
  { name: '0747700', lat: 45.7775, lon: 3.087 },
];

const readSheets = async (bytes) => {
  const { sheets } = await readXlsx(new Uint8Array(bytes), { readStyles: true });
  return Object.fromEntries(sheets.map((sheet) => [sheet.name, sheet]));
};

const getCell = ({ rows, cells }, header, rowIndex = 1) => cells.get(`${rowIndex},${rows[0].indexOf(header)}`);

const writeTable = (table) => writeWorkbook([createSheet('Texts', table)], async () => {});

describe('workbook export', () => {
  let services;
  let entries;
  let sheets;

  beforeAll(async () => {
    services = await createTestServices();
    const templateId = insertTemplate(services, { fields: FIELDS, photoSteps: ['Head'] }).id;
    const { points } = insertMission(services, { templateId, points: POINTS });
    const surveyPole = (point, localDateTime, state) =>
      createPhotoAt(services, localDateTime, { pointId: point.id, templateInputs: { height: '7,5', state } });
    const { surveyId } = await surveyPole(points[0], '2027-01-07 14:32:05', 'Cracked');
    await surveyPole(points[1], '2027-01-07 14:40:00', 'Sound');
    const span = { targetPointId: points[1].id, targetLabel: '', isLengthMeasured: false, isAzimuthMeasured: false };
    services.database
      .insert(spans)
      .values({ ...span, id: 'span', surveyId, order: 0, templateValues: {} })
      .run();
    entries = await exportEntries(services);
    sheets = await readSheets(entries['survey.xlsx']);
  });

  it('has the sheets Points, Defects, Spans and Photos', () => {
    expect(Object.keys(sheets)).toEqual(['Points', 'Defects', 'Spans', 'Photos']);
  });

  it('leaves out the empty sheets', async () => {
    const scope = { kind: 'mission', missionId: insertMission(services).mission.id };

    expect(Object.keys(await readSheets((await exportEntries(services, { scope }))['survey.xlsx']))).toEqual([
      'Points',
    ]);
  });

  it('keeps an identifier as text, with no tab', () => {
    expect(getCell(sheets.Points, 'Name').value).toBe('0747699');
  });

  it('types a number', () => {
    expect(getCell(sheets.Points, 'Height (m)').value).toBe(7.5);
  });

  it('types a date', () => {
    expect(getCell(sheets.Photos, 'Date').value.toISOString()).toBe('2027-01-07T00:00:00.000Z');
  });

  it('types a time', () => {
    expect(getCell(sheets.Photos, 'Time').value.toISOString().slice(11, 19)).toBe('14:32:05');
  });

  it('never makes a formula of user text', () => {
    expect(getCell(sheets.Points, 'Remark')).toMatchObject({ type: 'string', value: '=1+1' });
  });

  it('freezes the header and the names', () => {
    expect(sheets.Points.freezePane).toEqual({ rows: 1, columns: 1 });
  });

  it('filters every row and column', () => {
    expect(sheets.Defects.autoFilter.range).toBe('A1:M2');
  });

  it('fits a column to its longest value', () => {
    expect(sheets.Photos.columns[0].width).toBe('photos/0747699_01_Head_2027-01-07.jpg'.length + 4);
  });

  it('highlights only the answers that are defects', () => {
    const fills = [1, 2].map((rowIndex) => getCell(sheets.Points, 'State', rowIndex).style.fill?.fgColor?.rgb);

    expect(fills).toEqual(['FFC7CE', undefined]);
  });

  it('lists each defect', () => {
    expect(sheets.Defects.rows.slice(1).map((row) => row.slice(0, 4))).toEqual([
      ['0747699', 'Clermont nord', 'State', 'Cracked'],
    ]);
  });

  it('links a step to its photo in the archive, by a relative path', () => {
    const { target } = getCell(sheets.Points, 'Photo Head').hyperlink;

    expect(target).toBe(Object.keys(entries)[0]);
  });

  it('imports back as a list', async () => {
    expect(await parseRouteContent(entries['survey.xlsx'], { layerName: 'Points' })).toMatchObject({
      status: 'imported',
      points: POINTS.map(({ name, lat, lon }) => ({ name, lat, lon })),
    });
  });

  it('has the same points when it is written alone', async () => {
    const scope = { kind: 'mission', missionId: listPhotos(services)[0].missionId };

    const path = await createWorkbookFile(services, scope, createTaskControl());

    expect((await readSheets(await services.fileStorage.readFile(path))).Points.rows).toEqual(sheets.Points.rows);
  });

  it('keeps any printable text, in any column', async () => {
    const texts = [
      '#N/A',
      '_x0041_',
      ' a\nb ',
      '<&">',
      ...fc.sample(fc.string({ unit: 'grapheme', minLength: 1 }), 750),
    ];
    const columns = texts.map((text) => ({ header: 'Text', getValue: () => text }));

    expect((await readSheets(await writeTable({ columns, rows: [{}] }))).Texts.rows[1]).toEqual(texts);
  });

  it('stays well-formed with any character', async () => {
    const rows = ['\u0000\u000b\uffff', ...fc.sample(fc.string({ unit: 'binary' }), 100)];

    const parts = await readArchiveEntries(await writeTable({ columns: [{ header: 'Text', getValue: String }], rows }));

    expect(() => new SaxesParser().write(parts['xl/worksheets/sheet1.xml'].toString()).close()).not.toThrow();
  });
});

it.each([
  ['one line', 'Split', '<row r="2">'],
  ['two lines', 'Split\nStreet side', '<row r="2" ht="30" customHeight="1">'],
  ['a line that wraps twice', 'x'.repeat(150), '<row r="2" ht="45" customHeight="1">'],
  ["more lines than Excel's tallest row", 'x\n'.repeat(100), '<row r="2" ht="409" customHeight="1">'],
])('fits the height of a row to %s', async (_name, note, expectedTag) => {
  const sheet = createSheet('Photos', { columns: [{ header: 'Note', getValue: (row) => row }], rows: [note] });

  const { blocks } = await sheet.encodeXml(async () => {});

  expect(Buffer.concat(blocks).toString()).toContain(expectedTag);
});

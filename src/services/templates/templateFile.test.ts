import { readFileSync } from 'node:fs';
import { createRandom } from '@dev/createRandom';
import { createPickedFile } from '@test/support/files';
import { mutateBytes, MUTATION_COUNT } from '@test/support/mutateBytes';
import { UserFacingError } from '@/utils/errors';
import { readTemplateFile, serializeTemplate } from './templateFile';

const FIXTURE_TEXT = readFileSync('test/fixtures/formats/template-v1.jalon.json', 'utf8');
const VERSION_2_TEXT = readFileSync('test/fixtures/formats/template-v2.jalon.json', 'utf8');
const FIXTURE_CONTENT = {
  name: 'Relevé de poteau',
  photoSteps: ['Ensemble', 'Tête'],
  fields: [
    { label: 'N° d’appui', type: 'text', required: true, choices: [] },
    { label: 'Hauteur (m)', type: 'number', required: false, choices: [] },
    { label: 'Matériau', type: 'choice', required: true, choices: ['Bois', 'Béton'] },
    { label: 'Hauban', type: 'bool', required: false, choices: [] },
  ],
};
const [TEXT_FIELD, NUMBER_FIELD, CHOICE_FIELD] = FIXTURE_CONTENT.fields;

const readContent = (content) => readTemplateFile(createPickedFile('template.jalon.json', content));
const readEditedFixture = (overrides) => readContent(JSON.stringify({ ...JSON.parse(FIXTURE_TEXT), ...overrides }));
const createLabels = (count) => Array.from({ length: count }, (_, index) => String(index).padEnd(60, '€'));

it('opens a version 1 file', async () => {
  expect(await readContent(FIXTURE_TEXT)).toEqual(FIXTURE_CONTENT);
});

it('opens a version 2 file', async () => {
  const { format, version, ...expectedContent } = JSON.parse(VERSION_2_TEXT);

  expect(await readContent(VERSION_2_TEXT)).toEqual(expectedContent);
});

it('writes a version 2 file', () => {
  expect(serializeTemplate(JSON.parse(VERSION_2_TEXT))).toBe(VERSION_2_TEXT);
});

it('keeps the spans of a template without span fields', async () => {
  expect((await readContent(serializeTemplate({ ...FIXTURE_CONTENT, spanFields: [] }))).spanFields).toEqual([]);
});

it.each([
  ['a byte order mark', `\ufeff${FIXTURE_TEXT}`],
  ['CRLF line endings', FIXTURE_TEXT.replaceAll('\n', '\r\n')],
  ['UTF-16 encoding', Buffer.from(`\ufeff${FIXTURE_TEXT}`, 'utf16le')],
  ['decomposed accents', FIXTURE_TEXT.normalize('NFD')],
  ['an unknown member', FIXTURE_TEXT.replace('{', '{"author": "Office",')],
])('opens a file with %s', async (_variant, content) => {
  expect(await readContent(content)).toEqual(FIXTURE_CONTENT);
});

it('reads the accents of a Windows-1252 file', async () => {
  const { name } = await readContent(Buffer.from(FIXTURE_TEXT.replace('’', '\x92'), 'latin1'));

  expect(name).toBe('Relevé de poteau');
});

it('opens the largest template that the editor can save', async () => {
  const choices = createLabels(30);
  const fields = createLabels(20).map((label) => ({ ...CHOICE_FIELD, label, choices, defectAnswers: choices }));
  const spanFields = createLabels(10).map((label) => ({ ...CHOICE_FIELD, label, choices }));
  const content = { name: '€'.repeat(60), photoSteps: createLabels(10), fields, spanFields };

  expect(await readContent(serializeTemplate(content))).toEqual(content);
});

it('rejects an oversized file without reading it', async () => {
  const file = { fileName: 'video.mp4', sizeBytes: 512_001, readBytes: jest.fn() };

  await expect(readTemplateFile(file)).rejects.toMatchObject({ messageKey: 'templates.file.tooLarge' });
  expect(file.readBytes).not.toHaveBeenCalled();
});

it.each([
  ['an empty file', ''],
  ['a truncated file', FIXTURE_TEXT.slice(0, 200)],
  ['CSV', 'name,lat,lon\n'],
  ['GeoJSON', '{"type":"FeatureCollection","features":[]}'],
  ['JSON null', 'null'],
  ['deeply nested JSON', '['.repeat(100_000)],
])('rejects %s as not a template', async (_variant, content) => {
  await expect(readContent(content)).rejects.toMatchObject({ messageKey: 'templates.file.notTemplate' });
});

it('reports a newer version, whatever its content', async () => {
  await expect(readEditedFixture({ version: 3, fields: {} })).rejects.toMatchObject({
    messageKey: 'templates.file.newerVersion',
  });
});

it.each([
  ['a blank name', { name: ' ' }, 'name'],
  ['a name of 61 characters', { name: 'a'.repeat(61) }, 'name'],
  ['no fields', { fields: [] }, 'fields'],
  ['21 fields', { fields: createLabels(21).map((label) => ({ ...TEXT_FIELD, label })) }, 'fields'],
  ['a duplicate label', { fields: [TEXT_FIELD, TEXT_FIELD] }, 'fields[1].label'],
  ['an unknown field type', { fields: [{ ...TEXT_FIELD, type: 'date' }] }, 'fields[0].type'],
  ['a choice field without choices', { fields: [{ ...CHOICE_FIELD, choices: [] }] }, 'fields[0].choices'],
  ['a duplicate choice', { fields: [{ ...CHOICE_FIELD, choices: ['Bois', 'bois'] }] }, 'fields[0].choices[1]'],
  ['an empty range', { fields: [{ ...NUMBER_FIELD, minimum: 2, maximum: 1 }] }, 'fields[0].maximum'],
  [
    'a defect that is not a choice',
    { fields: [{ ...CHOICE_FIELD, defectAnswers: ['Acier'] }] },
    'fields[0].defectAnswers',
  ],
  [
    'a defect in a span field',
    { spanFields: [{ ...CHOICE_FIELD, defectAnswers: ['Bois'] }] },
    'spanFields[0].defectAnswers',
  ],
  ['11 photo steps', { photoSteps: createLabels(11) }, 'photoSteps'],
  ['a duplicate photo step', { photoSteps: ['Tête', 'Tête '] }, 'photoSteps[1]'],
])('reports the path of %s', async (_variant, overrides, path) => {
  await expect(readEditedFixture(overrides)).rejects.toMatchObject({
    messageKey: 'templates.file.invalid',
    messageValues: { path },
  });
});

it('gives a user-facing error or a template that round-trips for mutated files', async () => {
  const fixtureBytes = Buffer.from(FIXTURE_TEXT);
  const random = createRandom(1);

  for (let index = 0; index < MUTATION_COUNT; index += 1) {
    await readContent(mutateBytes(fixtureBytes, random)).then(
      async (content) => expect(await readContent(serializeTemplate(content))).toEqual(content),
      (error) => expect(error).toBeInstanceOf(UserFacingError),
    );
  }
});

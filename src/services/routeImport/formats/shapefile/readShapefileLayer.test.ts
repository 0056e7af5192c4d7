import { unzipSync, zipSync } from 'fflate';
import { createSourceFile, readerAdapters } from '@test/support/parseRouteBytes';
import { matchPoint, parseRouteContent, POLES, readRouteFixture } from '@test/support/routeFiles';
import { parseRouteFile } from '../../parseRouteFile';

// Lambert II étendu with an Esri .prj, in Windows-1252, beside a line layer and an area layer.
const ARCHIVE = readRouteFixture('poles_shapefile.zip');
const PARTS = unzipSync(ARCHIVE);
const EXPECTED_POINTS = POLES.map((pole) => matchPoint(pole));

const parseParts = async (extensions, replacedParts = {}) => {
  const files = extensions.map((extension) =>
    createSourceFile(`poles.${extension}`, replacedParts[extension] ?? PARTS[`poles.${extension}`]),
  );
  return (await parseRouteFile(readerAdapters, { files })).result;
};

it('takes the only point layer of an archive, and applies the datum shift', async () => {
  expect(await parseRouteContent(ARCHIVE)).toMatchObject({ crs: 'EPSG:27572', points: EXPECTED_POINTS });
});

it('formats numbers and dates, and omits missing values', async () => {
  const { points } = await parseRouteContent(ARCHIVE);

  expect(points.map(({ importedAttributes }) => importedAttributes)).toEqual([
    { état: 'À remplacer', hauteur: '8.5', pose: '1998-05-04' },
    {},
    {},
  ]);
});

it('reads parts that are picked together, without an index or a code page', async () => {
  expect((await parseParts(['dbf', 'prj', 'shp'])).points).toMatchObject(EXPECTED_POINTS);
});

it('reads uppercase parts in a directory, beside the metadata of macOS and a nested archive', async () => {
  const entries = ['shp', 'dbf', 'prj'].map((part) => [`Lot/POLES.${part.toUpperCase()}`, PARTS[`poles.${part}`]]);
  const archive = zipSync(
    { 'old.zip': ARCHIVE, '__MACOSX/Lot/._POLES.SHP': Uint8Array.of(0, 5), ...Object.fromEntries(entries) },
    { level: 0 },
  );

  expect((await parseRouteContent(archive)).points).toMatchObject(EXPECTED_POINTS);
});

it('reads the points of a delivery that also has a table past the limits', async () => {
  const archive = zipSync({ 'fibres.csv': Buffer.from('a;b'.repeat(1001)), ...PARTS });

  expect((await parseRouteContent(archive)).points).toMatchObject(EXPECTED_POINTS);
});

it('reads the fields after a multibyte character', async () => {
  const dbf = Buffer.from(PARTS['poles.dbf']);
  dbf.write('Tête n°1', dbf.indexOf('0747699'));
  const { points } = await parseParts(['shp', 'dbf', 'prj', 'cpg'], { dbf, cpg: Buffer.from('UTF-8') });

  expect(points[0]).toMatchObject({ name: 'Tête n°1', importedAttributes: { pose: '1998-05-04' } });
});

it('reads UTF-8 without a code page when another field of the record is cut inside a character', async () => {
  const dbf = Buffer.from(PARTS['poles.dbf']);
  dbf.write('Tête n°1', dbf.indexOf('0747699'));
  dbf.write('A remplac\xc3 ', dbf.indexOf('À remplacer', 0, 'latin1'), 'latin1');

  expect((await parseParts(['shp', 'dbf', 'prj'], { dbf })).points[0].name).toBe('Tête n°1');
});

it('leaves out a deleted record', async () => {
  const dbf = Buffer.from(PARTS['poles.dbf']);
  const firstRecordOffset = dbf.readUInt16LE(8);
  dbf.write('*', firstRecordOffset);

  expect((await parseParts(['shp', 'dbf', 'prj'], { dbf })).points).toMatchObject(EXPECTED_POINTS.slice(1));
});

it('asks for the system without a .prj', async () => {
  expect(await parseParts(['shp', 'dbf'])).toMatchObject({ status: 'needsMapping', suggestedCrs: 'EPSG:27572' });
});

it.each([
  ['poles.dbf', ['shp', 'prj']],
  ['poles.shp', ['dbf', 'prj']],
])('names the missing %s', async (fileName, extensions) => {
  expect(await parseParts(extensions)).toMatchObject({ rejectionReason: 'missing_shapefile_part', fileName });
});

it.each(['shp', 'dbf'])('rejects a truncated .%s', async (extension) => {
  const result = await parseParts(['shp', 'dbf'], { [extension]: PARTS[`poles.${extension}`].slice(0, -20) });

  expect(result.rejectionReason).toBe('truncated_file');
});

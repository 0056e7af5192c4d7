import { strToU8, zipSync } from 'fflate';
import { readerAdapters } from '@test/support/parseRouteBytes';
import { parseRouteContent, POLES, readRouteFixture } from '@test/support/routeFiles';
import { CancellationError } from '@/utils/errors';
import { parseRouteFile } from './parseRouteFile';

const parseFixture = (fileName, options = {}) => parseRouteContent(readRouteFixture(fileName), options);
const buildCsv = (pointCount) => `name,lat,lon\n${'P,45.1,3.1\n'.repeat(pointCount)}`;
const buildGeoJsonPoint = (coordinates, crsName?) =>
  JSON.stringify({ type: 'Point', coordinates, crs: crsName && { type: 'name', properties: { name: crsName } } });

describe('imported files', () => {
  it.each([
    'poles.csv',
    'poles_windows1252.csv',
    'poles_utf16.txt',
    'poles.gpx',
    'poles.geojson',
    'poles.kml',
    'poles.kmz',
    'poles_esri.json',
    'poles_records.json',
  ])('recognizes %s by its content', async (fileName) => {
    expect(await parseFixture(fileName)).toMatchObject({ points: POLES, skippedRows: [], crs: null });
  });

  it.each([
    ['poles.csv', { état: 'À remplacer', hauteur: '8' }],
    ['poles.geojson', { état: 'À remplacer', hauteur: '8' }],
    ['poles.gpx', { ele: '396', desc: 'À remplacer' }],
    ['poles.kml', { description: 'Poteau bois\nAccès par le pré', état: 'À remplacer' }],
  ])('keeps the other values of %s as attributes', async (fileName, expected) => {
    expect((await parseFixture(fileName)).points[0].importedAttributes).toEqual(expected);
  });

  it.each(['poles.csv', 'poles.geojson', 'poles.kml'])(
    'names the points of %s from another column',
    async (fileName) => {
      const { columns, columnMapping } = await parseFixture(fileName);
      const nameColumnIndex = columns.findIndex(({ header }) => header === 'état');

      const { points } = await parseFixture(fileName, { columnMapping: { ...columnMapping, nameColumnIndex } });

      expect(points[0]).toMatchObject({ name: 'À remplacer', importedAttributes: { name: '0747699' } });
    },
  );

  it('imports a rejected file once its axes are swapped', async () => {
    const text = buildGeoJsonPoint([-17.5, -149.5]);
    const { layout } = await parseRouteContent(text);

    const result = await parseRouteContent(text, { columnMapping: { ...layout.columnMapping, areAxesSwapped: true } });

    expect(result.points).toMatchObject([{ lat: -17.5, lon: -149.5 }]);
  });

  it.each([
    '{"type":"MultiPoint","coordinates":[[3,45]]}',
    '<Placemark><MultiGeometry><Point><coordinates>3,45</coordinates></Point></MultiGeometry></Placemark>',
  ])('imports the single position of %s', async (text) => {
    expect((await parseRouteContent(text)).points).toMatchObject([{ lat: 45, lon: 3 }]);
  });

  it('omits the routing data of a Garmin route point', async () => {
    const extension = '<x:RoutePointExtension><x:Subclass>00FF</x:Subclass></x:RoutePointExtension>';

    const { points } = await parseRouteContent(`<gpx><rtept lat="45" lon="3">${extension}</rtept></gpx>`);

    expect(points[0].importedAttributes).toEqual({});
  });

  it('numbers an unnamed point', async () => {
    const { points } = await parseRouteContent('name,lat,lon\nA,45.1,3.1\n,45.2,3.2');

    expect(points[1].name).toBe('Point 2');
  });

  it('converts GeoJSON from its declared system', async () => {
    expect(
      await parseRouteContent(buildGeoJsonPoint([700_000, 6_600_000], 'urn:ogc:def:crs:EPSG::2154')),
    ).toMatchObject({
      crs: 'EPSG:2154',
      points: [{ lat: expect.closeTo(46.5, 8), lon: expect.closeTo(3, 8) }],
    });
  });

  it('asks for the system of GeoJSON in undeclared metres', async () => {
    const result = await parseRouteContent(buildGeoJsonPoint([700_000, 6_600_000]));

    expect(result).toMatchObject({ status: 'needsMapping', isCrsRequired: true });
  });
});

describe('skipped features', () => {
  it.each([
    ['<gpx><wpt lon="3"/></gpx>', 'missing_coordinate'],
    ['<gpx><wpt lat="north" lon="3"/></gpx>', 'invalid_coordinate'],
    ['<Placemark><LineString><coordinates>3,45 4,46</coordinates></LineString></Placemark>', 'not_a_point'],
    ['<Placemark><Point><coordinates>3,08,45,77</coordinates></Point></Placemark>', 'invalid_coordinate'],
    [
      '<Placemark><MultiGeometry><Point><coordinates>3,45</coordinates></Point><LineString><coordinates>3,45 4,46</coordinates></LineString></MultiGeometry></Placemark>',
      'not_a_point',
    ],
    ['{"type":"MultiPoint","coordinates":[[3,45],[4,46]]}', 'not_a_point'],
    ['{"type":"Feature","geometry":null}', 'missing_coordinate'],
    ['{"type":"Point","coordinates":[null,45]}', 'missing_coordinate'],
  ])('reports %s as %s', async (text, skipReason) => {
    expect((await parseRouteContent(text)).skippedRows).toEqual([{ rowNumber: 1, name: '', skipReason }]);
  });
});

describe('rejected files', () => {
  it.each([
    ['a blank file', ' \n', { rejectionReason: 'empty_file' }],
    ['only tracks', '<gpx><trk/></gpx>', { rejectionReason: 'no_valid_points', hasOnlyShapes: true }],
    ['2,001 points', buildCsv(2001), { rejectionReason: 'too_many_points', pointCount: 2001, maxPointCount: 2000 }],
    ['1,001 columns', `lat,lon${',a'.repeat(999)}\n1,2`, { rejectionReason: 'too_many_columns' }],
    ['100,001 rows', `<gpx>${'<wpt/>'.repeat(100_001)}</gpx>`, { rejectionReason: 'too_many_rows' }],
    ['Numbers', zipSync({ 'Index/Document.iwa': strToU8('') }), { rejectionReason: 'unsupported_workbook' }],
    ['Excel 2003 XML', '<Workbook></Workbook>', { rejectionReason: 'unsupported_workbook' }],
    ['a ZIP without data', zipSync({ 'README.txt': strToU8('Lot 4') }), { rejectionReason: 'unrecognized_format' }],
    ['JPEG', [0xff, 0xd8, 0xff, 0xe0, 0x00, 0x01, 0x2c], { rejectionReason: 'unrecognized_format' }],
    ['HTML', '<!DOCTYPE html><html></html>', { rejectionReason: 'unrecognized_format' }],
    ['other JSON', '{"version":1}', { rejectionReason: 'unrecognized_format' }],
    ['invalid JSON', '{"features":[],}', { rejectionReason: 'malformed_file' }],
    ['mismatched tags', '<gpx>\n<wpt></rte></gpx>', { rejectionReason: 'malformed_file', lineNumber: 2 }],
    ['an unescaped ampersand', '<gpx><name>A & B</name></gpx>', { rejectionReason: 'malformed_file' }],
    [
      'an unknown system',
      buildGeoJsonPoint([6e5, 22e5], 'EPSG:31467'),
      { rejectionReason: 'unsupported_crs', crs: 'EPSG:31467' },
    ],
  ])('rejects %s', async (_description, content, expected) => {
    expect(await parseRouteContent(content)).toMatchObject({ status: 'rejected', ...expected });
  });

  it('accepts 2,000 points', async () => {
    expect((await parseRouteContent(buildCsv(2000))).points).toHaveLength(2000);
  });

  it.each(['poles.gpx', 'poles.geojson', 'poles_records.json', 'poles.kml', 'poles.kmz', 'poles.xlsx'])(
    'rejects a truncated %s',
    async (fileName) => {
      const result = await parseRouteContent(readRouteFixture(fileName).slice(0, -30));

      expect(result).toEqual({ status: 'rejected', rejectionReason: 'truncated_file' });
    },
  );

  it('rejects a file over 20 MB without reading it', async () => {
    const file = { fileName: 'poles.csv', sizeBytes: 20_000_001, readBytes: jest.fn() };
    const { result } = await parseRouteFile(readerAdapters, { files: [file] });

    expect(result).toMatchObject({ rejectionReason: 'file_too_large', sizeBytes: 20_000_001 });
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  it('rejects a KMZ that declares over 50 MB', async () => {
    const archive = Buffer.from(zipSync({ 'doc.kml': new Uint8Array(60_000) }, { level: 0 }));
    const uncompressedSizeOffset = archive.indexOf('PK\x01\x02') + 24;
    archive.writeUInt32LE(50_000_001, uncompressedSizeOffset);

    const result = await parseRouteContent(archive);

    expect(result).toMatchObject({ rejectionReason: 'inflated_size_too_large', sizeBytes: 50_000_001 });
  });
});

describe.each([
  ['GPX', `<gpx>${`<wpt lat="45" lon="3"><desc>${'a'.repeat(500)}</desc></wpt>`.repeat(300)}</gpx>`],
  ['CSV', `lat,lon,note\n${`45,3,${'a'.repeat(5000)}\n`.repeat(150)}`],
])('a long %s', (_format, text) => {
  it('reports intermediate progress', async () => {
    const fractions = [];

    await parseRouteContent(text, { onProgress: (fraction) => fractions.push(fraction) });

    expect(fractions.some((fraction) => fraction > 0 && fraction < 1)).toBe(true);
    expect(fractions.at(-1)).toBe(1);
  });

  it('stops when aborted', async () => {
    const controller = new AbortController();
    const onProgress = jest.fn(() => controller.abort());

    await expect(parseRouteContent(text, { onProgress, signal: controller.signal })).rejects.toThrow(CancellationError);
    expect(onProgress).toHaveBeenCalledTimes(1);
  });
});

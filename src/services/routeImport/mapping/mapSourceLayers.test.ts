import { createSourceFile, readerAdapters } from '@test/support/parseRouteBytes';
import { parseAndConfirm, parseRouteContent } from '@test/support/routeFiles';
import { parseRouteFile, remapRouteFile } from '../parseRouteFile';

const LYON = { lat: 45.76, lon: 4.83 };

describe('the order of two coordinates', () => {
  it.each([
    ['a cell', 'name;geopoint\nP1;4.83214, 45.75781'],
    ['a cell with the latitude first', 'name;GPS\nP1;45.75781, 4.83214'],
    ['columns without a header', 'P1;4.83214;45.75781'],
  ])('is asked for %s, and the one nearest the device is suggested', async (_description, text) => {
    expect((await parseRouteContent(text, { devicePosition: LYON })).status).toBe('needsMapping');
    expect((await parseAndConfirm(text, { devicePosition: LYON })).points).toMatchObject([
      { lat: 45.75781, lon: 4.83214 },
    ]);
  });

  it.each([
    ['hemispheres', '3.5W 45.5N', { lat: 45.5, lon: -3.5 }],
    ['labels', '{"lon": 3.5, "lat": 45.5}', { lat: 45.5, lon: 3.5 }],
    ['a value over 90', '166.4, -22.2', { lat: -22.2, lon: 166.4 }],
  ])('is not asked for a cell with %s', async (_description, cell, expected) => {
    expect((await parseRouteContent(`name;GPS\nP1;${cell}`)).points).toMatchObject([expected]);
  });
});

describe('the system of undeclared metres', () => {
  it.each([
    ['EPSG:3857', 'X;Y\n264310;6247120', { lat: 48.9, lon: 2.3 }],
    ['EPSG:2154', 'X;Y\n843120;6519340', LYON],
    ['EPSG:31370', 'X;Y\n185230;128410', { lat: 50.8, lon: 4.4 }],
    ['EPSG:27563', 'X;Y\n527000;145000', { lat: 43.6, lon: 1.4 }],
    ['EPSG:32740', 'X;Y\n338500;7690000', { lat: -21, lon: 55.5 }],
    ['EPSG:2154', 'X_L93;Y_L93\n843120;6519340', { lat: 49.1, lon: 7 }],
  ])('is suggested as %s for %j', async (suggestedCrs, text, devicePosition) => {
    expect(await parseRouteContent(text, { devicePosition })).toMatchObject({ status: 'needsMapping', suggestedCrs });
  });

  it('is offered with each other plausible one, nearest first', async () => {
    const { readings } = await parseRouteContent('X;Y\n264310;6247120', { devicePosition: { lat: 48, lon: 2.3 } });

    expect(readings.map(({ crs }) => crs)).toEqual(['EPSG:3857', 'EPSG:2154', 'EPSG:32632']);
  });

  it('can have X as the northing, as Swiss surveyors write it', async () => {
    expect(await parseRouteContent('X;Y\n1152610;2538420', { devicePosition: { lat: 46.5, lon: 6.6 } })).toMatchObject({
      suggestedCrs: 'EPSG:2056',
      columnMapping: { areAxesSwapped: true },
    });
  });

  it('is not suggested for UTM values without a device position', async () => {
    expect((await parseRouteContent('X;Y\n506760;5069300')).suggestedCrs).toBeNull();
  });
});

describe('a row filter', () => {
  const TEXT = `town,lat,lon\n${'Riom,45.1,3.1\n'.repeat(2000)}Mozac,45.2,3.2\n,45.3,3.3\n`;
  const rowFilter = { columnIndex: 0, values: ['Mozac', ''] };

  it('opens a list of more than 2,000 points', async () => {
    expect((await parseRouteContent(TEXT, { rowFilter })).points).toMatchObject([{ lat: 45.2 }, { lat: 45.3 }]);
  });

  it('applies without reading the file again', async () => {
    const file = createSourceFile('towns.csv', Buffer.from(TEXT));
    jest.spyOn(file, 'readBytes');

    const { result } = await remapRouteFile(await parseRouteFile(readerAdapters, { files: [file] }), { rowFilter });

    expect(result.points).toHaveLength(2);
    expect(file.readBytes).toHaveBeenCalledTimes(1);
  });
});

describe('a distant point', () => {
  const buildText = (...positions) =>
    ['name,lat,lon', ...positions.map((position, index) => `P${index + 1},${position}`)].join('\n');
  const JOB = ['45.10,3.1', '45.11,3.1', '45.12,3.1', '45.13,3.1', '45.14,3.1', '45.15,3.1'];

  it.each([
    ['a placeholder beside one point', ['45.1,3.1', '0,0'], ['P2']],
    ['one row with swapped axes', [...JOB, '3.1,45.1'], ['P7']],
    ['the far end of a job', [...JOB, '45.4,3.1'], []],
    ['a second site', [...JOB, '48.1,2', '48.2,2', '48.3,2', '48.4,2'], []],
  ])('is judged for %s', async (_description, positions, expectedNames) => {
    const { points, distantPoints } = await parseRouteContent(buildText(...positions));

    expect(distantPoints.map(({ name }) => name)).toEqual(expectedNames);
    expect(points).toHaveLength(positions.length);
  });

  it('is skipped on request', async () => {
    expect(await parseRouteContent(buildText('0,0', '45.1,3.1'), { omitsDistantPoints: true })).toMatchObject({
      points: [{ name: 'P2' }],
      skippedRows: [{ rowNumber: 2, name: 'P1', skipReason: 'distant_point' }],
    });
  });
});

import fc from 'fast-check';
import { coordinatesArbitrary } from '@test/support/arbitraries';
import { exportEntries, exportRecords } from '@test/support/archives';
import { createTestServices } from '@test/support/createTestServices';
import { createSavedPhoto, insertMission } from '@test/support/records';
import { parseRouteContent } from '@test/support/routeFiles';
import { i18n } from '@/i18n/i18n';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

afterEach(() => i18n.changeLanguage('en'));

describe('points.csv', () => {
  it('lists every point with its visit and its imported attributes', async () => {
    const visit = { visited: true, visitedAt: Date.parse('2027-01-07T14:21:00'), visitOutcome: 'inaccessible' };
    const { points } = insertMission(services, {
      points: [{ ...visit, visitComment: 'Locked gate', importedAttributes: { constructor: 'Acme' } }, {}],
    });
    await createSavedPhoto(services, { pointId: points[0].id });

    expect(await exportRecords(services, 'points.csv')).toMatchObject([
      {
        Name: 'P-001',
        Visited: 'Yes',
        'Visited at': '2027-01-07 14:21:00',
        'Visit outcome': 'Inaccessible',
        'Visit comment': 'Locked gate',
        Photos: '1',
        constructor: 'Acme',
      },
      { Name: 'P-002', Visited: 'No', 'Visit outcome': '', Photos: '0', constructor: '' },
    ]);
  });

  it.each(['en', 'fr'])('imports back with the same names and positions in %s', async (language) => {
    await i18n.changeLanguage(language);
    const nameArbitrary = fc.oneof(
      fc.constantFrom('0747699', '3017620422003', '=A1', '-12', 'Tête; "nord", 2', '3-12', '1,5'),
      fc.string({ unit: 'grapheme' }).map((name) => name.trim() || 'P'),
    );
    const attributesArbitrary = fc.dictionary(
      fc.constantFrom('Name', 'nom', 'latitude', 'LONGITUDE_WGS84', 'lat', 'lon', 'X', 'Y', 'Hauteur; m'),
      fc.oneof(nameArbitrary, fc.constant('45.5')),
      { noNullPrototype: true },
    );
    const pointArbitrary = fc
      .tuple(nameArbitrary, coordinatesArbitrary, attributesArbitrary)
      .map(([name, coordinates, importedAttributes]) => ({ name, ...coordinates, importedAttributes }));
    const missionArbitrary = fc.record({
      points: fc.array(pointArbitrary, { minLength: 1 }),
      crs: fc.constantFrom(null, 'EPSG:2154'),
    });

    await fc.assert(
      fc.asyncProperty(missionArbitrary, async (values) => {
        const scope = { kind: 'mission', missionId: insertMission(services, values).mission.id };
        const entries = await exportEntries(services, { scope });

        expect(await parseRouteContent(entries['points.csv'].toString())).toMatchObject({
          status: 'imported',
          points: values.points.map(({ name, lat, lon }) => ({ name, lat, lon })),
        });
      }),
      { numRuns: 25 },
    );
  });
});

describe('points.geojson', () => {
  it('has each point with its unescaped name, for joins', async () => {
    insertMission(services, { points: [{ name: '0747699', lat: 47.2, lon: -1.55 }] });

    expect(JSON.parse((await exportEntries(services))['points.geojson']).features).toMatchObject([
      { geometry: { coordinates: [-1.55, 47.2] }, properties: { Name: '0747699', Visited: false } },
    ]);
  });
});

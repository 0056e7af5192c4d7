import { createTestServices } from '@test/support/createTestServices';
import { insertMission } from '@test/support/records';
import { searchMapPoints } from './searchMapPoints';

let services;

beforeAll(async () => {
  services = await createTestServices();
  insertMission(services, {
    points: [{ name: 'P-001', importedAttributes: { Adresse: '12 rue Blatin' } }, { name: 'Tête 12' }],
  });
  insertMission(services, { isArchived: true, points: [{ name: 'Tête 12 bis' }] });
});

it.each([
  ['TETE', ['Tête 12']],
  ['12', ['Tête 12', 'P-001']],
  ['%', []],
  ['', ['P-001', 'Tête 12']],
])('finds for %j the points %j', (searchText, expectedNames) => {
  const points = searchMapPoints(services.database, { searchText, missionId: null });

  expect(points.map(({ name }) => name)).toEqual(expectedNames);
});

import { createTestServices } from '@test/support/createTestServices';
import { insertMission } from '@test/support/records';
import { listMatchingValues, readPointSearchIndex, searchPoints } from './pointSearch';

describe('searchPoints', () => {
  let points;
  let index;

  beforeAll(async () => {
    const services = await createTestServices();
    ({ points } = insertMission(services, {
      points: [
        { name: 'Église', importedAttributes: { Address: '12 rue des Prés', Material: 'Wood' } },
        { name: 'P-012', importedAttributes: { Address: '4 rue Blatin', Material: 'Wood' } },
      ],
    }));
    index = await readPointSearchIndex(services.database, points[0].missionId);
  });

  it.each([
    ['keeps every point for a blank text', ' ', ['Église', 'P-012']],
    ['ignores case and accents', 'eGLi', ['Église']],
    ['matches an attribute value', 'pres', ['Église']],
    ['requires every term, from the name or any value', 'wood p-0', ['P-012']],
    ['ignores attribute names', 'address', []],
    ['lists name matches first', '12', ['P-012', 'Église']],
  ])('%s', (_description, searchText, expectedNames) => {
    expect(searchPoints(points, index, searchText).map(({ name }) => name)).toEqual(expectedNames);
  });
});

it('lists only the attribute values that contain a term', () => {
  expect(listMatchingValues({ Address: 'Rue des Prés', Material: 'Wood' }, 'pres ')).toEqual(['Rue des Prés']);
});

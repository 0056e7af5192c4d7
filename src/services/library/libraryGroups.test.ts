import { createTestServices } from '@test/support/createTestServices';
import { buildCriteria, insertPhotoRows, listIds } from '@test/support/library';
import { insertMission, insertTemplate } from '@test/support/records';
import { listNamedGroups } from './libraryGroups';
import { describeFilters, formatGroupLabel } from './libraryLabels';
import { listGroupMembers, listSelectedPhotos } from './selectionQueries';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

const listGroupLabels = (grouping) => {
  const groups = listNamedGroups(services.database, grouping);
  return groups.map(({ groupKey }) => formatGroupLabel(grouping, groupKey, groups));
};

describe('named groups', () => {
  it('uses the current name of a renamed mission', () => {
    const { mission } = insertMission(services, { name: 'Riom' });
    insertPhotoRows(services, [{ missionId: mission.id, missionName: 'Previous name' }]);

    expect(listGroupLabels('mission')).toEqual(['Riom']);
  });

  it('uses the current name of a renamed template', () => {
    const template = insertTemplate(services, { name: 'Poles' });
    insertPhotoRows(services, [{ template: { ...template, name: 'Previous name' } }]);

    expect(listGroupLabels('template')).toEqual(['Poles']);
  });

  it('uses the copied name of a deleted mission', () => {
    insertPhotoRows(services, [{ missionId: 'deleted', missionName: 'Riom' }]);

    expect(listGroupLabels('mission')).toEqual(['Riom (mission deleted)']);
  });

  it('uses the copied name of a deleted template', () => {
    insertPhotoRows(services, [{ template: { id: 'deleted', name: 'Poles', fields: [], photoSteps: [] } }]);

    expect(listGroupLabels('template')).toEqual(['Poles (template deleted)']);
  });

  it('orders groups by their newest photo, with the unassigned group last', () => {
    insertMission(services, { id: 'a', name: 'Older' });
    insertMission(services, { id: 'b', name: 'Newer' });
    insertPhotoRows(services, [{}, { missionId: 'b' }, { missionId: 'a' }, { missionId: 'b' }]);

    expect(listGroupLabels('mission')).toEqual(['Newer', 'Older', 'No mission']);
  });

  it('omits a group whose photos are all trashed', () => {
    insertPhotoRows(services, [{ missionId: insertMission(services).mission.id, status: 'trashed' }]);

    expect(listGroupLabels('mission')).toEqual([]);
  });
});

describe('listGroupMembers', () => {
  it('applies the filters within the group', () => {
    const [photo] = insertPhotoRows(services, [{ note: 'rust' }, {}, { note: 'rust', createdAt: 0 }]);

    const members = listGroupMembers(services, buildCriteria({ searchQuery: 'rust' }), photo.localDate);

    expect(listIds(members)).toEqual([photo.id]);
  });
});

describe('listSelectedPhotos', () => {
  it('returns the requested active photos with their current group', () => {
    const rows = insertPhotoRows(services, [{ missionId: 'north' }, { status: 'trashed' }, {}]);

    const members = listSelectedPhotos(services, buildCriteria({ grouping: 'mission' }), listIds(rows.slice(0, 2)));

    expect(members).toEqual([{ id: rows[0].id, groupKey: 'north', isHidden: false }]);
  });

  it.each(['durtol', 'clermont'])('flags the photos that the search %j excludes', (searchQuery) => {
    const { mission, points } = insertMission(services, { points: [{ importedAttributes: { Town: 'Durtol' } }] });
    const rows = insertPhotoRows(services, [{ missionId: mission.id, pointId: points[0].id }, {}]);

    expect(listSelectedPhotos(services, buildCriteria({ searchQuery }), listIds(rows))).toMatchObject([
      { id: rows[0].id, isHidden: false },
      { id: rows[1].id, isHidden: true },
    ]);
  });
});

describe('describeFilters', () => {
  it.each([
    ['', { searchQuery: 'pole' }],
    ['Since 5 Jan 2020', { dateRange: { startDate: '2020-01-05', endDate: null } }],
    ['Until 5 Jan 2020', { dateRange: { startDate: null, endDate: '2020-01-05' } }],
    ['5 Jan 2020 – 7 Jan 2020', { dateRange: { startDate: '2020-01-05', endDate: '2020-01-07' } }],
    [
      'Riom · GPS: Poor, No fix · Has voice',
      { missionId: 'a', accuracyClasses: ['poor', 'none'], requiresVoiceNote: true },
    ],
  ])('returns %j', (expected, filters) => {
    const groups = { mission: [{ groupKey: 'a', name: 'Riom', isDeleted: false }], template: [] };

    expect(describeFilters(buildCriteria(filters).filters, groups)).toBe(expected);
  });
});

import fc from 'fast-check';
import { createTestServices } from '@test/support/createTestServices';
import { buildCriteria, insertPhotoRows, listIds } from '@test/support/library';
import { insertMission } from '@test/support/records';
import { photos } from '@/services/database/schema';
import { EMPTY_FILTERS, hasActiveFilters } from './libraryFilters';
import { UNASSIGNED_KEY } from './libraryGroups';
import { readLibraryPage } from './readLibraryPage';

const TEMPLATE = {
  id: 'poles',
  name: 'Pole survey',
  photoSteps: [],
  fields: [
    { id: 'material', label: 'Material', type: 'text', required: false, choices: [] },
    { id: 'height', label: 'Height', type: 'number', required: false, choices: [] },
    { id: 'leaning', label: 'Leaning', type: 'bool', required: false, choices: [], defectAnswers: [true] },
  ],
};

let services;

beforeEach(async () => {
  services = await createTestServices();
});

const findPhotoIds = (filters) => listIds(readLibraryPage(services.database, buildCriteria(filters), 100).photos);

describe('search', () => {
  it.each([
    ['12', { note: 'Pole 12' }],
    ['0043', { note: '[REF:CAB-0043]' }],
    ['CAB-0043', { note: '[REF:CAB-0043]' }],
    ['CAB0043', { note: '[REF:CAB-0043]' }],
    ['P002', { pointName: 'P-002' }],
    ['boitier, rue', { note: 'Boîtier côté rue' }],
    ['1,20', { note: 'Depth 1.20 m' }],
    ['1,20', { template: TEMPLATE, templateValues: { height: 1.2 } }],
    ['100%', { note: 'Duct 100% full' }],
    ['u_v', { note: 'Tray u_v' }],
    ['cote', { note: 'Côté rue' }],
    ['CÔTÉ', { note: 'cote rue' }],
    ['noeud', { note: 'Nœud optique' }],
    ["l'appui", { note: 'Sur l’appui' }],
    ['  wire   slack ', { note: 'Slack guy wire' }],
    ['p-012', { pointName: 'P-012' }],
    ['beton', { template: TEMPLATE, templateValues: { material: 'Béton' } }],
    ['7,5', { template: TEMPLATE, templateValues: { height: 7.5 } }],
    ['7.5', { template: TEMPLATE, templateValues: { height: 7.5 } }],
    ['p-012 rusty', { pointName: 'P-012', note: 'Rusty bolt' }],
  ])('matches %j in %j', (searchQuery, values) => {
    const [expectedPhoto] = insertPhotoRows(services, [values, { note: 'Slack cable, 1000 m, tray uxv' }]);

    expect(findPhotoIds({ searchQuery })).toEqual([expectedPhoto.id]);
  });

  it.each([
    ['an imported column of its point', 'route de durtol'],
    ['the name of its mission', 'clermont nord'],
    ['its note, its address and its mission at once', 'rusty durtol clermont'],
  ])('finds a photo by %s', (_description, searchQuery) => {
    const { mission, points } = insertMission(services, {
      points: [{ importedAttributes: { Address: '10, route de Durtol' } }],
    });
    const [expectedPhoto] = insertPhotoRows(services, [
      { note: 'Rusty', missionId: mission.id, pointId: points[0].id },
      { note: 'Rusty' },
    ]);

    expect(findPhotoIds({ searchQuery })).toEqual([expectedPhoto.id]);
  });

  it('finds a photo by the name of its deleted mission', () => {
    const [expectedPhoto] = insertPhotoRows(services, [{ missionId: 'deleted', missionName: 'Riom' }, {}]);

    expect(findPhotoIds({ searchQuery: 'riom' })).toEqual([expectedPhoto.id]);
  });

  it.each(['trashed', 'deleted'])('excludes a %s photo', (status) => {
    insertPhotoRows(services, [{ note: 'Pole 12', status }]);

    expect(findPhotoIds({ searchQuery: 'pole' })).toEqual([]);
  });

  it('matches any substring of a note', () => {
    const text = fc.string({ unit: fc.constantFrom(...'aZ09 éÈœß%_\\\'’"*[]-\n📷') });
    fc.assert(
      fc.property(text, text, text, (prefix, searchQuery, suffix) => {
        services.database.delete(photos).run();
        const [photo] = insertPhotoRows(services, [{ note: prefix + searchQuery + suffix }]);

        expect(findPhotoIds({ searchQuery })).toEqual([photo.id]);
      }),
      { numRuns: 100 },
    );
  });

  it('accepts a query of 250 words', () => {
    const [photo] = insertPhotoRows(services, [{ note: 'a' }]);

    expect(findPhotoIds({ searchQuery: 'a '.repeat(250) })).toEqual([photo.id]);
  });
});

describe('filters', () => {
  it('includes both bounds of a date range', () => {
    const times = ['2027-01-08T00:00:00Z', '2027-01-07T23:59:59Z', '2027-01-05T00:00:00Z', '2027-01-04T23:59:59Z'];
    const rows = insertPhotoRows(
      services,
      times.map((time) => ({ createdAt: Date.parse(time) })),
    );

    expect(findPhotoIds({ dateRange: { startDate: '2027-01-05', endDate: '2027-01-07' } })).toEqual(
      listIds(rows.slice(1, 3)),
    );
  });

  it('compares dates in the time zone of the capture', () => {
    const createdAt = Date.parse('2027-01-06T22:00:00Z');
    const [expectedPhoto] = insertPhotoRows(services, [{ createdAt, utcOffsetMinutes: 240 }, { createdAt }]);

    expect(findPhotoIds({ dateRange: { startDate: '2027-01-07', endDate: null } })).toEqual([expectedPhoto.id]);
  });

  it('matches any of the selected accuracy classes', () => {
    const rows = insertPhotoRows(services, [{ accuracyClass: 'poor' }, { accuracyClass: 'none' }, {}]);

    expect(findPhotoIds({ accuracyClasses: ['poor', 'none'] })).toEqual(listIds(rows.slice(0, 2)));
  });

  it.each(['day', 'point'])('matches the photos of a survey with a defect when grouping by %s', (grouping) => {
    const [expectedPhoto] = insertPhotoRows(
      services,
      [true, false].map((leaning) => ({ pointId: 'first', template: TEMPLATE, templateValues: { leaning } })),
    );

    const page = readLibraryPage(services.database, buildCriteria({ grouping, requiresDefect: true }), 100);

    expect(page.photos).toMatchObject([{ id: expectedPhoto.id, hasDefect: true }]);
  });

  it.each(['pointId', 'missionId', 'templateId'])('matches a null %s with UNASSIGNED_KEY', (field) => {
    const [expectedPhoto] = insertPhotoRows(services, [{}, { [field]: 'other' }]);

    expect(findPhotoIds({ [field]: UNASSIGNED_KEY })).toEqual([expectedPhoto.id]);
  });

  it.each(['day', 'point', 'mission', 'template'])('requires every filter when grouping by %s', (grouping) => {
    const ids = { missionId: 'north', templateId: 'poles' };
    const matchingValues = { ...ids, pointId: 'first', note: 'rust', accuracyClass: 'fair', voiceNoteId: 'voice' };
    const mismatches = [
      { note: '' },
      { missionId: 'south' },
      { templateId: null },
      { accuracyClass: 'good' },
      { voiceNoteId: null },
      { createdAt: 0 },
    ];
    const [expectedPhoto] = insertPhotoRows(services, [
      matchingValues,
      ...mismatches.map((mismatch) => ({ ...matchingValues, ...mismatch })),
    ]);

    const photoIds = findPhotoIds({
      grouping,
      ...ids,
      searchQuery: 'rust',
      accuracyClasses: ['fair'],
      requiresVoiceNote: true,
      dateRange: { startDate: '2026-01-01', endDate: null },
    });

    expect(photoIds).toEqual([expectedPhoto.id]);
  });

  it('does not count a blank query as an active filter', () => {
    expect(hasActiveFilters({ ...EMPTY_FILTERS, searchQuery: '  ' })).toBe(false);
  });
});

import fc from 'fast-check';
import { createTestServices } from '@test/support/createTestServices';
import { buildCriteria, insertPhotoRows, listIds } from '@test/support/library';
import { photos } from '@/services/database/schema';
import { EMPTY_FILTERS, hasActiveFilters, UNASSIGNED_KEY } from './libraryFilters';
import { readLibraryPage } from './readLibraryPage';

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
    ['100%', { note: 'Duct 100% full' }],
    ['a_b', { note: 'Tray a_b' }],
    ['cote', { note: 'Côté rue' }],
    ['CÔTÉ', { note: 'cote rue' }],
    ['noeud', { note: 'Nœud optique' }],
    ["l'appui", { note: 'Sur l’appui' }],
    ['  wire   slack ', { note: 'Slack guy wire' }],
    ['p-012', { pointName: 'P-012' }],
    ['beton', { templateValues: { material: 'Béton' } }],
    ['7,5', { templateValues: { height: 7.5 } }],
    ['7.5', { templateValues: { height: 7.5 } }],
    ['p-012 rusty', { pointName: 'P-012', note: 'Rusty bolt' }],
  ])('matches %j in %j', (searchQuery, values) => {
    const [expectedPhoto] = insertPhotoRows(services, [values, { note: 'Slack cable, 1000 m, tray axb' }]);

    expect(findPhotoIds({ searchQuery })).toEqual([expectedPhoto.id]);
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

  it.each(['missionId', 'templateId'])('matches a null %s with UNASSIGNED_KEY', (field) => {
    const [expectedPhoto] = insertPhotoRows(services, [{}, { [field]: 'other' }]);

    expect(findPhotoIds({ [field]: UNASSIGNED_KEY })).toEqual([expectedPhoto.id]);
  });

  it.each(['day', 'mission', 'template'])('requires every filter when grouping by %s', (grouping) => {
    const ids = { missionId: 'north', templateId: 'poles' };
    const matchingValues = { ...ids, note: 'rust', accuracyClass: 'fair', voiceNoteId: 'voice' };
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

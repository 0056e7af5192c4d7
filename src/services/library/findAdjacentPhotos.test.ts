import { createTestServices } from '@test/support/createTestServices';
import { createSavedPhoto } from '@test/support/records';
import { findAdjacentPhotos } from './findAdjacentPhotos';
import { EMPTY_FILTERS } from './libraryFilters';
import { FIRST_PAGE_SIZE } from './readLibraryPage';

let services;
/** Newest first. Those at even indexes have the note "cracked". */
const photoIds = [];

const buildSearchList = (searchQuery) => ({
  criteria: { filters: { ...EMPTY_FILTERS, searchQuery }, grouping: 'day' },
});

beforeAll(async () => {
  services = await createTestServices();
  for (let index = 0; index <= FIRST_PAGE_SIZE; index += 1) {
    const recordValues = { createdAt: Date.UTC(2026, 0, 5, 12) - index * 1000 };
    photoIds.push((await createSavedPhoto(services, { note: index % 2 === 0 ? 'cracked' : '', recordValues })).id);
  }
});

it('follows the order of a fixed list', () => {
  expect(findAdjacentPhotos(services, { photoIds: ['c', 'a'] }, 'c')).toEqual({
    previousPhotoId: null,
    nextPhotoId: 'a',
  });
});

it('skips the photos that a search leaves out', () => {
  expect(findAdjacentPhotos(services, buildSearchList('cracked'), photoIds[2])).toEqual({
    previousPhotoId: photoIds[0],
    nextPhotoId: photoIds[4],
  });
});

it('continues past the end of the first page', () => {
  const { nextPhotoId } = findAdjacentPhotos(services, buildSearchList(''), photoIds[FIRST_PAGE_SIZE - 1]);

  expect(nextPhotoId).toBe(photoIds[FIRST_PAGE_SIZE]);
});

it('finds no neighbour of a photo that is not in the list', () => {
  expect(findAdjacentPhotos(services, buildSearchList('cracked'), photoIds[1])).toEqual({
    previousPhotoId: null,
    nextPhotoId: null,
  });
});

import { createTestServices } from '@test/support/createTestServices';
import { buildCriteria, insertPhotoRows, listIds } from '@test/support/library';
import { extendPhotoList } from './extendPhotoList';
import { FIRST_PAGE_SIZE } from './readLibraryPage';

const criteria = buildCriteria({ searchQuery: 'cracked' });

let services;

beforeEach(async () => {
  services = await createTestServices();
});

const insertPhotosWithNotes = (notes) =>
  listIds(
    insertPhotoRows(
      services,
      notes.map((note) => ({ note })),
    ),
  );

it('appends only the photos that match', () => {
  const [firstId, , thirdId] = insertPhotosWithNotes(['cracked', 'sound', 'cracked']);

  expect(extendPhotoList(services, { photoIds: [firstId], criteria })).toEqual({ photoIds: [firstId, thirdId] });
});

it('keeps a listed photo that no longer matches', () => {
  const photoIds = insertPhotosWithNotes(['repaired', 'cracked']);

  expect(extendPhotoList(services, { photoIds: [photoIds[0]], criteria })).toEqual({ photoIds });
});

it('keeps the criteria while more photos match', () => {
  const photoIds = insertPhotosWithNotes(Array(FIRST_PAGE_SIZE + 2).fill('cracked'));

  const list = extendPhotoList(services, { photoIds: [photoIds[0]], criteria });

  expect(list).toEqual({ photoIds: photoIds.slice(0, -1), criteria });
});

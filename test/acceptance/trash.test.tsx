import { screen, waitFor } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { createTestPhone, launchApp, openTab, pressButton, pressControl } from '@test/support/app';
import { listFilePaths } from '@test/support/files';
import { insertPhotoRows, listIds } from '@test/support/library';
import { createSavedPhoto, listPhotos } from '@test/support/records';
import { trashPhotos } from '@/services/photos/trash';
import { describePhoto } from '@/utils/photoLabels';

let phone;

beforeEach(async () => {
  phone = await createTestPhone();
});

/** Sets the device clock back by `ageDays` while the photo is trashed. */
const createTrashedPhoto = async (ageDays = 0) => {
  const photo = await createSavedPhoto(phone, { hasVoiceNote: true });
  await phone.renderQueue.ensureRendered(photo.id);
  const trashedAt = Date.now() - ageDays * millisecondsInDay;
  const clock = jest.spyOn(Date, 'now').mockReturnValue(trashedAt);
  trashPhotos(phone, [photo.id]);
  clock.mockRestore();
  return photo;
};

const insertTrashedRows = (rowCount) =>
  insertPhotoRows(phone, Array(rowCount).fill({ status: 'trashed', trashedAt: Date.now() }));

const openTrash = async () => {
  await launchApp(phone);
  await openTab('Library');
  await pressButton('Trash');
};

describe('acceptance 8: trash', () => {
  it('removes a photo trashed 31 days ago, and its files, at launch', async () => {
    await createTrashedPhoto(31);

    await launchApp(phone);

    await waitFor(() => expect(listPhotos(phone)).toEqual([]));
    expect(listFilePaths(phone.fileStorage, 'photos/')).toEqual([]);
  });

  it('keeps a photo trashed 29 days ago and shows the days left', async () => {
    await createTrashedPhoto(29);

    await openTrash();

    expect(await screen.findByText('1 day left')).toBeOnTheScreen();
  });
});

describe('acceptance 9: restore', () => {
  it('shows the restored photo in the Library', async () => {
    const photo = await createTrashedPhoto();
    await openTrash();

    await pressControl('checkbox', describePhoto(photo));
    await pressButton('Restore');
    await pressButton('Back to the library');

    expect(await screen.findByRole('button', { name: describePhoto(photo) })).toBeOnTheScreen();
  });
});

describe('Trash', () => {
  it('enlarges a photo with its stamp and annotation', async () => {
    await createTrashedPhoto();
    const [{ stampedPath }] = listPhotos(phone);
    await openTrash();

    await pressButton('Enlarge photo');

    expect(await screen.findByTestId('fitted-image')).toHaveProp('source', [
      { uri: phone.fileStorage.getUri(stampedPath) },
    ]);
  });

  it('deletes only the selected photo forever', async () => {
    const photo = await createTrashedPhoto();
    const otherRows = insertTrashedRows(1);
    await openTrash();

    await pressControl('checkbox', describePhoto(photo));
    await pressButton('Delete forever');
    await pressButton('Delete');

    await waitFor(() => expect(listIds(listPhotos(phone))).toEqual(listIds(otherRows)));
  });

  it('empties the trash, beyond the loaded page, and keeps active photos', async () => {
    insertTrashedRows(70);
    const activeRows = insertPhotoRows(phone, [{}]);
    await openTrash();

    await pressButton('Empty trash');
    await pressButton('Delete');

    await waitFor(() => expect(listIds(listPhotos(phone))).toEqual(listIds(activeRows)));
  });

  it('deletes nothing when the confirmation is cancelled', async () => {
    insertTrashedRows(1);
    await openTrash();

    await pressButton('Empty trash');
    await pressButton('Cancel');

    expect(listPhotos(phone)).toMatchObject([{ status: 'trashed' }]);
  });

  it('restores all photos, beyond the loaded page', async () => {
    insertTrashedRows(70);
    await openTrash();

    await pressControl('checkbox', 'Select all');
    await pressButton('Restore');

    await screen.findByText('70 photos restored');
    expect(listPhotos(phone).filter(({ status }) => status === 'active')).toHaveLength(70);
  });
});

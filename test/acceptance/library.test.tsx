import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createTestPhone,
  enterText,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  selectOption,
  takeAndSavePhoto,
} from '@test/support/app';
import { insertPhotoRows, listIds } from '@test/support/library';
import { createSavedPhoto, insertMission, listPhotos } from '@test/support/records';
import { FIRST_PAGE_SIZE } from '@/services/library/readLibraryPage';
import { describePhoto } from '@/utils/photoLabels';

let phone;

beforeEach(async () => {
  phone = await createTestPhone();
});

const openLibrary = async () => {
  await launchApp(phone);
  await openTab('Library');
};

const getGrid = () => screen.UNSAFE_getByType(FlashList);

/** Compares all loaded photos, including those that the list has not mounted. */
const expectLoadedPhotos = (expectedPhotos) =>
  waitFor(() =>
    expect(listIds(getGrid().props.data.flatMap((row) => row.photos ?? []))).toEqual(listIds(expectedPhotos)),
  );

const openLibraryAndSelect = async (photo) => {
  await openLibrary();
  const tile = await screen.findByLabelText(describePhoto(photo));
  await act(async () => fireEvent(tile, 'longPress'));
};

describe('acceptance 4: search for a scanned reference', () => {
  it('finds only the photo whose saved note has the reference', async () => {
    const [otherPhoto] = insertPhotoRows(phone, [{ note: '[REF:CAB-0044]' }]);
    await launchApp(phone);
    await takeAndSavePhoto('Cabinet [REF:CAB-0043]');
    await openTab('Library');

    await enterText('Search', 'CAB-0043');

    await screen.findByText('1 photo found');
    expect(screen.getByLabelText(describePhoto(listPhotos(phone)[1]))).toBeOnTheScreen();
    expect(screen.queryByLabelText(describePhoto(otherPhoto))).not.toBeOnTheScreen();
  });
});

describe('Library', () => {
  it('leads from the empty state to Capture', async () => {
    await openLibrary();
    await screen.findByText('No photos yet – take your first shot');

    await pressButton('Open the camera');

    expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  });

  it('clears a search without a match in one tap', async () => {
    const rows = insertPhotoRows(phone, [{}]);
    await openLibrary();
    await enterText('Search', 'absent');
    await screen.findByText('No match');

    await pressButton('Clear');

    await expectLoadedPhotos(rows);
  });

  it('combines filters and lists the active ones', async () => {
    const [expectedPhoto] = insertPhotoRows(phone, [{ voiceNoteId: 'a' }, {}, { voiceNoteId: 'b', createdAt: 0 }]);
    await openLibrary();

    await pressButton('Filters');
    await pressButton('From');
    await phone.datePicker.selectDate('2026-06-15');
    await pressControl('checkbox', 'Has voice');
    await pressButton('Show 1 photo');

    await screen.findByText('Since 15 Jun 2026 · Has voice');
    await expectLoadedPhotos([expectedPhoto]);
  });

  it('pages through the search result in Photo Detail', async () => {
    const [firstMatch] = insertPhotoRows(phone, [{ note: 'Rusty bolt' }, {}, { note: 'Rusty base' }]);
    await openLibrary();
    await enterText('Search', 'rusty');
    await screen.findByText('2 photos found');

    await pressButton(describePhoto(firstMatch));
    await pressButton('Next photo');

    expect(await screen.findByText('Rusty base')).toBeOnTheScreen();
  });

  it('names the step of a survey photo on its tile', async () => {
    insertPhotoRows(phone, [{ photoStep: 'Head' }]);
    await openLibrary();

    expect(await screen.findByText('Head')).toBeOnTheScreen();
  });

  it('groups by mission, with counts', async () => {
    const missionId = insertMission(phone).mission.id;
    insertPhotoRows(phone, [{}, { missionId }, { missionId }]);
    await openLibrary();

    await selectOption('Mission');

    await screen.findByText('2 photos');
    const texts = screen.getAllByText(/^(Clermont nord|No mission|\d photos?)$/).map(({ props }) => props.children);
    expect(texts).toEqual(['Clermont nord', '2 photos', 'No mission', '1 photo']);
  });

  it('loads the next page without a gap or a duplicate after a deletion', async () => {
    const [trashedPhoto, ...remainingPhotos] = insertPhotoRows(phone, Array(FIRST_PAGE_SIZE + 10).fill({}));
    await openLibraryAndSelect(trashedPhoto);
    await pressButton('Move to trash');
    await expectLoadedPhotos(remainingPhotos.slice(0, FIRST_PAGE_SIZE));

    await act(async () => fireEvent(getGrid(), 'endReached'));

    await expectLoadedPhotos(remainingPhotos);
  });
});

describe('Library selection', () => {
  it('selects a whole group, beyond the loaded page', async () => {
    insertPhotoRows(phone, [...Array(200).fill({}), { createdAt: 0 }]);
    await openLibrary();

    await pressButton('Select photos');
    await pressControl('checkbox', /15 June/);

    expect(await screen.findByText('200 selected')).toBeOnTheScreen();
  });

  it('shares the selected photos', async () => {
    const firstPhoto = await createSavedPhoto(phone);
    const secondPhoto = await createSavedPhoto(phone, { recordValues: { createdAt: firstPhoto.createdAt - 60_000 } });
    await openLibraryAndSelect(firstPhoto);
    await pressControl('checkbox', describePhoto(secondPhoto));

    await pressButton('Share');

    await waitFor(() => expect(phone.system.shareRequests[0]?.files).toHaveLength(2));
  });

  it('opens Export with the selected photos', async () => {
    const [photo] = insertPhotoRows(phone, [{ stampedSize: 1000 }, { stampedSize: 1000 }]);
    await openLibraryAndSelect(photo);

    await pressButton('Export');

    expect(await screen.findByText(/^1 photo · /)).toBeOnTheScreen();
  });

  it('moves the selected photos to a point', async () => {
    const { points } = insertMission(phone);
    const [photo] = insertPhotoRows(phone, [{}, {}]);
    await openLibraryAndSelect(photo);

    await pressButton('Move to a point');
    await pressControl(/button|radio/, /P-001/);

    await waitFor(() => expect(listPhotos(phone).map(({ pointId }) => pointId)).toEqual([null, points[0].id]));
  });

  it('undoes a move to the trash', async () => {
    const rows = insertPhotoRows(phone, [{}, {}]);
    await openLibraryAndSelect(rows[0]);
    await pressButton('Move to trash');
    await expectLoadedPhotos([rows[1]]);

    await pressButton('Undo');

    await expectLoadedPhotos(rows);
  });

  it('ends after Share', async () => {
    const photo = await createSavedPhoto(phone);
    await openLibraryAndSelect(photo);

    await pressButton('Share');

    expect(await screen.findByRole('button', { name: 'Select photos' })).toBeOnTheScreen();
  });

  it('starts empty after Move', async () => {
    insertMission(phone);
    const [photo] = insertPhotoRows(phone, [{}]);
    await openLibraryAndSelect(photo);
    await pressButton('Move to a point');
    await pressControl(/button|radio/, /P-001/);

    await pressButton('Select photos');

    expect(await screen.findByText('0 selected')).toBeOnTheScreen();
  });

  describe('after a search that excludes a selected photo', () => {
    beforeEach(async () => {
      const [excludedPhoto, matchingPhoto] = insertPhotoRows(phone, [{}, { note: 'rust' }]);
      await openLibraryAndSelect(excludedPhoto);
      await enterText('Search', 'rust');
      await screen.findByText('1 is not in these results');
      await pressControl('checkbox', describePhoto(matchingPhoto));
    });

    it('keeps that photo selected', async () => {
      expect(await screen.findByText('2 selected')).toBeOnTheScreen();
    });

    it('asks before trashing that photo', async () => {
      await pressButton('Move to trash');

      expect(await screen.findByText('1 selected photo is hidden by your search or filters.')).toBeOnTheScreen();
      expect(listPhotos(phone)).toMatchObject([{ status: 'active' }, { status: 'active' }]);
    });

    it('trashes that photo too once confirmed', async () => {
      await pressButton('Move to trash');
      await screen.findByText('Move 2 photos to the trash?');
      await pressButton('Move to trash');

      expect(listPhotos(phone)).toMatchObject([{ status: 'trashed' }, { status: 'trashed' }]);
    });
  });

  it('ends on the Android back button and releases it', async () => {
    const [photo] = insertPhotoRows(phone, [{}]);
    await openLibraryAndSelect(photo);

    await act(async () => phone.system.backHandlers.forEach((handleBack) => handleBack()));

    expect(await screen.findByLabelText('Select photos')).toBeOnTheScreen();
    expect(phone.system.backHandlers.size).toBe(0);
  });
});

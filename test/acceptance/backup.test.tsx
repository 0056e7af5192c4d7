import { screen } from '@testing-library/react-native';
import {
  createTestPhone,
  expectText,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  selectOption,
} from '@test/support/app';
import {
  backUpToDrive,
  createPhoneWithDrive,
  createSampleLibrary,
  deletePhotos,
  listIndexPaths,
  restoreFromDrive,
  truncateFile,
} from '@test/support/backup';
import { createSavedPhoto, listPhotos } from '@test/support/records';
import { editPhoto } from '@/services/photos/editPhoto';
import { writeSetting } from '@/services/settings/storedSettings';

let phone, oldPhone;

beforeEach(async () => {
  phone = await createTestPhone();
  oldPhone = await createPhoneWithDrive(phone);
});

const openBackupScreen = async () => {
  await launchApp(phone);
  await openTab('Settings');
  await pressButton('Backup');
};

const startRestore = async () => {
  await openBackupScreen();
  await pressButton('Restore a backup');
};

describe('backup screen', () => {
  it('checks a backup', async () => {
    await createSavedPhoto(phone);
    await backUpToDrive(phone);
    await openBackupScreen();

    await pressButton('Check backup');

    await expectText('The backup is intact');
  });

  it('shows a new backup in Settings', async () => {
    await createSavedPhoto(phone);
    await openBackupScreen();

    await pressButton('Back up now');
    await pressButton('Close');
    await pressButton('Back');

    await screen.findByRole('button', { name: 'Backup' });
    expect(await screen.findByText(/^Up to date · today at \d\d:\d\d$/)).toBeOnTheScreen();
  });

  it('restores nothing if the user leaves the list of what it adds', async () => {
    await createSampleLibrary(oldPhone);
    await backUpToDrive(oldPhone);
    await startRestore();

    await expectText('3 photos · 1 mission · 2 points · 1 survey · 1 template · 1 setting');
    await pressButton('Back');
    await expectText('No backup yet');

    expect(listPhotos(phone)).toEqual([]);
  });

  it('restores the installation that the user chooses', async () => {
    await createSavedPhoto(oldPhone, { note: 'Old phone' });
    await backUpToDrive(oldPhone);
    await backUpToDrive(phone);
    await startRestore();

    await pressButton(/Phone \w+\s1 photo/);
    await pressButton('Restore');

    await screen.findByText('Restore complete');
    expect(listPhotos(phone)).toMatchObject([{ note: 'Old phone' }]);
  });

  it('says that it falls back to an earlier backup', async () => {
    await backUpToDrive(oldPhone);
    await backUpToDrive(oldPhone);
    truncateFile(phone.externalStorage.driveStorage, listIndexPaths(phone)[1]);

    await startRestore();

    expect(await screen.findByText(/The latest backup is damaged/)).toBeOnTheScreen();
  });

  it('applies the choices for a conflict and for deleted photos', async () => {
    const photo = await createSavedPhoto(oldPhone);
    const deletedPhoto = await createSavedPhoto(oldPhone, { note: 'Deleted' });
    await backUpToDrive(oldPhone);
    await restoreFromDrive(phone);
    await deletePhotos(phone, [deletedPhoto.id]);
    editPhoto(phone.database, photo, { note: 'Here' });
    editPhoto(oldPhone.database, photo, { note: 'There' });
    await backUpToDrive(oldPhone);
    await startRestore();

    await expectText('Note: There');
    await selectOption('Backup');
    await pressControl('checkbox', 'Without a mission');
    await pressButton('Restore');

    await expectText('Restore complete');
    expect(listPhotos(phone)).toMatchObject([{ note: 'There' }, { note: 'Deleted' }]);
  });

  it('frees up space from the low storage banner', async () => {
    const photo = await phone.renderQueue.ensureRendered((await createSavedPhoto(phone)).id);
    phone.system.freeBytes = 40e6;
    await launchApp(phone);

    await pressButton('Free up space');
    await pressButton('Free up space: Without a mission');
    await expectText(/1 of them has not been exported/);
    await pressButton('Remove from the phone');

    await expectText('1 on the drive');
    expect(phone.fileStorage.getFileSize(photo.originalPath)).toBeNull();
  });

  it('applies a restored language without a restart', async () => {
    writeSetting(oldPhone.database, 'language', 'fr');
    await backUpToDrive(oldPhone);
    await startRestore();

    await pressButton('Restore');

    expect(await screen.findByText('Restauration terminée')).toBeOnTheScreen();
  });
});

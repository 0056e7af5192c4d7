import { screen } from '@testing-library/react-native';
import { createTestPhone, launchApp, openTab, pressButton } from '@test/support/app';
import {
  backUpToDrive,
  createPhoneWithDrive,
  createSampleLibrary,
  findDrivePath,
  truncateFile,
} from '@test/support/backup';
import { createSavedPhoto, listPhotos } from '@test/support/records';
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
  it('shows the date of the last backup in Settings', async () => {
    await createSavedPhoto(phone);
    await openBackupScreen();

    await pressButton('Back up now');
    await pressButton('Close');
    await pressButton('Back');

    await screen.findByRole('button', { name: 'Backup' });
    expect(await screen.findByText(/^Last backup: today at \d\d:\d\d$/)).toBeOnTheScreen();
  });

  it('shows what a restore adds and changes nothing if the user cancels', async () => {
    await createSampleLibrary(oldPhone);
    await backUpToDrive(oldPhone);
    await startRestore();

    expect(
      await screen.findByText(/3 photos • 1 mission • 1 template.*1 of these photos goes back to the trash/),
    ).toBeOnTheScreen();
    await pressButton('Cancel');

    expect(listPhotos(phone)).toEqual([]);
  });

  it('restores the installation that the user chooses', async () => {
    await createSavedPhoto(oldPhone, { note: 'Old phone' });
    await backUpToDrive(oldPhone);
    await backUpToDrive(phone);
    await startRestore();

    await pressButton(/Jalon-backup-\w+\s1 photo/);
    await pressButton('Restore');

    await screen.findByText('Restore complete');
    expect(listPhotos(phone)).toMatchObject([{ note: 'Old phone' }]);
  });

  it('says that it falls back to an earlier backup', async () => {
    await backUpToDrive(oldPhone);
    await backUpToDrive(oldPhone);
    truncateFile(phone.externalStorage.driveStorage, findDrivePath(phone, 'manifest-000002.json'));

    await startRestore();

    expect(await screen.findByText(/The latest backup is damaged \(manifest-000002\.json\)/)).toBeOnTheScreen();
  });

  it('applies a restored language without a restart', async () => {
    writeSetting(oldPhone.database, 'language', 'fr');
    await backUpToDrive(oldPhone);
    await startRestore();

    await pressButton('Restore');

    expect(await screen.findByText('Restauration terminée')).toBeOnTheScreen();
  });
});

import { screen } from '@testing-library/react-native';
import {
  createTestPhone,
  enterText,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  selectOption,
  waitUntilAbsent,
} from '@test/support/app';
import { createPhotoAt, readArchiveEntries } from '@test/support/archives';
import { listFilePaths, readFileAtUri } from '@test/support/files';
import { insertMission, listPhotos } from '@test/support/records';

let phone;

beforeEach(async () => {
  phone = await createTestPhone();
  const { id } = await createPhotoAt(phone, '2027-01-07 14:32:05', { pointId: insertMission(phone).points[0].id });
  await phone.renderQueue.ensureRendered(id);
  await launchApp(phone);
  await openTab('Settings');
  await screen.findByText('1 photo not yet exported');
  await pressButton('Export');
});

const shareArchive = async () => {
  await pressButton('Share ZIP');
  await screen.findByText('1 photo marked as exported');
  const [{ uri }] = phone.system.shareRequests[0].files;
  return Object.keys(await readArchiveEntries(readFileAtUri(phone.fileStorage, uri)));
};

const getExportTime = () => listPhotos(phone)[0].exportedAt;

describe('ZIP export', () => {
  it('shares an archive whose photos follow the edited pattern', async () => {
    await pressButton('File names');
    await pressControl('checkbox', 'Date');
    await pressControl('checkbox', 'Mission');
    await screen.findByText('Example: P-012_02_Head_North-sector.jpg');
    await pressButton('Save');

    expect(await shareArchive()).toContain('photos/P-001_01_Clermont-nord.jpg');
  });

  it('refuses an unknown token inline', async () => {
    await pressButton('File names');
    await enterText('Pattern', '{pole}_{date}');

    expect(screen.getByText('{pole} is not a known part. Use the buttons below.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('asks before an edited pattern is lost', async () => {
    await pressButton('File names');
    await enterText('Pattern', '{date}');
    await pressButton('Cancel');

    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
  });

  it('has no photo left to export after a share', async () => {
    await selectOption('Not yet exported');
    await shareArchive();

    await screen.findByText('Nothing to export');
    expect(screen.getByRole('button', { name: 'Share ZIP' })).toBeDisabled();
  });

  it('saves the archive to the picked directory and marks its photos', async () => {
    await pressButton('Save to folder');
    await screen.findByText(/saved in/);

    expect(listFilePaths(phone.externalStorage.driveStorage)).toEqual([expect.stringMatching(/^USB\/Jalon_.*\.zip$/)]);
    expect(getExportTime()).not.toBeNull();
  });

  it('marks nothing when the share sheet fails', async () => {
    phone.system.shareRequests.push = () => {
      throw new Error('No activity found');
    };

    await pressButton('Share ZIP');
    await screen.findByText('No activity found');

    expect(getExportTime()).toBeNull();
  });

  it('shares and marks nothing when cancelled', async () => {
    const { readFile } = phone.fileStorage;
    let resumeReads;
    const readBarrier = new Promise((resolve) => (resumeReads = resolve));
    phone.fileStorage.readFile = (path) => readBarrier.then(() => readFile(path));

    await pressButton('Share ZIP');
    await pressButton('Cancel');
    resumeReads();
    await waitUntilAbsent('Preparing the ZIP file');

    expect(phone.system.shareRequests).toEqual([]);
    expect(getExportTime()).toBeNull();
  });
});

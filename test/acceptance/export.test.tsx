import { screen, waitFor } from '@testing-library/react-native';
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

const listSharedEntries = async () => {
  await screen.findByText('1 photo marked as exported');
  const [{ uri }] = phone.system.shareRequests[0].files;
  return Object.keys(await readArchiveEntries(readFileAtUri(phone.fileStorage, uri)));
};

const openFileNames = async () => {
  await pressButton('Delivery settings');
  await pressButton('File names');
};

const getExportTime = () => listPhotos(phone)[0].exportedAt;

describe('ZIP export', () => {
  it('shares an archive whose photos follow the edited pattern', async () => {
    await openFileNames();
    await pressControl('checkbox', 'Date');
    await pressControl('checkbox', 'Mission');
    await screen.findByText('Example: P-012_02_Head_North-sector.jpg');
    await pressButton('Save');
    await pressButton('Back');
    await pressButton('Share ZIP');

    expect(await listSharedEntries()).toContain('photos/P-001_01_Clermont-nord.jpg');
  });

  it('explains an unknown token inline', async () => {
    await openFileNames();
    await enterText('Pattern', '{pole}_{date}');

    expect(screen.getByText('{pole} is not a known part. Use the buttons below.')).toBeOnTheScreen();
  });

  it('asks before an edited pattern is lost', async () => {
    await openFileNames();
    await enterText('Pattern', '{date}');
    await pressButton('Cancel');

    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
  });

  it('has no photo left to export after a share', async () => {
    await selectOption('Not yet exported');
    await pressButton('Share ZIP');

    await screen.findByText('Nothing to export');
    expect(screen.getByRole('button', { name: 'Share ZIP' })).toBeDisabled();
  });

  it('saves the archive to the picked directory', async () => {
    await pressButton('Save to folder');
    await screen.findByText(/saved in/);

    expect(listFilePaths(phone.externalStorage.driveStorage)).toEqual([expect.stringMatching(/^USB\/Jalon_.*\.zip$/)]);
  });

  it('marks the photos of a saved archive', async () => {
    await selectOption('Not yet exported');
    await pressButton('Save to folder');

    expect(await screen.findByText('Nothing to export')).toBeOnTheScreen();
  });

  it('marks nothing when the share sheet is dismissed', async () => {
    phone.system.shareOutcome = 'dismissed';

    await pressButton('Share ZIP');
    await waitFor(() => expect(phone.system.shareRequests).toHaveLength(1));

    expect(getExportTime()).toBeNull();
  });

  it.each([
    ['Yes, it was sent', true],
    ['No, not sent', false],
  ])('follows the answer "%s" when Android does not report the outcome', async (answer, isMarked) => {
    phone.system.shareOutcome = 'unknown';

    await pressButton('Share ZIP');
    await pressButton(answer);

    expect(getExportTime() !== null).toBe(isMarked);
  });

  it('offers to export the rest when a file is missing', async () => {
    phone.fileStorage.deleteFile(listPhotos(phone)[0].originalPath);

    await pressButton('Share ZIP');
    await screen.findByText(/Original damaged: the last good stamped copy is delivered \(P-001\)/);
    await pressButton('Export the rest');

    expect(await listSharedEntries()).toContain('missing-or-damaged.csv');
  });

  it('shares the workbook alone', async () => {
    await pressButton('Excel workbook');
    await pressButton('Share workbook');

    await waitFor(() =>
      expect(phone.system.shareRequests).toMatchObject([
        { files: [{ fileName: expect.stringMatching(/^Jalon_.*\.xlsx$/) }] },
      ]),
    );
  });

  it('marks nothing when the share sheet fails', async () => {
    phone.system.shareRequests.push = () => {
      throw new Error('No activity found');
    };

    await pressButton('Share ZIP');
    await screen.findByText('No activity found');

    expect(getExportTime()).toBeNull();
  });

  it('shares nothing when cancelled', async () => {
    const { readFile } = phone.fileStorage;
    let resumeReads;
    const readBarrier = new Promise((resolve) => (resumeReads = resolve));
    phone.fileStorage.readFile = (path) => readBarrier.then(() => readFile(path));

    await pressButton('Share ZIP');
    await pressButton('Cancel');
    resumeReads();
    await waitUntilAbsent('Preparing the ZIP file');

    expect(phone.system.shareRequests).toEqual([]);
  });
});

import { screen, waitFor } from '@testing-library/react-native';
import { createTestPhone, launchApp, openTab, pressButton, waitUntilAbsent } from '@test/support/app';
import { listFilePaths, readFileAtUri } from '@test/support/files';
import { readPdfPages } from '@test/support/pdf';
import { createSavedPhoto, insertMission } from '@test/support/records';

let phone;

beforeEach(async () => {
  phone = await createTestPhone();
  const { id } = await createSavedPhoto(phone, { pointId: insertMission(phone).points[0].id, note: 'Pole 12' });
  await phone.renderQueue.ensureRendered(id);
  await launchApp(phone);
  await openTab('Missions');
  await pressButton(/Clermont nord/);
  await pressButton('Export mission');
  await pressButton('PDF report');
});

describe('PDF report', () => {
  it('goes to the share sheet', async () => {
    await pressButton('Share PDF');
    await waitFor(() => expect(phone.system.shareRequests).toHaveLength(1));
    await waitUntilAbsent('Preparing the report');

    const [{ files, mimeType }] = phone.system.shareRequests;
    const pages = await readPdfPages(readFileAtUri(phone.fileStorage, files[0].uri));
    expect(mimeType).toBe('application/pdf');
    expect(pages.flatMap(({ lines }) => lines)).toContain('Pole 12');
  });

  it('is saved to the picked directory', async () => {
    await pressButton('Save PDF to folder');
    await screen.findByText(/saved in/);

    expect(listFilePaths(phone.externalStorage.driveStorage)).toEqual([
      expect.stringMatching(/^USB\/Report_Clermont-nord_.*\.pdf$/),
    ]);
  });

  it('saves one PDF per point', async () => {
    await pressButton('One PDF per point');
    await pressButton('Save PDFs to folder');
    await screen.findByText(/saved in/);

    expect(listFilePaths(phone.externalStorage.driveStorage)).toEqual(['USB/P-001_Clermont-nord.pdf']);
  });
});

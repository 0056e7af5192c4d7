import { createArchive, deliverExport, exportEntries, exportRecords } from '@test/support/archives';
import { createTestServices } from '@test/support/createTestServices';
import { listFilePaths } from '@test/support/files';
import { createSavedPhoto, insertMission } from '@test/support/records';
import { photos } from '@/services/database/schema';
import { editPhoto } from '@/services/photos/editPhoto';
import { findVoiceNote, getPhoto } from '@/services/photos/photoQueries';
import { writeSetting } from '@/services/settings/storedSettings';
import { CancellationError } from '@/utils/errors';
import { updateDeliverySettings } from '../deliverySettings';

const IMAGE_PATH = 'photos/P-001.jpg';

let services;
let photo;
let stampedJpeg;

beforeEach(async () => {
  services = await createTestServices();
  updateDeliverySettings(services, null, { fileNamePattern: '{pointName}' });
  const { id } = await createSavedPhoto(services, {
    pointId: insertMission(services).points[0].id,
    hasVoiceNote: true,
  });
  photo = await services.renderQueue.ensureRendered(id);
  stampedJpeg = Buffer.from(services.fileStorage.files.get(photo.stampedPath));
});

const replaceFile = (path, transform) =>
  services.fileStorage.files.set(path, transform(services.fileStorage.files.get(path)));
const corruptFile = (path) => replaceFile(path, (bytes) => bytes.with(1000, bytes[1000] ^ 1));
const truncateOriginal = () => replaceFile(photo.originalPath, (bytes) => bytes.slice(0, bytes.length * 0.3));
const deleteVoiceFile = () => services.fileStorage.deleteFile(findVoiceNote(services.database, photo.id).path);

const exportProblems = async () =>
  (await exportRecords(services, 'missing-or-damaged.csv')).map((row) => [
    row.File,
    row['In the archive'],
    row.Problem,
  ]);

describe('a missing voice note', () => {
  beforeEach(deleteVoiceFile);

  it('does not keep the image out of the archive', async () => {
    expect(await exportRecords(services, 'photos.csv')).toMatchObject([{ File: IMAGE_PATH, 'Voice note': '' }]);
  });

  it('is listed in the archive', async () => {
    expect(await exportProblems()).toEqual([['notes/P-001.m4a', 'No', 'Voice note missing']]);
  });

  it('leaves only its own photo unmarked', async () => {
    await createSavedPhoto(services);

    expect(await deliverExport(services)).toBe(1);
    expect(getPhoto(services.database, photo.id).exportedAt).toBeNull();
  });

  it('cancels the export if the user declines', async () => {
    await expect(createArchive(services, { confirmProblems: async () => false })).rejects.toThrow(CancellationError);

    expect(listFilePaths(services.fileStorage, 'cache/share')).toEqual([]);
  });
});

describe('a damaged original', () => {
  it('is replaced by its last good stamped copy, even after an edit', async () => {
    truncateOriginal();
    editPhoto(services.database, photo, { note: 'Split' });

    expect((await exportEntries(services))[IMAGE_PATH].equals(stampedJpeg)).toBe(true);
  });

  it('is flagged in the archive', async () => {
    truncateOriginal();

    expect(await exportProblems()).toEqual([
      [IMAGE_PATH, 'Yes', 'Original damaged: the last good stamped copy is delivered'],
    ]);
  });

  it('leaves its photo unmarked while the stamped copy lacks an edit', async () => {
    truncateOriginal();
    editPhoto(services.database, photo, { note: 'Split' });

    expect(await deliverExport(services)).toBe(0);
  });

  it('is left out of the originals, even if it has the right size', async () => {
    updateDeliverySettings(services, null, { includesOriginals: true });
    corruptFile(photo.originalPath);

    expect(await exportProblems()).toEqual([['originals/P-001.jpg', 'No', 'Original missing or damaged']]);
  });
});

describe('a stamped copy that is damaged at the same size', () => {
  beforeEach(() => corruptFile(photo.stampedPath));

  it('is rendered again', async () => {
    expect((await exportEntries(services))[IMAGE_PATH].equals(stampedJpeg)).toBe(true);
  });

  it('is left out if the original is damaged too', async () => {
    corruptFile(photo.originalPath);

    expect(Object.keys(await exportEntries(services))).not.toContain(IMAGE_PATH);
  });

  it('asks the user if it cannot be rendered again', async () => {
    corruptFile(photo.originalPath);
    const confirmProblems = jest.fn(async () => true);

    await createArchive(services, { confirmProblems });

    expect(confirmProblems.mock.calls).toMatchObject([[[{ problems: [{ kind: 'image', reason: 'damaged' }] }]]]);
  });
});

it('lists a photo whose files were removed to free space as missing', async () => {
  services.database.update(photos).set({ originalState: 'freed' }).run();

  expect(await exportProblems()).toEqual([[IMAGE_PATH, 'No', 'Missing from the phone, kept in a backup']]);
});

it('lists a photo that has neither an original nor a stamped copy as missing', async () => {
  [photo.originalPath, photo.stampedPath].forEach(services.fileStorage.deleteFile);

  expect(await exportProblems()).toEqual([[IMAGE_PATH, 'No', 'Original missing or damaged']]);
});

it('renders a photo again whose size limit a restore has changed', async () => {
  writeSetting(services.database, 'maxLongSidePx', 100);

  await createArchive(services);

  expect(getPhoto(services.database, photo.id).renderedLimits.maxLongSidePx).toBe(100);
});

it('leaves out a last good copy that exceeds the maximum file size', async () => {
  truncateOriginal();
  updateDeliverySettings(services, null, { maxFileSizeBytes: stampedJpeg.length - 1 });

  expect(await exportProblems()).toEqual([[IMAGE_PATH, 'No', 'Can’t be reduced to the maximum size']]);
});

import { createHash } from 'node:crypto';
import { createArchive, createPhotoAt, deliverExport, exportEntries, parseCsvRecords } from '@test/support/archives';
import { createTestServices } from '@test/support/createTestServices';
import { failFileWriters, listFilePaths } from '@test/support/files';
import { captureDraftPhoto, insertMission, listPhotos } from '@test/support/records';
import { createCancellingControl } from '@test/support/taskControls';
import { recordVisit } from '@/services/missions/pointVisits';
import { editPhoto } from '@/services/photos/editPhoto';
import { getPhoto } from '@/services/photos/photoQueries';
import { trashPhotos } from '@/services/photos/trash';
import { CancellationError } from '@/utils/errors';
import { updateDeliverySettings } from './deliverySettings';
import { markExported } from './exportMarks';
import { summarizeExport } from './summarizeExport';

const BASE_NAME = 'P-001_01_2027-01-07';

let services;
let mission;
let photo;

beforeEach(async () => {
  services = await createTestServices();
  const inserted = insertMission(services);
  mission = inserted.mission;
  const pointId = inserted.points[0].id;
  photo = await createPhotoAt(services, '2027-01-07 14:32:05', { pointId, note: 'Tête fendue', hasVoiceNote: true });
});

const listSharedPaths = () => listFilePaths(services.fileStorage, 'cache/share');

const exportColumn = async (scope, path, header) =>
  parseCsvRecords((await exportEntries(services, { scope }))[path]).map((record) => record[header]);

const exportPhotoIds = (scope) => exportColumn(scope, 'photos.csv', 'Photo ID');

describe('entries', () => {
  it('holds the photo, its notes, the tables and the checksums', async () => {
    expect(Object.keys(await exportEntries(services))).toEqual([
      `photos/${BASE_NAME}.jpg`,
      `notes/${BASE_NAME}.txt`,
      `notes/${BASE_NAME}.m4a`,
      'survey.xlsx',
      'photos.csv',
      'photos.geojson',
      'photos.kml',
      'points.csv',
      'points.geojson',
      'surveys.csv',
      'visits.csv',
      'SHA256SUMS',
    ]);
  });

  it('writes the text note', async () => {
    expect((await exportEntries(services))[`notes/${BASE_NAME}.txt`].toString()).toBe('Tête fendue');
  });

  it('writes the voice note', async () => {
    expect((await exportEntries(services))[`notes/${BASE_NAME}.m4a`].toString()).toBe(`audio of ${photo.id}`);
  });

  it('adds the original on request', async () => {
    updateDeliverySettings(services, null, { includesOriginals: true });

    const entries = await exportEntries(services);

    expect(entries[`originals/${BASE_NAME}.jpg`].equals(services.fileStorage.files.get(photo.originalPath))).toBe(true);
  });

  it('lists the SHA-256 of every other entry', async () => {
    updateDeliverySettings(services, null, { includesOriginals: true });

    const { SHA256SUMS, ...entries } = await exportEntries(services);

    const expectedLines = Object.entries(entries).map(
      ([path, bytes]) => `${createHash('sha256').update(bytes).digest('hex')}  ${path}\n`,
    );
    expect(SHA256SUMS.toString()).toBe(expectedLines.join(''));
  });

  it('renders a stale stamp before archiving it', async () => {
    const stalePhoto = await services.renderQueue.ensureRendered(photo.id);
    editPhoto(services.database, stalePhoto, { note: 'Replaced' });

    const checksums = (await exportEntries(services)).SHA256SUMS.toString();

    expect(checksums).not.toContain(stalePhoto.stampedSha256);
    expect(checksums).toContain(getPhoto(services.database, photo.id).stampedSha256);
  });

  it('stays within the announced size', async () => {
    const { paths } = await createArchive(services);

    const { sizeBytes } = await summarizeExport(services, { kind: 'library' });

    expect(services.fileStorage.getFileSize(paths[0])).toBeLessThanOrEqual(sizeBytes);
  });
});

describe('scopes', () => {
  it('omits trashed photos and unsaved new photos', async () => {
    trashPhotos(services, [(await createPhotoAt(services, '2027-01-07 15:00:00')).id]);
    await captureDraftPhoto(services);

    expect(await exportPhotoIds({ kind: 'library' })).toEqual([photo.id]);
  });

  it.each([
    ['a mission', () => ({ kind: 'mission', missionId: mission.id })],
    ['a selection', () => ({ kind: 'selection', photoIds: [photo.id] })],
    ['a date range', () => ({ kind: 'dateRange', range: { startDate: '2027-01-07', endDate: '2027-01-07' } })],
  ])('exports only the photos of %s', async (_name, buildScope) => {
    await createPhotoAt(services, '2027-01-06 23:59:59');
    await createPhotoAt(services, '2027-01-08 00:00:00');

    expect(await exportPhotoIds(buildScope())).toEqual([photo.id]);
  });

  it.each([
    ['new', { kind: 'notExported' }],
    ['dated', { kind: 'dateRange', range: { startDate: '2027-01-05', endDate: '2027-01-05' } }],
  ])("exports only a mission's %s photos", async (_name, subset) => {
    await deliverExport(services);
    const { id } = await createPhotoAt(services, '2027-01-05 09:00:00', { pointId: photo.pointId });
    await createPhotoAt(services, '2027-01-05 10:00:00');

    expect(await exportPhotoIds({ ...subset, missionId: mission.id })).toEqual([id]);
  });

  it('gives a point the path of a photo that an earlier export delivered', async () => {
    await deliverExport(services);
    recordVisit(services, photo.pointId, 'done');

    expect(await exportColumn({ kind: 'notExported' }, 'points.csv', 'Other photos')).toEqual([
      `photos/${BASE_NAME}.jpg`,
    ]);
  });

  it('gives a point no path for a photo that was never sent', async () => {
    await createPhotoAt(services, '2027-01-08 09:00:00', { pointId: photo.pointId });

    expect(await exportColumn({ kind: 'selection', photoIds: [photo.id] }, 'points.csv', 'Other photos')).toEqual([
      `photos/${BASE_NAME}.jpg`,
    ]);
  });

  it('exports the points of a mission without photos', async () => {
    const missionId = insertMission(services, { points: [{ name: 'B' }, { name: 'A' }] }).mission.id;

    expect(await exportColumn({ kind: 'mission', missionId }, 'points.csv', 'Name')).toEqual(['B', 'A']);
  });

  it('lists the missions that were photographed or visited in a date range', async () => {
    const createVisit = (localDateTime) => [{ visited: true, visitedAt: Date.parse(localDateTime) }];
    insertMission(services, { name: 'Inside', points: createVisit('2027-01-07T23:00:00') });
    insertMission(services, { name: 'Outside', points: createVisit('2027-01-08T00:00:00') });
    const scope = { kind: 'dateRange', range: { startDate: null, endDate: '2027-01-07' } };

    expect((await exportColumn(scope, 'points.csv', 'Mission')).sort()).toEqual(['Clermont nord', 'Inside']);
  });
});

describe('export marks', () => {
  it('omits a marked photo from the photos not yet exported', async () => {
    await deliverExport(services);

    expect(await exportPhotoIds({ kind: 'notExported' })).toEqual([]);
  });

  it('includes a marked photo again after an edit', async () => {
    await deliverExport(services);
    editPhoto(services.database, getPhoto(services.database, photo.id), { note: 'Replaced' });

    expect(await exportPhotoIds({ kind: 'notExported' })).toEqual([photo.id]);
  });

  it('does not mark a photo that was edited after it was archived', async () => {
    const archive = await createArchive(services);
    editPhoto(services.database, photo, { note: 'Replaced' });

    await markExported(services, archive);

    expect(listPhotos(services)[0].exportedAt).toBeNull();
  });
});

describe('failures and cleanup', () => {
  it('refuses when there is no space to render the photos', async () => {
    services.system.freeBytes = 1000;

    await expect(createArchive(services)).rejects.toMatchObject({ messageKey: 'errors.notEnoughSpace' });
  });

  it('exports with the clock at 1970', async () => {
    const clock = jest.spyOn(Date, 'now').mockReturnValue(60_000);

    const entries = await exportEntries(services).finally(() => clock.mockRestore());

    expect(Object.keys(entries)).toContain(`photos/${BASE_NAME}.jpg`);
  });

  it('leaves no file when cancelled', async () => {
    const control = createCancellingControl(1);

    await expect(createArchive(services, {}, control)).rejects.toBeInstanceOf(CancellationError);

    expect(listSharedPaths()).toEqual([]);
  });

  it('leaves no file when a write fails', async () => {
    failFileWriters(services.fileStorage);

    await expect(createArchive(services)).rejects.toThrow('ENOSPC');

    expect(listSharedPaths()).toEqual([]);
  });

  it('keeps only the latest archive', async () => {
    await createArchive(services);

    const { paths } = await createArchive(services);

    expect(listSharedPaths()).toEqual(paths);
  });
});

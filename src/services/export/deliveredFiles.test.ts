import fc from 'fast-check';
import {
  createArchive,
  createPhotoAt,
  deliverExport,
  exportEntries,
  exportRecords,
  parseCsvRecords,
  readArchiveEntries,
} from '@test/support/archives';
import { createTestServices } from '@test/support/createTestServices';
import { createSavedPhoto, insertMission, insertTemplate, listPhotos } from '@test/support/records';
import { photoSequences } from '@/services/database/schema';
import { deletePoint, renamePoint } from '@/services/missions/editPoints';
import { editPhoto } from '@/services/photos/editPhoto';
import { restorePhotos, trashPhotos } from '@/services/photos/trash';
import { movePhotosToPoint } from '@/services/surveys/movePhotos';
import { resolveDatePreset } from '@/utils/dateRange';
import { updateDeliverySettings } from './deliverySettings';
import { markExported } from './exportMarks';
import { isExportEmpty, summarizeExport } from './summarizeExport';

const NOT_EXPORTED = { kind: 'notExported' };

let services;
let mission;
let points;
let photo;

beforeEach(async () => {
  services = await createTestServices();
  const templateId = insertTemplate(services, { photoSteps: ['Overview'] }).id;
  ({ mission, points } = insertMission(services, { templateId, points: [{}, {}] }));
  updateDeliverySettings(services, null, { fileNamePattern: '{pointName}_{stepNumber}' });
  photo = await createSavedPhoto(services, { pointId: points[0].id });
  await deliverExport(services);
});

const exportChanges = async (scope = NOT_EXPORTED) =>
  (await exportRecords(services, 'changes.csv', { scope })).map((row) => [row.File, row.Change, row['New file']]);

describe('changes.csv', () => {
  it('is absent when nothing that was sent has changed', async () => {
    expect(Object.keys(await exportEntries(services))).not.toContain('changes.csv');
  });

  it('lists a photo that was moved to another pole as renamed', async () => {
    await movePhotosToPoint(services, [photo.id], points[1].id);

    expect(await exportChanges()).toEqual([['photos/P-001_1.jpg', 'Renamed', 'photos/P-002_1.jpg']]);
  });

  it('sends a moved photo again when a selected one takes its path', async () => {
    await movePhotosToPoint(services, [photo.id], points[1].id);
    const { id } = await createSavedPhoto(services, { pointId: points[0].id });

    expect(await exportChanges({ kind: 'selection', photoIds: [id] })).toEqual([
      ['photos/P-001_1.jpg', 'Replaced', 'photos/P-002_1.jpg'],
    ]);
  });

  it("lists an earlier photo that was edited today in a mission's export of today", async () => {
    const earlierPhoto = await createPhotoAt(services, '2026-03-02 10:00:00', { pointId: points[1].id });
    await deliverExport(services);
    editPhoto(services.database, earlierPhoto, { note: 'Split' });

    expect(
      await exportChanges({ kind: 'dateRange', missionId: mission.id, range: resolveDatePreset('today') }),
    ).toEqual([['photos/P-002_1.jpg', 'Replaced', '']]);
  });

  it('lists an edited photo as replaced', async () => {
    editPhoto(services.database, photo, { note: 'Split' });

    expect(await exportChanges()).toEqual([['photos/P-001_1.jpg', 'Replaced', '']]);
  });

  it('lists a trashed photo as deleted', async () => {
    trashPhotos(services, [photo.id]);

    expect(await exportChanges()).toEqual([['photos/P-001_1.jpg', 'Deleted', '']]);
  });

  it('lists a cleared note as deleted', async () => {
    editPhoto(services.database, photo, { note: 'Split' });
    await deliverExport(services);
    editPhoto(services.database, photo, { note: '' });

    expect(await exportChanges()).toContainEqual(['notes/P-001_1.txt', 'Deleted', '']);
  });

  it('lists a path that a retake has taken as replaced', async () => {
    trashPhotos(services, [photo.id]);
    await createSavedPhoto(services, { pointId: points[0].id, note: 'Sharper' });

    expect(await exportChanges()).toEqual([['photos/P-001_1.jpg', 'Replaced', '']]);
  });

  it('lists a change only until it has been delivered', async () => {
    trashPhotos(services, [photo.id]);
    await deliverExport(services, { scope: NOT_EXPORTED });

    expect(isExportEmpty(await summarizeExport(services, NOT_EXPORTED))).toBe(true);
  });

  it('sends a photo again if it is restored after its deletion was reported', async () => {
    trashPhotos(services, [photo.id]);
    await deliverExport(services);
    restorePhotos(services, [photo.id]);

    expect((await summarizeExport(services, NOT_EXPORTED)).photoCount).toBe(1);
  });

  it('tells the first mission of a photo that was moved to another and sent with it', async () => {
    const other = insertMission(services, { points: [{ name: 'B-1' }] });
    await movePhotosToPoint(services, [photo.id], other.points[0].id);
    await deliverExport(services, { scope: { kind: 'mission', missionId: other.mission.id } });

    expect(await exportChanges({ ...NOT_EXPORTED, missionId: mission.id })).toEqual([
      ['photos/P-001_1.jpg', 'Deleted', ''],
    ]);
  });

  it('lists the files that deleting their point renames', async () => {
    const [point] = insertMission(services, { points: [{ name: 'B', importedAttributes: { INSEE: '63041' } }] }).points;
    updateDeliverySettings(services, point.missionId, { fileNamePattern: '{column:INSEE}_{pointName}' });
    await createSavedPhoto(services, { pointId: point.id });
    await deliverExport(services);
    deletePoint(services, point.id);

    expect(await exportChanges()).toEqual([['photos/63041_B.jpg', 'Renamed', 'photos/B.jpg']]);
  });

  it('lists the files that a new setting renames', async () => {
    updateDeliverySettings(services, mission.id, { hasPointDirectories: true });

    expect(await exportChanges({ kind: 'library' })).toEqual([
      ['photos/P-001_1.jpg', 'Renamed', 'photos/P-001/P-001_1.jpg'],
    ]);
  });
});

describe('the summary of a selection', () => {
  let selection;

  beforeEach(async () => {
    selection = { kind: 'selection', photoIds: [(await createSavedPhoto(services, { pointId: points[1].id })).id] };
  });

  it('counts a renamed photo that is sent again with it', async () => {
    renamePoint(services, points[0].id, 'R-1');

    expect(await summarizeExport(services, selection)).toMatchObject({ photoCount: 2, resentPhotoCount: 1 });
  });

  it('does not count an edited photo that has kept its name', async () => {
    editPhoto(services.database, photo, { note: 'Split' });

    expect(await summarizeExport(services, selection)).toMatchObject({ photoCount: 1, resentPhotoCount: 0 });
  });

  it('reserves no name', async () => {
    const listSequences = () => services.database.select().from(photoSequences).all();
    renamePoint(services, points[0].id, 'R-1');
    const expectedSequences = listSequences();

    await summarizeExport(services, selection);

    expect(listSequences()).toEqual(expectedSequences);
  });
});

describe('Undo of a move', () => {
  it('leaves nothing new to export', async () => {
    await (await movePhotosToPoint(services, [photo.id], points[1].id)).revertChange();

    expect((await summarizeExport(services, NOT_EXPORTED)).photoCount).toBe(0);
  });

  it('is no longer offered once the office has the move', async () => {
    const { canRevert } = await movePhotosToPoint(services, [photo.id], points[1].id);
    await deliverExport(services, { scope: NOT_EXPORTED });

    expect(canRevert()).toBe(false);
  });
});

it('gives an office that applies each new export the files of a full one', async () => {
  const listPhotoFiles = ({ checksumsByPath }) => [...checksumsByPath].filter(([path]) => path.includes('/'));
  const commands = {
    capture: ({ pointId }) => createSavedPhoto(services, { pointId }),
    move: ({ target, pointId }) => target.status === 'active' && movePhotosToPoint(services, [target.id], pointId),
    toggleNote: ({ target }) => editPhoto(services.database, target, { note: target.note ? '' : 'Split' }),
    toggleTrash: ({ target }) => (target.status === 'active' ? trashPhotos : restorePhotos)(services, [target.id]),
    rename: ({ pointId, index }) => renamePoint(services, pointId, `R-${index}`),
    deliver: async ({ officeFiles }) => {
      const archive = await createArchive(services, { scope: NOT_EXPORTED });
      const entries = await readArchiveEntries(await services.fileStorage.readFile(archive.paths[0]));
      for (const { File } of parseCsvRecords(entries['changes.csv'] ?? '')) officeFiles.delete(File);
      for (const [path, sha256] of listPhotoFiles(archive)) officeFiles.set(path, sha256);
      await markExported(services, archive);
    },
  };
  const stepArbitrary = fc.tuple(fc.constantFrom('deliver', 'toggleTrash', ...Object.keys(commands)), fc.nat(5));

  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 15 }),
      fc.constantFrom('stepNumber', 'photoIndex'),
      async (steps, token) => {
        services = await createTestServices();
        const templateId = insertTemplate(services, { photoSteps: ['Overview'] }).id;
        const pointIds = insertMission(services, { templateId, points: [{}, {}] }).points.map(({ id }) => id);
        updateDeliverySettings(services, null, { fileNamePattern: `{pointName}_{${token}}` });
        const officeFiles = new Map();

        for (const [name, index] of [['capture', 0], ...steps, ['deliver', 0]]) {
          const photos = listPhotos(services);
          await commands[name]({
            officeFiles,
            index,
            pointId: pointIds[index % 2],
            target: photos[index % photos.length],
          });
        }

        expect(officeFiles).toEqual(new Map(listPhotoFiles(await createArchive(services))));
      },
    ),
    { numRuns: 4, endOnFailure: true },
  );
});

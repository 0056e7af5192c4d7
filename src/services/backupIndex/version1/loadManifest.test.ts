import { readFileSync } from 'node:fs';
import { createRandom } from '@dev/createRandom';
import { createFakeServiceAdapters } from '@test/fakes/createFakeServiceAdapters';
import {
  backUpToDrive,
  copyFixtureToDrive,
  corruptFile,
  createPhoneWithDrive,
  findDriveBackups,
  findDrivePath,
  planDriveRestore,
  readTables,
  relaunchWithEmptyDatabase,
  restoreFromDrive,
} from '@test/support/backup';
import { createTestServices } from '@test/support/createTestServices';
import { listFilePaths } from '@test/support/files';
import { mutateBytes, MUTATION_COUNT } from '@test/support/mutateBytes';
import { listPhotos } from '@test/support/records';
import { readPointValues } from '@test/support/surveys';
import { createTaskControl } from '@test/support/taskControls';
import { createOriginalHasher } from '@/services/photos/createOriginalHasher';
import { hasRequiredChanges } from '@/services/restore/restoreMessages';
import { planImageRemoval } from '@/services/storageUsage/freeUpSpace';
import { discardDraft } from '@/services/surveys/closeDraft';
import { findInterruptedDraft } from '@/services/surveys/draftQueries';

const createPhoneWithFixture = async (fixtureName, databaseBytes) => {
  const phone = await createTestServices(await createFakeServiceAdapters(databaseBytes));
  copyFixtureToDrive(phone, fixtureName);
  return phone;
};

const findManifestPath = (phone) => findDrivePath(phone, 'manifest-000001.json');
const readManifestJson = (phone) =>
  JSON.parse(Buffer.from(phone.externalStorage.driveStorage.files.get(findManifestPath(phone))).toString());

const writeManifest = (phone, content, sequenceNumber = 1) =>
  phone.externalStorage.driveStorage.files.set(
    findManifestPath(phone).replace('1.json', `${sequenceNumber}.json`),
    new Uint8Array(Buffer.from(content)),
  );

const editManifest = (phone, editJson, sequenceNumber) => {
  const manifest = readManifestJson(phone);
  editJson(manifest);
  writeManifest(phone, JSON.stringify(manifest), sequenceNumber);
};

/** Returns the photo files of the drive by their path on a phone. */
const listDrivePhotoFiles = (phone) =>
  [...phone.externalStorage.driveStorage.files]
    .filter(([path]) => path.includes('/photos/'))
    .map(([path, bytes]) => [path.replace(/.*\/photos\/..\//, 'photos/'), bytes]);

/** Returns the phone that wrote `backup-v1-surveys`, after its update to the current version. */
const createMigratedPhone = async () => {
  const databaseBytes = new Uint8Array(readFileSync('test/fixtures/formats/database-v1-surveys.db'));
  const phone = await createPhoneWithFixture('backup-v1-surveys', databaseBytes);
  listDrivePhotoFiles(phone).forEach(([path, bytes]) => phone.fileStorage.writeFile(path, bytes));
  // Version 1 did not back up an unsaved edit of a saved photo.
  discardDraft(phone, findInterruptedDraft(phone.database).surveyId);
  await phone.preferences.setItem('installationId', 'bd856c56');
  return phone;
};

const restoreOnNewPhone = async (phone, options) => {
  const newPhone = await createPhoneWithDrive(phone);
  await restoreFromDrive(newPhone, options);
  return newPhone;
};

/** Omits where each draft was left, since a restore opens its form. */
const readHashedTables = async (phone) => {
  const hashNextOriginals = createOriginalHasher(phone);
  while (await hashNextOriginals());
  const tables = readTables(phone);
  return { ...tables, surveyDrafts: tables.surveyDrafts.map(({ isCapturing, isFormOpen, ...draft }) => draft) };
};

describe('version 1 migration', () => {
  it.each(['backup-v1', 'backup-v1-surveys'])('restores every photo, note and file of %s', async (fixtureName) => {
    const phone = await createPhoneWithFixture(fixtureName);
    const expectedNotes = readManifestJson(phone).photos.map(({ photo }) => [photo.id, photo.note]);

    expect(await restoreFromDrive(phone)).toMatchObject({ damage: { fileCount: 0 } });
    expect(new Map(listPhotos(phone).map(({ id, note }) => [id, note]))).toEqual(new Map(expectedNotes));
    expect(listFilePaths(phone.fileStorage)).toEqual(
      listDrivePhotoFiles(phone)
        .map(([path]) => path)
        .sort(),
    );
  });

  it('gives a migrated phone and its migrated backup the same rows', async () => {
    const phone = await createMigratedPhone();

    expect(await readHashedTables(await restoreOnNewPhone(phone))).toEqual(await readHashedTables(phone));
  });

  it('finds nothing to restore on the migrated phone', async () => {
    const plan = await planDriveRestore(await createMigratedPhone());

    expect([hasRequiredChanges(plan), plan.optionalGroups]).toEqual([false, []]);
  });

  it('takes the next backup without changing or copying a file', async () => {
    const phone = await createMigratedPhone();
    const { files } = phone.externalStorage.driveStorage;
    const earlierFiles = [...files];

    expect(await backUpToDrive(phone)).toMatchObject({ copiedBytes: 0, damage: { fileCount: 0 } });
    expect(earlierFiles.filter(([path, bytes]) => files.get(path) !== bytes)).toEqual([]);
    expect(await findDriveBackups(phone)).toHaveLength(1);
  });

  it('follows what version 1 changed after its last backup', async () => {
    const phone = await createMigratedPhone();
    editManifest(phone, (manifest) => {
      manifest.photos.forEach(({ photo }) => Object.assign(photo, { note: 'Earlier note', seriesId: null }));
      manifest.missionPoints.forEach((point) =>
        Object.assign(point, { visited: true, visitedAt: 5, visitOutcome: 'done' }),
      );
    });
    await backUpToDrive(phone);

    expect(await readHashedTables(await restoreOnNewPhone(phone))).toEqual(await readHashedTables(phone));
  });

  it('counts nothing as deleted after the database was emptied', async () => {
    const phone = await createMigratedPhone();
    const expectedTables = await readHashedTables(phone);
    await backUpToDrive(await relaunchWithEmptyDatabase(phone));

    expect(await readHashedTables(await restoreOnNewPhone(phone))).toMatchObject({
      ...expectedTables,
      templateVersions: expect.anything(),
    });
  });

  it('offers the photos that only an earlier manifest lists', async () => {
    const phone = await createPhoneWithFixture('backup-v1');
    const [{ photo }] = readManifestJson(phone).photos;
    editManifest(phone, (manifest) => manifest.photos.shift(), 2);

    expect(await restoreFromDrive(phone)).toMatchObject({ addedPhotoCount: 2 });
    expect(await restoreFromDrive(phone, { includesDeleted: true })).toMatchObject({
      addedPhotoCount: 1,
      damage: { fileCount: 0 },
    });
    expect(readPointValues(phone.database, photo.pointId)).toEqual({ Hauteur: 7.5 });
  });
});

describe('Free up space before the migrated originals are hashed', () => {
  const planRemoval = async (phone) => {
    const { missionId } = listPhotos(phone).find((photo) => photo.missionId && photo.stampedPath);
    return planImageRemoval(phone, await phone.externalStorage.pickDirectory(), missionId, createTaskControl());
  };

  it('includes originals whose copies are intact', async () => {
    expect((await planRemoval(await createMigratedPhone())).photoIds).toHaveLength(1);
  });

  it('skips originals whose copies are corrupt at the same size', async () => {
    const phone = await createMigratedPhone();
    for (const { originalPath } of listPhotos(phone))
      corruptFile(phone.externalStorage.driveStorage, findDrivePath(phone, originalPath));

    expect((await planRemoval(phone)).photoIds).toEqual([]);
  });
});

describe('a version 1 manifest', () => {
  let phone;

  beforeEach(async () => {
    phone = await createPhoneWithFixture('backup-v1');
  });

  const readStatus = async () => (await findDriveBackups(phone))[0].status;

  it('is read after a text editor has saved it with a byte order mark and CRLF', async () => {
    writeManifest(phone, `\uFEFF${JSON.stringify(readManifestJson(phone), null, 2).replaceAll('\n', '\r\n')}`);

    expect(await restoreFromDrive(phone)).toMatchObject({ addedPhotoCount: 3 });
  });

  it('keeps a note that spans several chunks and looks like the start of a photo', async () => {
    const note = '{"photo":{"id":"é📍]}'.repeat(20_000);
    editManifest(phone, (manifest) => (manifest.photos[1].photo.note = note));
    await restoreFromDrive(phone);

    expect(listPhotos(phone)[1].note === note).toBe(true);
  });

  it.each([
    ['a duplicate photo', (manifest) => manifest.photos.push(manifest.photos[1])],
    ['a point without its mission', (manifest) => manifest.missions.pop()],
    ['a photo without a time', (manifest) => delete manifest.photos[0].photo.createdAt],
    ['a path outside its directory', (manifest) => (manifest.photos[0].voiceNote.path = '../SQLite/jalon.db')],
    ['another format version', (manifest) => (manifest.formatVersion = 0)],
  ])('is damaged if it has %s', async (_description, editJson) => {
    editManifest(phone, editJson);

    expect(await readStatus()).toBe('damaged');
  });

  it('is refused after a random mutation, or restores only into photo directories', async () => {
    const random = createRandom(1);
    const bytes = phone.externalStorage.driveStorage.files.get(findManifestPath(phone));
    // Each case migrates a database, which takes far longer than the other parsers do.
    for (let index = 0; index < MUTATION_COUNT / 10; index += 1) {
      writeManifest(phone, mutateBytes(bytes, random));
      if ((await readStatus()) !== 'valid') continue;
      const paths = listFilePaths((await restoreOnNewPhone(phone)).fileStorage);
      expect(paths.filter((path) => !/^photos\/[\da-f-]{36}\/[\w.-]+$/.test(path))).toEqual([]);
    }
    expect.hasAssertions();
  });

  it('is damaged wherever it is cut', async () => {
    const text = JSON.stringify(readManifestJson(phone));
    const lastPhotoOffset = text.lastIndexOf('{"photo"');
    for (const length of [
      0,
      100,
      text.indexOf('{"photo"'),
      lastPhotoOffset - 1,
      lastPhotoOffset,
      text.length - 2,
      text.length - 1,
    ]) {
      writeManifest(phone, text.slice(0, length));
      expect(await readStatus()).toBe('damaged');
    }
  });
});

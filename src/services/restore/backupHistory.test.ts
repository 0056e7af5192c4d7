import fc from 'fast-check';
import {
  backUpToDrive,
  corruptFile,
  createPhoneWithDrive,
  deletePhotos,
  findDrivePath,
  restoreFromDrive,
  truncateFile,
} from '@test/support/backup';
import { createSavedPhoto, getSmallJpeg, listPhotos } from '@test/support/records';
import { buildFormValues, createSurveyJob, POLE_TEMPLATE } from '@test/support/surveys';
import { ensureInstallationId } from '@/services/backup/backupStatus';
import { recordVisit } from '@/services/missions/pointVisits';
import { editPhoto } from '@/services/photos/editPhoto';
import { getPhoto } from '@/services/photos/photoQueries';
import { saveSurvey } from '@/services/surveys/closeDraft';
import { openSurveyForm } from '@/services/surveys/openDraft';

const pickItem = (items, seed) => items[seed % items.length];
const isEqualBytes = (first, second) => first !== undefined && Buffer.compare(first, second) === 0;

/** Returns each note, value and visit by row id. */
const readRecords = ({ database }) =>
  new Map(
    database
      .all(
        `select id, note as content from photos union all select id, outcome from pointVisits
         union all select id, templateValues from surveys`,
      )
      .map(({ id, content }) => [id, content]),
  );

/** The model of one phone. `heldRecords` and `heldPhotoIds` are what its finished backups have held. */
const createPhoneModel = async (services) => ({
  services,
  installationId: await ensureInstallationId(services),
  hasBackup: false,
  heldRecords: new Map(),
  heldPhotoIds: new Set(),
  editedIds: new Set(),
  unsavedEditIds: new Set(),
});

const restoreFrom = (services, source, options) =>
  restoreFromDrive(services, {
    ...options,
    isSelected: ({ installationId }) => installationId === source.installationId,
  });

const recordEdit = (phone, id) => [phone.editedIds, phone.unsavedEditIds].forEach((ids) => ids.add(id));

const COMMANDS = {
  capture: async (model, { services }, seed) => {
    const image = Uint8Array.of(...getSmallJpeg(services), model.originals.size);
    const { id } = await createSavedPhoto(services, {
      image,
      pointId: pickItem(model.pointIds, seed),
      hasVoiceNote: seed % 2 === 0,
    });
    model.originals.set(id, image);
  },
  editNote: (_model, phone, seed, photo) => {
    editPhoto(phone.services.database, photo, { note: `${photo.note} ${phone.installationId}${seed}`.trim() });
    recordEdit(phone, photo.id);
  },
  editValues: (model, phone, _seed, { surveyId }) => {
    openSurveyForm(phone.services, surveyId);
    saveSurvey(
      phone.services,
      surveyId,
      buildFormValues(phone.services, surveyId, { Height: String(model.stepCount) }),
    );
    recordEdit(phone, surveyId);
  },
  visit: (model, { services }, seed) => recordVisit(services, pickItem(model.pointIds, seed), 'done'),
  delete: (_model, phone, _seed, photo) => {
    phone.editedIds.add(photo.id);
    phone.unsavedEditIds.delete(photo.id);
    return deletePhotos(phone.services, [photo.id]);
  },
  damage: (model, { services }, seed, photo) => {
    const isOnDrive = seed % 2 === 0;
    const storage = isOnDrive ? model.drive : services.fileStorage;
    const path = isOnDrive ? findDrivePath(services, photo.originalPath) : photo.originalPath;
    if (!isEqualBytes(storage.files.get(path), model.originals.get(photo.id))) return;
    pickItem([truncateFile, corruptFile, ({ files }) => files.delete(path)], seed)(storage, path);
    if (isOnDrive) model.damagedCopyIds.add(photo.id);
  },
  backup: async (model, phone) => {
    const { newerRowCount } = await backUpToDrive(phone.services);
    const earlierContents = [...model.backedUpContents];
    for (const [id, content] of readRecords(phone.services)) {
      // An index that starts from the other phone's can already have a later version of the row.
      const laterContents = newerRowCount > 0 ? earlierContents.filter(([otherId]) => otherId === id) : [];
      phone.heldRecords.set(id, [content, ...laterContents.map(([, laterContent]) => laterContent)]);
      model.backedUpContents.push([id, content]);
    }
    for (const { id, originalPath } of listPhotos(phone.services)) {
      if (isEqualBytes(phone.services.fileStorage.files.get(originalPath), model.originals.get(id)))
        phone.heldPhotoIds.add(id);
    }
    phone.hasBackup = true;
    phone.unsavedEditIds.clear();
  },
  restore: async (model, phone, seed) => {
    const source = pickItem(
      model.phones.filter(({ hasBackup }) => hasBackup),
      seed,
    );
    const takesBackup = seed % 3 === 0;
    const earlierRecords = readRecords(phone.services);
    await restoreFrom(phone.services, source, { takesBackup, includesDeleted: seed % 5 < 2 });

    for (const [id, content] of readRecords(phone.services)) {
      if (phone.unsavedEditIds.has(id) && !takesBackup) expect(content).toBe(earlierRecords.get(id));
      if (source !== phone && source.heldRecords.has(id) && !phone.editedIds.has(id)) {
        expect(source.heldRecords.get(id)).toContain(content);
      }
    }
    expect([...readRecords(phone.services).keys()]).toEqual(expect.arrayContaining([...earlierRecords.keys()]));
    expectOriginalsIntact(
      model,
      phone.services,
      listPhotos(phone.services)
        .map(({ id }) => id)
        .filter((id) => source.heldPhotoIds.has(id)),
    );
  },
};

const PHOTO_COMMAND_NAMES = ['editNote', 'editValues', 'delete', 'damage'];

const expectOriginalsIntact = ({ originals, damagedCopyIds }, { fileStorage }, photoIds) => {
  const isIntact = (id) => isEqualBytes(fileStorage.files.get(`photos/${id}/original.jpg`), originals.get(id));
  expect(photoIds.filter((id) => !damagedCopyIds.has(id) && !isIntact(id))).toEqual([]);
};

/** Returns the photo files of the drive and of both phones, without the damaged originals. */
const listIntactFiles = ({ drive, phones, originals }) =>
  [drive, ...phones.map(({ services }) => services.fileStorage)].flatMap(({ files }) =>
    [...files]
      .filter(([path]) => path.includes('photos/'))
      .filter(
        ([path, bytes]) => !path.endsWith('original.jpg') || isEqualBytes(bytes, originals.get(path.split('/').at(-2))),
      )
      .map(([path, bytes]) => ({ files, path, bytes })),
  );

const runCommand = async (model, [commandName, phoneIndex, seed]) => {
  const phone = model.phones[phoneIndex];
  const photoIds = new Set(listPhotos(phone.services).map(({ id }) => id));
  const photoId = pickItem(
    [...model.originals.keys()].filter((id) => photoIds.has(id)),
    seed,
  );
  if (!photoId && PHOTO_COMMAND_NAMES.includes(commandName)) return;

  const intactFiles = ['backup', 'restore'].includes(commandName) ? listIntactFiles(model) : [];
  model.stepCount += 1;
  await COMMANDS[commandName](model, phone, seed, photoId && getPhoto(phone.services.database, photoId));
  expect(intactFiles.filter(({ files, path, bytes }) => files.get(path) !== bytes).map(({ path }) => path)).toEqual([]);
};

const createModel = async () => {
  const { services, pointIds } = await createSurveyJob({ ...POLE_TEMPLATE, photoSteps: [] });
  const phones = [await createPhoneModel(services), await createPhoneModel(await createPhoneWithDrive(services))];
  const drive = services.externalStorage.driveStorage;
  return {
    phones,
    pointIds,
    drive,
    stepCount: 0,
    originals: new Map(),
    damagedCopyIds: new Set(),
    backedUpContents: [],
  };
};

// Both phones start with the mission and one photo.
const INITIAL_COMMANDS = [
  ['capture', 0, 0],
  ['backup', 0, 0],
  ['restore', 1, 0],
];

test('backup history', async () => {
  const commandName = fc.constantFrom(...Object.keys(COMMANDS), 'capture', 'backup', 'restore');
  const commands = fc.array(fc.noBias(fc.tuple(commandName, fc.nat(1), fc.nat(59))), { minLength: 20, maxLength: 30 });

  const property = fc.asyncProperty(commands, async (generatedCommands) => {
    const model = await createModel();
    for (const command of [...INITIAL_COMMANDS, ...generatedCommands]) await runCommand(model, command);

    for (const phone of model.phones.filter(({ hasBackup }) => hasBackup)) {
      const newPhone = await createPhoneWithDrive(phone.services);
      await restoreFrom(newPhone, phone, { includesDeleted: true });
      const records = readRecords(newPhone);
      phone.heldRecords.forEach((contents, id) => expect(contents).toContain(records.get(id)));
      expectOriginalsIntact(model, newPhone, [...phone.heldPhotoIds]);
    }
  });
  await fc.assert(property, { numRuns: 12, endOnFailure: true });
});

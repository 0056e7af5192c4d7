import { millisecondsInDay } from 'date-fns/constants';
import { backUpToDrive, createSampleLibrary, restoreFromDrive } from '@test/support/backup';
import { createTestServices } from '@test/support/createTestServices';
import {
  buildTestRecord,
  captureDraftPhoto,
  createSavedPhoto,
  getSmallJpeg,
  insertTemplate,
} from '@test/support/records';
import { saveAnnotation } from '@/services/surveys/storedAnnotation';
import { prepareCaptureStorage } from '@/services/capture/storeCapture';
import { photos } from '@/services/database/schema';
import { discardDrafts, saveDrafts } from '@/services/drafts/closeDraft';
import { autosaveForm, openDraft } from '@/services/drafts/editDraft';
import { createMission } from '@/services/missions/editMission';
import { editPhoto } from '@/services/photos/editPhoto';
import { isPhotoTrashed } from '@/services/photos/photoConditions';
import { removeDeletedPhotos } from '@/services/photos/removeDeletedPhotos';
import { purgeExpiredPhotos, trashPhotos } from '@/services/photos/trash';
import { recordVoiceNote } from '@/services/voice/voiceNoteAudio';

// More than one INSERT statement holds.
const ROUTE_POINT_COUNT = 120;

const recordAudio = async (services, photoId, durationSec) => {
  const controller = new AbortController();
  const request = { stopSignal: controller.signal, onStart: () => {}, onProgress: () => controller.abort() };
  const recording = recordVoiceNote(services, photoId, request);
  services.audio.advanceTime(durationSec);
  await (await recording).storeVoiceNote();
};

const createCaptureOperation = (services, { record }) =>
  prepareCaptureStorage(services, record, services.fileStorage.createImportableFile(getSmallJpeg(services)));

const prepareOpenSeries = async (services) => {
  const { id: templateId, fields } = insertTemplate(services, { photoSteps: ['Head', 'Base'] });
  const head = await captureDraftPhoto(services, { templateId, photoStepIndex: 0 });
  const base = await captureDraftPhoto(services, { templateId, photoStepIndex: 1 });
  const formValues = { notes: { [head.id]: 'Cracked', [base.id]: 'Rotten' }, templateInputs: { [fields[0].id]: 'B7' } };
  autosaveForm(services.database, formValues);
  await recordAudio(services, head.id, 25);
  return { formValues, record: buildTestRecord(services, { templateId, photoStepIndex: 0 }) };
};

const prepareOpenEdit = async (services) => {
  const { id: photoId } = await createSavedPhoto(services, { note: 'Leaning', hasVoiceNote: true });
  const formValues = { notes: { [photoId]: 'Leaning north' }, templateInputs: {} };
  openDraft(services, photoId);
  autosaveForm(services.database, formValues);
  await recordAudio(services, photoId, 25);
  return { photoId, formValues };
};

const prepareRenderedPhoto = async (services) =>
  services.renderQueue.ensureRendered((await createSavedPhoto(services, { note: 'Leaning' })).id);

const createSaveOperation = (services, context) => async () => saveDrafts(services, context.formValues);

const createRenderOperation = (services, photo) => () => services.renderQueue.ensureRendered(photo.id);

/** `prepareStorage` resolves to a context. `createOperation` returns the user's action, which a retry calls again. */
export const SCENARIOS = {
  capture: {
    prepareStorage: async (services) => {
      await prepareRenderedPhoto(services);
      return { record: buildTestRecord(services) };
    },
    createOperation: createCaptureOperation,
  },
  retake: { prepareStorage: prepareOpenSeries, createOperation: createCaptureOperation },
  'series save': { prepareStorage: prepareOpenSeries, createOperation: createSaveOperation },
  'edit save': { prepareStorage: prepareOpenEdit, createOperation: createSaveOperation },
  'edit discard': {
    prepareStorage: prepareOpenEdit,
    createOperation: (services, context) => async () => discardDrafts(services, context.formValues),
  },
  'voice save': {
    prepareStorage: prepareOpenEdit,
    createOperation: (services, context) => () => recordAudio(services, context.photoId, 45),
  },
  'annotation save': {
    prepareStorage: prepareRenderedPhoto,
    createOperation: (services, photo) => async () =>
      saveAnnotation(services, photo.id, [{ color: 'red', width: 'thin', points: [[0.5, 0.5]] }]),
  },
  render: {
    prepareStorage: async (services) => {
      const photo = await prepareRenderedPhoto(services);
      editPhoto(services.database, photo, { note: 'Leaning north' });
      return photo;
    },
    createOperation: createRenderOperation,
  },
  'route import': {
    prepareStorage: async (services) => {
      await prepareRenderedPhoto(services);
      const buildPoint = (_value, index) => ({ name: `P-${index}`, lat: 45, lon: index, importedAttributes: {} });
      return { name: 'Clermont nord', points: Array.from({ length: ROUTE_POINT_COUNT }, buildPoint) };
    },
    createOperation: (services, mission) => async () => createMission(services, mission),
  },
  purge: {
    prepareStorage: async (services) => {
      const { renderedPhoto } = await createSampleLibrary(services);
      trashPhotos(services, [renderedPhoto.id]);
      const trashedAt = Date.now() - 31 * millisecondsInDay;
      services.database.update(photos).set({ trashedAt }).where(isPhotoTrashed).run();
    },
    createOperation: (services) => async () => {
      purgeExpiredPhotos(services);
      await removeDeletedPhotos(services);
    },
  },
  backup: {
    prepareStorage: async (services) => {
      const backedUpPhoto = await prepareRenderedPhoto(services);
      await backUpToDrive(services);
      await createSavedPhoto(services, { note: 'Cracked' });
      return { backedUpPhoto };
    },
    createOperation: (services) => () => backUpToDrive(services),
  },
  restore: {
    prepareStorage: async (services) => {
      const oldPhone = await createTestServices();
      const { id } = await createSavedPhoto(oldPhone, { note: 'Cracked', hasVoiceNote: true });
      await oldPhone.renderQueue.ensureRendered(id);
      createMission(oldPhone, { name: 'Riom', points: [{ name: 'P-1', lat: 45, lon: 3, importedAttributes: {} }] });
      await backUpToDrive(oldPhone);
      services.externalStorage.driveStorage = oldPhone.externalStorage.driveStorage;
      await prepareRenderedPhoto(services);
    },
    createOperation: (services) => () => restoreFromDrive(services),
  },
};

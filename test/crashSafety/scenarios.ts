import { millisecondsInDay } from 'date-fns/constants';
import {
  backUpToDrive,
  createPhoneWithDrive,
  createSampleLibrary,
  restoreFromDrive,
  truncateFile,
} from '@test/support/backup';
import {
  buildTestRecord,
  captureDraftPhoto,
  createSavedPhoto,
  getSmallJpeg,
  insertTemplate,
} from '@test/support/records';
import { createTaskControl } from '@test/support/taskControls';
import { prepareCaptureStorage } from '@/services/capture/storeCapture';
import { photos } from '@/services/database/schema';
import { createMission } from '@/services/missions/editMission';
import { editPhoto } from '@/services/photos/editPhoto';
import { isPhotoTrashed } from '@/services/photos/photoConditions';
import { removeDeletedPhotos } from '@/services/photos/removeDeletedPhotos';
import { purgeExpiredPhotos, trashPhotos } from '@/services/photos/trash';
import { planImageRemoval, removePhotoImages } from '@/services/storageUsage/freeUpSpace';
import { discardDraft, saveSurvey } from '@/services/surveys/closeDraft';
import { autosaveForm } from '@/services/surveys/editDraft';
import { openSurveyForm } from '@/services/surveys/openDraft';
import { saveAnnotation } from '@/services/surveys/storedAnnotation';
import { recordVoiceNote } from '@/services/voice/voiceNoteAudio';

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

const prepareOpenSurvey = async (services) => {
  const { id: templateId, fields } = insertTemplate(services, { photoSteps: ['Head', 'Base'] });
  const head = await captureDraftPhoto(services, { templateId, photoStepIndex: 0 });
  const base = await captureDraftPhoto(services, { templateId, photoStepIndex: 1 });
  const formValues = { notes: { [head.id]: 'Cracked', [base.id]: 'Rotten' }, templateInputs: { [fields[0].id]: 'B7' } };
  autosaveForm(services, head.surveyId, formValues);
  await recordAudio(services, head.id, 25);
  return { surveyId: head.surveyId, formValues, record: buildTestRecord(services, { templateId, photoStepIndex: 0 }) };
};

const prepareOpenEdit = async (services) => {
  const { id: photoId, surveyId } = await createSavedPhoto(services, { note: 'Leaning', hasVoiceNote: true });
  const formValues = { notes: { [photoId]: 'Leaning north' }, templateInputs: {} };
  openSurveyForm(services, surveyId);
  autosaveForm(services, surveyId, formValues);
  await recordAudio(services, photoId, 25);
  return { photoId, surveyId, formValues };
};

const prepareRenderedPhoto = async (services) =>
  services.renderQueue.ensureRendered((await createSavedPhoto(services, { note: 'Leaning' })).id);

const createSaveOperation = (services, context) => async () =>
  saveSurvey(services, context.surveyId, context.formValues);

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
  retake: { prepareStorage: prepareOpenSurvey, createOperation: createCaptureOperation },
  'survey save': { prepareStorage: prepareOpenSurvey, createOperation: createSaveOperation },
  'edit save': { prepareStorage: prepareOpenEdit, createOperation: createSaveOperation },
  'edit discard': {
    prepareStorage: prepareOpenEdit,
    createOperation: (services, context) => async () => discardDraft(services, context.surveyId, context.formValues),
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
      const oldPhone = await createPhoneWithDrive(services);
      const { id } = await createSavedPhoto(oldPhone, { note: 'Cracked', hasVoiceNote: true });
      await oldPhone.renderQueue.ensureRendered(id);
      await createMission(oldPhone, {
        name: 'Riom',
        points: [{ name: 'P-1', lat: 45, lon: 3, importedAttributes: {} }],
      });
      await backUpToDrive(oldPhone);
      await prepareRenderedPhoto(services);
    },
    createOperation: (services) => () => restoreFromDrive(services),
  },
  'restore of an update': {
    prepareStorage: async (services) => {
      const otherPhone = await createPhoneWithDrive(services);
      const photo = await prepareRenderedPhoto(otherPhone);
      await backUpToDrive(otherPhone);
      await restoreFromDrive(services);
      editPhoto(otherPhone.database, photo, { note: 'Leaning north' });
      await otherPhone.renderQueue.ensureRendered(photo.id);
      await backUpToDrive(otherPhone);
    },
    createOperation: (services) => () => restoreFromDrive(services),
  },
  'free up space': {
    prepareStorage: async (services) => {
      await prepareRenderedPhoto(services);
      return planImageRemoval(services, await services.externalStorage.pickDirectory(), null, createTaskControl());
    },
    createOperation: (services, plan) => () => removePhotoImages(services, plan, createTaskControl()),
  },
};

/** Not one of `SCENARIOS`, whose tests expect intact files from the start. */
export const REPAIR_SCENARIO = {
  prepareStorage: async (services) => {
    const photo = await prepareRenderedPhoto(services);
    await backUpToDrive(services);
    truncateFile(services.fileStorage, photo.originalPath);
    await services.renderQueue.ensureRendered(photo.id);
  },
  createOperation: (services) => () => restoreFromDrive(services),
};

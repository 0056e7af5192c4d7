import { releaseCapture, resumeCapture, skipStep, startNewSurvey } from '@/services/capture/captureCommands';
import { readCaptureView } from '@/services/capture/captureView';
import { deleteVisit, recordVisit } from '@/services/missions/pointVisits';
import { restorePhotos, trashPhotos } from '@/services/photos/trash';
import { reconcileStorage } from '@/services/recovery/reconcileStorage';
import { completeSurvey, discardDraft, reportProblem, saveSurvey } from '@/services/surveys/closeDraft';
import { deleteSurvey } from '@/services/surveys/deleteSurvey';
import { findCapturingDraft, findInterruptedDraft } from '@/services/surveys/draftQueries';
import { autosaveForm } from '@/services/surveys/editDraft';
import { movePhotosToPoint } from '@/services/surveys/movePhotos';
import { openPointForm, openSurveyForm } from '@/services/surveys/openDraft';
import { readPointDetail } from '@/services/surveys/readPointDetail';
import { findPhotoView, findSurveyFormView } from '@/services/surveys/surveyViews';
import { updateTemplate } from '@/services/templates/editTemplates';
import { findTemplate } from '@/services/templates/templateQueries';
import { createTestServices } from '../support/createTestServices';
import { captureDraftPhoto } from '../support/records';
import { buildFormValues } from '../support/surveys';
import * as notebook from './notebookModel';

// Each command calls the services as its screen does, and updates `job.model`. It returns its Undo, if it has one.

export const findDraftSurveyId = ({ database }) =>
  (findInterruptedDraft(database) ?? findCapturingDraft(database))?.surveyId;

const pickItem = (items, index) => items[index % items.length];

const pickPhoto = ({ photos }, index, isTrashed) =>
  pickItem(
    photos.filter((photo) => photo.isTrashed === isTrashed),
    index,
  );

const getDraftSurvey = (model) => notebook.getSurvey(model, model.draft.surveyKey);

const pressShutter = async ({ services, model }, pointId = null) => {
  const { currentStep } = readCaptureView(services, { pointId, templateId: null });
  const { id } = await captureDraftPhoto(services, { pointId });
  notebook.addPhoto(model, id, currentStep?.name ?? '', currentStep?.photo?.id);
};

const typeInForm = ({ services, model }, valuesByLabel, notes = {}) => {
  const surveyId = findDraftSurveyId(services);
  autosaveForm(services, surveyId, buildFormValues(services, surveyId, valuesByLabel, notes));
  Object.assign(model.draft.values, valuesByLabel);
  Object.assign(model.draft.notes, notes);
};

const COMMON_COMMANDS = {
  trashPhoto: ({ services, model }, { index }) => {
    const photo = pickPhoto(model, index, false);
    if (!photo) return;
    trashPhotos(services, [photo.id]);
    photo.isTrashed = true;
  },
  restorePhoto: ({ services, model }, { index }) => {
    const photo = pickPhoto(model, index, true);
    if (!photo) return;
    restorePhotos(services, [photo.id]);
    photo.isTrashed = false;
  },
  restartApp: async (job) => {
    job.services = await createTestServices(job.services);
    await reconcileStorage(job.services);
  },
};

const COMMANDS_WITHOUT_DRAFT = {
  shootAtPoint: (job, { pointId, pointName }) => {
    releaseCapture(job.services);
    notebook.openPoint(job.model, pointName);
    return pressShutter(job, pointId);
  },
  startNewSurvey: ({ services, model }, { pointId, pointName }) => {
    startNewSurvey(services, { pointId, templateId: null });
    notebook.startSurvey(model, pointName);
  },
  enterValues: ({ services, model, template }, { pointId, pointName }) => {
    openPointForm(services, pointId, findTemplate(services.database, template.id));
    notebook.openPoint(model, pointName);
  },
  editNote: ({ services, model }, { index }) => {
    const photo = pickPhoto(model, index, false);
    if (!photo) return;
    openSurveyForm(services, findPhotoView(services, photo.id).survey.id, photo.id);
    notebook.openSurvey(model, notebook.getSurvey(model, photo.surveyKey));
  },
  movePhoto: async ({ services, model }, { pointId, pointName, index }) => {
    const photo = pickPhoto(model, index, false);
    if (!photo) return;
    notebook.movePhoto(model, photo, pointName);
    return (await movePhotosToPoint(services, [photo.id], pointId)).revertChange;
  },
  deleteSurvey: ({ services, model }, { pointId, pointName }) => {
    const survey = notebook.findCurrentSurvey(model, pointName);
    if (!survey) return;
    const record = readPointDetail(services.database, pointId).currentRecords.find(({ survey }) => survey.isCurrent);
    notebook.deleteSurvey(model, survey);
    return deleteSurvey(services, record.survey.id).revertChange;
  },
  togglePoint: ({ services, model }, { pointId, pointName }) => {
    const outcome = model.outcomesByPoint[pointName] ? null : 'done';
    const visitId = recordVisit(services, pointId, outcome);
    model.outcomesByPoint[pointName] = outcome;
    return () => deleteVisit(services, visitId);
  },
  relabelField: ({ services, model, template }) => {
    const [heightField, ...otherFields] = template.fields;
    model.heightLabel = model.heightLabel === 'Height' ? 'Height (cm)' : 'Height';
    const fields = [{ ...heightField, label: model.heightLabel }, ...otherFields];
    updateTemplate(services, template.id, { ...template, fields });
  },
};

const COMMANDS_WITH_DRAFT = {
  takeNextPhoto: (job) => {
    resumeCapture(job.services, findDraftSurveyId(job.services), null);
    return pressShutter(job);
  },
  takeSelectedPhoto: (job, { index }) => {
    resumeCapture(job.services, findDraftSurveyId(job.services), pickItem([0, 1, 'additional'], index));
    return pressShutter(job);
  },
  skipStep: ({ services }) => {
    resumeCapture(services, findDraftSurveyId(services), null);
    skipStep(services, { pointId: null, templateId: null });
  },
  typeHeight: (job, { index }) => typeInForm(job, { [getDraftSurvey(job.model).heightLabel]: String(index) }),
  answerPruning: (job, { index }) => typeInForm(job, { 'Pruning needed': index % 2 === 0 }),
  typeNote: (job, { index }) => {
    const photo = pickItem(notebook.listActivePhotos(job.model, getDraftSurvey(job.model)), index);
    if (photo) typeInForm(job, {}, { [photo.id]: `Note ${index}` });
  },
  saveSurvey: ({ services, model }) => {
    saveSurvey(services, findDraftSurveyId(services));
    notebook.saveDraft(model);
  },
  completeSurvey: ({ services, model }) => {
    const surveyId = findDraftSurveyId(services);
    if (!findSurveyFormView(services, surveyId).closablePoint) return;
    completeSurvey(services, surveyId);
    model.outcomesByPoint[getDraftSurvey(model).pointName] = 'done';
    notebook.saveDraft(model);
  },
  reportProblem: ({ services, model }) => {
    const { pointId, pointName } = findSurveyFormView(services, findDraftSurveyId(services)).link;
    reportProblem(services, { pointId, outcome: 'inaccessible', comment: '' });
    model.outcomesByPoint[pointName] = 'inaccessible';
    notebook.closeDraftWithProblem(model);
  },
  discardDraft: ({ services, model }) => {
    const { revertChange, trashedPhotoIds } = discardDraft(services, findDraftSurveyId(services));
    notebook.discardDraft(model);
    return trashedPhotoIds.length > 0 ? revertChange : undefined;
  },
};

/** Runs one of the commands that the screens offer in the present state, and passes its description to `logCommand`. */
export const runUserCommand = async (job, { commandIndex, pointIndex, index, isUndone }, logCommand) => {
  const commands = { ...(job.model.draft ? COMMANDS_WITH_DRAFT : COMMANDS_WITHOUT_DRAFT), ...COMMON_COMMANDS };
  const [commandName, runCommand] = pickItem(Object.entries(commands), commandIndex);
  const pointName = notebook.POINT_NAMES[pointIndex];
  const previousModel = structuredClone(job.model);
  logCommand(`${commandName}: pointName=${pointName}, index=${index}, isUndone=${isUndone}`);

  const undoCommand = await runCommand(job, { pointId: job.pointIds[pointIndex], pointName, index });
  if (isUndone && undoCommand) {
    await undoCommand();
    job.model = previousModel;
  }
};

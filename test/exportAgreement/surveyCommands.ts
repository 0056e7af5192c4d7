// Each command calls the services as its screen does, and updates `job.model`. It returns its Undo, if it has one.
import { releaseCapture, resumeCapture, skipStep, startNewSurvey } from '@/services/capture/captureCommands';
import { readCaptureView } from '@/services/capture/captureView';
import { moveCaptureToPoint } from '@/services/capture/moveCaptureToPoint';
import { completeSurvey, discardDraft, reportProblem, saveSurvey } from '@/services/surveys/closeDraft';
import { deleteSurvey } from '@/services/surveys/deleteSurvey';
import { findCapturingDraft, findInterruptedDraft } from '@/services/surveys/draftQueries';
import { autosaveForm } from '@/services/surveys/editDraft';
import { movePhotosToPoint } from '@/services/surveys/movePhotos';
import { applyVisitMove, planVisitMove } from '@/services/surveys/moveVisit';
import { openPointForm, openSurveyForm } from '@/services/surveys/openDraft';
import { readPointDetail } from '@/services/surveys/readPointDetail';
import { findPhotoView, findSurveyFormView } from '@/services/surveys/surveyViews';
import { findTemplate } from '@/services/templates/templateQueries';
import { captureDraftPhoto } from '../support/records';
import { buildFormValues } from '../support/surveys';
import * as notebook from './notebookModel';

export const findDraftSurveyId = ({ database }) =>
  (findInterruptedDraft(database) ?? findCapturingDraft(database))?.surveyId;

export const pickItem = (items, index) => items[index % items.length];

const pressShutter = async ({ services, model }, selection = { pointId: null, templateId: null }) => {
  const { currentStep } = readCaptureView(services, selection);
  const { id } = await captureDraftPhoto(services, selection);
  notebook.addPhoto(model, id, currentStep?.name ?? '', currentStep?.photo?.id);
};

const typeInForm = ({ services, model }, valuesByLabel, notes = {}) => {
  const surveyId = findDraftSurveyId(services);
  autosaveForm(services, surveyId, buildFormValues(services, surveyId, valuesByLabel, notes));
  Object.assign(model.draft.values, valuesByLabel);
  Object.assign(model.draft.notes, notes);
};

const movePhotos = async ({ services, model }, photos, pointId, acceptsVisitMove = false) => {
  const photoIds = photos.map(({ id }) => id);
  const visitMove = acceptsVisitMove && planVisitMove(services, photoIds, pointId);
  const { revertChange } = await movePhotosToPoint(services, photoIds, pointId);
  notebook.movePhotos(model, photos, pointId);
  if (!visitMove) return revertChange;
  applyVisitMove(services, visitMove);
  notebook.moveVisit(model, visitMove.source.id, pointId);
};

export const COMMANDS_WITHOUT_DRAFT = {
  shootAtPoint: (job, { point }) => {
    releaseCapture(job.services);
    notebook.openPointInCapture(job.model, point.id);
    return pressShutter(job, { pointId: point.id, templateId: null });
  },
  shootTypeAndSave: async (job, targets) => {
    await COMMANDS_WITHOUT_DRAFT.shootAtPoint(job, targets);
    COMMANDS_WITH_DRAFT.typeValue(job, targets);
    COMMANDS_WITH_DRAFT.saveSurvey(job);
  },
  shootWithoutPoint: (job, { index }) => {
    const templateId = pickItem([job.template.id, null], index);
    notebook.startSurvey(job.model, null, templateId && job.model.template);
    return pressShutter(job, { pointId: null, templateId });
  },
  startNewSurvey: ({ services, model }, { point }) => {
    startNewSurvey(services, { pointId: point.id, templateId: null });
    notebook.startSurvey(model, point.id, model.template);
  },
  enterValues: ({ services, model, template }, { point }) => {
    openPointForm(services, point.id, findTemplate(services.database, template.id));
    notebook.openPointForm(model, point.id);
  },
  editNote: ({ services, model }, { photo }) => {
    if (!photo) return;
    openSurveyForm(services, findPhotoView(services, photo.id).survey.id, photo.id);
    notebook.openSurvey(model, notebook.getSurvey(model, photo.surveyKey));
  },
  movePhoto: (job, { point, photo }) => photo && movePhotos(job, [photo], point.id),
  unlinkPhoto: (job, { photo }) => photo && movePhotos(job, [photo], null),
  moveSurvey: (job, { point, photo, index }) => {
    if (!photo) return;
    const survey = notebook.getSurvey(job.model, photo.surveyKey);
    return movePhotos(job, notebook.listActivePhotos(job.model, survey), point.id, index % 2 === 0);
  },
  deleteSurvey: ({ services, model }, { point }) => {
    const survey = notebook.findCurrentSurvey(model, point.id);
    if (!survey) return;
    const { currentRecords } = readPointDetail(services.database, point.id);
    const record = currentRecords.find(({ survey, template }) => survey.isCurrent && template);
    notebook.deleteSurvey(model, survey);
    return deleteSurvey(services, record.survey.id).revertChange;
  },
};

export const COMMANDS_WITH_DRAFT = {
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
  correctPoint: ({ services, model }, { point }) => {
    const { pointId, template } = notebook.getDraftSurvey(model);
    if (pointId === point.id || !template || !notebook.hasNewPhoto(model)) return;
    const surveyId = findDraftSurveyId(services);
    resumeCapture(services, surveyId, null);
    moveCaptureToPoint(services, surveyId, point.id);
    notebook.moveDraft(model, point.id);
  },
  typeValue: (job, { index }) => {
    const { template } = notebook.getDraftSurvey(job.model);
    if (!template) return;
    typeInForm(job, index % 3 ? { [template.heightLabel]: String(index) } : { 'Pruning needed': index % 2 === 0 });
  },
  typeNote: (job, { index }) => {
    const photo = pickItem(notebook.listActivePhotos(job.model, notebook.getDraftSurvey(job.model)), index);
    if (photo) typeInForm(job, {}, { [photo.id]: `Note ${index}` });
  },
  saveSurvey: ({ services, model }) => {
    saveSurvey(services, findDraftSurveyId(services));
    notebook.saveDraft(model);
  },
  completeSurvey: ({ services, model }) => {
    const surveyId = findDraftSurveyId(services);
    const { closablePoint } = findSurveyFormView(services, surveyId);
    if (!closablePoint) return;
    completeSurvey(services, surveyId);
    notebook.findPoint(model, notebook.getDraftSurvey(model).pointId).outcome = 'done';
    notebook.saveDraft(model);
  },
  reportProblem: ({ services, model }) => {
    const point = notebook.findPoint(model, notebook.getDraftSurvey(model).pointId);
    if (!point) return;
    reportProblem(services, { pointId: point.id, outcome: 'inaccessible', comment: '' });
    point.outcome = 'inaccessible';
    notebook.closeDraftWithProblem(model);
  },
  discardDraft: ({ services, model }) => {
    const { revertChange, trashedPhotoIds } = discardDraft(services, findDraftSurveyId(services));
    notebook.discardDraft(model);
    return trashedPhotoIds.length > 0 ? revertChange : undefined;
  },
};

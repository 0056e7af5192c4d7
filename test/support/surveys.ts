import { selectStep } from '@/services/capture/captureCommands';
import { readCaptureState } from '@/services/capture/captureState';
import { saveSurvey } from '@/services/surveys/closeDraft';
import { findSurveyForm } from '@/services/surveys/draftQueries';
import { getSurvey, listPointRecords, readSurveyRecord } from '@/services/surveys/surveyQueries';
import { createTestServices } from './createTestServices';
import { captureDraftPhoto, insertMission, insertTemplate } from './records';

export const POLE_TEMPLATE = {
  name: 'Pole survey',
  photoSteps: ['Overview', 'Head', 'Label', 'Base'],
  fields: [
    { label: 'Height', type: 'number', required: true, choices: [] },
    { label: 'Pruning needed', type: 'bool', required: false, choices: [] },
  ],
};

/** Resolves to new services with a mission of three points that has `templateContent`. */
export const createSurveyJob = async (templateContent = POLE_TEMPLATE) => {
  const services = await createTestServices();
  const template = insertTemplate(services, templateContent);
  const { mission, points } = insertMission(services, { templateId: template.id, points: [{}, {}, {}] });
  return { services, database: services.database, template, mission, pointIds: points.map(({ id }) => id) };
};

/** Returns the form's values after typing `inputsByLabel`. */
export const buildFormValues = ({ database }, surveyId, inputsByLabel = {}, notes = {}) => {
  const { template, draft } = findSurveyForm(database, surveyId);
  const typedFields = (template?.fields ?? []).filter(({ label }) => label in inputsByLabel);
  const typedInputs = Object.fromEntries(typedFields.map(({ id, label }) => [id, inputsByLabel[label]]));
  return { notes, templateInputs: { ...draft.templateInputs, ...typedInputs } };
};

/** Presses the shutter `photoCount` times, and resolves to the photos. */
export const captureDraftPhotos = async (services, pointId, photoCount) => {
  const photos = [];
  while (photos.length < photoCount) photos.push(await captureDraftPhoto(services, { pointId }));
  return photos;
};

/** Photographs a point with its mission's template, by default every missing step, and saves `inputsByLabel`. */
export const surveyPoint = async (services, pointId, inputsByLabel = {}, photoCount?) => {
  const selection = { pointId, templateId: null };
  const missingSteps = readCaptureState(services.database, selection).steps.filter(({ photo }) => !photo);
  const photos = await captureDraftPhotos(services, pointId, photoCount ?? Math.max(1, missingSteps.length));
  if (photos.length === 0) selectStep(services, selection, 'additional');
  const { surveyId } = readCaptureState(services.database, selection);
  const savedId = saveSurvey(services, surveyId, buildFormValues(services, surveyId, inputsByLabel));
  return { surveyId: savedId, photoIds: photos.map(({ id }) => id) };
};

export const getValuesByLabel = ({ survey, template }) =>
  Object.fromEntries(
    (template?.fields ?? [])
      .filter(({ id }) => id in survey.templateValues)
      .map(({ id, label }) => [label, survey.templateValues[id]]),
  );

export const readSurveyValues = (database, surveyId) =>
  getValuesByLabel(readSurveyRecord(database, getSurvey(database, surveyId)));

/** Returns the values of the point's current surveys, by label. */
export const readPointValues = (database, pointId) => {
  const currentRecords = listPointRecords(database, pointId).filter(({ survey }) => survey.isCurrent);
  return Object.assign({}, ...currentRecords.map(getValuesByLabel));
};

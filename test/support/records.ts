import { v4 as createUuid } from 'uuid';
import { listMissionPoints } from '@dev/sampleData/listMissionPoints';
import { renderStreetScene } from '@dev/sampleData/renderStreetScene';
import { buildCaptureRecord, buildShutterReading } from '@/services/capture/captureRecord';
import { resolveCaptureTarget } from '@/services/capture/captureState';
import { prepareCaptureStorage } from '@/services/capture/storeCapture';
import { buildBulkInsert } from '@/services/database/jsonRows';
import { refreshPointStates } from '@/services/database/refreshPointStates';
import { missions, photos, templates } from '@/services/database/schema';
import { findMission } from '@/services/missions/missionQueries';
import { buildPointRow } from '@/services/missions/pointRows';
import { createRevisionPath } from '@/services/photos/photoFiles';
import { getPhoto } from '@/services/photos/photoQueries';
import { saveSurvey } from '@/services/surveys/closeDraft';
import { getSurveyDraft } from '@/services/surveys/draftQueries';
import { updatePhotoDraft } from '@/services/surveys/editDraft';
import { groupByKey } from '@/utils/groupByKey';
import { GOOD_FIX } from '../fakes/createFakeLocation';

let smallJpeg;

export const getSmallJpeg = (services) =>
  (smallJpeg ??= renderStreetScene(services.graphics.skia, { width: 90, height: 120 }, 1));

export const listPhotos = ({ database }) => database.select().from(photos).orderBy(photos.createdAt).all();

/**
 * Builds the values of a shutter press. `fix` overrides `GOOD_FIX`, and null means no fix. `photoStepIndex` overrides
 * the current step.
 */
export const buildTestRecord = (
  { database },
  { fix = {}, azimuth = null, templateId = null, pointId = null, photoStepIndex = undefined, recordValues = {} } = {},
) => {
  const reading = buildShutterReading(fix && { ...GOOD_FIX, fixAgeMs: 200, ...fix }, azimuth);
  const target = resolveCaptureTarget(database, { templateId, pointId });
  const photoStep = target.template?.photoSteps[photoStepIndex];
  const step = photoStep && { photoStep, photoStepIndex };
  return { ...buildCaptureRecord(database, reading, target), ...step, ...recordValues };
};

/** Stores a photo as the shutter does, leaving its draft open. Takes the options of `buildTestRecord`. */
export const captureDraftPhoto = async (services, { image = getSmallJpeg(services), ...recordOptions } = {}) => {
  const record = buildTestRecord(services, recordOptions);
  await prepareCaptureStorage(services, record, services.fileStorage.createImportableFile(image))();
  return getPhoto(services.database, record.id);
};

/** Captures and saves a photo, without rendering it. Also takes the options of `captureDraftPhoto`. */
export const createSavedPhoto = async (
  services,
  { note = '', templateInputs = undefined, hasVoiceNote = false, ...captureOptions } = {},
) => {
  const { id, surveyId } = await captureDraftPhoto(services, captureOptions);
  if (hasVoiceNote) {
    const voiceNote = {
      id: createUuid(),
      photoId: id,
      path: createRevisionPath(id, 'voice'),
      durationSec: 18,
      createdAt: Date.now(),
    };
    services.fileStorage.writeFile(voiceNote.path, `audio of ${id}`);
    updatePhotoDraft(services, id, { voiceNote });
  }
  const inputs = { ...getSurveyDraft(services.database, surveyId).templateInputs, ...templateInputs };
  saveSurvey(services, surveyId, { notes: { [id]: note }, templateInputs: inputs });
  return getPhoto(services.database, id);
};

const buildField = (overrides) => ({
  id: createUuid(),
  label: 'Box ID',
  type: 'text',
  required: false,
  choices: [],
  ...overrides,
});

/** Each of `fields` and `spanFields` overrides an optional text field. */
export const insertTemplate = (
  { database },
  { name = 'Pole survey', fields = [{}], photoSteps = [], spanFields = null } = {},
) => {
  const template = {
    id: createUuid(),
    name,
    fields: fields.map(buildField),
    photoSteps,
    spanFields: spanFields && spanFields.map(buildField),
    createdAt: Date.now(),
    updatedAt: Date.now(),
  };
  database.insert(templates).values(template).run();
  return template;
};

/**
 * Each of `points` overrides an unvisited point, and `visited: true` gives it a visit. By default the first is at
 * `GOOD_FIX`, and the next 111 m north.
 */
export const insertMission = ({ database }, { points: pointOverrides = [{}], ...missionValues } = {}) => {
  const mission = {
    id: createUuid(),
    name: 'Clermont nord',
    sourceFile: 'points.csv',
    createdAt: Date.now(),
    ...missionValues,
  };
  const pointRows = [];
  const visitRows = [];
  pointOverrides.forEach((overrides, order) => {
    const { visited, visitedAt = Date.now(), visitOutcome = 'done', visitComment = '', ...values } = overrides;
    const {
      name = `P-${String(order + 1).padStart(3, '0')}`,
      lat = GOOD_FIX.lat + order * 0.001,
      lon = GOOD_FIX.lon,
      importedAttributes = {},
      ...columns
    } = values;
    const placement = { missionId: mission.id, order, origin: 'list' };
    const row = { ...buildPointRow({ name, lat, lon, importedAttributes }, placement), ...columns };
    pointRows.push(row);
    const visit = { outcome: visitOutcome, comment: visitComment, createdAt: visitedAt, creationOrder: 1 };
    if (visited) visitRows.push({ ...visit, id: createUuid(), pointId: row.id });
  });
  database.insert(missions).values(mission).run();
  for (const rows of groupByKey(pointRows, (row) => Object.keys(row).join()).values()) {
    database.run(buildBulkInsert('missionPoints', rows));
  }
  database.run(buildBulkInsert('pointVisits', visitRows));
  refreshPointStates(database);
  return { mission: findMission(database, mission.id), points: listMissionPoints(database, mission.id) };
};

import { v4 as createUuid } from 'uuid';
import { renderStreetScene } from '@dev/sampleData/renderStreetScene';
import { buildCaptureRecord, buildShutterReading } from '@/services/capture/captureRecord';
import { resolveCaptureTarget } from '@/services/capture/captureTarget';
import { prepareCaptureStorage } from '@/services/capture/storeCapture';
import { insertRows } from '@/services/database/insertRows';
import { missionPoints, missions, photos, templates } from '@/services/database/schema';
import { saveDrafts } from '@/services/drafts/closeDraft';
import { updateDraft } from '@/services/drafts/editDraft';
import { createRevisionPath } from '@/services/photos/photoFiles';
import { getPhoto } from '@/services/photos/photoQueries';
import { projectToMercator } from '@/utils/mercator';
import { GOOD_FIX } from '../fakes/createFakeLocation';

let smallJpeg;

export const getSmallJpeg = (services) =>
  (smallJpeg ??= renderStreetScene(services.graphics.skia, { width: 90, height: 120 }, 1));

export const listPhotos = ({ database }) => database.select().from(photos).orderBy(photos.createdAt).all();

/** Builds the values of a shutter press. `fix` overrides `GOOD_FIX`, and null means no fix. */
export const buildTestRecord = (
  { database },
  { fix = {}, azimuth = null, templateId = null, pointId = null, photoStepIndex = 0, recordValues = {} } = {},
) => {
  const reading = buildShutterReading(fix && { ...GOOD_FIX, fixAgeMs: 200, ...fix }, azimuth);
  const target = resolveCaptureTarget(database, { templateId, pointId }, photoStepIndex);
  return { ...buildCaptureRecord(database, reading, target), ...recordValues };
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
  { note = '', templateInputs = {}, hasVoiceNote = false, ...captureOptions } = {},
) => {
  const { id } = await captureDraftPhoto(services, captureOptions);
  if (hasVoiceNote) {
    const voiceNote = {
      id: createUuid(),
      photoId: id,
      path: createRevisionPath(id, 'voice'),
      durationSec: 18,
      createdAt: Date.now(),
    };
    services.fileStorage.writeFile(voiceNote.path, `audio of ${id}`);
    updateDraft(services, id, { voiceNote });
  }
  saveDrafts(services, { notes: { [id]: note }, templateInputs });
  return getPhoto(services.database, id);
};

/** Each of `fields` overrides an optional text field. */
export const insertTemplate = ({ database }, { name = 'Pole survey', fields = [{}], photoSteps = [] } = {}) => {
  const template = {
    id: createUuid(),
    name,
    fields: fields.map((field) => ({
      id: createUuid(),
      label: 'Box ID',
      type: 'text',
      required: false,
      choices: [],
      ...field,
    })),
    photoSteps,
    createdAt: Date.now(),
    updatedAt: Date.now(),
  };
  database.insert(templates).values(template).run();
  return template;
};

/** Each of `points` overrides an unvisited point. By default the first is at `GOOD_FIX`, and the next 111 m north. */
export const insertMission = ({ database }, { points: pointOverrides = [{}], ...missionValues } = {}) => {
  const mission = {
    id: createUuid(),
    name: 'Clermont nord',
    sourceFile: 'points.csv',
    crs: null,
    createdAt: Date.now(),
    status: 'open',
    ...missionValues,
  };
  const points = pointOverrides.map(({ visited = false, ...overrides }, order) => {
    const point = {
      id: createUuid(),
      missionId: mission.id,
      name: `P-${String(order + 1).padStart(3, '0')}`,
      lat: GOOD_FIX.lat + order * 0.001,
      lon: GOOD_FIX.lon,
      order,
      visited,
      visitedAt: visited ? Date.now() : null,
      visitOutcome: visited ? 'done' : null,
      visitComment: '',
      importedAttributes: {},
      ...overrides,
    };
    return { ...point, ...projectToMercator(point) };
  });
  database.insert(missions).values(mission).run();
  insertRows(database, missionPoints, points);
  return { mission, points };
};

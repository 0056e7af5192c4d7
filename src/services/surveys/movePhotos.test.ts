import { buildCriteria } from '@test/support/library';
import { captureDraftPhoto, createSavedPhoto } from '@test/support/records';
import {
  buildFormValues,
  createSurveyJob,
  readPointValues,
  readSurveyValues,
  surveyPoint,
} from '@test/support/surveys';
import { selectStep } from '@/services/capture/captureCommands';
import { readLibraryPage } from '@/services/library/readLibraryPage';
import { getPoint } from '@/services/missions/pointQueries';
import { recordVisit } from '@/services/missions/pointVisits';
import { getPhoto } from '@/services/photos/photoQueries';
import { reportProblem } from './closeDraft';
import { movePhotosToPoint } from './movePhotos';
import { listPointRecords } from './surveyQueries';
import { findStepPhoto } from './surveySteps';

let services, database, targetId, sourceId, emptyPointId, target, source;

beforeEach(async () => {
  const job = await createSurveyJob();
  ({ services, database } = job);
  [targetId, sourceId, emptyPointId] = job.pointIds;
  target = await surveyPoint(services, targetId, { Height: '8' });
  source = await surveyPoint(services, sourceId, { Height: '11' });
});

const readPhotoValues = (photoId) => readSurveyValues(database, getPhoto(database, photoId).surveyId);

describe('a photo moved to a surveyed point', () => {
  let photoId, reversal, stampRevision;

  beforeEach(async () => {
    photoId = source.photoIds[1];
    ({ stampRevision } = getPhoto(database, photoId));
    reversal = await movePhotosToPoint(services, [photoId], targetId);
  });

  it('takes the values of that point', () => {
    expect([readPhotoValues(photoId), readPointValues(database, targetId)]).toEqual([{ Height: 8 }, { Height: 8 }]);
  });

  it('is stamped again with the name of that point', () => {
    expect(getPhoto(database, photoId)).toMatchObject({ pointName: 'P-001', stampRevision: stampRevision + 1 });
  });

  it('is no longer found by its former values', () => {
    expect(readLibraryPage(database, buildCriteria({ searchQuery: '11' }), 10).photos).toHaveLength(3);
  });

  it('does not displace the photo of its step', () => {
    expect(findStepPhoto(listPointRecords(database, targetId)[0].photos, 'Head').id).toBe(target.photoIds[1]);
  });

  it('leaves its step missing at its former point', () => {
    expect(getPoint(database, sourceId)).toMatchObject({ missingSteps: ['Head'], hasUnexportedChange: true });
  });

  it('returns to its survey and its step on Undo', async () => {
    await reversal.revertChange();

    expect(getPhoto(database, photoId)).toMatchObject({
      surveyId: source.surveyId,
      pointName: 'P-002',
      photoStepIndex: 1,
      stampRevision: stampRevision + 2,
    });
  });
});

describe('photos moved to a point without a survey', () => {
  it('bring their survey if they are all of its photos', async () => {
    await movePhotosToPoint(services, source.photoIds, emptyPointId);

    expect([readPointValues(database, emptyPointId), readPointValues(database, sourceId)]).toEqual([
      { Height: 11 },
      {},
    ]);
  });

  it('start a blank survey otherwise', async () => {
    await movePhotosToPoint(services, source.photoIds.slice(0, 2), emptyPointId);

    expect(getPoint(database, emptyPointId)).toMatchObject({ photoCount: 2, blankFieldLabels: ['Height'] });
  });

  it('keep the values of each whole survey', async () => {
    await movePhotosToPoint(services, [...source.photoIds, ...target.photoIds], emptyPointId);

    expect([target, source].map(({ photoIds }) => readPhotoValues(photoIds[0]).Height)).toEqual([8, 11]);
  });

  it('leave the visit behind', async () => {
    recordVisit(services, sourceId, 'done');

    await movePhotosToPoint(services, source.photoIds, emptyPointId);

    expect([sourceId, emptyPointId].map((id) => getPoint(database, id).visited)).toEqual([true, false]);
  });

  it.each([2, 4])('leave no survey there when moving %i of them is undone', async (photoCount) => {
    const reversal = await movePhotosToPoint(services, source.photoIds.slice(0, photoCount), emptyPointId);

    await reversal.revertChange();

    expect(listPointRecords(database, emptyPointId)).toEqual([]);
    expect(getPoint(database, sourceId)).toMatchObject({ photoCount: 4, missingSteps: [] });
  });
});

describe('the last photo of a survey that is moved one photo at a time', () => {
  let reversal;

  beforeEach(async () => {
    for (const photoId of source.photoIds) reversal = await movePhotosToPoint(services, [photoId], emptyPointId);
  });

  it('brings the values', () => {
    expect([emptyPointId, sourceId].map((id) => readPointValues(database, id))).toEqual([{ Height: 11 }, {}]);
  });

  it('leaves the point one survey with every photo', () => {
    expect(listPointRecords(database, emptyPointId).map(({ photos }) => photos.length)).toEqual([4]);
  });

  it('takes the values back on Undo', async () => {
    await reversal.revertChange();

    expect(source.photoIds.map(readPhotoValues)).toEqual([{}, {}, {}, { Height: 11 }]);
  });
});

it('keeps the values that a point was given before a problem was reported', async () => {
  const { surveyId } = await captureDraftPhoto(services, { pointId: emptyPointId });
  const report = { pointId: emptyPointId, outcome: 'inaccessible', comment: '' };
  reportProblem(services, report, buildFormValues(services, surveyId, { Height: '9' }));

  await movePhotosToPoint(services, [source.photoIds[0]], emptyPointId);

  expect(readPointValues(database, emptyPointId)).toEqual({ Height: 9 });
});

it.each([1, 4])('keeps the values of %i unlinked photos', async (photoCount) => {
  await movePhotosToPoint(services, source.photoIds.slice(0, photoCount), null);

  expect(getPhoto(database, source.photoIds[0]).pointId).toBeNull();
  expect(readPhotoValues(source.photoIds[0])).toEqual({ Height: 11 });
});

it('adds a photo without a template to the latest survey of the point', async () => {
  const { id } = await createSavedPhoto(services);

  await movePhotosToPoint(services, [id], targetId);

  expect(getPhoto(database, id).surveyId).toBe(target.surveyId);
});

it('refuses to move a photo of the open survey', async () => {
  const { id } = await captureDraftPhoto(services, { pointId: emptyPointId });

  await expect(movePhotosToPoint(services, [id], targetId)).rejects.toThrow('Survey is in progress');
});

it('moves a photo to a point at which only a step has been selected', async () => {
  selectStep(services, { pointId: targetId, templateId: null }, 'additional');

  await movePhotosToPoint(services, [source.photoIds[0]], targetId);

  expect(getPhoto(database, source.photoIds[0]).surveyId).toBe(target.surveyId);
});

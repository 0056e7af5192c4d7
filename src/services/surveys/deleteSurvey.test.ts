import { createSavedPhoto } from '@test/support/records';
import { createSurveyJob, readPointValues, readSurveyValues, surveyPoint } from '@test/support/surveys';
import { startNewSurvey } from '@/services/capture/captureCommands';
import { deleteMission } from '@/services/missions/editMission';
import { deletePoint } from '@/services/missions/editPoints';
import { getPoint } from '@/services/missions/pointQueries';
import { removeDeletedPhotos } from '@/services/photos/removeDeletedPhotos';
import { deletePhotosForever, restorePhotos, trashPhotos } from '@/services/photos/trash';
import { deleteSurvey, purgeDiscardedSurveys } from './deleteSurvey';
import { findSurvey } from './surveyQueries';

let services, database, mission, pointId, otherPointId, surveyId, photoIds;

beforeEach(async () => {
  const job = await createSurveyJob();
  ({ services, database, mission } = job);
  [pointId, otherPointId] = job.pointIds;
  ({ surveyId, photoIds } = await surveyPoint(services, pointId, { Height: '8' }, 2));
});

const purgePhotos = async (purgedIds) => {
  trashPhotos(services, purgedIds);
  deletePhotosForever(services, purgedIds);
  await removeDeletedPhotos(services);
};

it('keeps the values of a point whose photos have been purged', async () => {
  await purgePhotos(photoIds);

  expect(readPointValues(database, pointId)).toEqual({ Height: 8 });
});

it('purges a survey without a point with its last photo', async () => {
  const photo = await createSavedPhoto(services);

  await purgePhotos([photo.id]);

  expect(findSurvey(database, photo.surveyId)).toBeNull();
});

it('gives a point its earlier values when its latest survey is deleted', async () => {
  startNewSurvey(services, { pointId, templateId: null });
  const latest = await surveyPoint(services, pointId, { Height: '11' }, 1);

  deleteSurvey(services, latest.surveyId);

  expect(readPointValues(database, pointId)).toEqual({ Height: 8 });
});

it('does not change the values of a point when a photo of a deleted survey is restored', () => {
  deleteSurvey(services, surveyId);

  restorePhotos(services, photoIds);

  expect([readPointValues(database, pointId), readSurveyValues(database, surveyId)]).toEqual([{}, { Height: 8 }]);
});

it('brings back the values and the photos on Undo', () => {
  deleteSurvey(services, surveyId).revertChange();

  expect([readPointValues(database, pointId), getPoint(database, pointId).photoCount]).toEqual([{ Height: 8 }, 2]);
});

it('purges only the deleted surveys that have no photo', async () => {
  const withoutPhoto = await surveyPoint(services, otherPointId, { Height: '9' }, 0);
  [surveyId, withoutPhoto.surveyId].forEach((id) => deleteSurvey(services, id));

  purgeDiscardedSurveys(services);

  expect([findSurvey(database, surveyId).state, findSurvey(database, withoutPhoto.surveyId)]).toEqual([
    'discarded',
    null,
  ]);
});

it('keeps the values of the photos of a deleted point', () => {
  deletePoint(services, pointId);

  expect([findSurvey(database, surveyId).pointId, readSurveyValues(database, surveyId)]).toEqual([null, { Height: 8 }]);
});

it('deletes the surveys of a mission that have no photo', async () => {
  const withoutPhoto = await surveyPoint(services, otherPointId, { Height: '9' }, 0);

  await deleteMission(services, mission.id);

  expect(findSurvey(database, withoutPhoto.surveyId)).toBeNull();
});

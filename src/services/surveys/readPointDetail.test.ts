import { listMissionPoints } from '@dev/sampleData/listMissionPoints';
import { buildFormValues, captureDraftPhotos, createSurveyJob, surveyPoint } from '@test/support/surveys';
import { startNewSurvey } from '@/services/capture/captureCommands';
import { deleteMission } from '@/services/missions/editMission';
import { recordVisit } from '@/services/missions/pointVisits';
import { repeatMission } from '@/services/missions/repeatMission';
import { reportProblem, saveSurvey } from './closeDraft';
import { openPointForm } from './openDraft';
import { pairAnswers, pairPhotos } from './previousSurvey';
import { readPointDetail } from './readPointDetail';
import { summarizeDeletion } from './summarizeDeletion';

let job;
let services;
let pointId;

beforeEach(async () => {
  job = await createSurveyJob();
  ({ services } = job);
  [pointId] = job.pointIds;
});

const readDetail = (id = pointId) => readPointDetail(services.database, id);

const reportLockedGate = async () => {
  await captureDraftPhotos(services, pointId, 1);
  return reportProblem(services, { pointId, outcome: 'inaccessible', comment: 'Locked gate' });
};

describe('readPointDetail', () => {
  it('moves a survey to the history once a new one is saved', async () => {
    const firstSurvey = await surveyPoint(services, pointId, { Height: '8' }, 1);
    startNewSurvey(services, { pointId, templateId: null });
    const secondSurvey = await surveyPoint(services, pointId, { Height: '9' }, 1);

    expect(readDetail()).toMatchObject({
      currentRecords: [{ survey: { id: secondSurvey.surveyId } }],
      history: [{ visit: null, record: { survey: { id: firstSurvey.surveyId } } }],
    });
  });

  it('shows the proof of the latest visit with the values of an earlier survey', async () => {
    const { surveyId } = await surveyPoint(services, pointId, { Height: '8' }, 1);
    startNewSurvey(services, { pointId, templateId: null });
    const problem = await reportLockedGate();

    expect(readDetail().currentRecords.map(({ survey }) => survey.id)).toEqual([problem.surveyId, surveyId]);
  });

  it('lists an earlier problem and its proof as one entry', async () => {
    const { visitId, surveyId } = await reportLockedGate();
    recordVisit(services, pointId, null);

    expect(readDetail()).toMatchObject({
      currentRecords: [],
      history: [
        { visit: { outcome: null } },
        { visit: { id: visitId, comment: 'Locked gate' }, record: { survey: { id: surveyId } } },
      ],
    });
  });

  it('reports a survey in progress as unsaved, and not as a record', async () => {
    const [photo] = await captureDraftPhotos(services, pointId, 1);

    expect(readDetail()).toMatchObject({ unsavedSurveyId: photo.surveyId, currentRecords: [], history: [] });
  });
});

describe('a point of a repeated mission', () => {
  let previousPhotoIds;
  let repeatedPointId;

  beforeEach(async () => {
    previousPhotoIds = (await surveyPoint(services, pointId, { Height: '8', 'Pruning needed': false }, 2)).photoIds;
    repeatedPointId = listMissionPoints(services.database, await repeatMission(services, job.mission.id, 'Again'))[0]
      .id;
  });

  it('pairs its photos with the previous ones by step', async () => {
    const { photoIds } = await surveyPoint(services, repeatedPointId, { Height: '9' }, 1);
    const { before, after } = readDetail(repeatedPointId).comparison;

    expect(pairPhotos(before, after)).toMatchObject([
      { label: 'Overview', before: { id: previousPhotoIds[0] }, after: { id: photoIds[0] } },
      { label: 'Head', before: { id: previousPhotoIds[1] }, after: null },
    ]);
  });

  it('pairs its answers with the previous ones by field', async () => {
    await surveyPoint(services, repeatedPointId, { Height: '9' }, 1);
    const { before, after } = readDetail(repeatedPointId).comparison;

    expect(pairAnswers(before, after)).toMatchObject([
      { label: 'Height', before: { value: 8 }, after: { value: 9 } },
      { label: 'Pruning needed', before: { value: false }, after: null },
    ]);
  });

  it('is compared with an older mission if the previous one did not survey it', async () => {
    recordVisit(services, repeatedPointId, 'inaccessible');
    const thirdMissionId = await repeatMission(services, readDetail(repeatedPointId).mission.id, 'Third');
    const [thirdPoint] = listMissionPoints(services.database, thirdMissionId);

    expect(readDetail(thirdPoint.id).comparison).toMatchObject({
      previousMissionName: job.mission.name,
      before: { survey: { pointId } },
    });
  });

  it('has no comparison once the previous mission is deleted', async () => {
    await deleteMission(services, job.mission.id);

    expect(readDetail(repeatedPointId).comparison).toBeNull();
  });
});

describe('summarizeDeletion', () => {
  beforeEach(async () => {
    await surveyPoint(services, pointId, { Height: '8' }, 2);
    recordVisit(services, pointId, 'done');
    const surveyId = openPointForm(services, job.pointIds[1], job.template);
    saveSurvey(services, surveyId, buildFormValues(services, surveyId, { Height: '9' }));
  });

  it('counts the work of a mission', () => {
    expect(summarizeDeletion(services, { missionId: job.mission.id })).toEqual({
      deletedCounts: { points: 3, visits: 1, surveys: 1, layers: 0 },
      keptPhotoCount: 2,
    });
  });

  it('counts the work of one point', () => {
    expect(summarizeDeletion(services, { pointId: job.pointIds[1] })).toEqual({
      deletedCounts: { points: 0, visits: 0, surveys: 1, layers: 0 },
      keptPhotoCount: 0,
    });
  });
});

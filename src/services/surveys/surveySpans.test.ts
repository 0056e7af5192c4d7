import { listMissionPoints } from '@dev/sampleData/listMissionPoints';
import { insertMission } from '@test/support/records';
import { captureDraftPhotos, createSurveyJob, POLE_TEMPLATE } from '@test/support/surveys';
import { startNewSurvey } from '@/services/capture/captureCommands';
import { moveCaptureToPoint } from '@/services/capture/moveCaptureToPoint';
import { repeatMission } from '@/services/missions/repeatMission';
import { createSpan } from '@/services/spans/spanForm';
import { listIncomingSpans, listSpanCandidates } from '@/services/spans/spanQueries';
import { saveSurvey } from './closeDraft';
import { findCapturingDraft, hasUnsavedChanges } from './draftQueries';
import { updateSurveyDraft } from './editDraft';
import { movePhotosToPoint } from './movePhotos';
import { listSurveySpans } from './surveyQueries';

let services, database, mission;
// Each is 111 m north of the previous one.
let south, middle, north;

beforeEach(async () => {
  ({ services, database, mission } = await createSurveyJob({ ...POLE_TEMPLATE, spanFields: [] }));
  [south, middle, north] = listMissionPoints(database, mission.id);
});

const draftSpan = async (origin, target, spanValues = {}) => {
  const [photo] = await captureDraftPhotos(services, origin.id, 1);
  updateSurveyDraft(services, photo.surveyId, { spans: [{ ...createSpan(origin, target), ...spanValues }] });
  return photo;
};

const saveSpan = async (origin, target, spanValues?) => {
  const photo = await draftSpan(origin, target, spanValues);
  saveSurvey(services, photo.surveyId);
  return photo;
};

const moveSurvey = async (photo, point) => {
  await movePhotosToPoint(services, [photo.id], point.id);
  return listSurveySpans(database, photo.surveyId);
};

it('offers the other points of the mission, nearest first', () => {
  insertMission(services, { points: [{}, {}, {}] });

  expect(listSpanCandidates(database, north).map(({ id }) => id)).toEqual([middle.id, south.id]);
});

it('shows a measured azimuth reversed at the other end', async () => {
  await saveSpan(south, middle, { azimuthDeg: 358, azimuthRef: 'magnetic', isAzimuthMeasured: true });

  expect(listIncomingSpans(database, middle)).toMatchObject([
    { span: { targetLabel: south.name, azimuthDeg: 178, azimuthRef: 'magnetic' } },
  ]);
});

describe('new survey of a point that has a span', () => {
  let surveyId;

  beforeEach(async () => {
    await saveSpan(south, middle);
    startNewSurvey(services, { pointId: south.id, templateId: null });
    ({ surveyId } = findCapturingDraft(database));
  });

  it('starts without unsaved changes', () => {
    expect(hasUnsavedChanges(services, surveyId)).toBe(false);
  });

  it('keeps the span, once', () => {
    saveSurvey(services, surveyId);

    expect(listIncomingSpans(database, middle)).toHaveLength(1);
  });

  it('leaves that span behind when Capture moves to another point', () => {
    moveCaptureToPoint(services, surveyId, north.id);

    expect(findCapturingDraft(database).spans).toEqual([]);
  });
});

describe('moved survey', () => {
  it('computes its span from the new point', async () => {
    const spans = await moveSurvey(await saveSpan(south, middle), north);

    expect(spans).toMatchObject([{ targetPointId: middle.id, azimuthDeg: 180 }]);
  });

  it('reverses a span to the new point', async () => {
    const spans = await moveSurvey(await saveSpan(south, middle), middle);

    expect(spans).toMatchObject([{ targetPointId: south.id, targetLabel: south.name }]);
  });

  it('reverses an unsaved span to the new point', async () => {
    moveCaptureToPoint(services, (await draftSpan(south, middle)).surveyId, middle.id);

    expect(findCapturingDraft(database).spans).toMatchObject([{ targetPointId: south.id }]);
  });

  it.each([
    [{}, 0],
    [{ isLengthMeasured: true }, 1],
  ])('keeps a span that its other end has only for its entered values: %j', async (spanValues, expectedCount) => {
    await saveSpan(north, middle);

    expect(await moveSurvey(await saveSpan(south, north, spanValues), middle)).toHaveLength(expectedCount);
  });

  it('finds its target by name in another mission', async () => {
    const photo = await saveSpan(south, middle);
    const repeatedPoints = listMissionPoints(database, await repeatMission(services, mission.id, 'Again'));

    expect(await moveSurvey(photo, repeatedPoints[0])).toMatchObject([{ targetPointId: repeatedPoints[1].id }]);
  });

  it('keeps only the label of a target that the other mission lacks', async () => {
    const spans = await moveSurvey(await saveSpan(south, middle), insertMission(services).points[0]);

    expect(spans).toMatchObject([{ targetPointId: null, targetLabel: middle.name, lengthM: null, azimuthDeg: null }]);
  });

  it('has a span that the move deleted again after Undo', async () => {
    await saveSpan(north, middle);
    const photo = await saveSpan(south, north);
    const expectedSpans = listSurveySpans(database, photo.surveyId);

    await (await movePhotosToPoint(services, [photo.id], middle.id)).revertChange();

    expect(listSurveySpans(database, photo.surveyId)).toEqual(expectedSpans);
  });

  it('has its spans again after Undo', async () => {
    const photo = await saveSpan(south, middle);
    const expectedSpans = listSurveySpans(database, photo.surveyId);

    await (await movePhotosToPoint(services, [photo.id], middle.id)).revertChange();

    expect(listSurveySpans(database, photo.surveyId)).toEqual(expectedSpans);
  });
});

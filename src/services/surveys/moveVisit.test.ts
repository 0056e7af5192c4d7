import { insertMission } from '@test/support/records';
import { buildFormValues, captureDraftPhotos, createSurveyJob, surveyPoint } from '@test/support/surveys';
import { listMissingItems } from '@/services/missions/pointCompleteness';
import { getPoint } from '@/services/missions/pointQueries';
import { listPointVisits, recordVisit } from '@/services/missions/pointVisits';
import { completeSurvey, reportProblem } from './closeDraft';
import { movePhotosToPoint } from './movePhotos';
import { applyVisitMove, planVisitMove } from './moveVisit';

let services, database, template, sourceId, targetId, otherPointId;

beforeEach(async () => {
  const job = await createSurveyJob();
  ({ services, database, template } = job);
  [sourceId, targetId, otherPointId] = job.pointIds;
});

afterEach(() => jest.restoreAllMocks());

const completePoint = async (pointId) => {
  const photos = await captureDraftPhotos(services, pointId, 4);
  const [{ surveyId }] = photos;
  completeSurvey(services, surveyId, buildFormValues(services, surveyId, { Height: '8' }));
  return photos.map(({ id }) => id);
};

const reportLockedGate = async (pointId) => {
  const [photo] = await captureDraftPhotos(services, pointId, 1);
  reportProblem(services, { pointId, outcome: 'inaccessible', comment: 'Locked gate' });
  return [photo.id];
};

const movePhotosAndVisit = async (photoIds, pointId) => {
  const visitMove = planVisitMove(services, photoIds, pointId);
  await movePhotosToPoint(services, photoIds, pointId);
  applyVisitMove(services, visitMove);
};

const listOutcomes = (pointId) => listPointVisits(database, pointId).map(({ outcome }) => outcome);

describe('planVisitMove', () => {
  it('returns the visit only for the last of its photos that are moved one at a time', async () => {
    const targetNames = [];
    for (const photoId of await completePoint(sourceId)) {
      targetNames.push(planVisitMove(services, [photoId], targetId)?.target.name);
      await movePhotosToPoint(services, [photoId], targetId);
    }

    expect(targetNames).toEqual([undefined, undefined, undefined, 'P-002']);
  });

  it('returns a plain tick whose point loses all its photos', async () => {
    const { photoIds } = await surveyPoint(services, sourceId);
    const visitId = recordVisit(services, sourceId, 'done');

    expect(planVisitMove(services, photoIds, targetId).visit.id).toBe(visitId);
  });

  it('ignores the proof of an earlier visit', async () => {
    await reportLockedGate(sourceId);

    expect(planVisitMove(services, await completePoint(sourceId), targetId).visit.outcome).toBe('done');
  });

  it.each([
    ['8', '9', ['Height']],
    ['8', '8', []],
    ['7', '9', []],
  ])(
    'with a height of 8, listed as %s at the source and %s at the target, reports %j as prefilled',
    async (sourceHeight, targetHeight, expectedLabels) => {
      const points = [sourceHeight, targetHeight].map((Height) => ({ importedAttributes: { Height } }));
      const [source, target] = insertMission(services, { templateId: template.id, points }).points;

      expect(planVisitMove(services, await completePoint(source.id), target.id).prefilledLabels).toEqual(
        expectedLabels,
      );
    },
  );

  it('returns null if the source is not visited', async () => {
    const { photoIds } = await surveyPoint(services, sourceId);

    expect(planVisitMove(services, photoIds, targetId)).toBeNull();
  });

  it('returns null if the photos are already at the target', async () => {
    expect(planVisitMove(services, await completePoint(sourceId), sourceId)).toBeNull();
  });

  it('returns null for the photos of several points', async () => {
    const photoIds = [...(await completePoint(sourceId)), ...(await completePoint(otherPointId))];

    expect(planVisitMove(services, photoIds, targetId)).toBeNull();
  });
});

describe('applyVisitMove', () => {
  it('unticks the source, which keeps the visit in its history', async () => {
    await movePhotosAndVisit(await completePoint(sourceId), targetId);

    expect(listOutcomes(sourceId)).toEqual([null, 'done']);
  });

  it('leaves neither point incomplete', async () => {
    await movePhotosAndVisit(await completePoint(sourceId), targetId);

    expect([sourceId, targetId].flatMap((pointId) => listMissingItems(getPoint(database, pointId)))).toEqual([]);
  });

  it('gives the target the outcome, the comment, the time and the survey of the visit', async () => {
    const photoIds = await reportLockedGate(sourceId);
    const [{ createdAt, surveyId }] = listPointVisits(database, sourceId);
    jest.spyOn(Date, 'now').mockReturnValue(createdAt + 60_000);
    await movePhotosAndVisit(photoIds, targetId);

    expect(listPointVisits(database, targetId)).toMatchObject([
      { outcome: 'inaccessible', comment: 'Locked gate', createdAt, surveyId },
    ]);
  });

  it('makes an inaccessible target done', async () => {
    await reportLockedGate(targetId);
    await movePhotosAndVisit(await completePoint(sourceId), targetId);

    expect(listOutcomes(targetId)).toEqual(['done', 'inaccessible']);
  });

  it('adds no visit to a target that is already done', async () => {
    await completePoint(targetId);
    await movePhotosAndVisit(await reportLockedGate(sourceId), targetId);

    expect(listOutcomes(targetId)).toEqual(['done']);
  });
});

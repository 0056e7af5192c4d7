import { createTestServices } from '@test/support/createTestServices';
import { listIds } from '@test/support/library';
import { captureDraftPhoto } from '@test/support/records';
import {
  buildFormValues,
  captureDraftPhotos,
  createSurveyJob,
  readPointValues,
  readSurveyValues,
  surveyPoint,
} from '@test/support/surveys';
import { getPoint } from '@/services/missions/pointQueries';
import { getPhoto } from '@/services/photos/photoQueries';
import { restorePhotos, trashPhotos } from '@/services/photos/trash';
import { reconcileStorage } from '@/services/recovery/reconcileStorage';
import { discardDraft, saveSurvey } from '@/services/surveys/closeDraft';
import { findCapturingDraft, findInterruptedDraft, findSurveyForm } from '@/services/surveys/draftQueries';
import { autosaveForm, updatePhotoDraft } from '@/services/surveys/editDraft';
import { listPointRecords } from '@/services/surveys/surveyQueries';
import { releaseCapture, resumeCapture, selectStep, skipStep } from './captureCommands';
import { readCaptureState } from './captureState';
import { moveCaptureToPoint } from './moveCaptureToPoint';

let services, database, pointId, otherPointId, selection;

beforeEach(async () => {
  const job = await createSurveyJob();
  ({ services, database } = job);
  [pointId, otherPointId] = job.pointIds;
  selection = { pointId, templateId: null };
});

const getCurrentStepName = () => readCaptureState(database, selection).currentStep?.name;
const listStatuses = (photoIds) => photoIds.map((id) => getPhoto(database, id).status);
const relaunchServices = async () => reconcileStorage(await createTestServices(services));

const retakeStep = (stepIndex) => {
  selectStep(services, selection, stepIndex);
  return captureDraftPhoto(services, { pointId });
};

describe('open survey', () => {
  it('keeps a skipped step across a restart', async () => {
    skipStep(services, selection);

    await relaunchServices();

    expect(getCurrentStepName()).toBe('Head');
  });

  it('reopens its form after the last step', async () => {
    const [first] = await captureDraftPhotos(services, pointId, 4);

    expect(findInterruptedDraft(database)).toMatchObject({ surveyId: first.surveyId, selectedPhotoId: first.id });
  });

  it('selects the retaken photo in its form', async () => {
    await captureDraftPhotos(services, pointId, 4);

    const retake = await retakeStep(2);

    expect(findInterruptedDraft(database).selectedPhotoId).toBe(retake.id);
  });

  it('returns to the next step after an additional photo', async () => {
    await captureDraftPhotos(services, pointId, 1);

    const photo = await retakeStep('additional');

    expect([photo.photoStep, getCurrentStepName(), findInterruptedDraft(database)]).toEqual([null, 'Head', null]);
  });

  it('saves the label of an additional photo', async () => {
    const { id, surveyId } = await retakeStep('additional');
    updatePhotoDraft(services, id, { photoStep: 'Crack' });

    saveSurvey(services, surveyId);

    expect(getPhoto(database, id)).toMatchObject({ photoStep: 'Crack', photoStepIndex: null });
  });

  it('gives its values to a photo that was in the trash when it was saved', async () => {
    const [trashedPhoto] = await captureDraftPhotos(services, pointId, 2);
    trashPhotos(services, [trashedPhoto.id]);
    await surveyPoint(services, pointId, { Height: '8' }, 0);

    restorePhotos(services, [trashedPhoto.id]);

    expect(readSurveyValues(database, getPhoto(database, trashedPhoto.id).surveyId)).toEqual({ Height: 8 });
  });

  it('continues after all its photos are trashed and restored', async () => {
    const photoIds = listIds(await captureDraftPhotos(services, pointId, 3));

    trashPhotos(services, photoIds);
    restorePhotos(services, photoIds);

    expect(getCurrentStepName()).toBe('Base');
  });

  it('cannot be released while it has a photo', async () => {
    await captureDraftPhotos(services, pointId, 1);

    expect(() => releaseCapture(services)).toThrow('Survey is in progress');
  });

  it('gives way to the selection once it is released', () => {
    skipStep(services, selection);

    releaseCapture(services);

    expect(readCaptureState(database, { ...selection, pointId: otherPointId }).link.pointName).toBe('P-002');
  });

  it('continues at another point with its photos', async () => {
    const [{ id, surveyId }] = await captureDraftPhotos(services, pointId, 2);

    moveCaptureToPoint(services, surveyId, otherPointId);

    expect([getPhoto(database, id).pointName, getCurrentStepName()]).toEqual(['P-002', 'Label']);
    expect(listPointRecords(database, pointId)).toEqual([]);
  });

  it('keeps its selected photo when it moves to another point', async () => {
    const [{ id, surveyId }] = await captureDraftPhotos(services, pointId, 1);

    moveCaptureToPoint(services, surveyId, otherPointId);

    expect(findCapturingDraft(database).selectedPhotoId).toBe(id);
  });

  it('takes the values of the surveyed point that it moves to', async () => {
    await surveyPoint(services, otherPointId, { Height: '8' }, 1);
    const [{ surveyId }] = await captureDraftPhotos(services, pointId, 1);

    moveCaptureToPoint(services, surveyId, otherPointId);
    saveSurvey(services, findCapturingDraft(database).surveyId);

    expect(readPointValues(database, otherPointId)).toEqual({ Height: 8 });
  });

  it('leaves nothing at its point when it is discarded', async () => {
    const [{ surveyId }] = await captureDraftPhotos(services, pointId, 2);

    discardDraft(services, surveyId, buildFormValues(services, surveyId, { Height: '8' }));

    expect([listPointRecords(database, pointId), getPoint(database, pointId).photoCount]).toEqual([[], 0]);
  });

  it('has the same draft after Discard is undone', async () => {
    const [{ id, surveyId }] = await captureDraftPhotos(services, pointId, 2);
    autosaveForm(services, surveyId, buildFormValues(services, surveyId, { Height: '8,' }, { [id]: 'Leaning' }));
    const readDrafts = () => {
      const { survey, draft, entries } = findSurveyForm(database, surveyId);
      return [survey.state, draft, entries.map((entry) => entry.draft)];
    };
    const expectedDrafts = readDrafts();

    discardDraft(services, surveyId).revertChange();

    expect(readDrafts()).toEqual(expectedDrafts);
  });

  it('cannot undo Discard once another survey has started', async () => {
    const [{ surveyId }] = await captureDraftPhotos(services, pointId, 1);
    const { canRevert } = discardDraft(services, surveyId);

    await captureDraftPhotos(services, otherPointId, 1);

    expect(canRevert()).toBe(false);
  });
});

describe('resumed survey', () => {
  let surveyId, photoIds;

  beforeEach(async () => {
    ({ surveyId, photoIds } = await surveyPoint(services, pointId, { Height: '8' }, 2));
  });

  it('trashes the retaken photo when it is saved', async () => {
    const retakes = [await retakeStep(0), await retakeStep(0)];

    saveSurvey(services, surveyId);

    expect(listStatuses([photoIds[0], ...listIds(retakes)])).toEqual(['trashed', 'trashed', 'active']);
  });

  it('trashes only its new photos when it is discarded', async () => {
    const retake = await retakeStep(0);

    discardDraft(services, surveyId);

    expect(listStatuses([...photoIds, retake.id])).toEqual(['active', 'active', 'trashed']);
  });

  it('keeps its saved values when it is discarded', async () => {
    await captureDraftPhoto(services, { pointId });

    discardDraft(services, surveyId, buildFormValues(services, surveyId, { Height: '11' }));

    expect(readPointValues(database, pointId)).toEqual({ Height: 8 });
  });

  it('returns to its form after the one photo that it was resumed for', async () => {
    resumeCapture(services, surveyId, 'additional');

    await captureDraftPhoto(services);

    expect(findInterruptedDraft(database).surveyId).toBe(surveyId);
  });

  it('keeps its own photos when the new ones move to another point', async () => {
    const retake = await retakeStep(0);

    moveCaptureToPoint(services, surveyId, otherPointId);
    saveSurvey(services, getPhoto(database, retake.id).surveyId);

    expect(listIds(listPointRecords(database, pointId)[0].photos)).toEqual(photoIds);
    expect(readPointValues(database, otherPointId)).toEqual({});
  });
});

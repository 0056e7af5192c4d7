import {
  backUpToDrive,
  createPhoneWithDrive,
  planDriveRestore,
  readPhoneContent,
  restoreFromDrive,
} from '@test/support/backup';
import { captureDraftPhoto } from '@test/support/records';
import { buildFormValues, createSurveyJob, readPointValues, surveyPoint } from '@test/support/surveys';
import { photos } from '@/services/database/schema';
import { deleteMission } from '@/services/missions/editMission';
import { renamePoint } from '@/services/missions/editPoints';
import { getPoint } from '@/services/missions/pointQueries';
import { recordVisit } from '@/services/missions/pointVisits';
import { editPhoto } from '@/services/photos/editPhoto';
import { getPhoto } from '@/services/photos/photoQueries';
import { saveSurvey } from '@/services/surveys/closeDraft';
import { findInterruptedDraft, findSurveyDraft, findSurveyForm } from '@/services/surveys/draftQueries';
import { autosaveForm, updateSurveyDraft } from '@/services/surveys/editDraft';
import { movePhotosToPoint } from '@/services/surveys/movePhotos';
import { openSurveyForm } from '@/services/surveys/openDraft';
import { listSurveySpans } from '@/services/surveys/surveyQueries';
import { hasRequiredChanges } from './restoreMessages';

const SPAN = {
  id: 'new',
  targetPointId: null,
  targetLabel: 'House',
  lengthM: 30,
  isLengthMeasured: true,
  azimuthDeg: null,
  azimuthRef: null,
  isAzimuthMeasured: false,
  templateValues: {},
};

let phoneA, phoneB, pointIds, surveyId, photo;

const transferToB = (options) => backUpToDrive(phoneA).then(() => restoreFromDrive(phoneB, options));
const planTransferToB = () => backUpToDrive(phoneA).then(() => planDriveRestore(phoneB));

const editSurvey = (phone, inputsByLabel, draftValues) => {
  openSurveyForm(phone, surveyId);
  if (draftValues) updateSurveyDraft(phone, surveyId, draftValues);
  saveSurvey(phone, surveyId, buildFormValues(phone, surveyId, inputsByLabel));
};

const markExported = ({ database }) => database.update(photos).set({ exportedAt: 5000 }).run();
const readPhotoOnB = (id = photo.id) => getPhoto(phoneB.database, id);

beforeEach(async () => {
  ({ services: phoneA, pointIds } = await createSurveyJob());
  const survey = await surveyPoint(phoneA, pointIds[0], { Height: '7' }, 1);
  surveyId = survey.surveyId;
  photo = await phoneA.renderQueue.ensureRendered(survey.photoIds[0]);
  phoneB = await createPhoneWithDrive(phoneA);
  await transferToB();
});

describe('changes on one phone', () => {
  const editPhoneA = async () => {
    editPhoto(phoneA.database, photo, { note: 'From A' });
    editSurvey(phoneA, { Height: '8' });
    recordVisit(phoneA, pointIds[0], 'done');
    await phoneA.renderQueue.ensureRendered(photo.id);
  };

  it('are counted in the plan', async () => {
    await editPhoneA();

    expect(await planTransferToB()).toMatchObject({
      addedCounts: { pointVisits: 1 },
      updatedCounts: { photos: 1, surveys: 1 },
      conflicts: [],
    });
  });

  it('give the other phone the same rows and files', async () => {
    await editPhoneA();
    await transferToB();

    expect(readPhoneContent(phoneB)).toEqual(readPhoneContent(phoneA));
  });

  it('bring the search text and the export mark of a photo whose values alone have changed', async () => {
    editSurvey(phoneA, { Height: '8' });
    markExported(phoneA);
    await transferToB();

    expect(readPhotoOnB()).toEqual(getPhoto(phoneA.database, photo.id));
  });

  it('move a photo with its survey', async () => {
    await movePhotosToPoint(phoneA, [photo.id], pointIds[1]);
    await transferToB();

    expect(pointIds.map((id) => getPoint(phoneB.database, id).photoCount)).toEqual([0, 1, 0]);
    expect(getPoint(phoneB.database, pointIds[0]).hasUnexportedChange).toBe(true);
  });

  it('are rendered if the backup has no current stamped JPEG', async () => {
    editPhoto(phoneA.database, photo, { note: 'From A' });
    await transferToB();

    expect(await phoneB.renderQueue.renderNextPhoto()).toBe(true);
  });

  it('remove a span', async () => {
    editSurvey(phoneA, {}, { spans: [SPAN] });
    await transferToB();
    expect(listSurveySpans(phoneB.database, surveyId)).toHaveLength(1);
    editSurvey(phoneA, {}, { spans: [] });
    await transferToB();

    expect(listSurveySpans(phoneB.database, surveyId)).toEqual([]);
  });

  it('do not overwrite an edit made after the plan', async () => {
    editPhoto(phoneA.database, photo, { note: 'From A' });
    await transferToB({ onPlan: () => editPhoto(phoneB.database, photo, { note: 'From B' }) });

    expect(readPhotoOnB().note).toBe('From B');
  });

  it('do not unlink a survey from a mission that only the first phone has deleted', async () => {
    await deleteMission(phoneA, photo.missionId);

    expect(hasRequiredChanges(await planTransferToB())).toBe(false);
  });
});

describe('rows from different sides', () => {
  it('give a photo edited here the search text of values edited there', async () => {
    editSurvey(phoneA, { Height: '812' });
    editPhoto(phoneB.database, photo, { note: 'From B' });
    markExported(phoneB);
    await transferToB();

    expect(readPhotoOnB()).toMatchObject({ searchText: expect.stringMatching(/from b.*812/s), exportedAt: null });
  });

  it('move a photo taken here with a survey moved there', async () => {
    const { photoIds } = await surveyPoint(phoneB, pointIds[0], {}, 1);
    await movePhotosToPoint(phoneA, [photo.id], pointIds[1]);
    await transferToB();

    expect(readPhotoOnB(photoIds[0])).toMatchObject({ pointId: pointIds[1], pointName: 'P-002', stampRevision: 2 });
  });

  it('stamp a photo taken here with the name given there', async () => {
    const { photoIds } = await surveyPoint(phoneB, pointIds[0], {}, 1);
    renamePoint(phoneA, pointIds[0], 'Renamed');
    await transferToB();

    expect(readPhotoOnB(photoIds[0])).toMatchObject({ pointName: 'Renamed', stampRevision: 2 });
  });

  it('mark a photo as exported if the other phone has exported the same content', async () => {
    markExported(phoneA);
    await transferToB();

    expect(readPhotoOnB().exportedAt).toBe(5000);
  });

  it('do not mark a photo whose values have changed here since', async () => {
    markExported(phoneA);
    editSurvey(phoneB, { Height: '9' });
    await transferToB();

    expect(readPhotoOnB().exportedAt).toBeNull();
  });
});

describe('an unfinished survey', () => {
  let draftPhoto;

  beforeEach(async () => {
    draftPhoto = await captureDraftPhoto(phoneA, { pointId: pointIds[1] });
    const formValues = buildFormValues(phoneA, draftPhoto.surveyId, { Height: '6' }, { [draftPhoto.id]: 'Half typed' });
    autosaveForm(phoneA, draftPhoto.surveyId, formValues);
    await transferToB();
  });

  it('opens its form, with what was typed', () => {
    const { draft, entries } = findSurveyForm(phoneB.database, findInterruptedDraft(phoneB.database).surveyId);

    expect([Object.values(draft.templateInputs)[0], entries[0].draft.note]).toEqual(['6', 'Half typed']);
  });

  it('is replaced by the saved survey if the user takes that', async () => {
    saveSurvey(phoneA, draftPhoto.surveyId);
    await transferToB({ takesBackup: true });

    expect(findInterruptedDraft(phoneB.database)).toBeNull();
    expect(readPointValues(phoneB.database, pointIds[1])).toEqual({ Height: 6 });
  });

  it('is not opened again on the phone that has saved it since', async () => {
    saveSurvey(phoneA, draftPhoto.surveyId);
    await restoreFromDrive(phoneA);

    expect(findSurveyDraft(phoneA.database, draftPhoto.surveyId)).toBeNull();
  });
});

import {
  backUpToDrive,
  createPhoneWithDrive,
  deletePhotos,
  planDriveRestore,
  restoreFromDrive,
} from '@test/support/backup';
import { createSavedPhoto, listPhotos } from '@test/support/records';
import { createSurveyJob, readPointValues, readSurveyValues, surveyPoint } from '@test/support/surveys';
import { templates } from '@/services/database/schema';
import { listTemplates } from '@/services/templates/templateQueries';
import { deleteMission } from '@/services/missions/editMission';
import { findMission } from '@/services/missions/missionQueries';
import { getPoint } from '@/services/missions/pointQueries';
import { deleteVisit, recordVisit } from '@/services/missions/pointVisits';
import { deleteSurvey } from '@/services/surveys/deleteSurvey';
import { deleteTemplate } from '@/services/templates/editTemplates';

let phone, template, mission, pointIds, surveyId, photoIds;

beforeEach(async () => {
  ({ services: phone, template, mission, pointIds } = await createSurveyJob());
  ({ surveyId, photoIds } = await surveyPoint(phone, pointIds[0], { Height: '7' }, 2));
  recordVisit(phone, pointIds[0], 'done');
  await backUpToDrive(phone);
});

describe('photos deleted between two backups', () => {
  let newPhone;

  beforeEach(async () => {
    await createSavedPhoto(phone);
    await deletePhotos(phone, photoIds);
    for (let count = 0; count < 4; count += 1) await backUpToDrive(phone);
    newPhone = await createPhoneWithDrive(phone);
  });

  it('are offered separately, by mission', async () => {
    expect(await planDriveRestore(newPhone)).toMatchObject({
      addedCounts: { photos: 1 },
      optionalGroups: [{ kind: 'deleted', missionName: mission.name, rowCounts: { photos: 2 } }],
    });
  });

  it('are left out by default', async () => {
    expect(await restoreFromDrive(newPhone)).toMatchObject({ addedPhotoCount: 1 });
  });

  it('come back if selected, and no longer count as deleted', async () => {
    await restoreFromDrive(newPhone, { includesDeleted: true });

    expect(listPhotos(newPhone).map(({ status }) => status)).toEqual(['active', 'active', 'active']);
    expect(await backUpToDrive(newPhone)).toMatchObject({ photoCount: 3, copiedBytes: 0 });
  });
});

describe.each([
  ['before the next backup', async () => phone],
  ['after the next backup', () => backUpToDrive(phone).then(() => phone)],
  ['on a new phone', () => backUpToDrive(phone).then(() => createPhoneWithDrive(phone))],
])('restored %s', (_name, prepareTarget) => {
  const restoreDeleted = async () => {
    const target = await prepareTarget();
    await restoreFromDrive(target, { includesDeleted: true });
    return target.database;
  };

  it('a deleted mission has its visits, values and photos', async () => {
    const { versionVector, ...expectedPoint } = getPoint(phone.database, pointIds[0]);
    await deleteMission(phone, mission.id);
    const database = await restoreDeleted();

    expect(getPoint(database, pointIds[0])).toMatchObject(expectedPoint);
    expect(readPointValues(database, pointIds[0])).toEqual({ Height: 7 });
  });

  it('a deleted mission stays deleted unless it is selected', async () => {
    await deleteMission(phone, mission.id);
    const target = await prepareTarget();
    await restoreFromDrive(target);

    expect(findMission(target.database, mission.id)).toBeNull();
    expect(readSurveyValues(target.database, surveyId)).toEqual({ Height: 7 });
  });

  it.each([false, true])('a deleted survey is the record of its point, isPurged=%s', async (isPurged) => {
    deleteSurvey(phone, surveyId);
    if (isPurged) {
      await backUpToDrive(phone);
      await deletePhotos(phone, photoIds);
    }
    const database = await restoreDeleted();

    expect(readPointValues(database, pointIds[0])).toEqual({ Height: 7 });
    expect(getPoint(database, pointIds[0]).photoCount).toBe(2);
  });

  it('a deleted template is listed again', async () => {
    deleteTemplate(phone, template.id);

    expect(listTemplates(await restoreDeleted())).toMatchObject([template]);
  });

  it('an undone visit stays undone', async () => {
    const visitId = recordVisit(phone, pointIds[1], 'done');
    await backUpToDrive(phone);
    deleteVisit(phone, visitId);

    expect(getPoint(await restoreDeleted(), pointIds[1]).visited).toBe(false);
  });
});

it('backs up a template that reuses the id of an edited and deleted one', async () => {
  phone.database
    .update(templates)
    .set({ photoSteps: ['Edited'] })
    .run();
  await backUpToDrive(phone);
  deleteTemplate(phone, template.id);
  phone.database
    .insert(templates)
    .values({ ...template, createdAt: template.createdAt + 1, photoSteps: ['New'] })
    .run();
  await backUpToDrive(phone);
  const newPhone = await createPhoneWithDrive(phone);
  await restoreFromDrive(newPhone);

  expect(listTemplates(newPhone.database)).toMatchObject([{ photoSteps: ['New'] }]);
});

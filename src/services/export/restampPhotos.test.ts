import { deliverExport } from '@test/support/archives';
import { buildFormValues, createSurveyJob, surveyPoint } from '@test/support/surveys';
import { renameMission } from '@/services/missions/editMission';
import { getPhoto } from '@/services/photos/photoQueries';
import { writeSetting } from '@/services/settings/storedSettings';
import { saveSurvey } from '@/services/surveys/closeDraft';
import { openSurveyForm } from '@/services/surveys/openDraft';
import { countOutdatedStamps, restampPhotos } from './restampPhotos';
import { isExportEmpty, summarizeExport } from './summarizeExport';

const LIBRARY = { kind: 'library' };

let services;
let photo;

beforeEach(async () => {
  const job = await createSurveyJob();
  services = job.services;
  const { photoIds } = await surveyPoint(services, job.pointIds[0], { Height: '8' }, 1);
  await deliverExport(services);
  photo = getPhoto(services.database, photoIds[0]);
});

it('makes nothing new when a survey is saved unchanged under other stamp settings', async () => {
  writeSetting(services.database, 'units', 'ft');
  openSurveyForm(services, photo.surveyId);

  saveSurvey(services, photo.surveyId, buildFormValues(services, photo.surveyId));

  expect(isExportEmpty(await summarizeExport(services, { kind: 'notExported' }))).toBe(true);
});

it('leaves a current stamp alone', async () => {
  await restampPhotos(services, LIBRARY);

  expect(getPhoto(services.database, photo.id)).toEqual(photo);
});

describe.each([
  ['a changed setting', () => writeSetting(services.database, 'units', 'ft'), { stampOptions: { units: 'ft' } }],
  ['a renamed mission', () => renameMission(services, photo.missionId, 'Lot 3'), { missionName: 'Lot 3' }],
])('after %s', (_name, change, expectedValues) => {
  beforeEach(() => change());

  it('counts the stamp as outdated', () => {
    expect(countOutdatedStamps(services.database, LIBRARY)).toBe(1);
  });

  it('restamps the photo, which is then not yet exported', async () => {
    await restampPhotos(services, LIBRARY);

    expect(getPhoto(services.database, photo.id)).toMatchObject({
      ...expectedValues,
      stampRevision: photo.stampRevision + 1,
      exportedAt: null,
    });
  });
});

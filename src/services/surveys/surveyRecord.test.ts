import { buildCriteria, listIds } from '@test/support/library';
import { captureDraftPhoto, createSavedPhoto } from '@test/support/records';
import {
  buildFormValues,
  captureDraftPhotos,
  createSurveyJob,
  POLE_TEMPLATE,
  readPointValues,
  readSurveyValues,
  surveyPoint,
} from '@test/support/surveys';
import { skipStep, startNewSurvey } from '@/services/capture/captureCommands';
import { readCaptureState } from '@/services/capture/captureState';
import { photos, surveys } from '@/services/database/schema';
import { readLibraryPage } from '@/services/library/readLibraryPage';
import { setMissionTemplate } from '@/services/missions/editMission';
import { listMissingItems } from '@/services/missions/pointCompleteness';
import { getPoint } from '@/services/missions/pointQueries';
import { listPointVisits, recordVisit } from '@/services/missions/pointVisits';
import { getPhoto } from '@/services/photos/photoQueries';
import { createTemplate, deleteTemplate, updateTemplate } from '@/services/templates/editTemplates';
import { completeSurvey, reportProblem, saveSurvey } from './closeDraft';
import { openPointForm, openSurveyForm } from './openDraft';
import { getSurvey, listPointRecords } from './surveyQueries';

let services, database, template, mission, pointId, selection;

const startJob = async (templateContent) => {
  const job = await createSurveyJob(templateContent);
  ({ services, database, template, mission } = job);
  [pointId] = job.pointIds;
  selection = { pointId, templateId: null };
};

const listPointMissingItems = () => listMissingItems(getPoint(database, pointId));

const searchPhotoIds = (searchQuery) => listIds(readLibraryPage(database, buildCriteria({ searchQuery }), 10).photos);

const reportLockedGate = () => reportProblem(services, { pointId, outcome: 'inaccessible', comment: 'Locked gate' });

afterEach(() => jest.restoreAllMocks());

describe('survey record', () => {
  beforeEach(() => startJob(POLE_TEMPLATE));

  it('takes the template of the mission', () => {
    expect(readCaptureState(database, selection).template.name).toBe('Pole survey');
  });

  it('owns the values and every photo of the survey', async () => {
    const { photoIds } = await surveyPoint(services, pointId, { Height: '7,5' });

    expect(listPointRecords(database, pointId).map((record) => listIds(record.photos))).toEqual([photoIds]);
    expect(readPointValues(database, pointId)).toEqual({ Height: 7.5 });
  });

  it('marks the point done when it is completed', async () => {
    const [{ surveyId }] = await captureDraftPhotos(services, pointId, 4);

    completeSurvey(services, surveyId, buildFormValues(services, surveyId, { Height: '8' }));

    expect(getPoint(database, pointId)).toMatchObject({ visited: true, visitOutcome: 'done', photoCount: 4 });
    expect(listPointMissingItems()).toEqual([]);
  });

  it('resumes at the missing step, with its values', async () => {
    const [{ surveyId }] = await captureDraftPhotos(services, pointId, 2);
    skipStep(services, selection);
    await surveyPoint(services, pointId, { Height: '8' }, 1);

    const photo = await captureDraftPhoto(services, { pointId });

    expect(photo).toMatchObject({ surveyId, photoStep: 'Label' });
    expect(Object.values(buildFormValues(services, surveyId).templateInputs)).toEqual(['8', '']);
  });

  it('takes a further photo once it is complete', async () => {
    const { surveyId } = await surveyPoint(services, pointId, { Height: '8' });

    expect(await createSavedPhoto(services, { pointId })).toMatchObject({ surveyId, photoStep: null });
  });

  it('is superseded by a new survey, even if the clock has been set back', async () => {
    const earlier = await surveyPoint(services, pointId, { Height: '8' });
    jest.spyOn(Date, 'now').mockReturnValue(1000);
    startNewSurvey(services, selection);

    await surveyPoint(services, pointId, { Height: '11' });

    expect(readPointValues(database, pointId)).toEqual({ Height: 11 });
    expect(readSurveyValues(database, earlier.surveyId)).toEqual({ Height: 8 });
  });

  it('holds values without a photo', () => {
    const surveyId = openPointForm(services, pointId, template);

    saveSurvey(services, surveyId, buildFormValues(services, surveyId, { Height: '9' }));

    expect(readPointValues(database, pointId)).toEqual({ Height: 9 });
  });

  it('stays exported when it is saved without a change', async () => {
    const { surveyId, photoIds } = await surveyPoint(services, pointId, { Height: '8' });
    [surveys, photos].forEach((table) => database.update(table).set({ exportedAt: 5 }).run());
    openSurveyForm(services, surveyId);

    saveSurvey(services, surveyId, buildFormValues(services, surveyId, {}, { [photoIds[0]]: '' }));

    expect([getSurvey(database, surveyId).exportedAt, getPhoto(database, photoIds[0]).exportedAt]).toEqual([5, 5]);
  });

  it('is judged against its own template version', async () => {
    await surveyPoint(services, pointId, { Height: '8' });

    updateTemplate(services, template.id, { ...template, photoSteps: [...template.photoSteps, 'Anchor'] });
    recordVisit(services, pointId, 'done');

    expect(listPointMissingItems()).toEqual([]);
  });

  it('is resumed after its template has been deleted and added again', async () => {
    const { surveyId } = await surveyPoint(services, pointId, { Height: '8' }, 3);

    deleteTemplate(services, template.id);
    createTemplate(services, POLE_TEMPLATE);

    expect(readCaptureState(database, selection)).toMatchObject({ surveyId, currentStep: { name: 'Base' } });
  });

  it('is missing at a visited point that was shot without the template', async () => {
    await setMissionTemplate(services, mission.id, null);
    await createSavedPhoto(services, { pointId });
    recordVisit(services, pointId, 'done');

    await setMissionTemplate(services, mission.id, template.id);

    expect(listPointMissingItems()).toEqual([{ kind: 'survey' }]);
  });

  it('lists its missing steps and blank required values', async () => {
    await surveyPoint(services, pointId, {}, 2);

    expect(listPointMissingItems()).toEqual([
      { kind: 'steps', labels: ['Label', 'Base'] },
      { kind: 'values', labels: ['Height'] },
    ]);
  });

  it('counts its photos that have no position', async () => {
    await surveyPoint(services, pointId, { Height: '8' });

    await createSavedPhoto(services, { pointId, fix: null });

    expect(listPointMissingItems()).toEqual([{ kind: 'fix', photoCount: 1 }]);
  });

  it.each([
    [true, 1],
    [false, 0],
  ])('is found by the label of a yes/no field that is %s in %i photos', async (answer, expectedCount) => {
    await surveyPoint(services, pointId, { 'Pruning needed': answer }, 1);

    expect(searchPhotoIds('pruning')).toHaveLength(expectedCount);
  });
});

describe('survey record of a template without steps', () => {
  beforeEach(() => startJob({ name: 'Chamber', fields: [{ label: 'Type' }, { label: 'Depth (m)', type: 'number' }] }));

  it('takes a further photo whose values are unchanged', async () => {
    const first = await surveyPoint(services, pointId, { 'Depth (m)': '1.2' });

    expect((await surveyPoint(services, pointId)).surveyId).toBe(first.surveyId);
  });

  it('keeps its values when those of a further photo are changed', async () => {
    const first = await surveyPoint(services, pointId, { Type: 'K2C', 'Depth (m)': '1.2' });

    await surveyPoint(services, pointId, { 'Depth (m)': '1.5' });

    expect(readSurveyValues(database, first.surveyId)).toEqual({ Type: 'K2C', 'Depth (m)': 1.2 });
    expect(readPointValues(database, pointId)).toEqual({ Type: 'K2C', 'Depth (m)': 1.5 });
  });

  it('does not give its value to a relabelled field', async () => {
    const first = await surveyPoint(services, pointId, { Type: 'K2C', 'Depth (m)': '1.2' });
    const fields = [template.fields[0], { ...template.fields[1], label: 'Depth (cm)' }];
    updateTemplate(services, template.id, { ...template, fields });

    await surveyPoint(services, pointId);

    expect(readSurveyValues(database, first.surveyId)).toEqual({ Type: 'K2C', 'Depth (m)': 1.2 });
    expect(readPointValues(database, pointId)).toEqual({ Type: 'K2C' });
  });
});

describe('survey record closed through Problem', () => {
  beforeEach(() => startJob(POLE_TEMPLATE));

  it('keeps its photo as the proof of the visit', async () => {
    const { id, surveyId } = await captureDraftPhoto(services, { pointId });

    reportLockedGate();

    expect(listPointVisits(database, pointId)).toMatchObject([{ outcome: 'inaccessible', surveyId }]);
    expect(getPhoto(database, id).status).toBe('active');
  });

  it('needs no required value', async () => {
    await captureDraftPhoto(services, { pointId });

    reportLockedGate();

    expect(listPointMissingItems()).toEqual([]);
  });

  it('is not resumed by the next survey', async () => {
    await captureDraftPhoto(services, { pointId });

    reportLockedGate();

    expect(readCaptureState(database, selection)).toMatchObject({ surveyId: null, currentStep: { name: 'Overview' } });
  });

  it('leaves an earlier survey its values and its missing step', async () => {
    await surveyPoint(services, pointId, { Height: '8' }, 3);
    await captureDraftPhoto(services, { pointId });

    reportLockedGate();

    expect(readPointValues(database, pointId)).toEqual({ Height: 8 });
    expect(getPoint(database, pointId).missingSteps).toEqual(['Base']);
  });

  it('does not exist if nothing was photographed or entered', () => {
    skipStep(services, selection);

    reportLockedGate();

    expect(listPointRecords(database, pointId)).toEqual([]);
  });
});

import { readFileSync } from 'node:fs';
import { createFakeServiceAdapters } from '@test/fakes/createFakeServiceAdapters';
import { createTestServices } from '@test/support/createTestServices';
import { buildCriteria } from '@test/support/library';
import { listPhotos } from '@test/support/records';
import { getValuesByLabel, readPointValues, readSurveyValues } from '@test/support/surveys';
import { readCaptureView } from '@/services/capture/captureView';
import { missionPoints, surveys } from '@/services/database/schema';
import { reservePhotoNames } from '@/services/fileNames/reservePhotoNames';
import { readLibraryPage } from '@/services/library/readLibraryPage';
import { findMission } from '@/services/missions/missionQueries';
import { listPointVisits } from '@/services/missions/pointVisits';
import { findCapturingDraft, findInterruptedDraft } from '@/services/surveys/draftQueries';
import { getSurvey, listPointRecords } from '@/services/surveys/surveyQueries';
import { findTemplate } from '@/services/templates/templateQueries';

const FIXTURE_PATH = 'test/fixtures/formats/database-v1-surveys';

const openFixture = async () =>
  createTestServices(await createFakeServiceAdapters(new Uint8Array(readFileSync(`${FIXTURE_PATH}.db`))));

describe('version 1 migration', () => {
  let database;

  beforeAll(async () => {
    ({ database } = await openFixture());
  });

  const findPointByName = (name) =>
    database
      .select()
      .from(missionPoints)
      .all()
      .find((point) => point.name === name);
  const findPhotoByNote = (note) => listPhotos({ database }).find((photo) => photo.note === note);
  const listRecords = (pointName) => listPointRecords(database, findPointByName(pointName).id);

  it('makes one survey of a series', () => {
    const records = listRecords('P-001');

    expect(records.map(getValuesByLabel)).toEqual([{ Material: 'Wood', Height: 8, 'Pruning needed': true }]);
    expect(records[0].photos.map(({ photoStep }) => photoStep)).toEqual(['Overview', 'Head', 'Label', 'Base']);
  });

  it('makes separate surveys of conflicting values, of which the newest is current', () => {
    expect(listRecords('P-002').map((record) => [getValuesByLabel(record), record.survey.isCurrent])).toEqual([
      [{ Material: 'Metal', Height: 11 }, true],
      [{ Material: 'Wood', Height: 8 }, false],
    ]);
  });

  it('merges two series that differ only by blanks', () => {
    expect(listRecords('P-003').map(({ photos }) => photos.map(({ photoStep }) => photoStep))).toEqual([
      ['Overview', 'Label'],
    ]);
  });

  it('takes no value of a point from a trashed photo', () => {
    expect(readPointValues(database, findPointByName('P-003').id)).toEqual({
      Material: 'Wood',
      Height: 9,
      'Pruning needed': false,
    });
  });

  it('keeps the values of a trashed photo', () => {
    const { surveyId } = findPhotoByNote('P-003 wrong pole');

    expect(readSurveyValues(database, surveyId)).toEqual({ Material: 'Metal', Height: 12 });
  });

  it('keeps each value of a relabelled field under its own label', () => {
    expect(listRecords('CH-1').map(getValuesByLabel)).toEqual([
      { Reference: 'K2C', 'Depth (cm)': 125 },
      { Reference: 'K2C', 'Depth (m)': 1.2 },
    ]);
  });

  it('treats a template that was deleted and added again as one', () => {
    expect(listRecords('CAB-1').map(getValuesByLabel)).toEqual([{ 'Box ID': 'BX-7', Locked: true }]);
    expect(findPointByName('CAB-1').missingSteps).toEqual([]);
  });

  it('keeps the values of a photo whose mission and template were deleted', () => {
    const { surveyId } = findPhotoByNote('Deleted mission and template');

    expect(readSurveyValues(database, surveyId)).toEqual({ Owner: 'Mme Lœuillet' });
  });

  it('keeps a series without a point together', () => {
    expect(findPhotoByNote('Unlinked head').surveyId).toBe(findPhotoByNote('Unlinked overview').surveyId);
  });

  it('keeps a visit that has no photo, as not yet exported', () => {
    expect(listPointVisits(database, findPointByName('P-004').id)).toMatchObject([
      { outcome: 'inaccessible', comment: 'Locked gate', exportedAt: null },
    ]);
  });

  it('gives the survey and the visit of exported photos their export mark', () => {
    const { surveyId, pointId, exportedAt } = findPhotoByNote('P-001 head');

    expect([getSurvey(database, surveyId), ...listPointVisits(database, pointId)]).toMatchObject([
      { exportedAt },
      { exportedAt },
    ]);
  });

  it('resumes the open series after its last step', () => {
    expect(readCaptureView({ database }, { pointId: null, templateId: null })).toMatchObject({
      link: { pointName: 'P-005' },
      currentStep: { name: 'Base' },
      isInProgress: true,
    });
  });

  it('keeps the inputs of the open series as typed', () => {
    expect(Object.values(findCapturingDraft(database).templateInputs)).toEqual(['Wood', '10,', '']);
  });

  it('reopens the unsaved edit, without saving it', () => {
    const { templateInputs, selectedPhotoId } = findInterruptedDraft(database);

    expect([Object.values(templateInputs), selectedPhotoId]).toEqual([
      ['L2T', '95'],
      findPhotoByNote('CH-2 saved note').id,
    ]);
    expect(readPointValues(database, findPointByName('CH-2').id)).toEqual({ Reference: 'L2T', 'Depth (cm)': 90 });
  });

  it('records each exported photo as delivered under its name', () => {
    const names = JSON.parse(readFileSync(`${FIXTURE_PATH}.names.json`, 'utf8'));
    const exportedPhotos = database.all('select id from photos where exportedAt is not null order by id');

    const files = database.all("select path from deliveredFiles where kind = 'image' order by photoId");

    expect(files).not.toEqual([]);
    expect(files).toEqual(exportedPhotos.map(({ id }) => ({ path: `photos/${names[id]}.jpg` })));
  });

  it('keeps every file name that was given', async () => {
    const expectedNames = JSON.parse(readFileSync(`${FIXTURE_PATH}.names.json`, 'utf8'));
    const photoIds = Object.keys(expectedNames);

    const getName = await reservePhotoNames(database, photoIds);

    expect(photoIds.map((id) => getName(id).baseName)).toEqual(Object.values(expectedNames));
  });

  it.each([
    ['P-001', 'Pole survey'],
    ['CH-1', undefined],
  ])('gives the mission of %s the only template of its photos: %s', (pointName, expectedName) => {
    const { templateId } = findMission(database, findPointByName(pointName).missionId);

    expect(findTemplate(database, templateId)?.name).toBe(expectedName);
  });

  it('recognizes the point that was added on site', () => {
    expect(['P-006', 'P-007'].map((name) => findPointByName(name).origin)).toEqual(['list', 'site']);
  });

  it('finds a photo by its note, its values and its address', () => {
    const { photos } = readLibraryPage(database, buildCriteria({ searchQuery: 'detendu CAB0043 pruning durtol' }), 10);

    expect(photos.map(({ note }) => note)).toEqual(['Hauban détendu [REF:CAB-0043]']);
  });

  it('derives the same surveys each time', async () => {
    const { database: secondDatabase } = await openFixture();

    expect(secondDatabase.select().from(surveys).all()).toEqual(database.select().from(surveys).all());
  });
});

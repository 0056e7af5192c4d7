import { listMissionPoints } from '@dev/sampleData/listMissionPoints';
import { createTestServices } from '@test/support/createTestServices';
import { createSavedPhoto, insertMission } from '@test/support/records';
import { createSurveyJob, POLE_TEMPLATE, surveyPoint } from '@test/support/surveys';
import { setMissionTemplate } from './editMission';
import { getPointInstruction, listImportedColumns } from './pointColumns';
import { countPointsByFilter } from './pointFilters';
import { recordVisit } from './pointVisits';
import { readChecklist } from './readChecklist';

const DEFECT_TEMPLATE = {
  name: 'Inspection',
  fields: [{ label: 'Leaning', type: 'bool', defectAnswers: [true] }],
};

describe('readChecklist', () => {
  it('reads the same summary of a point as the query builder', async () => {
    const { services, database, mission, pointIds } = await createSurveyJob();
    await surveyPoint(services, pointIds[0], { Height: '8' }, 2);
    recordVisit(services, pointIds[0], 'done');

    const { caption, instruction, ...summary } = (await readChecklist(database, mission.id)).points[0];

    expect(listMissionPoints(database, mission.id)[0]).toMatchObject(summary);
  });

  it('reads each point of a large mission once, in route order', async () => {
    const services = await createTestServices();
    const orders = [1999, 500, 0, 499, 1500];
    const { mission, points } = insertMission(services, { points: orders.map((order) => ({ order })) });

    expect((await readChecklist(services.database, mission.id)).points).toMatchObject(points.map(({ id }) => ({ id })));
  });

  it.each([
    [false, POLE_TEMPLATE],
    [true, DEFECT_TEMPLATE],
  ])('derives usesDefects=%s from the template', async (expected, template) => {
    const { database, mission } = await createSurveyJob(template);

    expect((await readChecklist(database, mission.id)).usesDefects).toBe(expected);
  });

  it('uses defects without a template if a point has one', async () => {
    const { services, database, mission, pointIds } = await createSurveyJob(DEFECT_TEMPLATE);
    await surveyPoint(services, pointIds[0], { Leaning: true });
    await setMissionTemplate(services, mission.id, null);

    expect((await readChecklist(database, mission.id)).usesDefects).toBe(true);
  });
});

describe('countPointsByFilter', () => {
  it('counts a defect, a visit without a survey and an untouched point under one filter each', async () => {
    const { services, database, mission, pointIds } = await createSurveyJob(DEFECT_TEMPLATE);
    await surveyPoint(services, pointIds[0], { Leaning: true });
    recordVisit(services, pointIds[0], 'done');
    recordVisit(services, pointIds[1], 'done');

    expect(countPointsByFilter((await readChecklist(database, mission.id)).points)).toEqual({
      toVisit: 1,
      incomplete: 1,
      defects: 1,
      all: 3,
    });
  });

  it('counts a point that was photographed without the template of its mission as incomplete', async () => {
    const { services, database, template } = await createSurveyJob();
    const { mission, points } = insertMission(services, { points: [{ visited: true }] });
    await createSavedPhoto(services, { pointId: points[0].id });
    await setMissionTemplate(services, mission.id, template.id);

    expect(countPointsByFilter((await readChecklist(database, mission.id)).points).incomplete).toBe(1);
  });
});

describe('imported columns', () => {
  const instructionColumn = 'Safety "A.1"';
  let database;
  let mission;
  let points;

  beforeAll(async () => {
    const services = await createTestServices();
    ({ database } = services);
    ({ mission, points } = insertMission(services, {
      captionColumn: 'Street',
      instructionColumn,
      points: [
        { importedAttributes: { Street: 'Rue Blatin', Blank: '', [instructionColumn]: '', Material: 'Wood' } },
        { importedAttributes: { [instructionColumn]: 'Do not climb', Material: 'Concrete' } },
      ],
    }));
  });

  it('gives each row its caption and its instruction', async () => {
    expect((await readChecklist(database, mission.id)).points).toMatchObject([
      { caption: 'Rue Blatin', instruction: null },
      { caption: null, instruction: 'Do not climb' },
    ]);
  });

  it('gives a single point its instruction', () => {
    expect(points.map((point) => getPointInstruction(mission, point))).toEqual([null, 'Do not climb']);
  });

  it('offers the columns that have a value, with their first one', async () => {
    expect(await listImportedColumns(database, mission.id)).toEqual([
      { name: 'Street', sampleValue: 'Rue Blatin' },
      { name: 'Material', sampleValue: 'Wood' },
      { name: instructionColumn, sampleValue: 'Do not climb' },
    ]);
  });
});

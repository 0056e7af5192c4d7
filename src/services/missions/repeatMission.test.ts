import { listMissionPoints } from '@dev/sampleData/listMissionPoints';
import { insertMission } from '@test/support/records';
import { createSurveyJob, surveyPoint } from '@test/support/surveys';
import { missionLayers } from '@/services/database/schema';
import { updateMission } from './editMission';
import { renamePoint } from './editPoints';
import { findMission } from './missionQueries';
import { recordVisit } from './pointVisits';
import { repeatMission, suggestRepeatName } from './repeatMission';

describe('repeatMission', () => {
  let services;
  let database;
  let mission;
  let pointIds;

  beforeEach(async () => {
    ({ services, database, mission, pointIds } = await createSurveyJob());
  });

  const repeatAndListPoints = async (missionId) =>
    listMissionPoints(database, await repeatMission(services, missionId, 'Again'));

  it('copies the settings of an archived mission to an unarchived one', async () => {
    const settings = { crs: 'EPSG:2154', captionColumn: 'Address', deliveryOverrides: { maxLongSidePx: 1600 } };
    updateMission(services, mission.id, { ...settings, isArchived: true });

    expect(findMission(database, await repeatMission(services, mission.id, 'Again'))).toMatchObject({
      ...settings,
      name: 'Again',
      templateId: mission.templateId,
      previousMissionId: mission.id,
      isArchived: false,
    });
  });

  it('copies each point as it was before any visit or survey, linked to its original', async () => {
    const expectedPoints = listMissionPoints(database, mission.id).map(({ id, missionId, ...point }) => ({
      ...point,
      previousPointId: id,
    }));
    await surveyPoint(services, pointIds[0], { Height: '8' }, 1);
    recordVisit(services, pointIds[0], 'done');

    expect(await repeatAndListPoints(mission.id)).toMatchObject(expectedPoints);
  });

  it('keeps both names of a renamed point', async () => {
    renamePoint(services, pointIds[0], 'Corner');

    expect((await repeatAndListPoints(mission.id))[0]).toMatchObject({ name: 'Corner', listedName: 'P-001' });
  });

  it('omits the points that were removed from the list', async () => {
    const revisedMission = insertMission(services, { points: [{ isRemovedFromList: true }, {}] }).mission;

    expect((await repeatAndListPoints(revisedMission.id)).map(({ name }) => name)).toEqual(['P-002']);
  });

  it('copies the layers', async () => {
    const layer = { name: 'Cables', sourceFile: 'cables.kml', featureCount: 0, vertexCount: 0, geojson: '{}' };
    database
      .insert(missionLayers)
      .values({ ...layer, id: 'cables', missionId: mission.id })
      .run();
    const missionId = await repeatMission(services, mission.id, 'Again');

    expect(database.select().from(missionLayers).all()).toMatchObject([{ id: 'cables' }, { ...layer, missionId }]);
  });
});

describe('suggestRepeatName', () => {
  it.each([
    ['North', 'North (2)'],
    ['North (9)', 'North (10)'],
    ['North (2026)', 'North (2026) (2)'],
    ['N'.repeat(80), `${'N'.repeat(76)} (2)`],
  ])('follows %s with %s', (previousName, expectedName) => {
    expect(suggestRepeatName(previousName)).toBe(expectedName);
  });
});

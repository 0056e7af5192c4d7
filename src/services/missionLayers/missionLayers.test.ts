import { createTestServices } from '@test/support/createTestServices';
import { insertMission } from '@test/support/records';
import { projectBounds } from '@/utils/mercatorBounds';
import { addMissionLayers, deleteMissionLayer, MAX_FEATURE_COUNT, MAX_VERTEX_COUNT } from './editMissionLayers';
import { findLayerExtent, findShapeAttributes, listMissionLayers, readLayerGeometries } from './missionLayerQueries';

let services;
let missionId;

beforeEach(async () => {
  services = await createTestServices();
  missionId = insertMission(services).mission.id;
});

const buildLayer = (name, featureCount = 1, vertexCount = 2) => {
  const coordinates = Array.from({ length: vertexCount }, (_, index) => [3.123456789, 45 + (index % 2)]);
  const features = Array.from({ length: featureCount }, (_, index) => ({
    type: 'Feature',
    geometry: { type: 'MultiLineString', coordinates: [coordinates] },
    properties: { code: `"CB" ${index}` },
  }));
  return { name, features };
};

const addLayers = (layers, targetMissionId = missionId) =>
  addMissionLayers(services, targetMissionId, 'network.zip', layers);

const listLayers = (scope = missionId) => listMissionLayers(services.database, scope);

describe('a stored layer', () => {
  let layerId;

  beforeEach(async () => {
    await addLayers([buildLayer('Cables', 2)]);
    layerId = listLayers()[0].id;
  });

  it('is drawn to the centimetre, without its attributes', () => {
    const coordinates = [[45, 46].map((lat) => [3.1234568, lat])];
    const expectedFeature = {
      bbox: coordinates.flat(2),
      type: 'Feature',
      properties: {},
      geometry: { type: 'MultiLineString', coordinates },
    };

    const [{ geojson }] = readLayerGeometries(services.database, [layerId]);

    expect(JSON.parse(geojson)).toEqual({ type: 'FeatureCollection', features: [expectedFeature, expectedFeature] });
  });

  it('gives the attributes of one feature', () => {
    expect(findShapeAttributes(services.database, layerId, 1)).toEqual({
      layerName: 'Cables',
      attributes: { code: '"CB" 1' },
    });
  });

  it('has the extent of its vertices', () => {
    expect(findLayerExtent(services.database, missionId)).toEqual(projectBounds([3.1234568, 45, 3.1234568, 46]));
  });

  it('can be deleted', () => {
    deleteMissionLayer(services, layerId);

    expect(listLayers()).toEqual([]);
  });
});

describe('a layer that is added again', () => {
  beforeEach(() => addLayers([buildLayer('Cables')]));

  it('is stored once, whatever its name', async () => {
    await addLayers([buildLayer('Cables (1)'), buildLayer('Ducts', 2)]);

    expect(listLayers().map(({ name }) => name)).toEqual(['Cables', 'Ducts']);
  });

  it('is counted as a duplicate', async () => {
    expect(await addLayers([buildLayer('Cables'), buildLayer('Ducts', 2)])).toEqual({ duplicateCount: 1 });
  });

  it('is no duplicate if an attribute has changed', async () => {
    const revisedLayer = buildLayer('Cables');
    revisedLayer.features[0].properties.code = 'CB 9';

    expect(await addLayers([revisedLayer])).toEqual({ duplicateCount: 0 });
  });

  it('is no duplicate in another mission', async () => {
    expect(await addLayers([buildLayer('Cables')], insertMission(services).mission.id)).toEqual({ duplicateCount: 0 });
  });

  it('does not count toward the limits', async () => {
    services.connection.run(`update missionLayers set vertexCount = ${MAX_VERTEX_COUNT}`);

    expect(await addLayers([buildLayer('Cables')])).toEqual({ duplicateCount: 1 });
  });
});

describe('limits', () => {
  const REFUSAL = { messageKey: 'missionLayers.tooLarge' };

  it('admit 5,000 cables of 40 vertices, and nothing more', async () => {
    await addLayers([buildLayer('Cables', 5000, 40)]);

    await expect(addLayers([buildLayer('Ducts')])).rejects.toMatchObject(REFUSAL);
    expect(listLayers()).toMatchObject([{ name: 'Cables', featureCount: 5000, isDrawn: true }]);
  });

  it.each([
    ['vertices', 1, MAX_VERTEX_COUNT],
    ['features', MAX_FEATURE_COUNT, 2],
  ])('refuse every layer of a file that has too many %s', async (_name, featureCount, vertexCount) => {
    await expect(
      addLayers([buildLayer('Zones'), buildLayer('Ducts', featureCount, vertexCount)]),
    ).rejects.toMatchObject(REFUSAL);
    expect(listLayers()).toEqual([]);
  });

  it('apply to the map of all missions, where the newest comes first', async () => {
    await addLayers([buildLayer('Older')], insertMission(services, { createdAt: 0 }).mission.id);
    await addLayers([buildLayer('Archived')], insertMission(services, { isArchived: true }).mission.id);
    await addLayers([buildLayer('Newer')]);
    services.connection.run(`update missionLayers set vertexCount = ${MAX_VERTEX_COUNT}`);

    expect(listLayers(null)).toMatchObject([
      { name: 'Newer', isDrawn: true },
      { name: 'Older', isDrawn: false },
    ]);
  });
});

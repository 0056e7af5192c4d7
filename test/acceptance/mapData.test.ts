import { createMemoryMapFile } from '@dev/adapters/map/createMemoryMapFileAccess';
import { encodePmtiles } from '@dev/sampleData/map/encodePmtiles';
import { exportEntries } from '@test/support/archives';
import { backUpToDrive, createPhoneWithDrive, restoreFromDrive } from '@test/support/backup';
import { createTestServices } from '@test/support/createTestServices';
import { listFilePaths } from '@test/support/files';
import { buildTileset } from '@test/support/mapFiles';
import { createSavedPhoto, insertMission } from '@test/support/records';
import { createTaskControl } from '@test/support/taskControls';
import { missionLayers } from '@/services/database/schema';
import { importMapFile } from '@/services/mapFiles/importMapFile';
import { addMissionLayers } from '@/services/missionLayers/editMissionLayers';
import { buildSegment } from '@/utils/shapeGeometry';

let services;

beforeAll(async () => {
  services = await createTestServices();
  const { mission, points } = insertMission(services, { points: [{}, {}] });
  const features = [{ type: 'Feature', geometry: buildSegment(...points), properties: { code: 'CAB-0043' } }];
  const mapFile = createMemoryMapFile(services.fileStorage, 'Auvergne.pmtiles', encodePmtiles(buildTileset()));
  await createSavedPhoto(services, { pointId: points[0].id });
  await addMissionLayers(services, mission.id, 'cables.geojson', [{ name: 'Cables', features }]);
  await importMapFile(services, mapFile, createTaskControl());
  await backUpToDrive(services);
});

it("restores a mission's layers on another phone", async () => {
  const otherPhone = await createPhoneWithDrive(services);

  await restoreFromDrive(otherPhone);

  const [layer] = services.database.select().from(missionLayers).all();
  expect(otherPhone.database.select().from(missionLayers).all()).toEqual([layer]);
});

it.each([
  ['a backup', async () => listFilePaths(services.externalStorage.driveStorage)],
  ['an export', async () => Object.keys(await exportEntries(services))],
])('keeps map files out of %s', async (_name, listPaths) => {
  const paths = await listPaths();

  expect(paths).toContainEqual(expect.stringMatching(/\.jpg$/));
  expect(paths.filter((path) => /tiles|map\.json|\.pbf/.test(path))).toEqual([]);
});

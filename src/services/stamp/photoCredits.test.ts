import exifr from 'exifr';
import { createTestServices } from '@test/support/createTestServices';
import { createSavedPhoto, insertMission } from '@test/support/records';
import { restampPhotos } from '@/services/export/restampPhotos';
import { getPhoto } from '@/services/photos/photoQueries';
import { writeSurveyorProfile } from '@/services/settings/surveyorProfile';
import { buildStampLines } from './buildStampLines';

let services;

beforeEach(async () => {
  services = await createTestServices();
  writeSurveyorProfile(services, { surveyorName: 'Léa Roux', companyName: 'Fibre 63', logoUri: '' });
});

const createMissionPhoto = (stampExtras, { crs = null, fix = {} } = {}) => {
  const { points } = insertMission(services, { crs, orderReference: 'CMD-42', deliveryOverrides: { stampExtras } });
  return createSavedPhoto(services, { pointId: points[0].id, fix });
};

it('writes the surveyor, the company and the order reference to EXIF', async () => {
  const { stampedPath } = await services.renderQueue.ensureRendered((await createMissionPhoto([])).id);

  expect(await exifr.parse(await services.fileStorage.readFile(stampedPath))).toMatchObject({
    Artist: 'Léa Roux',
    Copyright: 'Fibre 63',
    DocumentName: 'CMD-42',
  });
});

it('adds nothing to the stamp by default', async () => {
  expect(buildStampLines(await createMissionPhoto([], { crs: 'EPSG:2154' }))).toHaveLength(3);
});

it('stamps only the chosen credits', async () => {
  const photo = await createMissionPhoto(['surveyorName', 'orderReference']);

  expect(buildStampLines(photo).at(-1)).toBe('Léa Roux · CMD-42');
});

it.each([
  ['EPSG:2154', { lat: 46.5, lon: 3 }, 'X 700000.0 Y 6600000.0 · Lambert-93'],
  [null, { lat: 0, lon: 3 }, 'X 500000.0 Y 0.0 · UTM 31N'],
])('stamps projected coordinates in a mission whose system is %s', async (crs, fix, expected) => {
  expect(buildStampLines(await createMissionPhoto(['projectedCoordinates'], { crs, fix }))[1]).toBe(expected);
});

it('keeps the surveyor who took the photo when it is restamped', async () => {
  const { id } = await createMissionPhoto(['surveyorName', 'companyName']);
  writeSurveyorProfile(services, { surveyorName: 'Marc', companyName: 'Fibre Sud', logoUri: '' });

  await restampPhotos(services, { kind: 'library' });

  expect(buildStampLines(getPhoto(services.database, id)).at(-1)).toBe('Léa Roux · Fibre Sud');
});

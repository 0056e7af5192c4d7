import { generatePhotoRows } from '@dev/sampleData/generatePhotoRows';
import { insertPhotosWithSurveys } from '@dev/sampleData/insertPhotosWithSurveys';
import { buildBulkInsert } from '@/services/database/jsonRows';
import { MARKER_LAYERS } from '@/services/map/layerChoices';
import { projectToMercator } from '@/utils/mercator';
import { GOOD_FIX } from '../fakes/createFakeLocation';
import { createSavedPhoto } from './records';

export const ALL_MARKERS = { markerLayers: MARKER_LAYERS, missionId: null };

/** Inserts rows without files. Each of `photoOverrides` overrides an active photo at `GOOD_FIX`. */
export const insertGeotaggedPhotos = ({ database }, photoOverrides) => {
  const rows = generatePhotoRows(photoOverrides.length, 1).map((row, index) => {
    const photo = { ...row, lat: GOOD_FIX.lat, lon: GOOD_FIX.lon, ...photoOverrides[index] };
    return { ...photo, ...projectToMercator(photo) };
  });
  insertPhotosWithSurveys(database, rows);
  return rows;
};

export const sumProperty = (items, propertyName) => items.reduce((total, item) => total + item[propertyName], 0);

/** Saves a survey at `pointId`. Each of `spanOverrides` overrides a span of 38 m at 44° from true north. */
export const insertSpans = async (services, pointId, spanOverrides) => {
  const { surveyId } = await createSavedPhoto(services, { pointId });
  const measurements = { lengthM: 38, isLengthMeasured: true, azimuthDeg: 44, isAzimuthMeasured: true };
  const span = {
    surveyId,
    targetPointId: null,
    targetLabel: '',
    azimuthRef: 'true',
    templateValues: {},
    ...measurements,
  };
  const rows = spanOverrides.map((overrides, order) => ({ ...span, id: `${surveyId}-${order}`, order, ...overrides }));
  services.database.run(buildBulkInsert('spans', rows));
};

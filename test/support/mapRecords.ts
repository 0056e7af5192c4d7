import { generatePhotoRows } from '@dev/sampleData/generatePhotoRows';
import { insertPhotosWithSurveys } from '@dev/sampleData/insertPhotosWithSurveys';
import { MARKER_LAYERS } from '@/services/map/layerChoices';
import { projectToMercator } from '@/utils/mercator';
import { GOOD_FIX } from '../fakes/createFakeLocation';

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

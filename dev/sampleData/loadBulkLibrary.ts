import type { Services } from '@/services/createServices';
import { computeCrc32 } from '@/services/storage/computeCrc32';
import { generatePhotoRows } from './generatePhotoRows';
import { insertPhotosWithSurveys } from './insertPhotosWithSurveys';
import { renderStreetScene } from './renderStreetScene';

/** Adds `photoCount` photos that share one small image, to try the screens at scale. */
export const loadBulkLibrary = async (
  { database, fileStorage, graphics, computeSha256 }: Services,
  photoCount: number,
  seed = 1,
): Promise<void> => {
  const image = renderStreetScene(graphics.skia, { width: 120, height: 160 }, 1);
  const checksums = {
    originalSize: image.length,
    originalSha256: await computeSha256(image),
    stampedSize: image.length,
    stampedCrc32: await computeCrc32(image),
    stampedSha256: await computeSha256(image),
  };
  const rows = generatePhotoRows(photoCount, seed).map((row) => ({ ...row, ...checksums }));

  for (const { originalPath, stampedPath, thumbnailPath } of rows) {
    for (const path of [originalPath, stampedPath, thumbnailPath]) fileStorage.writeFile(path, image);
  }
  database.transaction((transaction) => insertPhotosWithSurveys(transaction, rows));
};

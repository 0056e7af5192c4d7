import type { GridRow, LibraryPhoto } from '@/types/library.types';

export const GRID_COLUMN_COUNT = 3;

/** Splits `photos`, which are ordered by group, into rows. Each group starts with a header keyed by its group key. */
export const buildGridRows = (photos: LibraryPhoto[]): GridRow[] => {
  const rows: GridRow[] = [];
  let rowPhotos: LibraryPhoto[] = [];
  for (const photo of photos) {
    const startsGroup = photo.groupKey !== rowPhotos[0]?.groupKey;
    if (startsGroup) rows.push({ kind: 'header', key: photo.groupKey });
    if (startsGroup || rowPhotos.length === GRID_COLUMN_COUNT) {
      rowPhotos = [];
      rows.push({ kind: 'photos', key: photo.id, photos: rowPhotos });
    }
    rowPhotos.push(photo);
  }
  return rows;
};

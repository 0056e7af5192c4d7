import type { Photo } from '@/types/photo.types';

export interface ValueGroup extends Pick<Photo, 'templateSnapshot' | 'templateValues'> {
  photos: Photo[];
}

export const groupPhotosByKey = <Key>(photos: Photo[], getKey: (photo: Photo) => Key): Map<Key, Photo[]> => {
  const groups = new Map<Key, Photo[]>();
  for (const photo of photos) {
    const key = getKey(photo);
    const group = groups.get(key) ?? [];
    group.push(photo);
    groups.set(key, group);
  }
  return groups;
};

/** Keeps capture order, except that a series is in step order even after a retake. */
const sortSeriesSteps = (photos: Photo[]): Photo[] =>
  [...groupPhotosByKey(photos, ({ id, seriesId }) => seriesId ?? id).values()].flatMap((series) =>
    series.sort((first, second) => (first.photoStepIndex ?? 0) - (second.photoStepIndex ?? 0)),
  );

const serializeValues = ({ templateSnapshot, templateValues }: Photo | ValueGroup): string =>
  JSON.stringify([
    templateSnapshot?.name,
    templateSnapshot?.fields.map(({ id, label }) => [label, templateValues[id]]),
  ]);

/** Groups consecutive photos that have the same template and values, such as a series. `photos` are oldest first. */
export const groupPhotosByValues = (photos: Photo[]): ValueGroup[] => {
  const groups: ValueGroup[] = [];
  for (const photo of sortSeriesSteps(photos)) {
    const lastGroup = groups.at(-1);
    const { templateSnapshot, templateValues } = photo;
    if (lastGroup && serializeValues(lastGroup) === serializeValues(photo)) lastGroup.photos.push(photo);
    else groups.push({ templateSnapshot, templateValues, photos: [photo] });
  }
  return groups;
};

import type { Photo } from '@/types/photo.types';
import { groupByKey } from '@/utils/groupByKey';

export interface ValueGroup extends Pick<Photo, 'templateSnapshot' | 'templateValues'> {
  photos: Photo[];
}

/** Keeps capture order, except that a series is in step order even after a retake. */
const sortSeriesSteps = (photos: Photo[]): Photo[] =>
  [...groupByKey(photos, ({ id, seriesId }) => seriesId ?? id).values()].flatMap((series) =>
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

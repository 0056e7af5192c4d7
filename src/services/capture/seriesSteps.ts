import type { Photo } from '@/types/photo.types';

export interface SeriesStep {
  stepIndex: number;
  name: string;
  /** Null if the step was skipped or has not been reached. */
  photo: Photo | null;
}

export const buildSeriesSteps = (photoSteps: string[], seriesPhotos: Photo[]): SeriesStep[] =>
  photoSteps.map((name, stepIndex) => ({
    stepIndex,
    name,
    photo: seriesPhotos.find((photo) => photo.photoStepIndex === stepIndex) ?? null,
  }));

/** Returns the index that follows the last photographed step. It is `steps.length` when the series is complete. */
export const findNextStepIndex = (steps: SeriesStep[]): number =>
  steps.findLastIndex((step) => step.photo !== null) + 1;

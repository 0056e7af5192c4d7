import type { Photo } from '@/types/photo.types';
import type { SurveyDraft, SurveyStep } from '@/types/survey.types';

type StepPhoto = Pick<Photo, 'photoStep' | 'photoStepIndex' | 'createdAt'>;

/** Returns the photos of the steps in step order, then the others, oldest first. */
export const sortSurveyPhotos = <Row extends StepPhoto>(photos: Row[], photoSteps: string[]): Row[] => {
  const getRank = ({ photoStep }: Row): number => {
    const stepIndex = photoSteps.indexOf(photoStep ?? '');
    return stepIndex === -1 ? photoSteps.length : stepIndex;
  };
  return [...photos].sort((first, second) => getRank(first) - getRank(second) || first.createdAt - second.createdAt);
};

/**
 * Returns the photo that stands for `photoStep`: the latest one taken for it, or else the latest one that has its name
 * after a move or as a label. `photos` are the active photos of one survey, sorted.
 */
export const findStepPhoto = <Row extends StepPhoto>(photos: Row[], photoStep: string): Row | null => {
  const candidates = photos.filter((photo) => photo.photoStep === photoStep);
  return candidates.findLast(({ photoStepIndex }) => photoStepIndex !== null) ?? candidates.at(-1) ?? null;
};

export const buildSurveySteps = (photoSteps: string[], photos: Photo[], skippedSteps: string[] = []): SurveyStep[] =>
  photoSteps.map((name, stepIndex) => {
    const photo = findStepPhoto(photos, name);
    return { stepIndex, name, photo, isSkipped: photo === null && skippedSteps.includes(name) };
  });

/** Returns the step of the next photo, or null if that is an additional photo. */
export const findCurrentStep = (steps: SurveyStep[], selectedStep: SurveyDraft['selectedStep']): SurveyStep | null => {
  if (selectedStep === 'additional') return null;
  if (selectedStep !== null) return steps[selectedStep] ?? null;
  return steps.find(({ photo, isSkipped }) => photo === null && !isSkipped) ?? null;
};

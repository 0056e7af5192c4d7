import { useNavigation } from '@react-navigation/native';
import { useServices } from '@/contexts/ServicesContext';
import { findNextStepIndex, type SeriesStep } from '@/services/capture/seriesSteps';
import { listSeriesPhotos } from '@/services/drafts/draftQueries';
import { useListSeriesStepsQuery } from '@/store/captureEndpoints';
import { advanceSeries, resetSeries, setRetakeStepIndex } from '@/store/captureSlice';
import { useAppDispatch, useAppSelector } from '@/store/storeHooks';

export interface PhotoSeries {
  steps: SeriesStep[];
  /** The step of the next shutter press. Undefined if the template has no photo steps. */
  currentStep: SeriesStep | undefined;
  isStarted: boolean;
  /** Leaves the step that has just been photographed. After the last one, opens the editor. */
  completeStep: () => void;
  skipStep: () => void;
  selectStep: (stepIndex: number) => void;
  finishSeries: () => void;
}

export const usePhotoSeries = (): PhotoSeries => {
  const { database } = useServices();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const selection = useAppSelector((state) => state.capture.selection);
  const { minStepIndex, retakeStepIndex } = useAppSelector((state) => state.capture.series);
  const { data: steps = [] } = useListSeriesStepsQuery(selection);

  const nextStepIndex = Math.max(minStepIndex, findNextStepIndex(steps));
  const currentStepIndex = Math.min(retakeStepIndex ?? nextStepIndex, steps.length - 1);

  const finishSeries = (): void => {
    // Read from the database, because `steps` does not yet include a photo that has just been stored.
    const [firstPhoto] = listSeriesPhotos(database);
    if (firstPhoto) navigation.navigate('NoteEditor', { photoId: firstPhoto.id });
    else dispatch(resetSeries());
  };

  const followingStepIndex = Math.max(nextStepIndex, currentStepIndex + 1);
  const leaveStep = (newMinStepIndex: number): void => {
    dispatch(advanceSeries(newMinStepIndex));
    if (followingStepIndex >= steps.length) finishSeries();
  };

  return {
    steps,
    currentStep: steps[currentStepIndex],
    isStarted: steps.some((step) => step.photo !== null),
    completeStep: () => leaveStep(minStepIndex),
    skipStep: () => leaveStep(followingStepIndex),
    selectStep: (stepIndex) => dispatch(setRetakeStepIndex(stepIndex)),
    finishSeries,
  };
};

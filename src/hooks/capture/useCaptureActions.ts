import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useStore } from 'react-redux';
import { useServices } from '@/contexts/ServicesContext';
import {
  releaseCapture,
  resumeCapture,
  selectStep,
  skipStep,
  startNewSurvey,
} from '@/services/capture/captureCommands';
import type { CaptureSelection } from '@/services/capture/captureState';
import { findSurveyInProgress } from '@/services/capture/captureView';
import { setPointId, setTemplateId } from '@/store/captureSlice';
import type { RootState } from '@/store/createAppStore';
import type { StepChoice } from '@/types/survey.types';

interface CaptureActions {
  selectPoint: (pointId: string | null) => void;
  selectTemplate: (templateId: string | null) => void;
  selectStep: (step: StepChoice) => void;
  /** Opens the form if no step is left. */
  skipStep: () => void;
  /** Opens Capture on a blank survey of the point. */
  startSurveyAt: (pointId: string) => void;
  /** Opens Capture for one more photo of the survey. */
  resumeSurvey: (surveyId: string, step: StepChoice) => void;
  openCapture: () => void;
}

/** Changes what the next photo belongs to. Call the actions inside `runAction`: leaving a survey in progress throws. */
export const useCaptureActions = (): CaptureActions => {
  const services = useServices();
  const navigation = useNavigation();
  const store = useStore<RootState>();

  return useMemo((): CaptureActions => {
    const getSelection = (): CaptureSelection => store.getState().capture.selection;
    const openCapture = (): void => navigation.navigate('Tabs', { screen: 'Capture' }, { pop: true });

    const selectPoint = (pointId: string | null): void => {
      if (findSurveyInProgress(services)?.pointId !== pointId) releaseCapture(services);
      store.dispatch(setPointId(pointId));
    };

    return {
      selectPoint,
      selectTemplate: (templateId) => {
        releaseCapture(services);
        store.dispatch(setTemplateId(templateId));
      },
      selectStep: (step) => selectStep(services, getSelection(), step),
      skipStep: () => {
        const { surveyId, isFormOpen } = skipStep(services, getSelection());
        if (isFormOpen) navigation.navigate('SurveyForm', { surveyId });
      },
      startSurveyAt: (pointId) => {
        selectPoint(pointId);
        startNewSurvey(services, getSelection());
        openCapture();
      },
      resumeSurvey: (surveyId, step) => {
        resumeCapture(services, surveyId, step);
        openCapture();
      },
      openCapture,
    };
  }, [services, navigation, store]);
};

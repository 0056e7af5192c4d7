import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { useCaptureActions } from '@/hooks/capture/useCaptureActions';
import { findSurveyInProgress } from '@/services/capture/captureView';

/** Returns the action that opens Capture linked to a point. A survey in progress keeps its own point. */
export const useShootAtPoint = (): ((pointId: string) => void) => {
  const { t } = useTranslation();
  const services = useServices();
  const { runAction, showToast } = useFeedback();
  const { selectPoint, openCapture } = useCaptureActions();

  return (pointId) =>
    runAction(() => {
      const survey = findSurveyInProgress(services);
      if (survey && survey.pointId !== pointId) showToast({ message: t('capture.finishSurveyFirst') });
      else selectPoint(pointId);
      openCapture();
    });
};

import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/shared/Button';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useCaptureActions } from '@/hooks/capture/useCaptureActions';
import type { CaptureView } from '@/services/capture/captureView';

interface StepActionButtonProps {
  view: CaptureView;
  disabled: boolean;
}

/** The alternative to taking the next photo of a survey. */
export const StepActionButton: FC<StepActionButtonProps> = ({ view: { point, currentStep, hasDraft }, disabled }) => {
  const { t } = useTranslation();
  const { runAction } = useFeedback();
  const { skipStep, startSurveyAt } = useCaptureActions();

  const chooseAction = (): [label: string, action: () => void] => {
    if (currentStep) return [t(currentStep.photo ? 'capture.keepPhoto' : 'capture.skipStep'), skipStep];
    if (point && !hasDraft) return [t('capture.newSurvey'), () => startSurveyAt(point.id)];
    return [t('common.cancel'), skipStep];
  };
  const [label, action] = chooseAction();

  return (
    <Button
      variant="secondary"
      label={label}
      disabled={disabled}
      style={styles.button}
      onPress={() => runAction(action)}
    />
  );
};

const styles = StyleSheet.create({
  button: { width: '90%' },
});

import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { DialogFrame } from '@/components/shared/DialogFrame';
import type { IconName } from '@/components/shared/Icon';
import { ModalView } from '@/components/shared/ModalView';
import { NavigationCard } from '@/components/shared/NavigationCard';
import type { PhotoSeries } from '@/hooks/capture/usePhotoSeries';
import type { SeriesStep } from '@/services/capture/seriesSteps';

interface StepListDialogProps {
  series: PhotoSeries;
  onClose: () => void;
}

export const StepListDialog: FC<StepListDialogProps> = ({ series, onClose }) => {
  const { t } = useTranslation();

  const handleStepPress = (stepIndex: number): void => {
    onClose();
    series.selectStep(stepIndex);
  };

  const handleFinishPress = (): void => {
    onClose();
    series.finishSeries();
  };

  const describeStep = ({ stepIndex, photo }: SeriesStep): { icon: IconName; caption: string } => {
    if (photo) return { icon: 'check-circle', caption: t('capture.retakeHint') };
    return stepIndex === series.currentStep?.stepIndex
      ? { icon: 'radio-button-checked', caption: t('capture.nextPhoto') }
      : { icon: 'radio-button-unchecked', caption: t('capture.stepNotTaken') };
  };

  return (
    <ModalView onClose={onClose}>
      <DialogFrame title={t('capture.photoSteps')}>
        {series.steps.map((step) => (
          <NavigationCard
            key={step.stepIndex}
            {...describeStep(step)}
            label={step.name}
            trailingIcon={step.photo ? 'replay' : 'photo-camera'}
            onPress={() => handleStepPress(step.stepIndex)}
          />
        ))}
        {series.isStarted && <Button icon="check" label={t('capture.finishSeries')} onPress={handleFinishPress} />}
        <Button variant="secondary" label={t('common.close')} onPress={onClose} />
      </DialogFrame>
    </ModalView>
  );
};

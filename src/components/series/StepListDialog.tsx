import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { DialogFrame } from '@/components/shared/DialogFrame';
import { ModalView } from '@/components/shared/ModalView';
import { NavigationCard } from '@/components/shared/NavigationCard';
import type { PhotoSeries } from '@/hooks/capture/usePhotoSeries';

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

  return (
    <ModalView onClose={onClose}>
      <DialogFrame title={t('capture.photoSteps')}>
        {series.steps.map(({ stepIndex, name, photo }) => (
          <NavigationCard
            key={stepIndex}
            icon={photo ? 'check-circle' : 'radio-button-unchecked'}
            label={name}
            caption={t(photo ? 'capture.retakeHint' : 'capture.stepNotTaken')}
            trailingIcon={photo ? 'replay' : 'photo-camera'}
            onPress={() => handleStepPress(stepIndex)}
          />
        ))}
        {series.isStarted && <Button icon="check" label={t('capture.finishSeries')} onPress={handleFinishPress} />}
        <Button variant="secondary" label={t('common.close')} onPress={onClose} />
      </DialogFrame>
    </ModalView>
  );
};

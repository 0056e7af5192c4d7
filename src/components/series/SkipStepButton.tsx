import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import type { PhotoSeries } from '@/hooks/capture/usePhotoSeries';

interface SkipStepButtonProps {
  series: PhotoSeries;
  disabled: boolean;
}

export const SkipStepButton: FC<SkipStepButtonProps> = ({ series: { currentStep, skipStep }, disabled }) => {
  const { t } = useTranslation();
  if (!currentStep) return null;
  const label = t(currentStep.photo ? 'capture.keepPhoto' : 'capture.skipStep');
  return <Button variant="secondary" label={label} disabled={disabled} onPress={skipStep} />;
};

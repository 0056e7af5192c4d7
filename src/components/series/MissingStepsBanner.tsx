import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/shared/Banner';
import type { SeriesStep } from '@/services/capture/seriesSteps';

interface MissingStepsBannerProps {
  steps: SeriesStep[];
  onTakeStep: (stepIndex: number) => void;
}

export const MissingStepsBanner: FC<MissingStepsBannerProps> = ({ steps, onTakeStep }) => {
  const { t } = useTranslation();
  const missingSteps = steps.filter((step) => step.photo === null);
  const [firstStep] = missingSteps;
  if (!firstStep) return null;
  return (
    <Banner
      icon="hide-image"
      message={t('note.missingSteps', {
        count: missingSteps.length,
        steps: missingSteps.map((step) => step.name).join(', '),
      })}
      action={{ label: t('note.takeMissingStep'), onPress: () => onTakeStep(firstStep.stepIndex) }}
    />
  );
};

import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { Touchable } from '@/components/shared/Touchable';
import type { PhotoSeries } from '@/hooks/capture/usePhotoSeries';
import { overlayShadow, radii, spacing } from '@/theme/dimensions';
import { palette } from '@/theme/palette';
import { joinLabels } from '@/utils/photoLabels';
import { StepListDialog } from './StepListDialog';

interface StepIndicatorProps {
  series: PhotoSeries;
  disabled: boolean;
}

/** Names the next photo over the viewfinder. A tap lists the steps, to retake one. */
export const StepIndicator: FC<StepIndicatorProps> = ({ series, disabled }) => {
  const { t } = useTranslation();
  const [isListOpen, setIsListOpen] = useState(false);
  const { steps, currentStep } = series;
  if (!currentStep) return null;

  const stepLabel = joinLabels([`${currentStep.stepIndex + 1}/${steps.length}`, currentStep.name]);
  return (
    <>
      <Touchable
        label={t('capture.photoSteps')}
        aria-valuetext={stepLabel}
        disabled={disabled}
        style={styles.indicator}
        onPress={() => setIsListOpen(true)}
      >
        {currentStep.photo && <Icon name="replay" color={palette.fair} />}
        <AppText variant="heading" numberOfLines={1} style={styles.label}>
          {stepLabel}
        </AppText>
        <Icon name="expand-more" />
      </Touchable>
      {isListOpen && <StepListDialog series={series} onClose={() => setIsListOpen(false)} />}
    </>
  );
};

const styles = StyleSheet.create({
  indicator: {
    position: 'absolute',
    bottom: spacing.sm,
    alignSelf: 'center',
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: palette.navy,
    boxShadow: overlayShadow,
  },
  label: { flexShrink: 1 },
});

import { useEffect, useRef, useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/shared/IconButton';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useCaptureActions } from '@/hooks/capture/useCaptureActions';
import type { CaptureView } from '@/services/capture/captureView';
import { sizes, spacing } from '@/theme/dimensions';
import { palette } from '@/theme/palette';
import { StepChip } from './StepChip';

interface StepBarProps {
  view: CaptureView;
  disabled: boolean;
}

/** Selects the step of the next photo: a missing one, a retake, or an additional photo. */
export const StepBar: FC<StepBarProps> = ({ view: { steps, currentStep }, disabled }) => {
  const { t } = useTranslation();
  const { runAction } = useFeedback();
  const { selectStep } = useCaptureActions();
  const scrollRef = useRef<ScrollView>(null);
  const [offsetsByStepIndex, setOffsetsByStepIndex] = useState<Record<number, number>>({});
  const currentOffset = currentStep ? offsetsByStepIndex[currentStep.stepIndex] : undefined;

  useEffect(() => {
    if (currentOffset !== undefined) scrollRef.current?.scrollTo({ x: Math.max(0, currentOffset - sizes.touchTarget) });
  }, [currentOffset]);

  return (
    <View role="radiogroup" aria-label={t('capture.photoSteps')} style={styles.bar}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.steps}
      >
        {steps.map((step) => (
          <StepChip
            key={step.stepIndex}
            step={step}
            isCurrent={step.stepIndex === currentStep?.stepIndex}
            disabled={disabled}
            onPress={() => runAction(() => selectStep(step.stepIndex))}
            onLayout={({ nativeEvent: { layout } }) =>
              setOffsetsByStepIndex((offsets) => ({ ...offsets, [step.stepIndex]: layout.x }))
            }
          />
        ))}
      </ScrollView>
      <IconButton
        role="radio"
        aria-checked={currentStep === null}
        variant="primary"
        icon="add"
        label={t('capture.addPhoto')}
        disabled={disabled}
        style={currentStep === null ? styles.selected : styles.unselected}
        onPress={() => runAction(() => selectStep('additional'))}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.xs, margin: spacing.sm, marginTop: 0 },
  steps: { flexGrow: 1, gap: spacing.xs },
  selected: { borderWidth: 2, borderColor: palette.white },
  unselected: { backgroundColor: palette.navy },
});

import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { Touchable, type TouchableProps } from '@/components/shared/Touchable';
import { radii, spacing } from '@/theme/dimensions';
import { palette } from '@/theme/palette';
import type { SurveyStep } from '@/types/survey.types';

const ICON_SIZE = 16;

interface StepChipProps extends Pick<TouchableProps, 'disabled' | 'onPress' | 'onLayout'> {
  step: SurveyStep;
  isCurrent: boolean;
}

export const StepChip: FC<StepChipProps> = ({ step: { name, photo, isSkipped }, isCurrent, ...touchableProps }) => {
  const { t } = useTranslation();
  const missingStatus = t(isSkipped ? 'capture.stepSkipped' : 'capture.stepNotTaken');
  return (
    <Touchable
      {...touchableProps}
      role="radio"
      label={name}
      aria-checked={isCurrent}
      accessibilityHint={photo ? t('capture.retakeHint') : missingStatus}
      style={[styles.chip, isCurrent && styles.current]}
    >
      {photo && isCurrent && <Icon name="replay" size={ICON_SIZE} />}
      {photo && !isCurrent && <Icon name="check" size={ICON_SIZE} color={palette.good} />}
      {isSkipped && !isCurrent && <Icon name="redo" size={ICON_SIZE} color={palette.fair} />}
      <AppText variant="badge" numberOfLines={1} style={styles.name}>
        {name}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderRadius: radii.card,
    borderColor: palette.navy,
    backgroundColor: palette.navy,
  },
  current: { borderColor: palette.white, backgroundColor: palette.primary },
  name: { maxWidth: 200, textAlign: 'center' },
});

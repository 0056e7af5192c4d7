import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '@/components/shared/Button';
import { DialogFrame } from '@/components/shared/DialogFrame';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { useServices } from '@/contexts/ServicesContext';
import { sizes } from '@/theme/dimensions';
import { palette } from '@/theme/palette';
import type { TaskProgress } from '@/types/feedback.types';

interface ProgressDialogProps {
  progress: TaskProgress;
}

export const ProgressDialog: FC<ProgressDialogProps> = ({ progress: { title, fraction, onCancel } }) => {
  const { t } = useTranslation();
  // The screen lock would suspend the task.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { interceptBackButton } = useServices();
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => interceptBackButton(() => onCancel?.()), [interceptBackButton, onCancel]);

  return (
    <DialogFrame title={title}>
      <View style={styles.indicator}>
        {fraction > 0 ? (
          <ProgressBar label={title} fraction={fraction} />
        ) : (
          <ActivityIndicator accessible role="progressbar" aria-label={title} size="large" color={palette.navy} />
        )}
      </View>
      {onCancel && <Button label={t('common.cancel')} variant="secondary" onPress={onCancel} />}
    </DialogFrame>
  );
};

const styles = StyleSheet.create({
  // Cancel does not move when the bar replaces the spinner.
  indicator: { height: sizes.touchTarget, justifyContent: 'center' },
});

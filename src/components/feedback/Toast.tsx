import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { IconButton } from '@/components/shared/IconButton';
import { Touchable } from '@/components/shared/Touchable';
import { useFeedback } from '@/contexts/FeedbackContext';
import { ToneContext } from '@/contexts/ToneContext';
import { useLayoutShiftGuard } from '@/hooks/feedback/useLayoutShiftGuard';
import { spacing } from '@/theme/dimensions';
import { palette } from '@/theme/palette';
import type { ToastRequest } from '@/types/feedback.types';

interface ToastProps {
  toast: ToastRequest;
}

export const Toast: FC<ToastProps> = ({ toast }) => {
  const { t } = useTranslation();
  const { runAction, dismissToast } = useFeedback();
  const rowRef = useLayoutShiftGuard();
  const { message, action } = toast;

  const handleActionPress = (): void => {
    dismissToast();
    runAction(() => action?.onPress());
  };

  return (
    <ToneContext value="light">
      <View ref={rowRef} testID="toast" style={styles.toast}>
        <AppText role="alert" variant="caption" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Touchable label={action.label} style={styles.action} onPress={handleActionPress}>
            <AppText variant="label" style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
        <IconButton icon="close" label={t('common.close')} onPress={dismissToast} />
      </View>
    </ToneContext>
  );
};

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    backgroundColor: palette.accent,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: { justifyContent: 'center', paddingHorizontal: spacing.sm },
  actionLabel: { textDecorationLine: 'underline' },
});

import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { IconButton } from '@/components/shared/IconButton';
import { Touchable } from '@/components/shared/Touchable';
import { useFeedback } from '@/contexts/FeedbackContext';
import { ToneContext } from '@/contexts/ToneContext';
import { overlayShadow, radii, spacing } from '@/theme/dimensions';
import { palette } from '@/theme/palette';
import type { ToastRequest } from '@/types/feedback.types';

interface ToastProps {
  toast: ToastRequest;
  position: { top: number } | { bottom: number };
  onDismiss: () => void;
}

export const Toast: FC<ToastProps> = ({ toast, position, onDismiss }) => {
  const { t } = useTranslation();
  const { runAction } = useFeedback();
  const { message, action } = toast;

  const handleActionPress = (): void => {
    onDismiss();
    runAction(() => action?.onPress());
  };

  return (
    <ToneContext value="light">
      <View style={[styles.toast, position]}>
        <AppText role="alert" variant="caption" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Touchable label={action.label} style={styles.action} onPress={handleActionPress}>
            <AppText variant="label" color="accent">
              {action.label}
            </AppText>
          </Touchable>
        )}
        <IconButton icon="close" label={t('common.close')} onPress={onDismiss} />
      </View>
    </ToneContext>
  );
};

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderColor: palette.navy,
    borderRadius: radii.card,
    backgroundColor: palette.offWhite,
    boxShadow: overlayShadow,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: { justifyContent: 'center', paddingHorizontal: spacing.sm },
});

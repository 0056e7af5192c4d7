import { useEffect, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/shared/AppText';
import { IconButton } from '@/components/shared/IconButton';
import { Touchable } from '@/components/shared/Touchable';
import { useFeedback } from '@/contexts/FeedbackContext';
import { ToneContext } from '@/contexts/ToneContext';
import { overlayShadow, radii, sizes, spacing } from '@/theme/dimensions';
import { palette } from '@/theme/palette';
import type { ToastRequest } from '@/types/feedback.types';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

interface ToastProps {
  toast: ToastRequest;
  onDismiss: () => void;
}

/** Sits below the header, where it covers neither the shutter nor a form's actions. */
export const Toast: FC<ToastProps> = ({ toast, onDismiss }) => {
  const { t } = useTranslation();
  const { runAction } = useFeedback();
  const insets = useSafeAreaInsets();
  const { message, action } = toast;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(onDismiss, toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, onDismiss]);

  const handleActionPress = (): void => {
    onDismiss();
    runAction(() => action?.onPress());
  };

  return (
    <ToneContext value="light">
      <View style={[styles.toast, { top: insets.top + sizes.touchTarget + spacing.sm }]}>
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

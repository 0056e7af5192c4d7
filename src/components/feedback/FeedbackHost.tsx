import { useEffect, useId, type FC, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DoubleTapGuard } from '@/components/shared/DoubleTapGuard';
import { useFeedbackState } from '@/contexts/FeedbackContext';
import { sizes, spacing } from '@/theme/dimensions';
import { ChoiceDialog } from './ChoiceDialog';
import { ProgressDialog } from './ProgressDialog';
import { Toast } from './Toast';

/**
 * Draws app-wide feedback over its children. The root and each modal have a host, and only the top one draws.
 * These are plain views, because iOS cannot present a native modal together with a share sheet or a picker.
 */
export const FeedbackHost: FC<PropsWithChildren> = ({ children }) => {
  const hostId = useId();
  const insets = useSafeAreaInsets();
  const { choice, progress, toast, dismissToast, hasToastOutlet, activeHostId, registerHost } = useFeedbackState();
  useEffect(() => registerHost(hostId), [registerHost, hostId]);

  const isActive = activeHostId === hostId;
  // Below the header, where the toast covers neither Back nor a form's actions.
  const toastPosition = { top: insets.top + sizes.touchTarget + spacing.sm };
  return (
    <View style={styles.fill}>
      <View aria-hidden={isActive && Boolean(choice ?? progress)} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {isActive && toast && !hasToastOutlet && (
        <Toast toast={toast} position={toastPosition} onDismiss={dismissToast} />
      )}
      {isActive && progress && !choice && <ProgressDialog progress={progress} />}
      {isActive && choice && <ChoiceDialog request={choice} />}
      <DoubleTapGuard key={`${activeHostId}/${choice?.title}`} />
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

import { useEffect, useId, type FC, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFeedbackState } from '@/contexts/FeedbackContext';
import { ChoiceDialog } from './ChoiceDialog';
import { MenuSheet } from './MenuSheet';
import { ProgressDialog } from './ProgressDialog';

/**
 * Draws app-wide dialogs over its children. The root and each modal have a host, and only the top one draws.
 * These are plain views, because iOS cannot present a native modal together with a share sheet or a picker.
 */
export const FeedbackHost: FC<PropsWithChildren> = ({ children }) => {
  const hostId = useId();
  const { choice, progress, menu, closeMenu, activeHostId, registerHost } = useFeedbackState();
  useEffect(() => registerHost(hostId), [registerHost, hostId]);

  const isActive = activeHostId === hostId;
  return (
    <View style={styles.fill}>
      <View aria-hidden={isActive && Boolean(choice ?? progress ?? menu)} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {isActive && menu && !choice && !progress && <MenuSheet menu={menu} onClose={closeMenu} />}
      {isActive && progress && !choice && <ProgressDialog progress={progress} />}
      {isActive && choice && <ChoiceDialog request={choice} />}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

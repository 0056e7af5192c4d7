import type { FC, PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useToneColors } from '@/contexts/ToneContext';
import { spacing } from '@/theme/dimensions';
import type { IconName } from '@/types/icon.types';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface MessageViewProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message?: string;
}

/** An empty, error or permission-denied state. Its children are the next actions. */
export const MessageView: FC<MessageViewProps> = ({ icon, title, message, children }) => {
  const colors = useToneColors();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <Icon name={icon} size={48} color={colors.accent} />
      <AppText role="heading" variant="heading" style={styles.text}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="caption" style={styles.text}>
          {message}
        </AppText>
      )}
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md, padding: spacing.xl },
  text: { textAlign: 'center' },
  actions: { alignSelf: 'stretch', gap: spacing.sm },
});

import type { FC, PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToneContext } from '@/contexts/ToneContext';
import { radii, spacing } from '@/theme/dimensions';
import { palette } from '@/theme/palette';
import { AppText } from './AppText';

interface DialogFrameProps extends PropsWithChildren {
  title: string;
}

/** A backdrop and a centred, scrolling card. A screen's own dialog puts it inside a `ModalView`. */
export const DialogFrame: FC<DialogFrameProps> = ({ title, children }) => {
  const insets = useSafeAreaInsets();
  return (
    <View role="dialog" aria-modal aria-label={title} style={styles.backdrop}>
      <KeyboardAvoidingView behavior="padding" style={styles.center}>
        <View style={[styles.card, { marginTop: insets.top + spacing.lg, marginBottom: insets.bottom + spacing.lg }]}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <ToneContext value="light">
              <AppText role="heading" variant="title">
                {title}
              </AppText>
              {children}
            </ToneContext>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
};

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: palette.backdrop },
  center: { flex: 1, justifyContent: 'center', paddingHorizontal: spacing.lg },
  card: { flexShrink: 1, borderRadius: radii.dialog, backgroundColor: palette.offWhite },
  content: { gap: spacing.md, padding: spacing.lg },
});

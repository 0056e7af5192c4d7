import type { FC, PropsWithChildren, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastOutlet } from '@/components/feedback/ToastOutlet';
import { useToneColors } from '@/contexts/ToneContext';
import { useLayoutSize } from '@/hooks/layout/useLayoutSize';
import { spacing } from '@/theme/dimensions';

interface FormLayoutProps extends PropsWithChildren {
  /** A row of buttons, pinned at the bottom and above the keyboard. */
  actions: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** A scrolling form whose focused field stays above the keyboard and the actions. */
export const FormLayout: FC<FormLayoutProps> = ({ actions, scrollRef, children }) => {
  const colors = useToneColors();
  const insets = useSafeAreaInsets();
  const [actionsSize, handleActionsLayout] = useLayoutSize();
  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={actionsSize.height + spacing.xl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <View onLayout={handleActionsLayout}>
          <ToastOutlet />
          <View style={[styles.actions, { backgroundColor: colors.background, borderColor: colors.controlBorder }]}>
            {actions}
          </View>
        </View>
      </KeyboardStickyView>
    </>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
  actions: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 2,
  },
});

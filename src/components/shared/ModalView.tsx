import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import type { FC, PropsWithChildren } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FeedbackHost } from '@/components/feedback/FeedbackHost';
import { useFeedbackState } from '@/contexts/FeedbackContext';

interface ModalViewProps extends PropsWithChildren {
  onClose: () => void;
}

/**
 * Covers the app with a `DialogFrame` or a `Screen` for as long as it is mounted. iOS cannot present a modal while
 * it dismisses another, so consecutive steps share one `ModalView` and swap its children.
 */
export const ModalView: FC<ModalViewProps> = ({ onClose, children }) => {
  const { choice, progress, menu, closeMenu } = useFeedbackState();

  // A modal receives Android's back button instead of the feedback dialog on top of it.
  const handleRequestClose = (): void => {
    if (choice) choice.onSelect(null);
    else if (progress) progress.onCancel?.();
    else if (menu) closeMenu();
    else onClose();
  };

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={handleRequestClose}>
      <GestureHandlerRootView>
        <BottomTabBarHeightContext value={undefined}>
          <FeedbackHost>{children}</FeedbackHost>
        </BottomTabBarHeightContext>
      </GestureHandlerRootView>
    </Modal>
  );
};

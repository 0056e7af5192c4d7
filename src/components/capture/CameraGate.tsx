import { useState, type FC, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { MessageView } from '@/components/shared/MessageView';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { useIsScreenVisible } from '@/hooks/navigation/useAppLifecycle';
import { useIsPermissionGranted } from '@/hooks/permissions/usePermission';

interface CameraGateProps {
  children: (onError: () => void) => ReactNode;
}

/** Mounts a camera view only while it is permitted and visible, since Android binds one camera view at a time. */
export const CameraGate: FC<CameraGateProps> = ({ children }) => {
  const { t } = useTranslation();
  const { cameraPermission, openSystemSettings } = useServices();
  const { runAction } = useFeedback();
  const isVisible = useIsScreenVisible();
  const isGranted = useIsPermissionGranted(cameraPermission);
  const [hasFailed, setHasFailed] = useState(false);
  // Coming back, as after closing the app that held the camera, tries again.
  if (hasFailed && !isVisible) setHasFailed(false);

  if (isGranted === false) {
    return (
      <MessageView
        icon="no-photography"
        title={t('capture.cameraDeniedTitle')}
        message={t('capture.cameraDeniedMessage')}
      >
        <Button label={t('common.openSettings')} onPress={() => runAction(() => openSystemSettings('app'))} />
      </MessageView>
    );
  }
  if (hasFailed) {
    return (
      <MessageView
        icon="error-outline"
        title={t('capture.cameraFailedTitle')}
        message={t('capture.cameraFailedMessage')}
      >
        <Button label={t('common.retry')} onPress={() => setHasFailed(false)} />
      </MessageView>
    );
  }
  return isGranted && isVisible ? children(() => setHasFailed(true)) : null;
};

import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { startBackgroundJobs } from '@/services/photos/startBackgroundJobs';
import { reconcileStorage } from '@/services/recovery/reconcileStorage';
import { describePhoto } from '@/utils/photoLabels';
import { useIsAppInForeground } from '@/hooks/navigation/useAppLifecycle';

/** Runs start-up maintenance and the photo jobs after the first frame, and drops the fix in the background. */
export const useBackgroundWork = (): void => {
  const { t } = useTranslation();
  const services = useServices();
  const { renderQueue, positionTracker } = services;
  const { runAction, showToast } = useFeedback();
  const isInForeground = useIsAppInForeground();

  useEffect(() => runAction(() => reconcileStorage(services)), [runAction, services]);

  useEffect(() => startBackgroundJobs(services), [services]);

  useEffect(() => {
    if (isInForeground) return positionTracker.clearFix;
  }, [positionTracker, isInForeground]);

  useEffect(
    () =>
      renderQueue.subscribeToFailures((photo) => {
        if (photo.status !== 'active') return;
        showToast({
          message: t('photo.renderFailed', { photo: describePhoto(photo) }),
          action: { label: t('common.retry'), onPress: () => renderQueue.ensureRendered(photo.id) },
        });
      }),
    [renderQueue, showToast, t],
  );
};

import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { DialogFrame } from '@/components/shared/DialogFrame';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { useServices } from '@/contexts/ServicesContext';
import type { TaskProgress } from '@/types/feedback.types';

interface ProgressDialogProps {
  progress: TaskProgress;
}

export const ProgressDialog: FC<ProgressDialogProps> = ({ progress: { title, fraction, onCancel } }) => {
  const { t } = useTranslation();
  // The screen lock would suspend the task.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { interceptBackButton } = useServices();
  useEffect(() => interceptBackButton(onCancel), [interceptBackButton, onCancel]);

  return (
    <DialogFrame title={title}>
      <ProgressBar label={title} fraction={fraction} />
      <Button label={t('common.cancel')} variant="secondary" onPress={onCancel} />
    </DialogFrame>
  );
};

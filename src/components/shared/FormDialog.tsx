import type { FC, PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiscardConfirmation } from '@/hooks/feedback/useDiscardConfirmation';
import { Button } from './Button';
import { DialogFrame } from './DialogFrame';
import { ModalView } from './ModalView';

interface FormDialogProps extends PropsWithChildren {
  title: string;
  /** Cancel and Back ask first if this is true. */
  isDirty: boolean;
  onClose: () => void;
}

/** A modal dialog whose children, the inputs and the submit button, are followed by Cancel. */
export const FormDialog: FC<FormDialogProps> = ({ title, isDirty, onClose, children }) => {
  const { t } = useTranslation();
  const confirmDiscard = useDiscardConfirmation();
  const handleCancel = (): void => (isDirty ? confirmDiscard(onClose) : onClose());
  return (
    <ModalView onClose={handleCancel}>
      <DialogFrame title={title}>
        {children}
        <Button variant="secondary" label={t('common.cancel')} onPress={handleCancel} />
      </DialogFrame>
    </ModalView>
  );
};

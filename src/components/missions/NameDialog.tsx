import type { FC, PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { DialogFrame } from '@/components/shared/DialogFrame';
import { ModalView } from '@/components/shared/ModalView';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useNameForm } from '@/hooks/missions/useNameForm';
import { useDiscardConfirmation } from '@/hooks/feedback/useDiscardConfirmation';
import { NameField } from './NameField';

interface NameDialogProps extends PropsWithChildren {
  title: string;
  fieldLabel: string;
  initialName: string;
  caption?: string;
  submitLabel: string;
  isSubmitDisabled?: boolean;
  isNameTaken?: (name: string) => boolean;
  /** The dialog stays open if this throws or rejects. */
  onSubmit: (name: string) => unknown;
  onClose: () => void;
}

export const NameDialog: FC<NameDialogProps> = ({
  title,
  fieldLabel,
  initialName,
  caption,
  submitLabel,
  isSubmitDisabled,
  isNameTaken,
  onSubmit,
  onClose,
  children,
}) => {
  const { t } = useTranslation();
  const { runAction } = useFeedback();
  const confirmDiscard = useDiscardConfirmation();
  const form = useNameForm(initialName, isNameTaken);
  const { isDirty } = form.formState;

  const submitForm = form.handleSubmit(async ({ name }) => {
    await onSubmit(name);
    onClose();
  });

  const handleCancel = (): void => (isDirty ? confirmDiscard(onClose) : onClose());

  return (
    <ModalView onClose={handleCancel}>
      <DialogFrame title={title}>
        <NameField form={form} label={fieldLabel} />
        {caption !== undefined && (
          <AppText variant="caption" color="caption">
            {caption}
          </AppText>
        )}
        {children}
        <Button label={submitLabel} disabled={isSubmitDisabled} onPress={() => runAction(submitForm)} />
        <Button variant="secondary" label={t('common.cancel')} onPress={handleCancel} />
      </DialogFrame>
    </ModalView>
  );
};

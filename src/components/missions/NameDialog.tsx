import type { FC, PropsWithChildren } from 'react';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { FormDialog } from '@/components/shared/FormDialog';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useNameForm } from '@/hooks/missions/useNameForm';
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
  const { runAction } = useFeedback();
  const form = useNameForm(initialName, isNameTaken);

  const submitForm = form.handleSubmit(async ({ name }) => {
    await onSubmit(name);
    onClose();
  });

  return (
    <FormDialog title={title} isDirty={form.formState.isDirty} onClose={onClose}>
      <NameField form={form} label={fieldLabel} />
      {caption !== undefined && (
        <AppText variant="caption" color="caption">
          {caption}
        </AppText>
      )}
      {children}
      <Button label={submitLabel} disabled={isSubmitDisabled} onPress={() => runAction(submitForm)} />
    </FormDialog>
  );
};

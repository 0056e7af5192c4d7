import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { FormDialog } from '@/components/shared/FormDialog';
import { TextField } from '@/components/shared/TextField';

const MAX_REFERENCE_LENGTH = 60;

interface OrderReferenceDialogProps {
  savedReference: string;
  onSave: (orderReference: string) => void;
  onClose: () => void;
}

export const OrderReferenceDialog: FC<OrderReferenceDialogProps> = ({ savedReference, onSave, onClose }) => {
  const { t } = useTranslation();
  const [reference, setReference] = useState(savedReference);
  const label = t('delivery.orderReference');

  return (
    <FormDialog title={label} isDirty={reference !== savedReference} onClose={onClose}>
      <TextField
        autoFocus
        label={label}
        value={reference}
        maxLength={MAX_REFERENCE_LENGTH}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={setReference}
        onSubmitEditing={() => onSave(reference)}
      />
      <AppText variant="caption" color="caption">
        {t('delivery.orderReferenceHint')}
      </AppText>
      <Button label={t('common.save')} onPress={() => onSave(reference)} />
    </FormDialog>
  );
};

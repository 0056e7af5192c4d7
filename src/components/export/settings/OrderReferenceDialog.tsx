import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/AppText';
import { Section } from '@/components/shared/Section';
import { TextField } from '@/components/shared/TextField';
import { SettingDialog } from './SettingDialog';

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
    <SettingDialog
      title={t('delivery.tokens.orderReference')}
      isDirty={reference !== savedReference}
      onSave={() => onSave(reference)}
      onClose={onClose}
    >
      <Section title={label}>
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
      </Section>
    </SettingDialog>
  );
};

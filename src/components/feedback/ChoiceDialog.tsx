import { useEffect, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { DialogFrame } from '@/components/shared/DialogFrame';
import { useServices } from '@/contexts/ServicesContext';
import type { PendingChoice } from '@/types/feedback.types';

interface ChoiceDialogProps {
  request: PendingChoice;
}

export const ChoiceDialog: FC<ChoiceDialogProps> = ({ request }) => {
  const { t } = useTranslation();
  const { interceptBackButton } = useServices();
  const { title, message, detail, choices, cancelLabel, onSelect } = request;

  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => interceptBackButton(() => onSelect(null)), [interceptBackButton, onSelect]);

  return (
    <DialogFrame title={title}>
      <AppText role="alert">{message}</AppText>
      {detail !== undefined && (
        <AppText selectable variant="small" color="caption" numberOfLines={4}>
          {detail}
        </AppText>
      )}
      {choices.map(({ label, value, variant }) => (
        <Button key={label} label={label} variant={variant} onPress={() => onSelect(value)} />
      ))}
      {cancelLabel !== null && (
        <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={() => onSelect(null)} />
      )}
    </DialogFrame>
  );
};

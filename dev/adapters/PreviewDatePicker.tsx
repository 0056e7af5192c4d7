import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { DialogFrame } from '@/components/shared/DialogFrame';
import { ModalView } from '@/components/shared/ModalView';
import { sizes, spacing } from '@/theme/dimensions';
import type { DatePickerProps } from '@/types/datePicker.types';

/** The browser's date input in a dialog. */
export const PreviewDatePicker: FC<DatePickerProps> = ({ date, onSelect, onCancel }) => {
  const { t } = useTranslation();
  const [selectedDate, setSelectedDate] = useState(date);
  return (
    <ModalView onClose={onCancel}>
      <DialogFrame title={t('dates.title')}>
        <input
          type="date"
          aria-label="Date"
          max="9999-12-31"
          value={selectedDate}
          style={{ height: sizes.touchTarget, paddingInline: spacing.md, fontSize: 18 }}
          onChange={(event) => setSelectedDate(event.target.value)}
        />
        <Button label={t('dates.confirm')} disabled={selectedDate === ''} onPress={() => onSelect(selectedDate)} />
        <Button label={t('common.cancel')} variant="secondary" onPress={onCancel} />
      </DialogFrame>
    </ModalView>
  );
};

import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { FormDialog } from '@/components/shared/FormDialog';
import { useMeasurement } from '@/hooks/measurement/useMeasurement';
import type { MeasuredPosition } from '@/types/survey.types';
import { MeasurementReadout } from './MeasurementReadout';

interface MeasurementDialogProps {
  /** Called when the measurement ends, by itself or on a tap. */
  onMeasured: (position: MeasuredPosition) => void;
  onClose: () => void;
}

export const MeasurementDialog: FC<MeasurementDialogProps> = ({ onMeasured, onClose }) => {
  const { t } = useTranslation();
  const measurement = useMeasurement(onMeasured);
  const { position } = measurement;
  return (
    <FormDialog title={t('measurement.title')} isDirty={false} onClose={onClose}>
      <MeasurementReadout measurement={measurement} />
      <Button
        icon="check"
        label={t('measurement.finish')}
        disabled={!position}
        onPress={() => position && onMeasured(position)}
      />
    </FormDialog>
  );
};

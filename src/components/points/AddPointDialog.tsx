import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { MeasurementReadout } from '@/components/measurement/MeasurementReadout';
import { NameDialog } from '@/components/missions/NameDialog';
import { useServices } from '@/contexts/ServicesContext';
import { useMeasurement } from '@/hooks/measurement/useMeasurement';
import { appendPoint } from '@/services/missions/editPoints';
import { isPointNameTaken } from '@/services/missions/pointQueries';
import type { MissionSummary } from '@/types/mission.types';

interface AddPointDialogProps {
  mission: MissionSummary;
  onAdded?: (pointId: string) => void;
  onClose: () => void;
}

/** Adds an unlisted point. Its position is measured while the user names it. */
export const AddPointDialog: FC<AddPointDialogProps> = ({ mission, onAdded, onClose }) => {
  const { t } = useTranslation();
  const services = useServices();
  const measurement = useMeasurement();
  const { position } = measurement;
  const isNameTaken = (name: string): boolean => isPointNameTaken(services, mission.id, name);

  const [initialName] = useState(() => {
    for (let number = mission.pointCount + 1; ; number += 1) {
      const name = t('missions.numberedPointName', { number });
      if (!isNameTaken(name)) return name;
    }
  });

  const addPoint = (name: string): void => {
    if (!position) return;
    const pointId = appendPoint(services, mission.id, name, position);
    onAdded?.(pointId);
  };

  return (
    <NameDialog
      title={t('missions.addPoint')}
      fieldLabel={t('missions.pointName')}
      initialName={initialName}
      submitLabel={t('missions.add')}
      isSubmitDisabled={!position}
      isNameTaken={isNameTaken}
      onSubmit={addPoint}
      onClose={onClose}
    >
      <MeasurementReadout measurement={measurement} />
    </NameDialog>
  );
};

import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/ServicesContext';
import { useCurrentFix } from '@/hooks/position/usePosition';
import { appendPoint } from '@/services/missions/editPoints';
import { useAppSettings } from '@/store/storeHooks';
import type { MissionSummary } from '@/types/mission.types';
import { formatAccuracy, formatCoordinates } from '@/utils/geoFormatting';
import { joinLabels } from '@/utils/photoLabels';
import { NameDialog } from './NameDialog';

interface AddPointDialogProps {
  mission: MissionSummary;
  onAdded?: (pointId: string) => void;
  onClose: () => void;
}

/** Adds an unlisted point at the current position. */
export const AddPointDialog: FC<AddPointDialogProps> = ({ mission, onAdded, onClose }) => {
  const { t } = useTranslation();
  const services = useServices();
  const { coordFormat } = useAppSettings();
  const fix = useCurrentFix();
  const positionText = fix && joinLabels([formatCoordinates(fix, coordFormat), formatAccuracy(fix.accuracyM)]);

  const addPoint = (name: string): void => {
    if (!fix) return;
    const pointId = appendPoint(services, mission.id, name, fix);
    onAdded?.(pointId);
  };

  return (
    <NameDialog
      title={t('missions.addPoint')}
      fieldLabel={t('missions.pointName')}
      initialName={t('missions.numberedPointName', { number: mission.pointCount + 1 })}
      caption={positionText ?? t('position.noFixYet')}
      submitLabel={t('missions.add')}
      isSubmitDisabled={!fix}
      onSubmit={addPoint}
      onClose={onClose}
    />
  );
};

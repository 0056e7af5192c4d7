import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/AppText';
import { DetailRow } from '@/components/shared/DetailRow';
import { ScrollContent } from '@/components/shared/ScrollContent';
import { Section } from '@/components/shared/Section';
import { listMissingItems } from '@/services/missions/pointCompleteness';
import { useGetMissionSummaryQuery } from '@/store/missionEndpoints';
import { useAppSettings } from '@/store/storeHooks';
import type { MissionPoint } from '@/types/mission.types';
import { formatCoordinates } from '@/utils/geoFormatting';
import { DeletePointButton } from './DeletePointButton';
import { describeMissingItem } from '../pointLabels';
import { PointPhotos } from './PointPhotos';
import { VisitSummary } from './VisitSummary';

interface PointRecordProps {
  point: MissionPoint;
}

export const PointRecord: FC<PointRecordProps> = ({ point }) => {
  const { t } = useTranslation();
  const { coordFormat } = useAppSettings();
  const { data: mission } = useGetMissionSummaryQuery(point.missionId);
  const missingItems = listMissingItems(point);
  const attributes = Object.entries(point.importedAttributes);
  return (
    <ScrollContent>
      <VisitSummary point={point} />
      {missingItems.length > 0 && (
        <Section title={t('missions.missingSection')}>
          {missingItems.map((item) => (
            <AppText key={item.kind} color="error">
              {describeMissingItem(item, t)}
            </AppText>
          ))}
        </Section>
      )}
      <PointPhotos pointId={point.id} />
      <Section title={t('photo.positionSection')}>
        <DetailRow label={t('photo.coordinates')} value={formatCoordinates(point, coordFormat)} />
        <DetailRow label={t('photo.point')} value={point.name} />
        <DetailRow label={t('photo.mission')} value={mission?.name} />
      </Section>
      {attributes.length > 0 && (
        <Section title={t('missions.attributesSection')}>
          {attributes.map(([label, value]) => (
            <DetailRow key={label} label={label} value={value} />
          ))}
        </Section>
      )}
      <DeletePointButton point={point} />
    </ScrollContent>
  );
};

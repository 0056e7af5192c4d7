import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '@/components/shared/DetailRow';
import { Section } from '@/components/shared/Section';
import { useCourseToPoint } from '@/hooks/missions/useCourseToPoint';
import { useAppSettings } from '@/store/storeHooks';
import type { MissionPoint } from '@/types/mission.types';
import { formatAccuracy, formatCoordinates, formatDirection } from '@/utils/geoFormatting';
import { joinLabels } from '@/utils/photoLabels';

interface PositionSectionProps {
  point: MissionPoint;
}

export const PositionSection: FC<PositionSectionProps> = ({ point }) => {
  const { t } = useTranslation();
  const { coordFormat } = useAppSettings();
  const course = useCourseToPoint(point);
  const { origin, listedLat, listedLon, measuredAccuracyM } = point;
  return (
    <Section title={t('photo.positionSection')}>
      <DetailRow label={t('photo.coordinates')} value={formatCoordinates(point, coordFormat)} />
      <DetailRow
        label={t('measurement.accuracy')}
        value={measuredAccuracyM !== null && formatAccuracy(measuredAccuracyM)}
      />
      {measuredAccuracyM !== null && origin === 'list' && (
        <DetailRow
          label={t('measurement.listedPosition')}
          value={formatCoordinates({ lat: listedLat, lon: listedLon }, coordFormat)}
        />
      )}
      <DetailRow
        label={t('point.course')}
        value={course && joinLabels([course.distanceText, formatDirection(course.bearingDeg)])}
      />
    </Section>
  );
};

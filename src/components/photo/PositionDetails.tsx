import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { AccuracyBadge } from '@/components/position/AccuracyBadge';
import { DetailRow } from '@/components/shared/DetailRow';
import { Section } from '@/components/shared/Section';
import { useAppSettings } from '@/store/storeHooks';
import type { Photo } from '@/types/photo.types';
import { formatCoordinates, formatDirection, formatLength } from '@/utils/geoFormatting';

interface PositionDetailsProps {
  photo: Photo;
}

export const PositionDetails: FC<PositionDetailsProps> = ({ photo }) => {
  const { t } = useTranslation();
  const { coordFormat, units } = useAppSettings();
  const { lat, lon, altitude, accuracyM, azimuthDeg, azimuthRef, fixAgeMs, isMocked } = photo;
  const azimuth =
    azimuthDeg !== null &&
    azimuthRef !== null &&
    `${formatDirection(azimuthDeg)} ${t(`position.azimuthReference.${azimuthRef}`)}`;

  return (
    <Section title={t('photo.positionSection')}>
      <DetailRow
        label={t('photo.coordinates')}
        value={lat !== null && lon !== null && formatCoordinates({ lat, lon }, coordFormat)}
      />
      <DetailRow label={t('photo.accuracy')} value={<AccuracyBadge accuracyM={accuracyM} />} />
      <DetailRow label={t('photo.altitude')} value={altitude !== null && formatLength(altitude, units)} />
      <DetailRow label={t('photo.azimuth')} value={azimuth} />
      <DetailRow label={t('photo.fixAge')} value={fixAgeMs !== null && `${Math.round(fixAgeMs / 1000)} s`} />
      <DetailRow label={t('photo.source')} value={isMocked && t('position.externalGps')} />
    </Section>
  );
};

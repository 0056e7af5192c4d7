import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '@/components/shared/DetailRow';
import { Section } from '@/components/shared/Section';
import type { Photo } from '@/types/photo.types';
import { formatCaptureDateTime, formatUtcOffset } from '@/utils/captureTime';
import { formatLocalDateTime } from '@/utils/dateRange';

interface CaptureDetailsProps {
  photo: Photo;
}

export const CaptureDetails: FC<CaptureDetailsProps> = ({ photo }) => {
  const { t } = useTranslation();
  const { exportedAt } = photo;
  return (
    <Section title={t('photo.captureSection')}>
      <DetailRow
        label={t('photo.takenAt')}
        value={`${formatCaptureDateTime(photo)} UTC${formatUtcOffset(photo.utcOffsetMinutes)}`}
      />
      <DetailRow label={t('photo.mission')} value={photo.missionName} />
      <DetailRow label={t('photo.point')} value={photo.pointName} />
      <DetailRow label={t('photo.photoStep')} value={photo.photoStep} />
      <DetailRow
        label={t('photo.exportedAt')}
        value={exportedAt === null ? t('photo.notExported') : formatLocalDateTime(exportedAt)}
      />
    </Section>
  );
};

import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationCard } from '@/components/shared/NavigationCard';
import { useCreateReport } from '@/hooks/report/useCreateReport';
import { MAX_REPORT_PHOTO_COUNT } from '@/services/report/reportLimits';
import type { ExportSource } from '@/types/export.types';

interface ReportCardProps {
  source: ExportSource;
}

export const ReportCard: FC<ReportCardProps> = ({ source }) => {
  const { t } = useTranslation();
  const createReport = useCreateReport(source);

  return (
    <NavigationCard
      icon="picture-as-pdf"
      label={t('report.title')}
      caption={t('report.caption', { maxCount: MAX_REPORT_PHOTO_COUNT })}
      onPress={createReport}
    />
  );
};

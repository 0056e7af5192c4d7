import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationCard } from '@/components/shared/NavigationCard';
import { useCreateReport } from '@/hooks/report/useCreateReport';
import { isExportEmpty } from '@/services/export/summarizeExport';
import { MAX_REPORT_PHOTO_COUNT } from '@/services/report/reportLimits';
import { useGetExportSummaryQuery } from '@/store/exportEndpoints';
import type { ExportSource } from '@/types/export.types';

interface ReportButtonProps {
  source: ExportSource;
}

export const ReportButton: FC<ReportButtonProps> = ({ source }) => {
  const { t } = useTranslation();
  const { data: summary } = useGetExportSummaryQuery({ scope: source, includesOriginals: false });
  const createReport = useCreateReport(source);
  if (!summary || isExportEmpty(summary)) return null;

  return (
    <NavigationCard
      icon="picture-as-pdf"
      label={t('report.title')}
      caption={t('report.caption', { maxCount: MAX_REPORT_PHOTO_COUNT })}
      onPress={createReport}
    />
  );
};

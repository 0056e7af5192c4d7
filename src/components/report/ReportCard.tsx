import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationCard } from '@/components/shared/NavigationCard';
import { useCreateReport } from '@/hooks/report/useCreateReport';
import type { ExportScope } from '@/types/export.types';

interface ReportCardProps {
  scope: ExportScope;
}

export const ReportCard: FC<ReportCardProps> = ({ scope }) => {
  const { t } = useTranslation();
  const createReport = useCreateReport(scope);

  return (
    <NavigationCard
      icon="picture-as-pdf"
      label={t('report.title')}
      caption={t('report.caption')}
      onPress={createReport}
    />
  );
};

import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ReportCard } from '@/components/report/ReportCard';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { FooterBar } from '@/components/shared/FooterBar';
import { QueryView } from '@/components/shared/QueryView';
import { ScrollContent } from '@/components/shared/ScrollContent';
import { useExportArchive } from '@/hooks/export/useExportArchive';
import { getScopeMissionId } from '@/services/export/exportQueries';
import { isExportEmpty } from '@/services/export/summarizeExport';
import { useGetExportSummaryQuery } from '@/store/exportEndpoints';
import { spacing } from '@/theme/dimensions';
import type { ExportScope, ExportSource } from '@/types/export.types';
import { ExportSummaryCard } from './ExportSummaryCard';
import { RestampCard } from './RestampCard';
import { ScopeField } from './ScopeField';
import { DeliverySettingsCard } from './settings/DeliverySettingsCard';
import { WorkbookCard } from './WorkbookCard';

interface ExportFormProps {
  source: ExportSource;
}

export const ExportForm: FC<ExportFormProps> = ({ source }) => {
  const { t } = useTranslation();
  const [scope, setScope] = useState<ExportScope>(source);
  const summaryQuery = useGetExportSummaryQuery(scope);
  const exportArchive = useExportArchive(scope);
  const { data: summary } = summaryQuery;
  const isDisabled = !summary || isExportEmpty(summary);
  const unfinishedPhotoCount = summary?.unfinishedPhotoCount ?? 0;
  const hasRows = summary !== undefined && summary.photoCount + summary.pointCount > 0;

  return (
    <>
      {unfinishedPhotoCount > 0 && (
        <Banner icon="warning" message={t('exporting.unfinished', { count: unfinishedPhotoCount })} />
      )}
      <ScrollContent>
        {source.kind !== 'selection' && <ScopeField source={source} scope={scope} onChange={setScope} />}
        <QueryView query={summaryQuery}>
          {(data) => <ExportSummaryCard scopeKind={scope.kind} summary={data} />}
        </QueryView>
        <DeliverySettingsCard missionId={getScopeMissionId(source)} />
        {hasRows && <WorkbookCard scope={scope} />}
        {hasRows && source.kind !== 'library' && <ReportCard scope={scope} />}
        <RestampCard source={source} />
      </ScrollContent>
      <FooterBar style={styles.footer}>
        <Button
          label={t('exporting.save')}
          variant="secondary"
          disabled={isDisabled}
          style={styles.action}
          onPress={() => exportArchive('directory')}
        />
        <Button
          label={t('exporting.share')}
          disabled={isDisabled}
          style={styles.action}
          onPress={() => exportArchive('shareSheet')}
        />
      </FooterBar>
    </>
  );
};

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  action: { flex: 1 },
});

import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ReportCard } from '@/components/report/ReportCard';
import { Button } from '@/components/shared/Button';
import { FooterBar } from '@/components/shared/FooterBar';
import { NavigationCard } from '@/components/shared/NavigationCard';
import { OptionTiles } from '@/components/shared/OptionTiles';
import { QueryView } from '@/components/shared/QueryView';
import { ScrollContent } from '@/components/shared/ScrollContent';
import { Section } from '@/components/shared/Section';
import { useExampleFileName } from '@/hooks/export/useExampleFileName';
import { useExportActions } from '@/hooks/export/useExportActions';
import { isExportEmpty } from '@/services/export/summarizeExport';
import { useGetExportSummaryQuery } from '@/store/exportEndpoints';
import { useAppSettings } from '@/store/storeHooks';
import { spacing } from '@/theme/dimensions';
import type { ExportScope, ExportSource } from '@/types/export.types';
import { ExportSummaryCard } from './ExportSummaryCard';
import { FileNameDialog } from './FileNameDialog';
import { LibraryScopeField } from './LibraryScopeField';

interface ExportFormProps {
  source: ExportSource;
}

export const ExportForm: FC<ExportFormProps> = ({ source }) => {
  const { t } = useTranslation();
  const [libraryScope, setLibraryScope] = useState<ExportScope>({ kind: 'library' });
  const [includesOriginals, setIncludesOriginals] = useState(false);
  const [isEditingPattern, setIsEditingPattern] = useState(false);
  const exampleFileName = useExampleFileName(useAppSettings().fileNamePattern);
  const scope = source.kind === 'library' ? libraryScope : source;
  const summaryQuery = useGetExportSummaryQuery({ scope, includesOriginals });
  const { shareExport, saveExport } = useExportActions({ scope, includesOriginals });
  const isDisabled = !summaryQuery.data || isExportEmpty(summaryQuery.data);

  return (
    <>
      <ScrollContent>
        {source.kind === 'library' && <LibraryScopeField scope={scope} onChange={setLibraryScope} />}
        <QueryView query={summaryQuery}>
          {(summary) => <ExportSummaryCard scopeKind={scope.kind} summary={summary} />}
        </QueryView>
        {source.kind !== 'library' && !isDisabled && <ReportCard source={source} />}
        <Section title={t('exporting.originals')}>
          <OptionTiles
            label={t('exporting.originals')}
            options={[
              { value: false, label: t('exporting.excludeOriginals') },
              { value: true, label: t('exporting.includeOriginals') },
            ]}
            value={includesOriginals}
            onChange={setIncludesOriginals}
          />
        </Section>
        <NavigationCard
          icon="drive-file-rename-outline"
          label={t('exporting.fileNames')}
          caption={exampleFileName}
          onPress={() => setIsEditingPattern(true)}
        />
      </ScrollContent>
      <FooterBar style={styles.footer}>
        <Button
          label={t('exporting.save')}
          variant="secondary"
          disabled={isDisabled}
          style={styles.action}
          onPress={saveExport}
        />
        <Button label={t('exporting.share')} disabled={isDisabled} style={styles.action} onPress={shareExport} />
      </FooterBar>
      {isEditingPattern && <FileNameDialog onClose={() => setIsEditingPattern(false)} />}
    </>
  );
};

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  action: { flex: 1 },
});

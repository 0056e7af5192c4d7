import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/AppText';
import { Section } from '@/components/shared/Section';
import type { RouteFormat, SkippedRow } from '@/types/routeImport.types';
import { SkippedRowItem } from './SkippedRowItem';

const PREVIEW_ROW_COUNT = 3;

interface SkippedRowsPreviewProps {
  skippedRows: SkippedRow[];
  format: RouteFormat;
}

export const SkippedRowsPreview: FC<SkippedRowsPreviewProps> = ({ skippedRows, format }) => {
  const { t } = useTranslation();
  if (skippedRows.length === 0) return null;
  return (
    <Section
      title={t(format === 'csv' ? 'routeImport.unusableRows' : 'routeImport.unusableFeatures', {
        count: skippedRows.length,
      })}
    >
      {skippedRows.slice(0, PREVIEW_ROW_COUNT).map((row) => (
        <SkippedRowItem key={row.rowNumber} row={row} format={format} />
      ))}
      {skippedRows.length > PREVIEW_ROW_COUNT && (
        <AppText variant="caption" color="caption">
          {t('routeImport.moreRows', { count: skippedRows.length - PREVIEW_ROW_COUNT })}
        </AppText>
      )}
    </Section>
  );
};

import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/AppText';
import { Section } from '@/components/shared/Section';
import type { SkippedRow } from '@/types/routeImport.types';
import { SkippedRowItem } from './SkippedRowItem';

const PREVIEW_ROW_COUNT = 3;

interface SkippedRowsPreviewProps {
  skippedRows: SkippedRow[];
  isTable: boolean;
}

export const SkippedRowsPreview: FC<SkippedRowsPreviewProps> = ({ skippedRows, isTable }) => {
  const { t } = useTranslation();
  if (skippedRows.length === 0) return null;
  return (
    <Section
      title={t(isTable ? 'routeImport.unusableRows' : 'routeImport.unusableFeatures', {
        count: skippedRows.length,
      })}
    >
      {skippedRows.slice(0, PREVIEW_ROW_COUNT).map((row) => (
        <SkippedRowItem key={row.rowNumber} row={row} isTable={isTable} />
      ))}
      {skippedRows.length > PREVIEW_ROW_COUNT && (
        <AppText variant="caption" color="caption">
          {t('routeImport.moreRows', { count: skippedRows.length - PREVIEW_ROW_COUNT })}
        </AppText>
      )}
    </Section>
  );
};

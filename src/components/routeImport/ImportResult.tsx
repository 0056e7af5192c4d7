import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CardList } from '@/components/shared/CardList';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { FooterBar } from '@/components/shared/FooterBar';
import { Icon } from '@/components/shared/Icon';
import { spacing } from '@/theme/dimensions';
import { palette } from '@/theme/palette';
import type { ImportedRoute } from '@/types/routeImport.types';
import { SkippedRowItem } from './SkippedRowItem';

interface ImportResultProps {
  route: ImportedRoute;
  onOpenMission: () => void;
}

/** The counts, and every skipped row with its reason. */
export const ImportResult: FC<ImportResultProps> = ({ route: { isTable, points, skippedRows }, onOpenMission }) => {
  const { t } = useTranslation();
  const importedText = t('routeImport.importedCount', { count: points.length });
  const skippedText = t('routeImport.skippedCount', { count: skippedRows.length });
  return (
    <>
      <CardList
        items={skippedRows}
        getKey={({ rowNumber }) => String(rowNumber)}
        renderCard={(row) => <SkippedRowItem row={row} isTable={isTable} />}
        header={
          <Card style={styles.summary}>
            <Icon name="task-alt" size={48} color={palette.primary} />
            <AppText role="alert" variant="heading" style={styles.message}>
              {`${importedText}, ${skippedText}`}
            </AppText>
          </Card>
        }
      />
      <FooterBar style={styles.footer}>
        <Button label={t('routeImport.openMission')} onPress={onOpenMission} />
      </FooterBar>
    </>
  );
};

const styles = StyleSheet.create({
  summary: { alignItems: 'center' },
  message: { textAlign: 'center' },
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});

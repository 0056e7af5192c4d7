import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SelectionMark } from '@/components/library/SelectionMark';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Touchable } from '@/components/shared/Touchable';
import { useAppSettings } from '@/store/storeHooks';
import { spacing } from '@/theme/dimensions';

interface TrashSummaryProps {
  totalCount: number;
  selectedCount: number;
  onToggleAll: () => void;
  onEmptyTrash: () => void;
}

export const TrashSummary: FC<TrashSummaryProps> = ({ totalCount, selectedCount, onToggleAll, onEmptyTrash }) => {
  const { t } = useTranslation();
  const { retentionDays } = useAppSettings();
  const areAllSelected = selectedCount === totalCount;
  return (
    <View>
      <View style={styles.row}>
        <AppText variant="caption" color="caption" style={styles.fill}>
          {t('trash.retention', { count: retentionDays })}
        </AppText>
        <Button label={t('trash.emptyTrash')} variant="danger" style={styles.emptyButton} onPress={onEmptyTrash} />
      </View>
      <Touchable
        role="checkbox"
        aria-checked={areAllSelected}
        label={t('trash.selectAll')}
        style={[styles.row, styles.selectAll]}
        onPress={onToggleAll}
      >
        <SelectionMark isSelected={areAllSelected} />
        <AppText variant="label" style={styles.fill}>
          {t('trash.selectAll')}
        </AppText>
        <AppText variant="caption" color="accent">
          {selectedCount > 0 ? `${selectedCount} / ${totalCount}` : t('common.photoCount', { count: totalCount })}
        </AppText>
      </Touchable>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  emptyButton: { width: '40%' },
  selectAll: { marginTop: spacing.sm, paddingLeft: spacing.md },
});

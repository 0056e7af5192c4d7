import type { FC, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { spacing } from '@/theme/dimensions';
import { palette } from '@/theme/palette';

interface ComparisonRowProps {
  label: string | null;
  /** Null shows a dash, like `after`. */
  before: ReactNode;
  after: ReactNode;
}

export const ComparisonRow: FC<ComparisonRowProps> = ({ label, before, after }) => {
  const blankCell = <AppText color="caption">–</AppText>;
  return (
    <View style={styles.row}>
      {label !== null && (
        <AppText variant="caption" color="caption">
          {label}
        </AppText>
      )}
      <View style={styles.cells}>
        <View style={styles.cell}>{before ?? blankCell}</View>
        <View style={styles.cell}>{after ?? blankCell}</View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingBottom: spacing.sm, borderBottomWidth: 1, borderColor: palette.divider },
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1, flexDirection: 'row', alignItems: 'flex-start' },
});

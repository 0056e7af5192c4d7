import type { FC, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToneColors } from '@/contexts/ToneContext';
import { spacing } from '@/theme/dimensions';
import { AppText } from './AppText';

interface DetailRowProps {
  label: string;
  /** The row is omitted when this is null, false or empty. */
  value: ReactNode;
  /** Follows the value. A string is shown as a caption. */
  aside?: ReactNode;
}

export const DetailRow: FC<DetailRowProps> = ({ label, value, aside }) => {
  const colors = useToneColors();
  if (!value) return null;
  return (
    <View style={[styles.row, { borderColor: colors.divider }]}>
      <AppText variant="caption" color="caption" style={styles.label}>
        {label}
      </AppText>
      {typeof value === 'string' ? (
        <AppText selectable style={styles.value}>
          {value}
        </AppText>
      ) : (
        value
      )}
      {typeof aside === 'string' ? (
        <AppText variant="caption" color="caption" style={styles.aside}>
          {aside}
        </AppText>
      ) : (
        aside
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
  },
  label: { width: '36%' },
  value: { flex: 1, minWidth: 0 },
  aside: { maxWidth: '30%', textAlign: 'right' },
});

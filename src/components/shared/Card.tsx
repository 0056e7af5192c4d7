import type { FC } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useToneColors } from '@/contexts/ToneContext';
import { radii, spacing } from '@/theme/dimensions';

export const Card: FC<ViewProps> = ({ style, ...viewProps }) => {
  const colors = useToneColors();
  return (
    <View
      {...viewProps}
      style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.divider }, style]}
    />
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderWidth: 1, borderRadius: radii.card },
});

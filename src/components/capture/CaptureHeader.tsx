import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { PointSelector } from '@/components/missions/guidance/PointSelector';
import { TemplateSelector } from '@/components/templates/TemplateSelector';
import { spacing } from '@/theme/dimensions';

interface CaptureHeaderProps {
  /** True during a photo series, whose point and template cannot change. */
  isLocked: boolean;
}

export const CaptureHeader: FC<CaptureHeaderProps> = ({ isLocked }) => (
  <View style={styles.header}>
    <PointSelector isLocked={isLocked} />
    <TemplateSelector isLocked={isLocked} />
  </View>
);

const styles = StyleSheet.create({
  header: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm, paddingHorizontal: spacing.md },
});

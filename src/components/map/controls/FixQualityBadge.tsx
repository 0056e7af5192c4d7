import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { AccuracyBadge } from '@/components/position/AccuracyBadge';
import { useCurrentFix } from '@/hooks/position/usePosition';
import { spacing } from '@/theme/dimensions';

export const FixQualityBadge: FC = () => (
  <View style={styles.badge}>
    <AccuracyBadge accuracyM={useCurrentFix()?.accuracyM ?? null} />
  </View>
);

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: spacing.md, alignSelf: 'center', pointerEvents: 'none' },
});

import type { FC, PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { spacing } from '@/theme/dimensions';
import { palette } from '@/theme/palette';

interface GuidanceStripProps extends PropsWithChildren {
  message: string;
  color: string;
}

/** One row under Capture's header. Its children are the actions. */
export const GuidanceStrip: FC<GuidanceStripProps> = ({ message, color, children }) => (
  <View style={styles.strip}>
    <AppText aria-live="polite" variant="badge" numberOfLines={3} style={[styles.message, { color }]}>
      {message}
    </AppText>
    <View style={styles.actions}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
    borderColor: palette.cardBorder,
  },
  message: { flex: 1 },
  actions: { flexDirection: 'row', gap: spacing.sm },
});

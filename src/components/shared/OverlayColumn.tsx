import type { FC, PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/dimensions';

/** The view options at the top left of a camera or a map. */
export const OverlayColumn: FC<PropsWithChildren> = ({ children }) => <View style={styles.column}>{children}</View>;

const styles = StyleSheet.create({
  column: { position: 'absolute', top: spacing.md, left: spacing.md, gap: spacing.sm },
});

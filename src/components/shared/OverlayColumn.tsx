import type { FC, PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/dimensions';

interface OverlayColumnProps extends PropsWithChildren {
  /** View options go on the left, actions on the right. */
  side: 'left' | 'right';
}

export const OverlayColumn: FC<OverlayColumnProps> = ({ side, children }) => (
  <View style={[styles.column, styles[side]]}>{children}</View>
);

const styles = StyleSheet.create({
  column: { position: 'absolute', top: spacing.md, gap: spacing.sm },
  left: { left: spacing.md },
  right: { right: spacing.md },
});

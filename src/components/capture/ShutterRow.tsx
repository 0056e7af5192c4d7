import type { FC, PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/dimensions';
import { LastPhotoButton } from './LastPhotoButton';
import { ShutterButton } from './ShutterButton';

interface ShutterRowProps extends PropsWithChildren {
  disabled: boolean;
  onShutterPress: () => void;
}

/** Its children go to the right of the shutter. */
export const ShutterRow: FC<ShutterRowProps> = ({ disabled, onShutterPress, children }) => (
  <View style={styles.row}>
    <View style={[styles.side, styles.start]}>
      <LastPhotoButton />
    </View>
    <ShutterButton disabled={disabled} onPress={onShutterPress} />
    <View style={styles.side}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
  },
  side: { flex: 1 },
  start: { alignItems: 'flex-start' },
});

import type { FC, PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes } from '@/theme/dimensions';
import { palette } from '@/theme/palette';

interface MarkerDiscProps extends PropsWithChildren {
  diameter: number;
  color: string;
  /** Fills the rest of the touch target. */
  haloColor?: string;
}

/** A white-ringed disc centred in a touch target. */
export const MarkerDisc: FC<MarkerDiscProps> = ({ diameter, color, haloColor, children }) => (
  <View style={[styles.circle, styles.target, { backgroundColor: haloColor }]}>
    <View style={[styles.circle, styles.disc, { width: diameter, height: diameter, backgroundColor: color }]}>
      {children}
    </View>
  </View>
);

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: sizes.touchTarget / 2 },
  target: { width: sizes.touchTarget, height: sizes.touchTarget },
  disc: { borderWidth: 2, borderColor: palette.white, boxShadow: '0 1px 2px rgba(0, 0, 0, 0.45)' },
});

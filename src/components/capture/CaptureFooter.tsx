import type { FC, PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { PositionReadout } from '@/components/position/PositionReadout';
import { FooterBar } from '@/components/shared/FooterBar';
import type { LocationProblem } from '@/hooks/position/usePosition';
import { spacing } from '@/theme/dimensions';
import { ShutterButton } from './ShutterButton';

// Fits the readout of a fix, so that gaining or losing one does not move the shutter.
const MIN_HEIGHT = 104;

interface CaptureFooterProps extends PropsWithChildren {
  locationProblem: LocationProblem | null;
  disabled: boolean;
  onShutterPress: () => void;
}

/** Its children go to the right of the shutter. */
export const CaptureFooter: FC<CaptureFooterProps> = ({ locationProblem, disabled, onShutterPress, children }) => (
  <FooterBar style={styles.footer}>
    <View style={styles.side}>
      <PositionReadout locationProblem={locationProblem} />
    </View>
    <ShutterButton disabled={disabled} onPress={onShutterPress} />
    <View style={[styles.side, styles.end]}>{children}</View>
  </FooterBar>
);

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_HEIGHT,
    paddingHorizontal: spacing.md,
    paddingVertical: 2,
  },
  side: { flex: 1 },
  end: { alignItems: 'flex-end' },
});

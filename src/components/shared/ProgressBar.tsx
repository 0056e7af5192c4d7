import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToneColors } from '@/contexts/ToneContext';
import { radii } from '@/theme/dimensions';

interface ProgressBarProps {
  label: string;
  /** In [0, 1]. */
  fraction: number;
  color?: string;
  /** A thin bar with square ends, for the full width of a screen. */
  isFullBleed?: boolean;
}

export const ProgressBar: FC<ProgressBarProps> = ({ label, fraction, color, isFullBleed }) => {
  const colors = useToneColors();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, isFullBleed && styles.fullBleed, { backgroundColor: colors.divider }]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: color ?? colors.accent }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radii.input, overflow: 'hidden' },
  fullBleed: { height: 5, borderRadius: 0 },
  fill: { height: '100%' },
});

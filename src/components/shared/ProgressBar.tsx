import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToneColors } from '@/contexts/ToneContext';
import { radii } from '@/theme/dimensions';

interface ProgressBarProps {
  label: string;
  /** In [0, 1]. */
  fraction: number;
  color?: string;
}

export const ProgressBar: FC<ProgressBarProps> = ({ label, fraction, color }) => {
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
      style={[styles.track, { backgroundColor: colors.divider }]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: color ?? colors.accent }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radii.input, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.input },
});

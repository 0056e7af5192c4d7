import type { FC } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { overlayShadow, radii } from '@/theme/dimensions';
import { palette } from '@/theme/palette';

export const FloatingCard: FC<ViewProps> = ({ style, ...viewProps }) => (
  <View {...viewProps} style={[styles.card, style]} />
);

const styles = StyleSheet.create({
  card: { borderRadius: radii.dialog, backgroundColor: palette.offWhite, boxShadow: overlayShadow },
});

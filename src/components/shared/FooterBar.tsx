import type { FC } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { ToastOutlet } from '@/components/feedback/ToastOutlet';
import { ToneContext } from '@/contexts/ToneContext';
import { palette } from '@/theme/palette';

/** The controls at the bottom of a screen. A toast appears above them, so they never move. */
export const FooterBar: FC<ViewProps> = ({ style, ...viewProps }) => (
  <ToneContext value="light">
    <ToastOutlet />
    <View {...viewProps} style={[styles.footer, style]} />
  </ToneContext>
);

const styles = StyleSheet.create({
  footer: { backgroundColor: palette.offWhite, borderTopWidth: 2, borderColor: palette.navy },
});

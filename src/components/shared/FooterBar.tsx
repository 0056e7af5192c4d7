import type { FC } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { ToneContext } from '@/contexts/ToneContext';
import { palette } from '@/theme/palette';

export const FooterBar: FC<ViewProps> = ({ style, ...viewProps }) => (
  <ToneContext value="light">
    <View {...viewProps} style={[styles.footer, style]} />
  </ToneContext>
);

const styles = StyleSheet.create({
  footer: { backgroundColor: palette.offWhite, borderTopWidth: 2, borderColor: palette.navy },
});

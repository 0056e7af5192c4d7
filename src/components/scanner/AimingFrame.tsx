import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { spacing } from '@/theme/dimensions';
import { palette } from '@/theme/palette';

const FRAME_SIZE = 248;
const CORNER_SIZE = 40;
const CORNER_WIDTH = 4;

/** Dims the camera view around a clear square. */
export const AimingFrame: FC = () => {
  const { t } = useTranslation();
  return (
    <View style={StyleSheet.absoluteFill}>
      <View style={styles.mask} />
      <View style={styles.row}>
        <View style={styles.mask} />
        <View style={styles.frame}>
          <View style={[styles.corner, styles.top, styles.left]} />
          <View style={[styles.corner, styles.top, styles.right]} />
          <View style={[styles.corner, styles.bottom, styles.left]} />
          <View style={[styles.corner, styles.bottom, styles.right]} />
        </View>
        <View style={styles.mask} />
      </View>
      <View style={[styles.mask, styles.hint]}>
        <AppText variant="label" style={styles.text}>
          {t('scanner.hint')}
        </AppText>
        <AppText variant="caption" style={styles.text}>
          {t('scanner.formats')}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  mask: { flex: 1, backgroundColor: palette.backdrop },
  row: { flexDirection: 'row' },
  frame: { width: FRAME_SIZE, height: FRAME_SIZE },
  corner: { position: 'absolute', width: CORNER_SIZE, height: CORNER_SIZE, borderColor: palette.white },
  top: { top: 0, borderTopWidth: CORNER_WIDTH },
  bottom: { bottom: 0, borderBottomWidth: CORNER_WIDTH },
  left: { left: 0, borderLeftWidth: CORNER_WIDTH },
  right: { right: 0, borderRightWidth: CORNER_WIDTH },
  hint: { gap: spacing.xs, padding: spacing.xl },
  text: { textAlign: 'center' },
});

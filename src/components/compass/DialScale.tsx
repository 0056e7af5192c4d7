import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { findCompassPoint } from '@/services/compass/compassPoints';
import { spacing } from '@/theme/dimensions';
import { palette } from '@/theme/palette';

const TICK_ANGLES_DEG = Array.from({ length: 72 }, (_, index) => index * 5);
const LABEL_WIDTH = 40;

/** A tick every 5°, a number every 30° and the cardinal points. It fills a square parent. */
export const DialScale: FC = () => {
  const { t } = useTranslation();
  return TICK_ANGLES_DEG.map((angleDeg) => {
    const hasLabel = angleDeg % 30 === 0;
    const isCardinal = angleDeg % 90 === 0;
    return (
      <View key={angleDeg} style={[styles.graduation, { transform: [{ rotate: `${angleDeg}deg` }] }]}>
        <View style={hasLabel ? styles.majorTick : styles.minorTick} />
        {hasLabel && (
          <AppText
            allowFontScaling={false}
            variant={isCardinal ? 'display' : 'badge'}
            color={isCardinal ? 'text' : 'accent'}
            style={angleDeg === 0 && styles.north}
          >
            {isCardinal ? t(`compass.points.${findCompassPoint(angleDeg)}`) : angleDeg}
          </AppText>
        )}
      </View>
    );
  });
};

const styles = StyleSheet.create({
  graduation: {
    position: 'absolute',
    top: spacing.xs,
    bottom: spacing.xs,
    left: '50%',
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
    alignItems: 'center',
    gap: spacing.xs,
  },
  majorTick: { width: 3, height: '6%', backgroundColor: palette.white },
  minorTick: { width: 1, height: '3.5%', backgroundColor: palette.captionOnNavy },
  north: { color: palette.orange },
});

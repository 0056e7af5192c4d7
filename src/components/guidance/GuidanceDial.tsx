import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BearingArrow } from '@/components/compass/BearingArrow';
import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { useLayoutSize } from '@/hooks/layout/useLayoutSize';
import { findCompassPoint } from '@/services/compass/compassPoints';
import type { GuidanceStatus } from '@/services/guidance/guidanceRules';
import { palette } from '@/theme/palette';
import { formatDirection } from '@/utils/geoFormatting';

const MAX_DIAMETER = 320;
const SYMBOLS = {
  searching: { name: 'location-searching', color: palette.captionOnNavy },
  uncertain: { name: 'not-listed-location', color: palette.fair },
  arrived: { name: 'where-to-vote', color: palette.good },
} as const;

interface GuidanceDialProps {
  status: GuidanceStatus | 'searching';
  /** Clockwise from true north. Used only while approaching. */
  bearingDeg: number;
  hasHeading: boolean;
}

/** Fills the free space with the arrow, or with the bearing if there is no heading to turn an arrow by. */
export const GuidanceDial: FC<GuidanceDialProps> = ({ status, bearingDeg, hasHeading }) => {
  const { t } = useTranslation();
  const [size, handleLayout] = useLayoutSize();
  const diameter = Math.min(size.width, size.height, MAX_DIAMETER);
  const bearingStyle = { fontSize: diameter * 0.22, lineHeight: diameter * 0.28 };

  return (
    <View testID="guidanceDial" style={styles.area} onLayout={handleLayout}>
      {diameter > 0 && (
        <View aria-hidden style={[styles.ring, { width: diameter, height: diameter }]}>
          {status !== 'approaching' ? (
            <Icon {...SYMBOLS[status]} size={diameter * 0.55} />
          ) : hasHeading ? (
            <BearingArrow bearingDeg={bearingDeg} color={palette.good} size={diameter * 0.75} />
          ) : (
            <AppText variant="display" allowFontScaling={false} style={[styles.bearing, bearingStyle]}>
              {`${formatDirection(bearingDeg)}\n${t(`compass.points.${findCompassPoint(bearingDeg)}`)}`}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  area: { flex: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  ring: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: MAX_DIAMETER / 2,
    borderColor: palette.cardBorder,
  },
  bearing: { textAlign: 'center', color: palette.good },
});

import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { useHeadingSelector } from '@/hooks/compass/useCompass';
import { findCompassPoint } from '@/services/compass/compassPoints';
import { formatDirection } from '@/utils/geoFormatting';

interface DialReadoutProps {
  fontSize: number;
}

export const DialReadout: FC<DialReadoutProps> = ({ fontSize }) => {
  const { t } = useTranslation();
  const headingDeg = useHeadingSelector(({ azimuthDeg }) => Math.round(azimuthDeg));
  return (
    <View accessible style={styles.readout}>
      <AppText allowFontScaling={false} variant="display" style={{ fontSize, lineHeight: 1.2 * fontSize }}>
        {headingDeg === null ? t('compass.noValue') : formatDirection(headingDeg)}
      </AppText>
      {headingDeg !== null && <AppText color="accent">{t(`compass.points.${findCompassPoint(headingDeg)}`)}</AppText>}
    </View>
  );
};

const styles = StyleSheet.create({
  readout: { alignItems: 'center' },
});

import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { AppText } from '@/components/shared/AppText';
import { useGridTranslation } from '@/hooks/map/useGridTranslation';
import type { GraticuleLine } from '@/services/map/buildGraticule';
import { spacing } from '@/theme/dimensions';

const LINE_COLOR = '#C4C4C4';

interface GridLineProps {
  line: GraticuleLine;
}

export const GridLine: FC<GridLineProps> = ({ line }) => {
  const translation = useGridTranslation(line, line.axis === 'lon' ? 'x' : 'y');
  return (
    <Animated.View aria-hidden style={[styles.line, styles[line.axis], translation]}>
      <AppText variant="small" color="caption" selectable={false} maxFontSizeMultiplier={1.15}>
        {line.label}
      </AppText>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  line: { position: 'absolute', paddingLeft: spacing.xs, borderColor: LINE_COLOR, pointerEvents: 'none' },
  lat: { top: '50%', left: 0, right: 0, borderTopWidth: 1 },
  lon: { left: '50%', top: 0, bottom: 0, borderLeftWidth: 1 },
});

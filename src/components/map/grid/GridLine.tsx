import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { AppText } from '@/components/shared/AppText';
import { useGridTranslation } from '@/hooks/map/useGridTranslation';
import type { GraticuleLine } from '@/services/map/buildGraticule';
import { BUTTON_COLUMN_SIZE } from '@/services/map/mapFraming';
import { spacing } from '@/theme/dimensions';

const LINE_COLOR = '#C4C4C4';

interface GridLineProps {
  line: GraticuleLine;
  /** The line's distance from the top of the view, in dp. Only a parallel uses it. */
  offsetTop: number;
}

/** A meridian is labelled at the bottom edge. A parallel is labelled at the left edge, or after the buttons there. */
export const GridLine: FC<GridLineProps> = ({ line, offsetTop }) => {
  const translation = useGridTranslation(line, line.axis === 'lon' ? 'x' : 'y');
  const isBehindButtons = line.axis === 'lat' && offsetTop < BUTTON_COLUMN_SIZE.height;
  return (
    <Animated.View
      aria-hidden
      style={[styles.line, styles[line.axis], isBehindButtons && styles.indented, translation]}
    >
      <AppText variant="small" color="caption" selectable={false} maxFontSizeMultiplier={1.15}>
        {line.label}
      </AppText>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  line: { position: 'absolute', paddingLeft: spacing.xs, borderColor: LINE_COLOR, pointerEvents: 'none' },
  lat: { top: '50%', left: 0, right: 0, borderTopWidth: 1 },
  lon: { left: '50%', top: 0, bottom: 0, justifyContent: 'flex-end', borderLeftWidth: 1 },
  indented: { paddingLeft: BUTTON_COLUMN_SIZE.width + spacing.xs },
});

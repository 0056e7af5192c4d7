import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '@/theme/dimensions';
import { palette } from '@/theme/palette';
import { penColors, penWidthRatios } from '@/theme/penStyles';
import type { Pen, StrokeColor, StrokeWidth } from '@/types/annotation.types';
import { PenOption } from './PenOption';

const COLORS = Object.keys(penColors) as StrokeColor[];
const WIDTHS = Object.keys(penWidthRatios) as StrokeWidth[];
// A swatch shows its width as on an image of this side.
const SWATCH_IMAGE_SIDE = 750;

interface PenToolbarProps {
  pen: Pen;
  onChange: (pen: Pen) => void;
}

export const PenToolbar: FC<PenToolbarProps> = ({ pen, onChange }) => {
  const { t } = useTranslation();
  return (
    <View style={styles.toolbar}>
      <View role="radiogroup" aria-label={t('annotation.color')} style={styles.group}>
        {COLORS.map((color) => (
          <PenOption
            key={color}
            label={t(`annotation.colors.${color}`)}
            isSelected={color === pen.color}
            swatchStyle={{ backgroundColor: penColors[color] }}
            onSelect={() => onChange({ ...pen, color })}
          />
        ))}
      </View>
      <View role="radiogroup" aria-label={t('annotation.width')} style={styles.group}>
        {WIDTHS.map((width) => (
          <PenOption
            key={width}
            label={t(`annotation.widths.${width}`)}
            isSelected={width === pen.width}
            swatchStyle={{ height: penWidthRatios[width] * SWATCH_IMAGE_SIDE }}
            onSelect={() => onChange({ ...pen, width })}
          />
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', gap: spacing.sm, padding: spacing.sm },
  group: { flex: 1, flexDirection: 'row', borderRadius: radii.card, backgroundColor: palette.cardFill },
});

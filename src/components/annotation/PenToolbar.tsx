import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/dimensions';
import { palette } from '@/theme/palette';
import { penColors, penWidthRatios } from '@/theme/penStyles';
import type { Pen, StrokeColor, StrokeWidth } from '@/types/annotation.types';
import { SymbolRadioGroup } from './SymbolRadioGroup';

const COLORS = Object.keys(penColors) as StrokeColor[];
const WIDTHS = Object.keys(penWidthRatios) as StrokeWidth[];
const SWATCH_SIZE = 28;
// A swatch shows its width as on an image of this side.
const SWATCH_IMAGE_SIDE = 750;

interface PenToolbarProps {
  pen: Pen;
  onChange: (pen: Pen) => void;
}

export const PenToolbar: FC<PenToolbarProps> = ({ pen, onChange }) => {
  const { t } = useTranslation();
  const colorOptions = COLORS.map((value) => ({
    value,
    label: t(`annotation.colors.${value}`),
    symbol: <View style={[styles.swatch, { backgroundColor: penColors[value] }]} />,
  }));
  const widthOptions = WIDTHS.map((value) => ({
    value,
    label: t(`annotation.widths.${value}`),
    symbol: <View style={[styles.swatch, { height: penWidthRatios[value] * SWATCH_IMAGE_SIDE }]} />,
  }));

  return (
    <View style={styles.toolbar}>
      <SymbolRadioGroup
        label={t('annotation.color')}
        options={colorOptions}
        value={pen.color}
        onChange={(color) => onChange({ ...pen, color })}
      />
      <SymbolRadioGroup
        label={t('annotation.width')}
        options={widthOptions}
        value={pen.width}
        onChange={(width) => onChange({ ...pen, width })}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', gap: spacing.xs },
  swatch: { width: SWATCH_SIZE, height: SWATCH_SIZE, borderRadius: SWATCH_SIZE / 2, backgroundColor: palette.white },
});

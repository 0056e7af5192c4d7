import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/shared/IconButton';
import { spacing } from '@/theme/dimensions';

const ZOOM_INCREMENT = 0.25;

interface ZoomButtonsProps {
  /** From 0 (widest) to 1. */
  zoom: number;
  onChange: (delta: number) => void;
}

export const ZoomButtons: FC<ZoomButtonsProps> = ({ zoom, onChange }) => {
  const { t } = useTranslation();
  return (
    <View style={styles.column}>
      <IconButton
        variant="overlay"
        icon="zoom-in"
        isRepeatable
        label={t('common.zoomIn')}
        disabled={zoom === 1}
        onPress={() => onChange(ZOOM_INCREMENT)}
      />
      <IconButton
        variant="overlay"
        icon="zoom-out"
        isRepeatable
        label={t('common.zoomOut')}
        disabled={zoom === 0}
        onPress={() => onChange(-ZOOM_INCREMENT)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  column: { alignSelf: 'flex-end', gap: spacing.sm, margin: spacing.sm, marginTop: spacing.xs },
});

import { Image } from 'expo-image';
import { useState, type FC, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { useServices } from '@/contexts/ServicesContext';
import { useLayoutSize } from '@/hooks/layout/useLayoutSize';
import { spacing } from '@/theme/dimensions';
import { palette } from '@/theme/palette';
import type { Size } from '@/types/graphics.types';
import { fitSize } from '@/utils/fitSize';

interface FittedImageProps {
  path: string;
  /** Decodes every pixel, for zooming. By default the image is decoded at the size of the view. */
  isFullResolution?: boolean;
  /** Returns content that exactly covers the displayed image. */
  renderOverlay?: (imageSize: Size) => ReactNode;
  onAspectRatioChange?: (aspectRatio: number) => void;
}

/** Shows a whole stored image, centred in the available space. */
export const FittedImage: FC<FittedImageProps> = ({ path, isFullResolution, renderOverlay, onAspectRatioChange }) => {
  const { t } = useTranslation();
  const { fileStorage } = useServices();
  const [bounds, handleLayout] = useLayoutSize();
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);
  const [failedPath, setFailedPath] = useState<string | null>(null);
  const imageSize = aspectRatio !== null && bounds.height > 0 ? fitSize(aspectRatio, bounds) : null;

  const handleLoad = ({ width, height }: Size): void => {
    setAspectRatio(width / height);
    onAspectRatioChange?.(width / height);
  };

  return (
    <View testID="fitted-image-bounds" style={styles.container} onLayout={handleLayout}>
      <Image
        testID="fitted-image"
        source={{ uri: fileStorage.getUri(path) }}
        contentFit="contain"
        cachePolicy="none"
        allowDownscaling={!isFullResolution}
        enforceEarlyResizing={!isFullResolution}
        style={StyleSheet.absoluteFill}
        onLoad={({ source }) => handleLoad(source)}
        onError={() => setFailedPath(path)}
      />
      {failedPath === path && <AppText style={styles.error}>{t('photo.unreadable')}</AppText>}
      {imageSize && <View style={[styles.overlay, imageSize]}>{renderOverlay?.(imageSize)}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: palette.deepNavy },
  overlay: { position: 'absolute' },
  error: { padding: spacing.md, color: palette.white, textAlign: 'center' },
});

import { Image } from 'expo-image';
import { useState, type FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '@/contexts/ServicesContext';
import type { Size } from '@/types/graphics.types';

const GUIDE_OPACITY = 0.4;

interface GuideImageProps {
  path: string;
  previewSize: Size;
}

/** An earlier photo over the camera's preview. It is a separate view, so the camera never records it. */
export const GuideImage: FC<GuideImageProps> = ({ path, previewSize: { width, height } }) => {
  const { fileStorage } = useServices();
  const [isLandscape, setIsLandscape] = useState(false);
  // The screen stays in portrait, so a landscape photo is rotated for a phone that is turned to the left.
  const imageStyle = isLandscape
    ? { width: height, height: width, transform: [{ rotate: '90deg' }] }
    : { width, height };
  return (
    <View style={styles.frame}>
      <Image
        testID="guide-image"
        source={{ uri: fileStorage.getUri(path) }}
        contentFit="contain"
        cachePolicy="none"
        enforceEarlyResizing
        style={imageStyle}
        onLoad={({ source }) => setIsLandscape(source.width > source.height)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    opacity: GUIDE_OPACITY,
    pointerEvents: 'none',
  },
});

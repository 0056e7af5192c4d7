import { Image } from 'expo-image';
import type { FC } from 'react';
import { StyleSheet, type DimensionValue } from 'react-native';
import { useServices } from '@/contexts/ServicesContext';
import { radii } from '@/theme/dimensions';
import { palette } from '@/theme/palette';
import type { Photo } from '@/types/photo.types';

interface PhotoThumbnailProps {
  photo: Pick<Photo, 'id' | 'thumbnailPath' | 'originalPath'>;
  size: DimensionValue;
}

/** A square crop. It shows the original until the thumbnail is rendered. */
export const PhotoThumbnail: FC<PhotoThumbnailProps> = ({ photo, size }) => {
  const { fileStorage } = useServices();
  return (
    <Image
      source={{ uri: fileStorage.getUri(photo.thumbnailPath ?? photo.originalPath) }}
      recyclingKey={photo.id}
      // iOS would decode all 12 MP of the original before scaling it down.
      enforceEarlyResizing={photo.thumbnailPath === null}
      // A disk cache would keep copies of deleted photos.
      cachePolicy="memory"
      style={[styles.image, { width: size }]}
    />
  );
};

const styles = StyleSheet.create({
  image: { aspectRatio: 1, borderRadius: radii.card, backgroundColor: palette.deepNavy },
});

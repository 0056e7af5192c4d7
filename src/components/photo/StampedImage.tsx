import { useState, type FC, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Touchable } from '@/components/shared/Touchable';
import type { Size } from '@/types/graphics.types';
import type { Photo } from '@/types/photo.types';
import { findSubstituteImagePath } from '@/utils/findSubstituteImagePath';
import { EnlargedImageModal } from './EnlargedImageModal';
import { FittedImage } from './FittedImage';
import { StampOverlay } from './StampOverlay';

interface StampedImageProps {
  photo: Photo;
  /** The rendered JPEG. With null, the stamp is drawn over the original. */
  stampedPath: string | null;
  style: StyleProp<ViewStyle>;
}

/** Shows the stamped photo. A tap opens it full screen, with zoom. */
export const StampedImage: FC<StampedImageProps> = ({ photo, stampedPath, style }) => {
  const { t } = useTranslation();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const renderedPath = stampedPath ?? findSubstituteImagePath(photo);
  const path = renderedPath ?? photo.originalPath;
  const renderStamp = (size: Size): ReactNode => renderedPath === null && <StampOverlay content={photo} size={size} />;

  return (
    <>
      <Touchable label={t('photo.enlarge')} style={style} onPress={() => setIsEnlarged(true)}>
        <FittedImage path={path} renderOverlay={renderStamp} />
      </Touchable>
      {isEnlarged && (
        <EnlargedImageModal
          pointName={photo.pointName}
          path={path}
          renderOverlay={renderStamp}
          onClose={() => setIsEnlarged(false)}
        />
      )}
    </>
  );
};

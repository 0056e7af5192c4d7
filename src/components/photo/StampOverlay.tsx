import { Canvas, createPicture, Picture } from '@shopify/react-native-skia';
import { useMemo, type FC } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import type { StampContent } from '@/services/stamp/buildStampLines';
import { drawStamp } from '@/services/stamp/drawStamp';
import type { Size } from '@/types/graphics.types';

interface StampOverlayProps {
  content: StampContent;
  size: Size;
}

export const StampOverlay: FC<StampOverlayProps> = ({ content, size: { width, height } }) => {
  const { graphics } = useServices();
  const picture = useMemo(
    () => createPicture((canvas) => drawStamp(graphics, canvas, { width, height }, content), { width, height }),
    [graphics, content, width, height],
  );
  return (
    <Canvas style={{ width, height, pointerEvents: 'none' }}>
      <Picture picture={picture} />
    </Canvas>
  );
};

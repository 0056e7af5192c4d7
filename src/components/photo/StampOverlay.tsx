import { Canvas, createPicture, Picture } from '@shopify/react-native-skia';
import { memo, type FC } from 'react';
import { shallowEqual } from 'react-redux';
import { useServices } from '@/contexts/ServicesContext';
import { buildStampLines, type StampContent } from '@/services/stamp/buildStampLines';
import { drawStamp } from '@/services/stamp/drawStamp';
import type { Size } from '@/types/graphics.types';

interface StampOverlayProps {
  content: StampContent;
  size: Size;
}

const listDrawnValues = ({ content, size }: StampOverlayProps): unknown[] => [
  size.width,
  size.height,
  content.annotationStrokes,
  content.stampOptions.stampPosition,
  ...buildStampLines(content),
];

const StampCanvas: FC<StampOverlayProps> = ({ content, size }) => {
  const { graphics } = useServices();
  return (
    <Canvas style={{ ...size, pointerEvents: 'none' }}>
      <Picture picture={createPicture((canvas) => drawStamp(graphics, canvas, size, content), size)} />
    </Canvas>
  );
};

/** Draws again only when the stamp changes, which text past the stamped part of the note does not do. */
export const StampOverlay = memo(StampCanvas, (previous, next) =>
  shallowEqual(listDrawnValues(previous), listDrawnValues(next)),
);

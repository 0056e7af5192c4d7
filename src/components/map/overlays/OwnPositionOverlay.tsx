import type { FC } from 'react';
import { useCurrentFix } from '@/hooks/position/usePosition';
import { buildCircle, buildSegment } from '@/utils/shapeGeometry';
import { serializeShapes } from '@/utils/shapeText';
import { shapeStyles } from '@/theme/mapStyles';
import type { MercatorPosition } from '@/types/geo.types';
import type { MapComponents } from '@/types/mapView.types';
import { projectToMercator, unprojectFromMercator } from '@/utils/mercator';
import { OwnPositionMarker } from '../markers/OwnPositionMarker';

interface OwnPositionOverlayProps extends MapComponents {
  /** The selected point. */
  target: MercatorPosition | null;
}

/** The user's marker, its accuracy circle and the line to `target`. It is all that a new fix re-renders. */
export const OwnPositionOverlay: FC<OwnPositionOverlayProps> = ({ Marker, ShapeLayer, target }) => {
  const fix = useCurrentFix();
  if (!fix) return null;

  const course = target && buildSegment(fix, unprojectFromMercator(target));
  return (
    <>
      <ShapeLayer
        id="accuracy"
        geojson={serializeShapes([buildCircle(fix, fix.accuracyM)])}
        shapeStyle={shapeStyles.accuracy}
      />
      {course && <ShapeLayer id="course" geojson={serializeShapes([course])} shapeStyle={shapeStyles.course} />}
      <OwnPositionMarker Marker={Marker} position={projectToMercator(fix)} />
    </>
  );
};

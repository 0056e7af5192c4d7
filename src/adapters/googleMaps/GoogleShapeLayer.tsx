import type { FeatureCollection } from 'geojson';
import { memo, useEffect, useMemo, useState } from 'react';
import { Geojson } from 'react-native-maps';
import type { ShapeLayerProps } from '@/types/mapView.types';
import { splitShapes } from '@/utils/shapeText';

const FEATURES_PER_BATCH = 200;

const toAlphaSuffix = (opacity: number): string =>
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');

/** A render would send every coordinate again. Lines are solid, because the iOS SDK measures dashes in metres. */
const ShapeBatch = memo<Omit<ShapeLayerProps, 'id'>>(function ShapeBatch({ geojson, shapeStyle }) {
  const { color, widthDp, fillOpacity = 0, zIndex } = shapeStyle;
  return (
    <Geojson
      geojson={JSON.parse(geojson) as FeatureCollection}
      strokeColor={color}
      strokeWidth={widthDp}
      fillColor={color + toAlphaSuffix(fillOpacity)}
      zIndex={zIndex}
      tappable={false}
    />
  );
});

/** Each line is a native view, so a large layer mounts one batch at a time and does not block the JavaScript thread. */
export const GoogleShapeLayer = memo<ShapeLayerProps>(function GoogleShapeLayer({ geojson, shapeStyle }) {
  const batches = useMemo(() => splitShapes(geojson, FEATURES_PER_BATCH), [geojson]);
  const [mountedBatchCount, setMountedBatchCount] = useState(1);

  useEffect(() => {
    if (mountedBatchCount >= batches.length) return;
    const timer = setTimeout(() => setMountedBatchCount(mountedBatchCount + 1), 0);
    return () => clearTimeout(timer);
  }, [mountedBatchCount, batches.length]);

  return batches
    .slice(0, mountedBatchCount)
    .map((batch, index) => <ShapeBatch key={index} geojson={batch} shapeStyle={shapeStyle} />);
});

import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { buildGraticule, buildGraticuleGeometry, positionGraticuleLabels } from '@/services/map/buildGraticule';
import { serializeShapes } from '@/utils/shapeText';
import { useAppSettings } from '@/store/storeHooks';
import { baseMapColors, markerZIndexes, shapeStyles } from '@/theme/mapStyles';
import type { Size } from '@/types/graphics.types';
import type { MapComponents, MapRegion } from '@/types/mapView.types';
import { computeRegionBounds } from '@/utils/mapRegion';

interface GridOverlayProps extends MapComponents {
  region: MapRegion;
  size: Size;
}

/** The coordinate grid. Its labels are markers, since only a vector map file has glyphs. */
export const GridOverlay: FC<GridOverlayProps> = ({ Marker, ShapeLayer, region, size }) => {
  const { coordFormat } = useAppSettings();
  // The lines reach as far as one pan can reveal.
  const bounds = computeRegionBounds(region, size, size.height);
  const lines = buildGraticule(bounds, region.zoom, coordFormat);

  return (
    <>
      <ShapeLayer
        id="grid"
        geojson={serializeShapes([buildGraticuleGeometry(lines, bounds)])}
        shapeStyle={shapeStyles.grid}
      />
      {positionGraticuleLabels(lines, region, size).map(({ axis, label, mercatorX, mercatorY }) => (
        <Marker
          key={`${axis}:${label}`}
          mercatorX={mercatorX}
          mercatorY={mercatorY}
          zIndex={markerZIndexes.gridLabel}
          view={
            <AppText variant="small" color="caption" selectable={false} allowFontScaling={false} style={styles.label}>
              {label}
            </AppText>
          }
        />
      ))}
    </>
  );
};

const styles = StyleSheet.create({
  label: { paddingHorizontal: 2, backgroundColor: baseMapColors.grid },
});

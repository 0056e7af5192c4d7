import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCompassSelector, useCompassTracking } from '@/hooks/compass/useCompass';
import { markerZIndexes } from '@/theme/mapStyles';
import { palette } from '@/theme/palette';
import type { MercatorPosition } from '@/types/geo.types';
import type { MapComponents } from '@/types/mapView.types';

/** Sensor noise is smaller than this step, so a still phone does not re-render the marker. */
const HEADING_STEP_DEG = 5;
const MARKER_SIZE = 54;
const DOT_DIAMETER = 20;
const BEAM_HALF_WIDTH = 13;

interface OwnPositionMarkerProps {
  Marker: MapComponents['Marker'];
  position: MercatorPosition;
}

/** An orange dot, with a beam in the direction that the user faces. */
export const OwnPositionMarker: FC<OwnPositionMarkerProps> = ({ Marker, position }) => {
  const { t } = useTranslation();
  const headingDeg = useCompassSelector((tracker) => {
    const heading = tracker.readHeading('true');
    return heading && Math.round(heading.azimuthDeg / HEADING_STEP_DEG) * HEADING_STEP_DEG;
  });
  const hasHeading = headingDeg !== null;
  useCompassTracking();

  return (
    <Marker
      key={String(hasHeading)}
      {...position}
      label={t('map.ownPosition')}
      zIndex={markerZIndexes.ownPosition}
      rotationDeg={headingDeg ?? 0}
      view={
        <View style={styles.marker}>
          {hasHeading && <View style={styles.beam} />}
          <View style={styles.dot} />
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({
  marker: { width: MARKER_SIZE, height: MARKER_SIZE, alignItems: 'center', justifyContent: 'center' },
  // The top border of an empty box is a triangle whose apex is the centre of the marker.
  beam: {
    position: 'absolute',
    top: 0,
    borderTopWidth: MARKER_SIZE / 2,
    borderLeftWidth: BEAM_HALF_WIDTH,
    borderRightWidth: BEAM_HALF_WIDTH,
    borderColor: 'transparent',
    borderTopColor: `${palette.orange}B3`,
  },
  dot: {
    width: DOT_DIAMETER,
    height: DOT_DIAMETER,
    borderWidth: 3,
    borderRadius: DOT_DIAMETER / 2,
    borderColor: palette.white,
    backgroundColor: palette.orange,
    boxShadow: '0 0 2px rgba(0, 0, 0, 0.6)',
  },
});

import { useIsFocused } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { Banner } from '@/components/shared/Banner';
import { useClusterSelection } from '@/hooks/map/useClusterSelection';
import type { MapCamera } from '@/hooks/map/useMapCamera';
import { describeCluster } from '@/services/map/describeCluster';
import { MARKER_LAYERS, type LayerChoices } from '@/services/map/layerChoices';
import { computeExpansionRegion, OVERSCAN_DP } from '@/services/map/mapFraming';
import { useListClustersQuery } from '@/store/mapEndpoints';
import { spacing } from '@/theme/dimensions';
import type { Size } from '@/types/graphics.types';
import type { MapCluster } from '@/types/mapCluster.types';
import type { MapMarker, MapRegion, TileStatus } from '@/types/mapView.types';
import { computeRegionBounds } from '@/utils/mapRegion';
import { ClusterCard } from './cards/ClusterCard';
import { EmptyMapCard } from './cards/EmptyMapCard';
import { MapSurface } from './MapSurface';
import { ClusterSymbol } from './markers/ClusterSymbol';
import { OwnPositionMarker } from './markers/OwnPositionMarker';
import { ScaleBar } from './ScaleBar';

/** The provider's terms require its logo, at the bottom left, to stay visible. */
const PROVIDER_LOGO_HEIGHT = 36;
const GRID_LABEL_HEIGHT = 22;
const MAX_CARD_HEIGHT_FRACTION = 0.48;

interface ClusterMapProps {
  size: Size;
  region: MapRegion;
  camera: MapCamera;
  choices: LayerChoices;
  hasTiles: boolean;
  onChoicesChange: (choices: LayerChoices) => void;
  onTileStatusChange: (status: TileStatus) => void;
}

/** The clusters of `region` on the map, with the scale bar and the card of the selected one. */
export const ClusterMap: FC<ClusterMapProps> = ({
  size,
  region,
  camera,
  choices,
  hasTiles,
  onChoicesChange,
  onTileStatusChange,
}) => {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const layers = choices.markerLayers;
  const bounds = computeRegionBounds(region, size, OVERSCAN_DP);
  const clustersQuery = useListClustersQuery(isFocused ? { bounds, zoom: region.zoom, layers } : skipToken);
  const clusters = clustersQuery.data ?? [];
  const [selectedCluster, setSelectedCluster] = useClusterSelection(clusters);
  const bottom = hasTiles ? PROVIDER_LOGO_HEIGHT : GRID_LABEL_HEIGHT;

  const handleClusterPress = (cluster: MapCluster): void => {
    const expansionRegion = computeExpansionRegion(cluster, region.zoom, size);
    if (expansionRegion) camera.setRegion(expansionRegion);
    setSelectedCluster(expansionRegion ? null : cluster);
  };

  const handleOverlayLayout = ({ nativeEvent }: LayoutChangeEvent): void => {
    if (selectedCluster) camera.revealPosition(selectedCluster, nativeEvent.layout.height + bottom);
  };

  const buildMarker = (cluster: MapCluster): MapMarker => {
    const isSelected = cluster.id === selectedCluster?.id;
    return {
      ...cluster,
      isSelected,
      label: describeCluster(cluster, t),
      view: <ClusterSymbol cluster={cluster} isSelected={isSelected} />,
      onPress: () => handleClusterPress(cluster),
    };
  };

  return (
    <>
      <MapSurface
        size={size}
        region={region}
        regionSource={camera.regionSource}
        baseLayer={choices.baseLayer}
        hasTiles={hasTiles}
        markers={clusters.map(buildMarker)}
        renderOwnPosition={(Marker) => <OwnPositionMarker Marker={Marker} />}
        onRegionChange={camera.setRegion}
        onBackgroundPress={() => setSelectedCluster(null)}
        onTileStatusChange={onTileStatusChange}
      />
      <View key={selectedCluster?.id} style={[styles.overlay, { bottom }]} onLayout={handleOverlayLayout}>
        <ScaleBar region={region} />
        {clustersQuery.isError && (
          <Banner
            icon="error-outline"
            message={t('map.markersFailed')}
            action={{ label: t('common.retry'), onPress: () => void clustersQuery.refetch() }}
          />
        )}
        {selectedCluster ? (
          <ClusterCard
            query={{ memberBounds: selectedCluster.memberBounds, layers }}
            maxHeight={size.height * MAX_CARD_HEIGHT_FRACTION}
            onClose={() => setSelectedCluster(null)}
          />
        ) : (
          <EmptyMapCard
            layers={layers}
            onShowAllLayers={() => onChoicesChange({ ...choices, markerLayers: MARKER_LAYERS })}
          />
        )}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  // On a short screen, a card covers the lowest buttons.
  overlay: {
    position: 'absolute',
    zIndex: 1,
    left: spacing.md,
    right: spacing.md,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});

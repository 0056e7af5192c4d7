import { useIsFocused } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo, type FC, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/shared/Banner';
import type { MapBaseState } from '@/hooks/map/useMapBase';
import type { MapCamera } from '@/hooks/map/useMapCamera';
import type { MapSelection } from '@/hooks/map/useMapSelection';
import { describeCluster } from '@/services/map/describeCluster';
import { findPressedCluster, findPressedShapes } from '@/services/map/findPressTarget';
import { computeExpansionRegion, MIN_POINT_NAME_ZOOM, OVERSCAN_DP } from '@/services/map/mapFraming';
import { serializeShapes } from '@/utils/shapeText';
import { useListClustersQuery } from '@/store/mapEndpoints';
import { markerZIndexes, shapeStyles } from '@/theme/mapStyles';
import type { MercatorPosition } from '@/types/geo.types';
import type { Size } from '@/types/graphics.types';
import type { MapCluster, MarkerFilter } from '@/types/mapCluster.types';
import type { MapComponents, MapMarker, MapRegion, ShapeLayerProps } from '@/types/mapView.types';
import { computeRegionBounds } from '@/utils/mapRegion';
import { ClusterCard } from './cards/ClusterCard';
import { EmptyMapCard } from './cards/EmptyMapCard';
import { ShapeCard } from './cards/ShapeCard';
import { MapDock } from './controls/MapDock';
import { MapSurface } from './MapSurface';
import { ClusterSymbol } from './markers/ClusterSymbol';
import { OwnPositionOverlay } from './overlays/OwnPositionOverlay';

interface ClusterMapProps {
  size: Size;
  region: MapRegion;
  camera: MapCamera;
  base: MapBaseState;
  filter: MarkerFilter;
  shapeLayers: ShapeLayerProps[];
  selection: MapSelection | null;
  onShowAll: () => void;
  onSelectionChange: (selection: MapSelection | null) => void;
}

/** The clusters and the lines of `region` on the map, with the card of the selected one. */
export const ClusterMap: FC<ClusterMapProps> = (props) => {
  const { size, region, camera, base, filter, shapeLayers, selection, onShowAll, onSelectionChange } = props;
  const { t } = useTranslation();
  const bounds = computeRegionBounds(region, size, OVERSCAN_DP);
  const clustersQuery = useListClustersQuery(useIsFocused() ? { bounds, zoom: region.zoom, filter } : skipToken);
  const clusters = clustersQuery.data ?? [];
  const highlight = useMemo(
    () => selection?.type === 'shape' && serializeShapes([selection.shape.geometry]),
    [selection],
  );

  const handleClusterPress = (cluster: MapCluster): void => {
    const expansionRegion = computeExpansionRegion(cluster, region.zoom, size);
    if (expansionRegion) camera.setRegion(expansionRegion);
    onSelectionChange(expansionRegion ? null : { type: 'cluster', ...cluster });
  };

  const handlePress = (position: MercatorPosition): void => {
    const cluster = findPressedCluster(clusters, position, region.zoom);
    if (cluster) return handleClusterPress(cluster);
    // A zone can fill the view, so a press that closes a card selects nothing.
    const overlappingShapes = selection ? [] : findPressedShapes(shapeLayers, position, region.zoom);
    const [shape] = overlappingShapes;
    onSelectionChange(shape ? { type: 'shape', id: shape.layer.id, shape, overlappingShapes, ...position } : null);
  };

  const buildMarker = (cluster: MapCluster): MapMarker => {
    const isSelected = cluster.id === selection?.id;
    const hasName = cluster.pointCount === 1 && region.zoom >= MIN_POINT_NAME_ZOOM;
    const label = describeCluster(cluster, t);
    return {
      ...cluster,
      isSelected,
      label,
      zIndex: isSelected ? markerZIndexes.selectedCluster : markerZIndexes.cluster,
      view: <ClusterSymbol cluster={cluster} isSelected={isSelected} hasName={hasName} />,
      viewKey: [cluster.id, label, cluster.pointStatus, isSelected, hasName].join(),
      // On Android, MapLibre reports the first marker whose box has the press, and a name widens it over a neighbour.
      onPress: (position = cluster) =>
        handleClusterPress(findPressedCluster(clusters, position, region.zoom) ?? cluster),
    };
  };

  const renderOverlay = ({ Marker, ShapeLayer }: MapComponents): ReactNode => (
    <>
      {highlight && <ShapeLayer id="selection" geojson={highlight} shapeStyle={shapeStyles.selection} />}
      <OwnPositionOverlay
        Marker={Marker}
        ShapeLayer={ShapeLayer}
        target={selection?.type === 'cluster' && selection.pointCount > 0 ? selection : null}
      />
    </>
  );

  const renderCard = (): ReactNode => {
    const handleClose = (): void => onSelectionChange(null);
    if (!selection) {
      return shapeLayers.length === 0 && <EmptyMapCard filter={filter} onShowAll={onShowAll} />;
    }
    if (selection.type === 'shape') {
      return (
        <ShapeCard
          shape={selection.shape}
          overlappingShapes={selection.overlappingShapes}
          missionId={filter.missionId}
          onShapeChange={(shape) => onSelectionChange({ ...selection, shape })}
          onClose={handleClose}
        />
      );
    }
    // The selected bounds keep the photos that a zoom has split off, and the current ones add those taken since.
    const currentBounds = clusters.find(({ id }) => id === selection.id)?.memberBounds ?? [];
    return (
      <ClusterCard
        query={{ memberBounds: [...selection.memberBounds, ...currentBounds], filter }}
        onClose={handleClose}
      />
    );
  };

  return (
    <>
      <MapSurface
        size={size}
        region={region}
        regionSource={camera.regionSource}
        base={base}
        markers={clusters.map(buildMarker)}
        shapeLayers={shapeLayers}
        renderOverlay={renderOverlay}
        onRegionChange={camera.setRegion}
        onPress={handlePress}
      />
      <MapDock
        region={region}
        base={base}
        cardKey={selection?.id}
        camera={camera}
        onCardLayout={(coveredHeight) => selection && camera.revealPosition(selection, coveredHeight)}
      >
        {clustersQuery.isError && (
          <Banner
            icon="error-outline"
            message={t('map.markersFailed')}
            action={{ label: t('common.retry'), onPress: () => void clustersQuery.refetch() }}
          />
        )}
        {renderCard()}
      </MapDock>
    </>
  );
};

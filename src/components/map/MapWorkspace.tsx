import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { LocationBanner } from '@/components/position/LocationBanner';
import { IconButton } from '@/components/shared/IconButton';
import { OverlayColumn } from '@/components/shared/OverlayColumn';
import { Screen } from '@/components/shared/Screen';
import { useLayoutSize } from '@/hooks/layout/useLayoutSize';
import { useMapBase } from '@/hooks/map/useMapBase';
import { useMapCamera } from '@/hooks/map/useMapCamera';
import { useMapRequest } from '@/hooks/map/useMapRequest';
import { useMapSelection } from '@/hooks/map/useMapSelection';
import { useLayerChoices } from '@/hooks/map/useLayerChoices';
import { useShapeLayers } from '@/hooks/map/useShapeLayers';
import { usePositionTracking } from '@/hooks/position/usePosition';
import { ALL_CONTENT, type LayerChoices } from '@/services/map/layerChoices';
import { getClusterId } from '@/services/map/listClusters';
import { computeFileRegion, computeStreetRegion } from '@/services/map/mapFraming';
import type { MapPoint } from '@/services/map/searchMapPoints';
import { palette } from '@/theme/palette';
import type { MapFile } from '@/types/mapFile.types';
import type { Mission } from '@/types/mission.types';
import { ClusterMap } from './ClusterMap';
import { FixQualityBadge } from './controls/FixQualityBadge';
import { LayersDialog } from './controls/LayersDialog';
import { MapHeader } from './controls/MapHeader';

interface MapWorkspaceProps {
  storedChoices: LayerChoices;
  allMissions: Mission[];
}

/** Holds the camera, the base and the selection, which the header, the map and the Layers dialog share. */
export const MapWorkspace: FC<MapWorkspaceProps> = ({ storedChoices, allMissions }) => {
  const { t } = useTranslation();
  const locationProblem = usePositionTracking();
  const { choices, missions, updateChoices } = useLayerChoices(storedChoices, allMissions);
  const [size, handleLayout] = useLayoutSize();
  const camera = useMapCamera(size, choices);
  const base = useMapBase(choices, camera.region, size);
  const shapeLayers = useShapeLayers(choices);
  const [selection, setSelection] = useMapSelection(shapeLayers);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  const showContent = (changes: Partial<LayerChoices>): void => {
    updateChoices(changes);
    setSelection(null);
    camera.fitMarkers({ ...choices, ...changes });
  };

  const showPoint = ({ missionId, visitOutcome, mercatorX, mercatorY }: MapPoint): void => {
    const position = { mercatorX, mercatorY };
    const memberBounds = [{ minX: mercatorX, maxX: mercatorX, minY: mercatorY, maxY: mercatorY }];
    const isArchived = allMissions.some((mission) => mission.id === missionId && mission.isArchived);
    updateChoices({
      missionId: choices.missionId !== null || isArchived ? missionId : null,
      markerLayers: [...new Set([...choices.markerLayers, visitOutcome ? 'visitedPoints' : 'pendingPoints'] as const)],
    });
    camera.setRegion(computeStreetRegion(position, camera.region?.zoom));
    setSelection({ type: 'cluster', id: getClusterId(position), ...position, pointCount: 1, memberBounds });
  };

  const showMapFile = (mapFile: MapFile): void => {
    updateChoices({ baseLayer: 'file', mapFileId: mapFile.id });
    if (camera.region) camera.setRegion(computeFileRegion(mapFile, camera.region, size));
  };

  useMapRequest(camera.region !== null, {
    showPoint,
    showMission: (missionId) => showContent({ ...ALL_CONTENT, missionId }),
  });

  // A hidden tab can be measured as empty, which must not change the region.
  const handleVisibleLayout = (event: LayoutChangeEvent): void => {
    if (event.nativeEvent.layout.width > 0) handleLayout(event);
  };

  return (
    <Screen
      tone="light"
      header={
        <MapHeader
          choices={choices}
          missions={missions}
          base={base}
          onMissionSelect={(missionId) => showContent({ missionId })}
          onPointSelect={showPoint}
        />
      }
    >
      {locationProblem && <LocationBanner problem={locationProblem} />}
      <View testID="mapViewport" style={styles.viewport} onLayout={handleVisibleLayout}>
        {camera.region && (
          <ClusterMap
            size={size}
            region={camera.region}
            camera={camera}
            base={base}
            filter={{ markerLayers: choices.markerLayers, missionId: choices.missionId }}
            shapeLayers={shapeLayers}
            selection={selection}
            onShowAll={() => showContent(ALL_CONTENT)}
            onSelectionChange={setSelection}
          />
        )}
        <OverlayColumn>
          <IconButton variant="overlay" icon="layers" label={t('map.layers')} onPress={() => setIsDialogOpen(true)} />
          <IconButton
            variant="overlay"
            icon="zoom-out-map"
            label={t('map.fitAll')}
            onPress={() => camera.fitMarkers(choices)}
          />
        </OverlayColumn>
        <FixQualityBadge />
      </View>
      {isDialogOpen && (
        <LayersDialog
          missionId={choices.missionId ?? (missions.length === 1 ? missions[0]?.id : undefined)}
          choices={choices}
          onChange={updateChoices}
          onMapFileSelect={showMapFile}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  // MapLibre's Android markers are not clipped by the map view.
  viewport: { flex: 1, overflow: 'hidden', backgroundColor: palette.divider },
});

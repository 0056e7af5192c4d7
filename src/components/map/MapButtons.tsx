import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/shared/IconButton';
import { OverlayColumn } from '@/components/shared/OverlayColumn';
import type { MapCamera } from '@/hooks/map/useMapCamera';
import type { LayerChoices } from '@/services/map/layerChoices';
import { MAX_MAP_ZOOM, MIN_MAP_ZOOM } from '@/utils/mapRegion';
import { LayersDialog } from './LayersDialog';

interface MapButtonsProps {
  camera: MapCamera;
  choices: LayerChoices;
  onChoicesChange: (choices: LayerChoices) => void;
}

export const MapButtons: FC<MapButtonsProps> = ({ camera, choices, onChoicesChange }) => {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { region } = camera;

  return (
    <>
      <OverlayColumn side="left">
        <IconButton variant="overlay" icon="layers" label={t('map.layers')} onPress={() => setIsDialogOpen(true)} />
        <IconButton
          variant="overlay"
          icon="add"
          label={t('common.zoomIn')}
          disabled={!region || region.zoom >= MAX_MAP_ZOOM}
          onPress={() => camera.changeZoom(1)}
        />
        <IconButton
          variant="overlay"
          icon="remove"
          label={t('common.zoomOut')}
          disabled={!region || region.zoom <= MIN_MAP_ZOOM}
          onPress={() => camera.changeZoom(-1)}
        />
      </OverlayColumn>
      <OverlayColumn side="right">
        <IconButton
          variant="overlay"
          icon="my-location"
          label={t('map.recenter')}
          onPress={camera.centerOnOwnPosition}
        />
        <IconButton variant="overlay" icon="zoom-out-map" label={t('map.fitAll')} onPress={camera.fitAllMarkers} />
      </OverlayColumn>
      {isDialogOpen && (
        <LayersDialog choices={choices} onChange={onChoicesChange} onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  );
};

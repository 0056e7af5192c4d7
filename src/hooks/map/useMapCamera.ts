import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { useHasFix } from '@/hooks/position/usePosition';
import {
  BUTTON_COLUMN_WIDTH_DP,
  computeDefaultRegion,
  computeStreetRegion,
  WORLD_REGION,
} from '@/services/map/mapFraming';
import { sizes } from '@/theme/dimensions';
import type { MercatorPosition } from '@/types/geo.types';
import type { Size } from '@/types/graphics.types';
import type { MarkerFilter } from '@/types/mapCluster.types';
import type { MapRegion, RegionSource } from '@/types/mapView.types';
import { clampZoom, computeViewOffset, panRegion } from '@/utils/mapRegion';
import { projectToMercator } from '@/utils/mercator';

interface CameraState {
  /** Null until the view is measured. */
  region: MapRegion | null;
  regionSource: RegionSource;
  hasUserMoved: boolean;
}

export interface MapCamera extends CameraState {
  setRegion: (region: MapRegion, source?: RegionSource) => void;
  changeZoom: (zoomDelta: number) => void;
  fitMarkers: (filter: MarkerFilter) => void;
  centerOnOwnPosition: () => void;
  /** Pans, if necessary, so that the marker at `position` is above the lowest `coveredHeight` dp of the view. */
  revealPosition: (position: MercatorPosition, coveredHeight: number) => void;
}

const INITIAL_STATE: CameraState = { region: null, regionSource: 'app', hasUserMoved: false };

/** Holds the region that both maps share. Until the user moves it, it frames the markers, or else the own position. */
export const useMapCamera = (size: Size, filter: MarkerFilter): MapCamera => {
  const { t } = useTranslation();
  const services = useServices();
  const { positionTracker } = services;
  const { runAction, showToast } = useFeedback();
  const isFocused = useIsFocused();
  const hasFix = useHasFix();
  const [state, setState] = useState(INITIAL_STATE);
  const { region } = state;

  const setRegion = useCallback(
    (nextRegion: MapRegion, regionSource: RegionSource = 'app') =>
      setState({ region: nextRegion, regionSource, hasUserMoved: true }),
    [],
  );

  const fitMarkers = (fittedFilter: MarkerFilter): void =>
    runAction(() => {
      setState({
        ...INITIAL_STATE,
        region: computeDefaultRegion(services, fittedFilter, size) ?? region ?? WORLD_REGION,
      });
    });

  const refreshDefaultRegion = useEffectEvent(() => {
    if (!state.hasUserMoved) fitMarkers(filter);
  });

  // The height is no dependency: a toast changes it, and markers must not jump away from under a finger.
  useEffect(() => {
    if (isFocused && size.width > 0) refreshDefaultRegion();
  }, [isFocused, size.width, hasFix]);

  return {
    ...state,
    setRegion,
    fitMarkers,
    changeZoom: (zoomDelta) => {
      if (region) setRegion({ ...region, zoom: clampZoom(region.zoom + zoomDelta) });
    },
    centerOnOwnPosition: () => {
      const fix = positionTracker.readFix();
      if (fix) setRegion(computeStreetRegion(projectToMercator(fix), region?.zoom));
      else showToast({ message: t('position.noFixYet') });
    },
    revealPosition: (position, coveredHeight) => {
      if (!region) return;
      const maxOffsetY = size.height / 2 - coveredHeight - sizes.touchTarget;
      const { x, y } = computeViewOffset(region, position);
      // The card also raises the right column of buttons.
      const isCovered = y > maxOffsetY || x > size.width / 2 - BUTTON_COLUMN_WIDTH_DP - sizes.touchTarget / 2;
      if (isCovered) setRegion(panRegion(region, { x, y: Math.max(0, y - maxOffsetY) }));
    },
  };
};

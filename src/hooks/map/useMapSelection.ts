import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import type { ShapeReference } from '@/services/map/findPressTarget';
import type { MercatorPosition } from '@/types/geo.types';
import type { MapCluster } from '@/types/mapCluster.types';
import type { ShapeLayerProps } from '@/types/mapView.types';

type ClusterSelection = { type: 'cluster' } & Pick<MapCluster, 'id' | 'pointCount' | 'memberBounds'>;

/** `overlappingShapes` includes `shape`. */
type ShapeSelection = { type: 'shape'; id: string; shape: ShapeReference; overlappingShapes: ShapeReference[] };

export type MapSelection = MercatorPosition & (ClusterSelection | ShapeSelection);

/** Holds the cluster or the shape whose card is open. Android's back button closes the card. */
export const useMapSelection = (
  shapeLayers: ShapeLayerProps[],
): [MapSelection | null, (selection: MapSelection | null) => void] => {
  const { interceptBackButton } = useServices();
  const isFocused = useIsFocused();
  const [selection, setSelection] = useState<MapSelection | null>(null);

  // The layer can be hidden or deleted, and a new survey can shift another span to the selected index.
  const selectedLayer = selection?.type === 'shape' && selection.shape.layer;
  if (
    selectedLayer &&
    !shapeLayers.some(({ id, geojson }) => id === selectedLayer.id && geojson === selectedLayer.geojson)
  ) {
    setSelection(null);
  }

  useEffect(() => {
    if (isFocused && selection) return interceptBackButton(() => setSelection(null));
  }, [interceptBackButton, isFocused, selection]);

  return [selection, setSelection];
};

import type { LayerChoices } from '@/services/map/layerChoices';
import type { ShapeLayerProps } from '@/types/mapView.types';

export const useShapeLayers = (choices: LayerChoices): ShapeLayerProps[] => (choices.hasLines ? [] : []);

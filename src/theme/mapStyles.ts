import type { ShapeStyle } from '@/types/mapView.types';
import { palette } from './palette';

/** Greys and pale tints, so that the markers and the lines are the only strong colours on the map. */
export const baseMapColors = {
  grid: palette.divider,
  land: '#EFEEE8',
  grass: '#DCE8CE',
  wood: '#BFD9B0',
  water: '#A3CBE3',
  building: '#D8D2C8',
  buildingOutline: '#AFA79A',
  majorRoad: '#FFF4CF',
  minorRoad: palette.white,
  roadCasing: '#98948C',
  track: '#86623A',
  path: '#8C8478',
  railway: '#9C9CA3',
  label: palette.navy,
  labelHalo: palette.white,
  houseNumber: '#45423D',
} as const;

export const shapeStyles = {
  grid: { zIndex: 0, color: '#C4C4C4', widthDp: 1 },
  selection: { zIndex: 1, color: palette.fair, widthDp: 13 },
  missionLayer: { zIndex: 2, color: '#8E24D6', widthDp: 3, fillOpacity: 0.04, hasCasing: true },
  span: { zIndex: 3, color: '#0066FF', widthDp: 5, hasCasing: true },
  accuracy: { zIndex: 4, color: palette.orange, widthDp: 1, fillOpacity: 0.2 },
  course: { zIndex: 4, color: palette.orange, widthDp: 3, isDashed: true },
} satisfies Record<string, ShapeStyle>;

const MISSION_LAYER_STYLES = [shapeStyles.missionLayer.color, '#D81B8C', '#008577', '#8A5A1F'].map((color) => ({
  ...shapeStyles.missionLayer,
  color,
}));

/** `layerIndex` counts within the layer's mission. The result keeps its identity. */
export const getMissionLayerStyle = (layerIndex: number): ShapeStyle =>
  MISSION_LAYER_STYLES[layerIndex % MISSION_LAYER_STYLES.length] ?? shapeStyles.missionLayer;

export const markerZIndexes = { gridLabel: 0, cluster: 1, selectedCluster: 2, ownPosition: 3 } as const;

/** A defect replaces the visit status on a point's marker. */
export const defectStyle = { color: palette.poor, icon: 'warning' } as const;

/** Keeps the scale and the attribution legible over any base. */
export const mapCaptionFill = `${palette.offWhite}CC`;

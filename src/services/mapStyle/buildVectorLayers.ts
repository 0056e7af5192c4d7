import type {
  ExpressionSpecification,
  FillLayerSpecification,
  LayerSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { FONT_NAME } from '@/services/mapFiles/storedMapFiles';
import { baseMapColors as colors } from '@/theme/mapStyles';
import type { VectorSchema } from '@/types/mapFile.types';
import { IS_LINE, IS_POLYGON } from '@/utils/mapLibreLayers';
import { FEATURE_KINDS, VECTOR_SCHEMAS, type MapTheme } from './vectorSchemas';

type UnboundLayer<Layer> = Omit<Layer, 'id' | 'source'>;
type ThemeLayer =
  UnboundLayer<FillLayerSpecification> | UnboundLayer<LineLayerSpecification> | UnboundLayer<SymbolLayerSpecification>;

/** In drawing order. `width` is in dp at street level. */
const ROAD_CLASSES = [
  { kind: 'serviceRoad', minzoom: 13, width: 7, color: colors.minorRoad },
  { kind: 'minorRoad', minzoom: 10, width: 15, color: colors.minorRoad },
  { kind: 'majorRoad', minzoom: 0, width: 20, color: colors.majorRoad },
] as const;

const CASING_WIDTH = 2;
/** The bundled glyphs cover few scripts, so a Latin name comes first. */
const NAME: ExpressionSpecification = ['coalesce', ['get', 'name:latin'], ['get', 'name'], ''];
const LABEL_PAINT = { 'text-color': colors.label, 'text-halo-color': colors.labelHalo, 'text-halo-width': 1.5 };

const scaleWidth = (width: number, casingWidth = 0): ExpressionSpecification => [
  'interpolate',
  ['exponential', 1.6],
  ['zoom'],
  ...[8, width / 20 + casingWidth / 3],
  ...[14, width / 4 + casingWidth * 0.7],
  ...[17, width + casingWidth],
  ...[19, width * 3 + casingWidth],
];

const buildFill = (filter: ExpressionSpecification, color: string): ThemeLayer => ({
  type: 'fill',
  filter,
  paint: { 'fill-color': color },
});

const buildLine = (
  filter: ExpressionSpecification,
  minzoom: number,
  color: string,
  width: number | ExpressionSpecification,
  dashes?: number[],
): ThemeLayer => ({
  type: 'line',
  filter,
  minzoom,
  layout: { 'line-join': 'round', 'line-cap': dashes ? 'butt' : 'round' },
  paint: { 'line-color': color, 'line-width': width, ...(dashes && { 'line-dasharray': dashes }) },
});

const buildLabel = (
  layout: SymbolLayerSpecification['layout'],
  paint = {},
): UnboundLayer<SymbolLayerSpecification> => ({
  type: 'symbol',
  layout: { 'text-font': [FONT_NAME], 'text-field': NAME, ...layout },
  paint: { ...LABEL_PAINT, ...paint },
});

const listThemeLayers = (schema: VectorSchema): [MapTheme, ThemeLayer][] => {
  const { landKind, roadKind, houseNumberKey } = VECTOR_SCHEMAS[schema];
  const matchKind = (input: ExpressionSpecification, kind: keyof typeof FEATURE_KINDS): ExpressionSpecification => [
    'match',
    input,
    FEATURE_KINDS[kind],
    true,
    false,
  ];
  const buildRoads = (casingWidth: number): [MapTheme, ThemeLayer][] =>
    ROAD_CLASSES.map(({ kind, minzoom, width, color }) => [
      'roads',
      buildLine(
        matchKind(roadKind, kind),
        minzoom,
        casingWidth > 0 ? colors.roadCasing : color,
        scaleWidth(width, casingWidth),
      ),
    ]);
  const houseNumbers = buildLabel(
    { 'text-field': ['get', houseNumberKey], 'text-size': 12 },
    { 'text-color': colors.houseNumber, 'text-halo-width': 0 },
  );

  return [
    ['land', buildFill(matchKind(landKind, 'grass'), colors.grass)],
    ['land', buildFill(matchKind(landKind, 'wood'), colors.wood)],
    ['waterways', buildLine(IS_LINE, 8, colors.water, scaleWidth(5, 1))],
    ['water', buildFill(IS_POLYGON, colors.water)],
    ['buildings', { ...buildFill(IS_POLYGON, colors.building), minzoom: 13 }],
    ['buildings', buildLine(IS_POLYGON, 15, colors.buildingOutline, 0.8)],
    ['roads', buildLine(matchKind(roadKind, 'path'), 13, colors.path, 1.2, [2, 2])],
    ['roads', buildLine(matchKind(roadKind, 'track'), 12, colors.track, scaleWidth(1.5, 1.2), [4, 1.5])],
    ...buildRoads(CASING_WIDTH),
    ...buildRoads(0),
    ['railways', buildLine(matchKind(roadKind, 'railway'), 10, colors.railway, 1.2)],
    ['houseNumbers', { ...houseNumbers, filter: ['has', houseNumberKey], minzoom: 16.5 }],
    ['roadNames', { ...buildLabel({ 'symbol-placement': 'line', 'text-size': 13 }), minzoom: 13.5 }],
    ['placeNames', { ...buildLabel({ 'text-size': 15, 'text-padding': 12, 'text-max-width': 8 }), maxzoom: 16 }],
  ];
};

/** Returns the same layers for every schema, each bound to the source layers that hold its theme. */
export const buildVectorLayers = (schema: VectorSchema, source: string): LayerSpecification[] =>
  listThemeLayers(schema).flatMap(([theme, layer], index) =>
    VECTOR_SCHEMAS[schema].sourceLayers[theme].map((sourceLayer) => ({
      ...layer,
      id: `${theme}-${index}-${sourceLayer}`,
      source,
      'source-layer': sourceLayer,
    })),
  );

import { findProjectedSystem } from '@/services/projection/projectedSystems';
import { WGS_84_SYSTEM } from '@/services/projection/resolveDeclaredCrs';
import type { Coordinates } from '@/types/geo.types';
import type {
  ColumnMapping,
  RouteChoices,
  RouteColumn,
  RouteLayout,
  RouteParseResult,
} from '@/types/routeImport.types';
import { createStageReporter, type ProgressReporter } from '@/utils/createProgressReporter';
import type { RouteRow, SourceLayer } from '../sourceLayer';
import { locateTableRows } from '../table/locateTableRows';
import { buildRoutePoints } from './buildRoutePoints';
import { requireSupportedSystem } from './createPositionConverter';
import { selectLayers } from './layerSelection';
import { type CoordinateReadings, listCoordinateReadings } from './listCoordinateReadings';

interface MappingContext {
  devicePosition: Coordinates | null;
  reportProgress: ProgressReporter;
}

const SAMPLE_VALUE_COUNT = 3;
const MAX_SAMPLED_ROW_COUNT = 2000;
const DECLARED_READINGS: CoordinateReadings = { isMetric: false, readings: [] };

const describeColumns = ({ headers, rows }: SourceLayer): RouteColumn[] => {
  const sampledRows = rows.slice(0, MAX_SAMPLED_ROW_COUNT);
  return headers.map((header, columnIndex) => {
    const sampleValues: string[] = [];
    for (const { cells } of sampledRows) {
      const value = cells[columnIndex];
      if (value) sampleValues.push(value);
      if (sampleValues.length === SAMPLE_VALUE_COUNT) break;
    }
    return { header, sampleValues };
  });
};

/** Returns the rows that pass the filter, with their positions under `mapping`. */
const selectRows = async (
  { rows, headerCells, detectedMapping }: SourceLayer,
  mapping: ColumnMapping,
  { rowFilter }: RouteChoices,
  reportProgress: ProgressReporter,
): Promise<RouteRow[]> => {
  const keptValues = new Set(rowFilter?.values);
  const keptRows = rowFilter ? rows.filter(({ cells }) => keptValues.has(cells[rowFilter.columnIndex] ?? '')) : rows;
  const hasDetectedColumns =
    mapping.latColumnIndex === detectedMapping.latColumnIndex &&
    mapping.lonColumnIndex === detectedMapping.lonColumnIndex;
  return headerCells && !hasDetectedColumns
    ? locateTableRows(headerCells, keptRows, mapping, reportProgress)
    : keptRows;
};

const mapLayer = async (
  layer: SourceLayer,
  choices: RouteChoices,
  { devicePosition, reportProgress }: MappingContext,
): Promise<RouteParseResult> => {
  const declaredSystem = requireSupportedSystem(layer.declaredCrs);
  const mapping = choices.columnMapping ?? layer.detectedMapping;
  const rows = await selectRows(layer, mapping, choices, createStageReporter(reportProgress, 0, 2));
  const { isMetric, readings, suggestedReading } = declaredSystem
    ? DECLARED_READINGS
    : listCoordinateReadings(layer, rows, mapping, devicePosition);
  const chosenSystem = isMetric && choices.crs ? findProjectedSystem(choices.crs) : undefined;
  const reading = chosenSystem ? readings.find(({ crs }) => crs === chosenSystem.crs) : suggestedReading;
  const layout: RouteLayout = {
    layerName: layer.name,
    isTable: layer.headerCells !== null,
    columns: describeColumns(layer),
    columnMapping: { ...mapping, areAxesSwapped: mapping.areAxesSwapped ?? reading?.areAxesSwapped ?? false },
    readings,
    isCrsRequired: isMetric,
  };

  const isMappingConfirmed = mapping.areAxesSwapped !== undefined;
  const lacksColumn = layout.isTable && (mapping.latColumnIndex === null || mapping.lonColumnIndex === null);
  const areColumnsRequired = lacksColumn || (layer.areColumnsAmbiguous && !isMappingConfirmed);
  const isReadingRequired = isMetric ? !chosenSystem : readings.length > 0 && !isMappingConfirmed;
  if (areColumnsRequired || isReadingRequired) {
    return {
      status: 'needsMapping',
      ...layout,
      areColumnsRequired,
      suggestedCrs: (chosenSystem ?? reading)?.crs ?? null,
    };
  }

  const system = declaredSystem ?? chosenSystem ?? WGS_84_SYSTEM;
  const route = await buildRoutePoints(rows, {
    layout,
    system,
    chosenSystem,
    omitsDistantPoints: choices.omitsDistantPoints ?? false,
    reportProgress: createStageReporter(reportProgress, 1, 2),
  });
  if (route.points.length === 0) {
    const { skippedRows } = route;
    return { status: 'rejected', rejectionReason: 'no_valid_points', hasOnlyShapes: false, skippedRows, layout };
  }
  return { status: 'imported', ...layout, ...route, crs: system.crs, crsDisplayName: system.displayName };
};

/** Converts one of `layers` to WGS 84 points, or reports the choices that the user must make first. */
export const mapSourceLayers = async (
  layers: SourceLayer[],
  choices: RouteChoices,
  context: MappingContext,
): Promise<RouteParseResult> => {
  const [layer, otherLayer] = selectLayers(layers, choices.layerName);
  if (otherLayer) return { status: 'needsLayer' };
  if (layer) return mapLayer(layer, choices, context);

  const hasOnlyShapes = layers.some(({ shapeCount }) => shapeCount > 0);
  const skippedRows = layers.flatMap(({ rows }) =>
    rows.map(({ rowNumber }) => ({ rowNumber, name: '', skipReason: 'not_a_point' as const })),
  );
  return { status: 'rejected', rejectionReason: 'no_valid_points', hasOnlyShapes, skippedRows, layout: null };
};

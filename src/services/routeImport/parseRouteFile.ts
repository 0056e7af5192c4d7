import type { Coordinates } from '@/types/geo.types';
import type {
  ImportedRoute,
  LayerOption,
  RejectedRoute,
  RouteChoices,
  RouteParseResult,
} from '@/types/routeImport.types';
import type { TaskControl } from '@/types/task.types';
import { createProgressReporter, SHORT_YIELD_INTERVAL_MS, type ProgressReporter } from '@/utils/createProgressReporter';
import { listLayerOptions } from './mapping/layerSelection';
import { mapSourceLayers } from './mapping/mapSourceLayers';
import { readSourceLayers } from './readSourceLayers';
import { RouteRejectionError } from './routeRejectionError';
import { getMainFileName, type ReaderAdapters, type SourceFile, type SourceLayer } from './sourceLayer';

export interface MappingOptions extends Partial<TaskControl> {
  /** Ranks the readings of coordinates whose system or order the file does not state. */
  devicePosition?: Coordinates | null;
}

interface RouteParseRequest extends MappingOptions, RouteChoices {
  /** One file, or several that were picked together. */
  files: SourceFile[];
  /** Returns the choices that depend on the file's layers, such as those of an earlier import. */
  buildChoices?: (layers: SourceLayer[]) => RouteChoices;
}

interface RouteSource {
  files: SourceFile[];
  fileName: string;
  /** Empty if the files could not be read. */
  layers: SourceLayer[];
  layerOptions: LayerOption[];
  /** The number of lines and areas, which `readShapeLayers` reads. */
  shapeCount: number;
}

export interface ParsedRouteFile {
  source: RouteSource;
  choices: RouteChoices;
  result: RouteParseResult;
}

export interface ImportedRouteFile extends ParsedRouteFile {
  result: ImportedRoute;
}

/** The share of the progress that reading takes, before mapping. */
const READ_FRACTION = 0.9;

const toRejectedRoute = (error: unknown): RejectedRoute => {
  if (error instanceof RouteRejectionError) return { status: 'rejected', ...error.rejection };
  throw error;
};

const buildSource = (files: SourceFile[], layers: SourceLayer[]): RouteSource => ({
  files,
  fileName: getMainFileName(files),
  layers,
  layerOptions: listLayerOptions(layers),
  shapeCount: layers.reduce((total, { shapeCount }) => total + shapeCount, 0),
});

const mapSource = async (
  source: RouteSource,
  choices: RouteChoices,
  devicePosition: Coordinates | null,
  reportProgress: ProgressReporter,
): Promise<ParsedRouteFile> => {
  await reportProgress(0);
  const result = await mapSourceLayers(source.layers, choices, { devicePosition, reportProgress }).catch(
    toRejectedRoute,
  );
  await reportProgress(1);
  return { source, choices, result };
};

/** Reads a list of points in any supported format. Invalid input resolves with a `rejected` result. */
export const parseRouteFile = async (
  adapters: ReaderAdapters,
  request: RouteParseRequest,
): Promise<ParsedRouteFile> => {
  const { files, buildChoices, devicePosition = null, signal, onProgress, ...requestedChoices } = request;
  const reportProgress = createProgressReporter({ signal, onProgress }, SHORT_YIELD_INTERVAL_MS);
  try {
    const layers = await readSourceLayers(adapters, files, {
      content: 'points',
      reportProgress: (fraction) => reportProgress(fraction * READ_FRACTION),
    });
    const choices = { ...buildChoices?.(layers), ...requestedChoices };
    return await mapSource(buildSource(files, layers), choices, devicePosition, (fraction) =>
      reportProgress(READ_FRACTION + fraction * (1 - READ_FRACTION)),
    );
  } catch (error) {
    return { source: buildSource(files, []), choices: {}, result: toRejectedRoute(error) };
  }
};

/** Applies other choices to the layers in memory, without reading the file again. */
export const remapRouteFile = (
  { source }: ParsedRouteFile,
  choices: RouteChoices,
  { devicePosition = null, ...control }: MappingOptions = {},
): Promise<ParsedRouteFile> =>
  mapSource(source, choices, devicePosition, createProgressReporter(control, SHORT_YIELD_INTERVAL_MS));

export const isImportedFile = (file: ParsedRouteFile | null): file is ImportedRouteFile =>
  file?.result.status === 'imported';

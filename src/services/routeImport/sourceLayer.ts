import type { Position } from 'geojson';
import type { DeclaredCrs } from '@/services/projection/resolveDeclaredCrs';
import type { ServiceAdapters } from '@/types/adapters.types';
import type { ColumnMapping, SkipReason } from '@/types/routeImport.types';
import type { PickedFile } from '@/types/storage.types';
import type { ProgressReporter } from '@/utils/createProgressReporter';
import { MAX_COLUMN_COUNT, MAX_ROW_COUNT } from './importLimits';
import { RouteRejectionError } from './routeRejectionError';

/** A picked file or an archive entry. */
export type SourceFile = Pick<PickedFile, 'fileName' | 'sizeBytes' | 'readBytes'>;

export type ReaderAdapters = Pick<ServiceAdapters, 'openTemporaryDatabase'>;

export interface ReadContext extends ReaderAdapters {
  /** A shape is a line or an area. Reading points counts the shapes without decoding them. */
  content: 'points' | 'shapes';
  reportProgress: ProgressReporter;
  /** Each rejects the input once its total passes the limit. */
  countInflatedBytes: (sizeBytes: number) => void;
  countVertices: (vertexCount: number) => void;
}

/** Longitude and latitude in degrees, or easting and northing in the unit of their system. */
export interface SourcePosition {
  x: number;
  y: number;
}

export type ParsedPosition = SourcePosition | SkipReason;

/** The parts of a geometry, however they were nested. */
export interface SourceGeometry {
  points: ParsedPosition[];
  lines: Position[][];
  polygons: Position[][][];
}

export interface TableRow {
  rowNumber: number;
  /** Trimmed text by column index. The array can be sparse. */
  cells: string[];
  /** The same cells without their number formats, if a workbook displays any of them differently. */
  storedCells?: string[];
}

export interface RouteRow extends TableRow {
  position: ParsedPosition;
  /** Set when the row states its own UTM zone. */
  utmZone?: number;
  /** Set when shapes are read. */
  geometry?: SourceGeometry;
}

/** A sheet or layer, as every format's reader returns it, before validation and projection. */
export interface SourceLayer {
  name: string;
  headers: string[];
  /** A table's header row as written, which is empty if it has none. Null for features. */
  headerCells: string[] | null;
  /** In a table, the positions are those of `detectedMapping`. */
  rows: RouteRow[];
  detectedMapping: ColumnMapping;
  /** True when the headers do not identify the coordinates of a table. */
  areColumnsAmbiguous: boolean;
  declaredCrs: DeclaredCrs | null;
  shapeCount: number;
}

/** The half-width of Web Mercator. */
const MAX_METRIC_VALUE = 20_040_000;

export const isSourcePosition = (position: ParsedPosition): position is SourcePosition => typeof position !== 'string';

export const isDegreePosition = ({ x, y }: SourcePosition): boolean => Math.abs(x) <= 180 && Math.abs(y) <= 90;

/** True for magnitudes that no mistyped angle reaches and that a projected system can. */
export const isMetricPosition = ({ x, y }: SourcePosition): boolean =>
  [x, y].every((value) => Math.abs(value) >= 1000 && Math.abs(value) <= MAX_METRIC_VALUE);

export const swapAxes = ({ x, y }: SourcePosition): SourcePosition => ({ x: y, y: x });

export const createEmptyGeometry = (): SourceGeometry => ({ points: [], lines: [], polygons: [] });

/** Removes the directories and the extension. */
export const getBaseName = (fileName: string): string => fileName.replace(/^.*[/\\]|\.[a-z]+$/gi, '').trim();

/** Returns the name of the file, or of the `.shp` among several. */
export const getMainFileName = (files: SourceFile[]): string =>
  (files.find(({ fileName }) => /\.shp$/i.test(fileName)) ?? files[0])?.fileName ?? '';

/** Returns at most `maxCount` items, evenly spaced. */
export const sampleEvenly = <Item>(items: Item[], maxCount: number): Item[] => {
  const step = Math.ceil(items.length / maxCount);
  return items.filter((_, index) => index % step === 0);
};

/** Returns the non-empty cells by header, except those at `excludedIndexes`. */
export const readAttributes = (
  headers: string[],
  cells: string[],
  excludedIndexes: (number | null)[] = [],
): Record<string, string> => {
  const entries: [string, string][] = [];
  headers.forEach((header, index) => {
    const value = cells[index];
    if (value && !excludedIndexes.includes(index)) entries.push([header, value]);
  });
  return Object.fromEntries(entries);
};

export const assertTableSize = (rowCount: number, columnCount: number): void => {
  if (rowCount > MAX_ROW_COUNT) {
    throw new RouteRejectionError({ rejectionReason: 'too_many_rows', maxCount: MAX_ROW_COUNT });
  }
  if (columnCount > MAX_COLUMN_COUNT) {
    throw new RouteRejectionError({ rejectionReason: 'too_many_columns', maxCount: MAX_COLUMN_COUNT });
  }
};

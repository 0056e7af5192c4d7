import type { Coordinates } from './geo.types';
import type { ImportedAttributes } from './mission.types';

export type RouteFormat = 'csv' | 'gpx' | 'geojson' | 'kml' | 'kmz';

export interface RoutePoint extends Coordinates {
  name: string;
  importedAttributes: ImportedAttributes;
}

export type SkipReason =
  | 'missing_coordinate'
  | 'invalid_coordinate'
  | 'latitude_out_of_range'
  | 'longitude_out_of_range'
  | 'outside_crs_bounds'
  /** A CSV row has more cells than the header, so its columns are shifted. */
  | 'extra_cells'
  | 'not_a_point';

export interface SkippedRow {
  /** One-based: the spreadsheet row for CSV, otherwise the ordinal of the waypoint, feature or placemark. */
  rowNumber: number;
  /** Empty when the row has no name. */
  name: string;
  skipReason: SkipReason;
}

/** A CSV column, or a property of the features of another format. */
export interface RouteColumn {
  /** Unique and never empty. A CSV column without a header gets its spreadsheet letter. */
  header: string;
  /** The first three non-empty values. */
  sampleValues: string[];
}

/** Indexes refer to `RouteLayout.columns`. Only CSV has coordinate columns; they are null for other formats. */
export interface ColumnMapping {
  /** Null gives every point a numbered name. */
  nameColumnIndex: number | null;
  /** Latitude or Y. Equal to `lonColumnIndex` when one column holds both coordinates. */
  latColumnIndex: number | null;
  /** Longitude or X. */
  lonColumnIndex: number | null;
  /** Exchanges the two values read from each row, in any format. */
  areAxesSwapped: boolean;
}

export interface RouteLayout {
  format: RouteFormat;
  columns: RouteColumn[];
  /** The requested mapping, or else the detected one. */
  columnMapping: ColumnMapping;
  /** The file name without its extension. */
  suggestedMissionName: string;
}

export interface ImportedRoute extends RouteLayout {
  status: 'imported';
  points: RoutePoint[];
  skippedRows: SkippedRow[];
  /** The projected system that the points were converted from. Null for WGS 84. */
  crs: string | null;
}

/** The file is ambiguous. Parse it again with the `columnMapping` and `crs` that the user confirms. */
export interface UnmappedRoute extends RouteLayout {
  status: 'needsMapping';
  /** True when the headers do not identify the coordinates. `columnMapping` is then a suggestion, or holds nulls. */
  areColumnsRequired: boolean;
  /** True when the mapped coordinates are in metres. */
  isCrsRequired: boolean;
  /** The French system that the values fit, if any. */
  suggestedCrs: string | null;
}

export type RouteRejection =
  /** `layout` lets the user retry with other columns or swapped axes. */
  | { rejectionReason: 'no_valid_points'; hasOnlyTracks: boolean; skippedRows: SkippedRow[]; layout: RouteLayout }
  | { rejectionReason: 'too_many_points'; pointCount: number; maxPointCount: number }
  | { rejectionReason: 'too_many_rows'; maxRowCount: number }
  | { rejectionReason: 'too_many_columns'; maxColumnCount: number }
  | { rejectionReason: 'file_too_large' | 'inflated_size_too_large'; sizeBytes: number; maxSizeBytes: number }
  | { rejectionReason: 'unsupported_crs'; crs: string }
  | { rejectionReason: 'malformed_file'; lineNumber: number | null }
  | { rejectionReason: 'empty_file' | 'truncated_file' | 'workbook' | 'unrecognized_format' };

export type RejectedRoute = { status: 'rejected' } & RouteRejection;

export type RouteParseResult = ImportedRoute | UnmappedRoute | RejectedRoute | { status: 'cancelled' };

export interface RouteParseRequest {
  fileName: string;
  bytes: Uint8Array;
  /** Such as `EPSG:2154`. Applies only to coordinates in metres whose file declares no system. */
  crs?: string | null;
  columnMapping?: ColumnMapping;
  /** Receives the fraction of the work done, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  /** Aborting resolves the request with the `cancelled` status. */
  signal?: AbortSignal;
}

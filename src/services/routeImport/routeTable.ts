import type { ColumnMapping, RouteFormat, SkipReason } from '@/types/routeImport.types';
import { findNameColumnIndex } from './findNameColumnIndex';
import { MAX_COLUMN_COUNT, MAX_ROW_COUNT } from './importLimits';
import { RouteRejectionError } from './routeRejectionError';

/** Longitude and latitude in degrees, or easting and northing in metres. */
export interface SourcePosition {
  x: number;
  y: number;
}

export type ParsedPosition = SourcePosition | SkipReason;

export interface RouteRow {
  rowNumber: number;
  /** Trimmed values by column index. */
  cells: (string | undefined)[];
  position: ParsedPosition;
  /** Set when the row states its own UTM zone. */
  utmZone?: number;
}

/** The output of every format's parser, before validation and projection. */
export interface RouteTable {
  format: RouteFormat;
  headers: string[];
  rows: RouteRow[];
  detectedMapping: ColumnMapping;
  isMappingAmbiguous: boolean;
  declaredCrs: string | null;
  hasTracks: boolean;
}

export interface FeatureProperty {
  name: string;
  text: string;
}

export interface FeatureTableBuilder {
  addFeature: (properties: FeatureProperty[], position: ParsedPosition) => void;
  markTrack: () => void;
  buildTable: (format: RouteFormat, declaredCrs: string | null) => RouteTable;
}

export const isSourcePosition = (position: ParsedPosition): position is SourcePosition => typeof position !== 'string';

/** True for magnitudes that no mistyped angle reaches and that a projected system can. */
export const isMetricPosition = ({ x, y }: SourcePosition): boolean =>
  [x, y].every((value) => Math.abs(value) >= 1000 && Math.abs(value) <= 10_000_000);

export const assertTableSize = (rowCount: number, columnCount: number): void => {
  if (rowCount > MAX_ROW_COUNT) {
    throw new RouteRejectionError({ rejectionReason: 'too_many_rows', maxRowCount: MAX_ROW_COUNT });
  }
  if (columnCount > MAX_COLUMN_COUNT) {
    throw new RouteRejectionError({ rejectionReason: 'too_many_columns', maxColumnCount: MAX_COLUMN_COUNT });
  }
};

/** Collects features into a table with one column per property that has a value. */
export const createFeatureTableBuilder = (): FeatureTableBuilder => {
  const columnIndexByHeader = new Map<string, number>();
  const rows: RouteRow[] = [];
  let hasTracks = false;

  return {
    addFeature: (properties, position) => {
      const cells: RouteRow['cells'] = [];
      for (const { name: header, text } of properties) {
        const value = text.trim();
        if (header === '' || value === '') continue;
        const columnIndex = columnIndexByHeader.get(header) ?? columnIndexByHeader.size;
        columnIndexByHeader.set(header, columnIndex);
        const previousValue = cells[columnIndex];
        cells[columnIndex] = previousValue && previousValue !== value ? `${previousValue}, ${value}` : value;
      }
      rows.push({ rowNumber: rows.length + 1, cells, position });
      assertTableSize(rows.length, columnIndexByHeader.size);
    },
    markTrack: () => {
      hasTracks = true;
    },
    buildTable: (format, declaredCrs) => {
      const headers = [...columnIndexByHeader.keys()];
      const detectedMapping = {
        nameColumnIndex: findNameColumnIndex(headers, rows),
        latColumnIndex: null,
        lonColumnIndex: null,
        areAxesSwapped: false,
      };
      return { format, headers, rows, detectedMapping, isMappingAmbiguous: false, declaredCrs, hasTracks };
    },
  };
};

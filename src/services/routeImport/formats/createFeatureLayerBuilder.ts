import type { DeclaredCrs } from '@/services/projection/resolveDeclaredCrs';
import { findNameColumnIndex } from '../findNameColumnIndex';
import {
  assertTableSize,
  type ParsedPosition,
  type ReadContext,
  type RouteRow,
  type SourceGeometry,
  type SourceLayer,
} from '../sourceLayer';

export interface FeatureProperty {
  name: string;
  text: string;
}

export interface FeatureLayerBuilder {
  /** When false, a reader can leave the vertices of each line and polygon out. */
  readsShapes: boolean;
  addPoint: (properties: FeatureProperty[], position: ParsedPosition) => void;
  addFeature: (properties: FeatureProperty[], geometry: SourceGeometry) => void;
  /** Counts shapes that are stored apart from the points, and so are not reported as skipped. */
  countShapes: (count: number) => void;
  buildLayer: (name: string, declaredCrs: DeclaredCrs | null) => SourceLayer;
}

/** Collects features into a layer with one column per property that has a value. */
export const createFeatureLayerBuilder = ({ content, countVertices }: ReadContext): FeatureLayerBuilder => {
  const readsShapes = content === 'shapes';
  const columnIndexByHeader = new Map<string, number>();
  const rows: RouteRow[] = [];
  let shapeCount = 0;

  const addRow = (properties: FeatureProperty[], position: ParsedPosition, geometry?: SourceGeometry): void => {
    const cells: string[] = [];
    for (const { name: header, text } of properties) {
      const value = text.trim();
      if (header === '' || value === '') continue;
      const columnIndex = columnIndexByHeader.get(header) ?? columnIndexByHeader.size;
      columnIndexByHeader.set(header, columnIndex);
      const previousValue = cells[columnIndex];
      cells[columnIndex] = previousValue && previousValue !== value ? `${previousValue}, ${value}` : value;
    }
    rows.push({ rowNumber: rows.length + 1, cells, position, geometry });
    assertTableSize(rows.length, columnIndexByHeader.size);
  };

  const addPoint: FeatureLayerBuilder['addPoint'] = (properties, position) => {
    if (!readsShapes) addRow(properties, position);
  };

  return {
    readsShapes,
    addPoint,
    addFeature: (properties, geometry) => {
      const { points, lines, polygons } = geometry;
      if (lines.length + polygons.length === 0) {
        return addPoint(properties, points.length > 1 ? 'not_a_point' : (points[0] ?? 'missing_coordinate'));
      }
      shapeCount += 1;
      if (!readsShapes) return addRow(properties, 'not_a_point');
      for (const vertices of [...lines, ...polygons.flat()]) countVertices(vertices.length);
      addRow(properties, 'not_a_point', geometry);
    },
    countShapes: (count) => {
      shapeCount += count;
    },
    buildLayer: (name, declaredCrs) => {
      const headers = [...columnIndexByHeader.keys()];
      const nameColumnIndex = findNameColumnIndex(headers, rows);
      const detectedMapping = { nameColumnIndex, latColumnIndex: null, lonColumnIndex: null };
      return {
        name,
        headers,
        headerCells: null,
        rows,
        detectedMapping,
        areColumnsAmbiguous: false,
        declaredCrs,
        shapeCount,
      };
    },
  };
};

import { createStageReporter, type ProgressReporter } from '@/utils/createProgressReporter';
import { forEachInBatches } from '@/utils/mapInBatches';
import { RouteRejectionError } from '../../routeRejectionError';
import { assertTableSize, type SourceLayer, type TableRow } from '../../sourceLayer';
import { buildTableLayer } from '../../table/buildTableLayer';
import { detectTableStructure } from '../../table/detectTableStructure';
import { isJsonObject, type JsonObject } from './parseJsonInSlices';
import { formatJsonValue } from './readJsonGeometry';

/** Names a nested member `location.lat`. A GeoJSON geometry stays one value. */
const flattenRecord = (record: JsonObject, prefix = ''): [header: string, text: string][] =>
  Object.entries(record).flatMap(([key, value]) =>
    isJsonObject(value) && !('type' in value && 'coordinates' in value)
      ? flattenRecord(value, `${prefix}${key}.`)
      : [[prefix + key, formatJsonValue(value).trim()]],
  );

/** Reads plain JSON records as a table with one column for each member. */
export const readRecordLayer = async (
  name: string,
  records: JsonObject[],
  reportProgress: ProgressReporter,
): Promise<SourceLayer> => {
  const columnIndexByHeader = new Map<string, number>();
  const rows: TableRow[] = [];
  await forEachInBatches(records, createStageReporter(reportProgress, 0, 2), (record, index) => {
    const cells = Array<string>(columnIndexByHeader.size).fill('');
    for (const [header, text] of flattenRecord(record)) {
      const columnIndex = columnIndexByHeader.get(header) ?? columnIndexByHeader.size;
      columnIndexByHeader.set(header, columnIndex);
      cells[columnIndex] = text;
    }
    rows.push({ rowNumber: index + 1, cells });
    assertTableSize(rows.length, cells.length);
  });

  const headerRow = { rowNumber: 0, cells: [...columnIndexByHeader.keys()] };
  const structure = detectTableStructure([headerRow, ...rows]);
  if (!structure.coordinateColumns) throw new RouteRejectionError({ rejectionReason: 'unrecognized_format' });
  return buildTableLayer(name, rows, createStageReporter(reportProgress, 1, 2), { ...structure, headerRow });
};

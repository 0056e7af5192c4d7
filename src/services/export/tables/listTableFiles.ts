import type { FileChange, Table } from '@/types/export.types';
import { encodeText } from '../formats/encodeText';
import { formatCsv } from '../formats/formatCsv';
import { buildPointGeometry, formatGeoJson } from '../formats/formatGeoJson';
import { formatKml } from '../formats/formatKml';
import { listSheets, writeWorkbook } from '../workbook/writeWorkbook';
import { buildSurveyColumns, buildVisitColumns } from './buildHistoryColumns';
import { buildChangeTable, buildProblemTable } from './buildNoticeTables';
import type { SheetTables } from './buildSheetTables';
import { buildSpanGeometry } from './buildSpanTable';
import type { TableContext } from './tableContext';

export const MAX_TABLE_FILE_COUNT = 12;

export interface TableFile {
  path: string;
  createContent: (yieldIfBusy: () => Promise<void>) => Promise<Uint8Array>;
  /** Returns up to `fileCount` complete files that share the rows. Absent if the file cannot be split. */
  splitFile?: (fileCount: number) => TableFile[];
}

/** A file with a part of the rows is named after their one-based range: `photos_1-2500.kml`. */
const describeTextFile = <Row>(
  path: string,
  { columns, rows }: Table<Row>,
  formatTable: (table: Table<Row>) => Iterable<string> = formatCsv,
): TableFile => {
  const describeRange = (start: number, end: number): TableFile => {
    const rowCount = end - start;
    const splitFile = (fileCount: number): TableFile[] => {
      const rowsPerFile = Math.ceil(rowCount / fileCount);
      const files: TableFile[] = [];
      for (let offset = start; offset < end; offset += rowsPerFile) {
        files.push(describeRange(offset, Math.min(offset + rowsPerFile, end)));
      }
      return files;
    };
    return {
      path: rowCount === rows.length ? path : path.replace('.', `_${start + 1}-${end}.`),
      createContent: (yieldIfBusy) => encodeText(formatTable({ columns, rows: rows.slice(start, end) }), yieldIfBusy),
      splitFile: rowCount > 1 ? splitFile : undefined,
    };
  };
  return describeRange(0, rows.length);
};

/** Lazy, so that only one file is built and in memory at a time. */
export function* listTableFiles(
  context: TableContext,
  tables: SheetTables,
  changes: FileChange[],
): Generator<TableFile> {
  const sheets = listSheets(tables);
  if (sheets.length > 0)
    yield { path: 'survey.xlsx', createContent: (yieldIfBusy) => writeWorkbook(sheets, yieldIfBusy) };

  const { photos, points, spans } = tables;
  yield describeTextFile('photos.csv', photos);
  yield describeTextFile('photos.geojson', photos, (table) =>
    formatGeoJson(table, ({ photo }) => buildPointGeometry(photo)),
  );
  yield describeTextFile('photos.kml', photos, formatKml);
  yield describeTextFile('points.csv', points);
  yield describeTextFile('points.geojson', points, (table) =>
    formatGeoJson(table, ({ point }) => buildPointGeometry(point)),
  );
  yield describeTextFile('surveys.csv', { columns: buildSurveyColumns(context), rows: context.content.surveys });
  const visits = points.rows.flatMap((record) => record.visits);
  yield describeTextFile('visits.csv', { columns: buildVisitColumns(context), rows: visits });

  if (spans.rows.length > 0) {
    yield describeTextFile('spans.csv', spans);
    yield describeTextFile('spans.geojson', spans, (table) => formatGeoJson(table, buildSpanGeometry));
  }
  if (changes.length > 0) yield describeTextFile('changes.csv', buildChangeTable(changes));
  const problems = buildProblemTable(context.entries);
  if (problems.rows.length > 0) yield describeTextFile('missing-or-damaged.csv', problems);
}

import type { FileChange } from '@/types/export.types';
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

interface TableFile {
  path: string;
  createContent: (yieldIfBusy: () => Promise<void>) => Promise<Uint8Array>;
}

const describeTextFile = (path: string, chunks: Iterable<string>): TableFile => ({
  path,
  createContent: (yieldIfBusy) => encodeText(chunks, yieldIfBusy),
});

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
  yield describeTextFile('photos.csv', formatCsv(photos));
  yield describeTextFile(
    'photos.geojson',
    formatGeoJson(photos, ({ photo }) => buildPointGeometry(photo)),
  );
  yield describeTextFile('photos.kml', formatKml(photos));
  yield describeTextFile('points.csv', formatCsv(points));
  yield describeTextFile(
    'points.geojson',
    formatGeoJson(points, ({ point }) => buildPointGeometry(point)),
  );
  yield describeTextFile(
    'surveys.csv',
    formatCsv({ columns: buildSurveyColumns(context), rows: context.content.surveys }),
  );
  const visits = points.rows.flatMap((record) => record.visits);
  yield describeTextFile('visits.csv', formatCsv({ columns: buildVisitColumns(context), rows: visits }));

  if (spans.rows.length > 0) {
    yield describeTextFile('spans.csv', formatCsv(spans));
    yield describeTextFile('spans.geojson', formatGeoJson(spans, buildSpanGeometry));
  }
  if (changes.length > 0) yield describeTextFile('changes.csv', formatCsv(buildChangeTable(changes)));
  const problems = buildProblemTable(context.entries);
  if (problems.rows.length > 0) yield describeTextFile('missing-or-damaged.csv', formatCsv(problems));
}

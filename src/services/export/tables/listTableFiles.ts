import type { FileChange, Table } from '@/types/export.types';
import { encodeText } from '../formats/encodeText';
import { formatCsv } from '../formats/formatCsv';
import { buildPointGeometry, formatGeoJson } from '../formats/formatGeoJson';
import { formatKml } from '../formats/formatKml';
import { listSheets } from '../workbook/listSheets';
import { writeWorkbook } from '../workbook/writeWorkbook';
import { buildSurveyColumns, buildVisitColumns } from './buildHistoryColumns';
import { buildChangeTable, buildProblemTable } from './buildNoticeTables';
import { buildPhotoColumns } from './buildPhotoColumns';
import { buildPointColumns } from './buildPointColumns';
import { buildSpanGeometry, buildSpanTable } from './buildSpanTable';
import { listArchivedEntries, type TableContext } from './tableContext';

interface TableFile {
  path: string;
  /** Deferred, so that only one file is in memory at a time. */
  createContent: () => Promise<Uint8Array>;
}

export const listTableFiles = (
  context: TableContext,
  changes: FileChange[],
  yieldIfBusy: () => Promise<void>,
): TableFile[] => {
  const { points, surveys } = context.content;
  const photoTable = { columns: buildPhotoColumns(context), rows: listArchivedEntries(context.entries) };
  const pointTable = { columns: buildPointColumns(context), rows: points };
  const visitTable = { columns: buildVisitColumns(context), rows: points.flatMap(({ visits }) => visits) };
  const spanTable = buildSpanTable(context);
  const problemTable = buildProblemTable(context.entries);
  const sheets = listSheets(context);

  const describeText = (path: string, chunks: Iterable<string>): TableFile => ({
    path,
    createContent: () => encodeText(chunks, yieldIfBusy),
  });
  const hasRows = <Row>({ rows }: Table<Row>): boolean => rows.length > 0;

  return [
    sheets.length > 0 && { path: 'survey.xlsx', createContent: () => writeWorkbook(sheets, yieldIfBusy) },
    describeText('photos.csv', formatCsv(photoTable)),
    describeText(
      'photos.geojson',
      formatGeoJson(photoTable, ({ photo }) => buildPointGeometry(photo)),
    ),
    describeText('photos.kml', formatKml(photoTable)),
    describeText('points.csv', formatCsv(pointTable)),
    describeText(
      'points.geojson',
      formatGeoJson(pointTable, ({ point }) => buildPointGeometry(point)),
    ),
    describeText('surveys.csv', formatCsv({ columns: buildSurveyColumns(context), rows: surveys })),
    describeText('visits.csv', formatCsv(visitTable)),
    hasRows(spanTable) && describeText('spans.csv', formatCsv(spanTable)),
    hasRows(spanTable) && describeText('spans.geojson', formatGeoJson(spanTable, buildSpanGeometry)),
    changes.length > 0 && describeText('changes.csv', formatCsv(buildChangeTable(changes))),
    hasRows(problemTable) && describeText('missing-or-damaged.csv', formatCsv(problemTable)),
  ].filter((file) => file !== false);
};

import type { PhotoEntry, PointRecord, Table } from '@/types/export.types';
import { buildDefectTable, type DefectRow } from './buildDefectTable';
import { buildPhotoColumns } from './buildPhotoColumns';
import { buildPointColumns } from './buildPointColumns';
import { buildSpanTable, type SpanRow } from './buildSpanTable';
import { listArchivedEntries, type TableContext } from './tableContext';

/** The tables of the workbook, which the text files share. */
export interface SheetTables {
  points: Table<PointRecord>;
  defects: Table<DefectRow>;
  spans: Table<SpanRow>;
  photos: Table<PhotoEntry>;
}

export const buildSheetTables = async (
  context: TableContext,
  yieldIfBusy: () => Promise<void>,
): Promise<SheetTables> => {
  await yieldIfBusy();
  const points = { columns: buildPointColumns(context), rows: context.content.points };
  await yieldIfBusy();
  const photos = { columns: buildPhotoColumns(context), rows: listArchivedEntries(context.entries) };
  await yieldIfBusy();
  return { points, defects: buildDefectTable(context), spans: buildSpanTable(context), photos };
};

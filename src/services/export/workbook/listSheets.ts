import { i18n } from '@/i18n/i18n';
import type { Table } from '@/types/export.types';
import { buildDefectTable } from '../tables/buildDefectTable';
import { buildPhotoColumns } from '../tables/buildPhotoColumns';
import { buildPointColumns } from '../tables/buildPointColumns';
import { buildSpanTable } from '../tables/buildSpanTable';
import { listArchivedEntries, type TableContext } from '../tables/tableContext';
import { createSheet, type Sheet } from './createSheet';

/** Returns the sheets that have a row. */
export const listSheets = (context: TableContext): Sheet[] => {
  const names = i18n.t('exporting.sheets', { returnObjects: true });
  const createFilledSheet = <Row>(name: string, table: Table<Row>): Sheet[] =>
    table.rows.length === 0 ? [] : [createSheet(name, table)];
  return [
    ...createFilledSheet(names.points, { columns: buildPointColumns(context), rows: context.content.points }),
    ...createFilledSheet(names.defects, buildDefectTable(context)),
    ...createFilledSheet(names.spans, buildSpanTable(context)),
    ...createFilledSheet(names.photos, {
      columns: buildPhotoColumns(context),
      rows: listArchivedEntries(context.entries),
    }),
  ];
};

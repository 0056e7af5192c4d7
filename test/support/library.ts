import { insertRows } from '@/services/database/insertRows';
import { photos } from '@/services/database/schema';
import { EMPTY_FILTERS } from '@/services/library/libraryFilters';
import { buildPhotoRow } from '@/services/photos/buildPhotoRow';
import { buildSearchText } from '@/services/photos/buildSearchText';
import { buildTestRecord } from './records';

export const buildCriteria = ({ grouping = 'day', ...filters } = {}) => ({
  grouping,
  filters: { ...EMPTY_FILTERS, ...filters },
});

/** Inserts a row, without files, for each of `overrides`. By default each is one second older than the previous. */
export const insertPhotoRows = (services, overrides) => {
  const rows = overrides.map((values, index) => {
    const recordValues = { createdAt: Date.UTC(2026, 5, 15, 12) - index * 1000, utcOffsetMinutes: 0, ...values };
    const row = { ...buildPhotoRow(buildTestRecord(services, { recordValues })), ...values };
    return { ...row, searchText: buildSearchText(row), renderedRevision: row.stampRevision };
  });
  insertRows(services.database, photos, rows);
  return rows;
};

export const listIds = (rows) => rows.map(({ id }) => id);

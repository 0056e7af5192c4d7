import { Column, is, sql, type GetColumnData, type SQL } from 'drizzle-orm';
import type { Database } from '@/types/storage.types';

export type Selection = Record<string, Column | SQL>;

export type SelectedRow<Fields extends Selection> = {
  [Name in keyof Fields]: Fields[Name] extends SQL<infer Value>
    ? Value
    : Fields[Name] extends Column
      ? GetColumnData<Fields[Name]>
      : never;
};

const buildJsonValue = (field: Column | SQL): Column | SQL => {
  if (is(field, Column) && field.dataType === 'json') return sql`json(${field})`;
  if (is(field, Column) && field.dataType === 'boolean') return sql`json(iif(${field}, 'true', 'false'))`;
  return field;
};

/**
 * Reads the rows of `source`, a table and its WHERE clause, as one JSON value. For thousands of rows, that is several
 * times faster than having the driver and Drizzle convert each value. A real keeps at least 15 significant digits.
 */
export const readRowsAsJson = <Fields extends Selection>(
  database: Database,
  fields: Fields,
  source: SQL,
  orderColumn: Column,
): SelectedRow<Fields>[] => {
  const members = Object.entries(fields).map(([name, field]) => sql`${name}, ${buildJsonValue(field)}`);
  const [result] = database.all<{ rowsJson: string }>(sql`
    select json_group_array(json_object(${sql.join(members, sql`, `)}) order by ${orderColumn}) as rowsJson
    from ${source}
  `);
  return JSON.parse(result?.rowsJson ?? '[]') as SelectedRow<Fields>[];
};

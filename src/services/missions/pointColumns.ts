import { sql } from 'drizzle-orm';
import type { ImportedAttributes, Mission, MissionPoint } from '@/types/mission.types';
import type { Database } from '@/types/storage.types';

type ListedPoint = Pick<MissionPoint, 'importedAttributes'>;

export interface ImportedColumn {
  name: string;
  /** The column's first value in route order. */
  sampleValue: string;
}

const getColumnValue = (attributes: ImportedAttributes, columnName: string | null): string | null =>
  Object.entries(attributes).find(([name]) => name === columnName)?.[1] || null;

/** Returns the text to show under the point's name, such as its address. */
export const getPointCaption = (mission: Pick<Mission, 'captionColumn'>, point: ListedPoint): string | null =>
  getColumnValue(point.importedAttributes, mission.captionColumn);

/** Returns the office's instruction for the point, such as "Do not climb". */
export const getPointInstruction = (mission: Pick<Mission, 'instructionColumn'>, point: ListedPoint): string | null =>
  getColumnValue(point.importedAttributes, mission.instructionColumn);

/** Returns the columns that have a value at one of the mission's points, in order of first appearance. */
export const listImportedColumns = (database: Database, missionId: string): ImportedColumn[] =>
  // With a single min(), SQLite takes the other columns from the row that has the minimum.
  database.all<ImportedColumn>(sql`
    select name, sampleValue from (
      select attribute.key as name, attribute.value as sampleValue, attribute.id as keyOrder, min("order") as pointOrder
      from missionPoints cross join json_each(importedAttributes) attribute
      where missionId = ${missionId} and attribute.value <> ''
      group by attribute.key
    )
    order by pointOrder, keyOrder
  `);

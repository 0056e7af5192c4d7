import { missionPoints } from '@/services/database/schema';
import type { ImportedAttributes, Mission, MissionPoint } from '@/types/mission.types';
import type { Database } from '@/types/storage.types';
import { readPointsInBatches } from './pointQueries';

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

/** Resolves to the columns that have a value at one of the mission's points, in order of first appearance. */
export const listImportedColumns = async (database: Database, missionId: string): Promise<ImportedColumn[]> => {
  const points = await readPointsInBatches(database, missionId, { attributes: missionPoints.importedAttributes });
  const columnsByName = new Map<string, ImportedColumn>();
  for (const { attributes } of points) {
    for (const name of Object.keys(attributes)) {
      const sampleValue = attributes[name];
      if (sampleValue && !columnsByName.has(name)) columnsByName.set(name, { name, sampleValue });
    }
  }
  return [...columnsByName.values()];
};

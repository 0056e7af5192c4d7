import { buildBulkInsert } from '@/services/database/jsonRows';
import { refreshPointStates } from '@/services/database/refreshPointStates';
import { missionPoints } from '@/services/database/schema';
import { buildValueColumns } from '@/services/surveys/surveyRows';
import { storeTemplateVersion } from '@/services/templates/templateVersions';
import type { Photo } from '@/types/photo.types';
import type { Database } from '@/types/storage.types';
import type { TemplateValues, TemplateVersion } from '@/types/template.types';

const ROWS_PER_STATEMENT = 2000;

/** A photo's row, and the content of its survey. */
export type GeneratedPhoto = Photo & { template?: TemplateVersion; templateValues?: TemplateValues };

/** Inserts `rows` without going through Capture, and a saved survey for each distinct `surveyId`. */
export const insertPhotosWithSurveys = (database: Database, rows: GeneratedPhoto[]): void => {
  const points = database.select({ id: missionPoints.id }).from(missionPoints).all();
  const pointIds = new Set<string | null>(points.map(({ id }) => id));
  const rowsBySurveyId = new Map(rows.map((row) => [row.surveyId, row]));
  const surveyRows = [...rowsBySurveyId].map(([id, { template, templateValues = {}, ...photo }]) => ({
    ...buildValueColumns(template?.fields ?? [], templateValues),
    id,
    state: 'saved',
    pointId: pointIds.has(photo.pointId) ? photo.pointId : null,
    templateId: photo.templateId,
    templateVersionId: template?.id ?? null,
    creationOrder: photo.createdAt,
    createdAt: photo.createdAt,
    updatedAt: photo.createdAt,
    exportedAt: photo.exportedAt,
  }));
  const photoRows = rows.map(({ template, templateValues, ...photo }) => photo);

  for (const template of new Set(rows.flatMap((row) => row.template ?? []))) storeTemplateVersion(database, template);
  database.run(buildBulkInsert('surveys', surveyRows));
  for (let offset = 0; offset < photoRows.length; offset += ROWS_PER_STATEMENT) {
    database.run(buildBulkInsert('photos', photoRows.slice(offset, offset + ROWS_PER_STATEMENT)));
  }
  refreshPointStates(database);
};

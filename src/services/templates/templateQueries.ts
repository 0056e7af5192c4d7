import { desc, eq, getTableColumns, notInArray, sql } from 'drizzle-orm';
import { templates, templateVersions } from '@/services/database/schema';
import type { Database } from '@/types/storage.types';
import type { Template } from '@/types/template.types';
import { isSameLabel } from './templateRules';

const { versionVector, ...templateColumns } = getTableColumns(templates);

/** Sorted by name in JavaScript, because SQLite orders accented letters after Z. */
export const listTemplates = (database: Database): Template[] =>
  database
    .select(templateColumns)
    .from(templates)
    .all()
    .sort((first, second) => first.name.localeCompare(second.name));

export const findTemplate = (database: Database, templateId: string | null): Template | null => {
  if (templateId === null) return null;
  return database.select(templateColumns).from(templates).where(eq(templates.id, templateId)).all()[0] ?? null;
};

export const findDeletedTemplateId = (database: Database, name: string): string | undefined =>
  database
    .select({ templateId: templateVersions.templateId, name: templateVersions.name })
    .from(templateVersions)
    .where(notInArray(templateVersions.templateId, database.select({ id: templates.id }).from(templates)))
    .orderBy(desc(sql`rowid`))
    .all()
    .find((version) => isSameLabel(version.name, name))?.templateId;

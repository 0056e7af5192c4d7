import { eq } from 'drizzle-orm';
import { templates } from '@/services/database/schema';
import type { Database } from '@/types/storage.types';
import type { Template } from '@/types/template.types';

/** Sorted by name in JavaScript, because SQLite orders accented letters after Z. */
export const listTemplates = (database: Database): Template[] =>
  database
    .select()
    .from(templates)
    .all()
    .sort((first, second) => first.name.localeCompare(second.name));

export const findTemplate = (database: Database, templateId: string): Template | null =>
  database.select().from(templates).where(eq(templates.id, templateId)).all()[0] ?? null;

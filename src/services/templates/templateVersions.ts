import { eq } from 'drizzle-orm';
import { v5 as deriveUuid } from 'uuid';
import { templateVersions } from '@/services/database/schema';
import type { Database } from '@/types/storage.types';
import type { TemplateDefinition, TemplateVersion } from '@/types/template.types';

const VERSION_NAMESPACE = '6b1d0c52-7f0e-4c3a-9a55-2f4f8f3f6a10';

/** Equal arguments give an equal id on every phone, so a version is stored once. */
export const buildTemplateVersion = (
  templateId: string,
  { name, photoSteps, fields, spanFields = null }: TemplateDefinition,
): TemplateVersion => {
  const content = { templateId, name, photoSteps, fields, spanFields };
  return { id: deriveUuid(JSON.stringify(content), VERSION_NAMESPACE), ...content };
};

export const storeTemplateVersion = (transaction: Database, version: TemplateVersion): void => {
  transaction.insert(templateVersions).values(version).onConflictDoNothing().run();
};

export const findTemplateVersion = (database: Database, versionId: string | null): TemplateVersion | null => {
  if (versionId === null) return null;
  return database.select().from(templateVersions).where(eq(templateVersions.id, versionId)).all()[0] ?? null;
};

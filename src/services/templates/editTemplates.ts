import { eq } from 'drizzle-orm';
import { v4 as createUuid } from 'uuid';
import type { Services } from '@/services/createServices';
import { templates } from '@/services/database/schema';
import type { Template, TemplateContent, TemplateDefinition } from '@/types/template.types';
import { findUnusedName } from './templateNames';
import { listTemplates } from './templateQueries';

/** Stores `content` with new ids. A name that is in use gets a copy number, so this also duplicates a template. */
export const createTemplate = ({ database, changes }: Services, content: TemplateContent): Template => {
  const createdAt = Date.now();
  const template: Template = {
    id: createUuid(),
    name: findUnusedName(listTemplates(database), content.name),
    fields: content.fields.map((field) => ({ ...field, id: createUuid() })),
    photoSteps: content.photoSteps,
    createdAt,
    updatedAt: createdAt,
  };
  database.insert(templates).values(template).run();
  changes.emit('templates');
  return template;
};

/** Existing photos keep their snapshot of the previous definition. */
export const updateTemplate = (
  { database, changes }: Services,
  templateId: string,
  { name, fields, photoSteps }: TemplateDefinition,
): void => {
  database
    .update(templates)
    .set({ name, fields, photoSteps, updatedAt: Date.now() })
    .where(eq(templates.id, templateId))
    .run();
  changes.emit('templates');
};

export const deleteTemplate = ({ database, changes }: Services, templateId: string): void => {
  database.delete(templates).where(eq(templates.id, templateId)).run();
  changes.emit('templates');
};

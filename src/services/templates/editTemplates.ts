import { eq } from 'drizzle-orm';
import { v4 as createUuid } from 'uuid';
import type { Services } from '@/services/createServices';
import { templates } from '@/services/database/schema';
import type {
  Template,
  TemplateContent,
  TemplateDefinition,
  TemplateField,
  TemplateFieldContent,
} from '@/types/template.types';
import { findUnusedName } from './templateNames';
import { findDeletedTemplateId, listTemplates } from './templateQueries';
import { buildTemplateVersion, storeTemplateVersion } from './templateVersions';

const assignFieldId = (field: TemplateFieldContent): TemplateField => ({ ...field, id: createUuid() });

export const assignFieldIds = ({ name, fields, photoSteps, spanFields }: TemplateContent): TemplateDefinition => ({
  name,
  fields: fields.map(assignFieldId),
  photoSteps,
  spanFields: spanFields?.map(assignFieldId) ?? null,
});

/**
 * Stores `content`. A name that is in use gets a copy number, so this also duplicates a template. With the name of a
 * deleted template it takes that one's id, so that its surveys and missions have their template again.
 */
export const createTemplate = ({ database, changes }: Services, content: TemplateContent): Template => {
  const createdAt = Date.now();
  const name = findUnusedName(listTemplates(database), content.name);
  const template: Template = {
    ...assignFieldIds({ ...content, name }),
    id: findDeletedTemplateId(database, name) ?? createUuid(),
    createdAt,
    updatedAt: createdAt,
  };
  database.insert(templates).values(template).run();
  changes.emit('templates');
  return template;
};

/** Existing surveys keep their version of the template. */
export const updateTemplate = (
  { database, changes }: Services,
  templateId: string,
  { name, fields, photoSteps, spanFields = null }: TemplateDefinition,
): void => {
  database
    .update(templates)
    .set({ name, fields, photoSteps, spanFields, updatedAt: Date.now() })
    .where(eq(templates.id, templateId))
    .run();
  changes.emit('templates');
};

/** Keeps the last version, by whose name `createTemplate` finds the id again. */
export const deleteTemplate = ({ database, changes }: Services, templateId: string): void => {
  database.transaction((transaction) => {
    const [template] = transaction.delete(templates).where(eq(templates.id, templateId)).returning().all();
    if (template) storeTemplateVersion(transaction, buildTemplateVersion(templateId, template));
  });
  changes.emit('templates');
};

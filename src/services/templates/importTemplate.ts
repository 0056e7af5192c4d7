import type { Services } from '@/services/createServices';
import type { Template, TemplateContent } from '@/types/template.types';
import { CancellationError } from '@/utils/errors';
import { assignFieldIds, createTemplate, updateTemplate } from './editTemplates';
import { serializeTemplate } from './templateFile';
import { findTemplateByName, isNameOrCopyName } from './templateNames';
import { listTemplates } from './templateQueries';

/** Asks what to do with the local template that has the imported name. Null cancels the import. */
export type ConflictResolver = (localTemplate: Template) => Promise<'keepBoth' | 'replace' | null>;

interface TemplateImportResult {
  status: 'added' | 'replaced' | 'alreadyPresent';
  /** The name of the template on this phone. */
  name: string;
}

const isCopyOf = (template: Template, content: TemplateContent): boolean =>
  isNameOrCopyName(template.name, content.name) &&
  serializeTemplate({ ...template, name: content.name }) === serializeTemplate(content);

/** Importing the same content again changes nothing. A local template is replaced only through `resolveConflict`. */
export const importTemplate = async (
  services: Services,
  content: TemplateContent,
  resolveConflict: ConflictResolver,
): Promise<TemplateImportResult> => {
  const templates = listTemplates(services.database);
  const existingCopy = templates.find((template) => isCopyOf(template, content));
  if (existingCopy) return { status: 'alreadyPresent', name: existingCopy.name };

  const localTemplate = findTemplateByName(templates, content.name);
  if (localTemplate) {
    const resolution = await resolveConflict(localTemplate);
    if (resolution === null) throw new CancellationError();
    if (resolution === 'replace') {
      updateTemplate(services, localTemplate.id, assignFieldIds(content));
      return { status: 'replaced', name: content.name };
    }
  }
  return { status: 'added', name: createTemplate(services, content).name };
};

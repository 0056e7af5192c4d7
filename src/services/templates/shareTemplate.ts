import type { Services } from '@/services/createServices';
import { sanitizeFileName } from '@/utils/sanitizeFileName';
import type { Template } from '@/types/template.types';
import { serializeTemplate } from './templateFile';
import { MAX_LABEL_LENGTH } from './templateRules';

/** Opens the share sheet with `template` as a file. */
export const shareTemplate = async (
  { fileStorage, temporaryFiles, shareFiles }: Services,
  template: Template,
): Promise<void> => {
  const fileName = `${sanitizeFileName(template.name, MAX_LABEL_LENGTH) || 'template'}.jalon.json`;
  const path = `${temporaryFiles.createShareDirectoryPath()}/${fileName}`;
  fileStorage.writeFile(path, serializeTemplate(template));
  await shareFiles({ files: [{ uri: fileStorage.getUri(path), fileName }], mimeType: 'application/json' });
};

import type { Services } from '@/services/createServices';
import type { Template } from '@/types/template.types';
import { removeDiacritics } from '@/utils/text';
import { serializeTemplate } from './templateFile';

/** Opens the share sheet with `template` as a file. */
export const shareTemplate = async (
  { fileStorage, temporaryFiles, shareFiles }: Services,
  template: Template,
): Promise<void> => {
  const fileName = `${removeDiacritics(template.name).match(/\w+/g)?.join('-') ?? 'template'}.jalon.json`;
  const path = `${temporaryFiles.createShareDirectoryPath()}/${fileName}`;
  fileStorage.writeFile(path, serializeTemplate(template));
  await shareFiles({ files: [{ uri: fileStorage.getUri(path), fileName }], mimeType: 'application/json' });
};

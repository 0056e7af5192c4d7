import { createTestServices } from '@test/support/createTestServices';
import { createPickedFile, readFileAtUri } from '@test/support/files';
import { insertTemplate } from '@test/support/records';
import { i18n } from '@/i18n/i18n';
import { createTemplate } from './editTemplates';
import { shareTemplate } from './shareTemplate';
import { buildStarterTemplates } from './starterTemplates';
import { readTemplateFile } from './templateFile';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

const shareAsPickedFile = async (template) => {
  await shareTemplate(services, template);
  const [{ fileName, uri }] = services.system.shareRequests.at(-1).files;
  return createPickedFile(fileName, readFileAtUri(services.fileStorage, uri));
};

it.each(['en', 'fr'])('shares each starter in %s as a file that opens unchanged', async (language) => {
  await i18n.changeLanguage(language);

  for (const starter of buildStarterTemplates()) {
    expect(await readTemplateFile(await shareAsPickedFile(createTemplate(services, starter)))).toEqual(starter);
  }
});

it.each([
  ['Relevé de poteau', 'Releve-de-poteau.jalon.json'],
  ['../A/B: 100%?', 'A-B-100.jalon.json'],
  ['📍', 'template.jalon.json'],
])('names the file of "%s" %s', async (name, expectedFileName) => {
  expect((await shareAsPickedFile(insertTemplate(services, { name }))).fileName).toBe(expectedFileName);
});

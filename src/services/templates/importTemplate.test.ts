import { createTestServices } from '@test/support/createTestServices';
import { insertTemplate } from '@test/support/records';
import { CancellationError } from '@/utils/errors';
import { importTemplate } from './importTemplate';
import { listTemplates } from './templateQueries';

const CONTENT = {
  name: 'Pole survey',
  photoSteps: ['Head'],
  fields: [{ label: 'Box ID', type: 'text', required: true, choices: [] }],
};

let services;

beforeEach(async () => {
  services = await createTestServices();
});

const runImport = (resolution = null, content = CONTENT) => importTemplate(services, content, async () => resolution);

it('adds a template whose name is unused', async () => {
  await runImport();

  expect(listTemplates(services.database)).toMatchObject([CONTENT]);
});

it('changes nothing on a second import', async () => {
  await runImport();
  const expectedTemplates = listTemplates(services.database);

  expect(await runImport()).toEqual({ status: 'alreadyPresent', name: 'Pole survey' });
  expect(listTemplates(services.database)).toEqual(expectedTemplates);
});

it('adds the same fields under another name', async () => {
  await runImport();

  expect(await runImport(null, { ...CONTENT, name: 'Mast survey' })).toEqual({ status: 'added', name: 'Mast survey' });
});

describe('with a different local template of the same name', () => {
  let localTemplate;

  beforeEach(() => {
    localTemplate = insertTemplate(services, {
      name: 'pole survey',
      fields: [{ label: 'Owner' }, { label: 'Box ID' }],
    });
  });

  it('changes nothing if the user cancels', async () => {
    await expect(runImport(null)).rejects.toThrow(CancellationError);

    expect(listTemplates(services.database)).toEqual([localTemplate]);
  });

  it('keeps both under distinct names', async () => {
    await runImport('keepBoth');

    expect(listTemplates(services.database)).toMatchObject([localTemplate, { ...CONTENT, name: 'Pole survey (2)' }]);
  });

  it('recognizes the copy from an earlier import', async () => {
    await runImport('keepBoth');

    expect(await runImport('keepBoth')).toEqual({ status: 'alreadyPresent', name: 'Pole survey (2)' });
  });

  it('replaces the content under the same template id', async () => {
    await runImport('replace');

    expect(listTemplates(services.database)).toMatchObject([{ ...CONTENT, id: localTemplate.id }]);
  });
});

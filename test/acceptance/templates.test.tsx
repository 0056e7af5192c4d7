import { screen } from '@testing-library/react-native';
import {
  createTestPhone,
  enterText,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  selectOption,
} from '@test/support/app';
import { createPickedFile } from '@test/support/files';
import { insertTemplate } from '@test/support/records';
import { serializeTemplate } from '@/services/templates/templateFile';
import { listTemplates } from '@/services/templates/templateQueries';

const CABINET_TEMPLATE = {
  name: 'Cabinet',
  fields: [{ label: 'Box ID' }, { label: 'Material', type: 'choice', choices: ['Wood', 'Metal'] }],
  photoSteps: ['Front', 'Inside'],
};

let phone;

beforeEach(async () => {
  phone = await createTestPhone();
});

const openTemplateList = async () => {
  await launchApp(phone);
  await openTab('Settings');
  await pressButton('Templates');
};

const saveAndGetTemplate = async () => {
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Import' });
  return listTemplates(phone.database)[0];
};

describe('without templates', () => {
  beforeEach(openTemplateList);

  it('adds both starters', async () => {
    await pressButton('Add “Pole survey”');
    await pressButton('Add “Chamber inspection”');

    expect(listTemplates(phone.database)).toMatchObject([
      { name: 'Chamber inspection', photoSteps: [] },
      { name: 'Pole survey', photoSteps: ['Overview', 'Head', 'Label', 'Base'] },
    ]);
  });

  it('creates a template', async () => {
    await pressButton('New template');
    await enterText('Template name', ' Cabinet ');
    await enterText('Label of field 1', 'Material');
    await selectOption('Choice');
    await enterText('Choice 1', 'Wood');
    await enterText('Choice 2', 'Metal');
    await pressControl('checkbox', 'Required');
    await pressButton('Add a field');
    await enterText('Label of field 2', 'Box ID');
    await pressButton('Add a step');
    await enterText('Step 1', 'Front');

    expect(await saveAndGetTemplate()).toMatchObject({
      name: 'Cabinet',
      fields: [
        { label: 'Material', type: 'choice', required: true, choices: ['Wood', 'Metal'] },
        { label: 'Box ID', type: 'text', required: false, choices: [] },
      ],
      photoSteps: ['Front'],
    });
  });

  it('refuses a blank name and a blank label', async () => {
    await pressButton('New template');
    await pressButton('Save');

    expect(await screen.findAllByText('Fill this in')).toHaveLength(2);
    expect(listTemplates(phone.database)).toEqual([]);
  });

  it('collapses a field once a type change has removed its errors', async () => {
    await pressButton('New template');
    await enterText('Label of field 1', 'Height');
    await selectOption('Choice');
    await pressButton('Save');
    await selectOption('Number');
    await pressButton('Height');

    expect(screen.getByRole('button', { name: 'Height' })).toBeCollapsed();
  });

  it('explains a file that is not a template', async () => {
    phone.system.pickedFile = createPickedFile('points.csv', 'name,lat,lon');
    await pressButton('Import');

    expect(await screen.findByText(/not a Jalon template/)).toBeOnTheScreen();
  });
});

describe('with a template', () => {
  let template;

  beforeEach(async () => {
    template = insertTemplate(phone, CABINET_TEMPLATE);
    await openTemplateList();
  });

  it('duplicates it', async () => {
    await pressButton('Actions for Cabinet');
    await pressButton('Duplicate');

    expect(await screen.findByText('Cabinet (2)')).toBeOnTheScreen();
  });

  it('shares it', async () => {
    await pressButton('Actions for Cabinet');
    await pressButton('Share');

    expect(phone.system.shareRequests).toMatchObject([{ files: [{ fileName: 'Cabinet.jalon.json' }] }]);
  });

  it('deletes it after confirmation', async () => {
    await pressButton('Actions for Cabinet');
    await pressButton('Delete');
    await screen.findByText('Delete “Cabinet”?');
    await pressButton('Delete');

    expect(listTemplates(phone.database)).toEqual([]);
  });

  it('asks before an import replaces it', async () => {
    phone.system.pickedFile = createPickedFile(
      'Cabinet.jalon.json',
      serializeTemplate({ ...template, photoSteps: [] }),
    );
    await pressButton('Import');
    await pressButton('Replace mine');

    expect(listTemplates(phone.database)).toMatchObject([{ id: template.id, photoSteps: [] }]);
  });

  describe('in the editor', () => {
    beforeEach(() => pressButton('Cabinet'));

    it('keeps a defect with its choice when the choices change', async () => {
      await pressButton('Material');
      await pressButton('More options');
      for (const label of ['Allow several answers', 'Metal']) await pressControl('checkbox', label);
      await pressButton('Remove: Choice 1');

      expect(screen.getByRole('checkbox', { name: 'Metal' })).toBeChecked();
      expect((await saveAndGetTemplate()).fields[1]).toMatchObject({
        choices: ['Metal'],
        allowsMultiple: true,
        defectAnswers: ['Metal'],
      });
    });

    it('adds a span field with a unit and a range', async () => {
      await pressControl('checkbox', 'Record spans');
      await pressButton('Add a span field');
      await enterText('Label of span field 1', 'Clearance');
      await selectOption('Number');
      await pressButton('More options');
      await enterText('Unit', 'm');
      await enterText('Maximum', '12,5');

      expect((await saveAndGetTemplate()).spanFields).toMatchObject([{ label: 'Clearance', unit: 'm', maximum: 12.5 }]);
    });

    it('moves an expanded field with its id and its choices', async () => {
      await pressButton('Material');
      await pressButton('Move up: Material');

      expect((await saveAndGetTemplate()).fields).toEqual([template.fields[1], template.fields[0]]);
    });

    it('edits the choices of a field after the previous field is removed', async () => {
      await pressButton('Box ID');
      await pressButton('Remove this field');
      await pressButton('Material');
      await pressButton('Remove: Choice 1');
      await pressButton('Add a choice');
      await enterText('Choice 2', 'Concrete');

      expect((await saveAndGetTemplate()).fields).toEqual([{ ...template.fields[1], choices: ['Metal', 'Concrete'] }]);
    });

    it('reorders the photo steps', async () => {
      await pressButton('Move up: Step 2');

      expect((await saveAndGetTemplate()).photoSteps).toEqual(['Inside', 'Front']);
    });

    it('shows a duplicate label on a collapsed field until either label changes', async () => {
      await pressButton('Box ID');
      await enterText('Label of field 1', 'material');
      await pressButton('Save');
      await screen.findByText('Another field has this label');
      await enterText('Label of field 1', 'Serial');

      expect(screen.queryByText('Another field has this label')).toBeNull();
    });

    it.each([
      ['Save', 'Street cabinet'],
      ['Discard', 'Cabinet'],
    ])('offers %s on Back with unsaved changes', async (answer, expectedName) => {
      await enterText('Template name', 'Street cabinet');
      await pressButton('Back');
      await screen.findByText('Save before leaving?');
      await pressButton(answer);

      expect(await screen.findByRole('button', { name: `Actions for ${expectedName}` })).toBeOnTheScreen();
    });

    it('asks on Back after only a reorder', async () => {
      await pressButton('Move down: Box ID');
      await pressButton('Back');

      expect(await screen.findByText('Save before leaving?')).toBeOnTheScreen();
    });

    it('closes on Back if a field was only viewed', async () => {
      await pressButton('Material');
      await pressButton('Back');

      expect(await screen.findByRole('button', { name: 'Import' })).toBeOnTheScreen();
    });
  });
});

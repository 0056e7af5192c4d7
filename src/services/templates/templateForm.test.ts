import { createBlankField, createTemplateFormSchema } from './templateForm';

const createField = (overrides) => ({ ...createBlankField(), label: 'Box ID', ...overrides });

const listErrors = (overrides) =>
  createTemplateFormSchema(['Pole survey'])
    .safeParse({ name: 'Cabinet', fields: [createField()], photoSteps: [], ...overrides })
    .error?.issues.map(({ path, message }) => `${path.join('.')}: ${message}`) ?? [];

it('rejects the name of another template, in any case', () => {
  expect(listErrors({ name: 'POLE  survey' })).toEqual(['name: duplicateName']);
});

it('accepts labels that differ only in accents', () => {
  expect(listErrors({ fields: [createField({ label: 'Cote' }), createField({ label: 'Côté' })] })).toEqual([]);
});

it('reports blank choices as blank, not as duplicates', () => {
  expect(listErrors({ fields: [createField({ type: 'choice' })] })).toEqual([
    'fields.0.choices.0.label: blank',
    'fields.0.choices.1.label: blank',
  ]);
});

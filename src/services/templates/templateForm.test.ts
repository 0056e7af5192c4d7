import { buildStarterTemplates } from './starterTemplates';
import { createBlankField, createTemplateFormSchema, toTemplateDefinition, toTemplateFormValues } from './templateForm';

const createField = (overrides) => ({ ...createBlankField(), label: 'Box ID', ...overrides });

const listErrors = (overrides) =>
  createTemplateFormSchema(['Pole survey'])
    .safeParse({
      name: 'Cabinet',
      fields: [createField()],
      photoSteps: [],
      hasSpans: false,
      spanFields: [],
      ...overrides,
    })
    .error?.issues.map(({ path, message }) => `${path.join('.')}: ${message}`) ?? [];

it('rejects the name of another template, in any case', () => {
  expect(listErrors({ name: 'POLE  survey' })).toEqual(['name: duplicateName']);
});

it('accepts labels that differ only in accents', () => {
  expect(listErrors({ fields: [createField({ label: 'Cote' }), createField({ label: 'Côté' })] })).toEqual([]);
});

it.each([
  [
    'fields.0.choices.1.label: duplicateChoice',
    { fields: [createField({ type: 'choice', choices: [{ label: 'Wood' }, { label: 'wood' }] })] },
  ],
  ['photoSteps.1.label: duplicatePhotoStep', { photoSteps: [{ label: 'Front' }, { label: 'Front ' }] }],
])('reports %s', (expectedError, overrides) => {
  expect(listErrors(overrides)).toEqual([expectedError]);
});

it('reports blank choices as blank, not as duplicates', () => {
  expect(listErrors({ fields: [createField({ type: 'choice' })] })).toEqual([
    'fields.0.choices.0.label: blank',
    'fields.0.choices.1.label: blank',
  ]);
});

it.each([
  [{ minimum: 'low' }, 'fields.0.minimum: invalidNumber'],
  [{ minimum: '2,5', maximum: '2' }, 'fields.0.maximum: belowMinimum'],
])('rejects the range %j', (range, expectedError) => {
  expect(listErrors({ fields: [createField({ type: 'number', ...range })] })).toEqual([expectedError]);
});

it.each([
  [true, ['spanFields.0.label: blank']],
  [false, []],
])('validates span fields only with spans: hasSpans=%s', (hasSpans, expectedErrors) => {
  expect(listErrors({ hasSpans, spanFields: [createBlankField()] })).toEqual(expectedErrors);
});

it('keeps every option of the pole starter', () => {
  const [starter] = buildStarterTemplates();

  expect(toTemplateDefinition(toTemplateFormValues(starter))).toEqual(starter);
});

it('drops the options of another field type', () => {
  const field = createField({ unit: 'm', minimum: '1', allowsMultiple: true, defectAnswer: true });

  expect(toTemplateDefinition({ ...toTemplateFormValues(null), fields: [field] }).fields).toEqual([
    { id: field.id, label: 'Box ID', type: 'text', required: false, choices: [] },
  ]);
});

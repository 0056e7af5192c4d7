import fc from 'fast-check';
import { createTemplateInputsSchema, formatTemplateInputs, parseTemplateInputs, toggleAnswer } from './templateValues';

const createFields = (overrides) => [{ id: 'field', label: 'Label', required: false, choices: [], ...overrides }];
const NUMBER_FIELDS = createFields({ type: 'number' });

const findError = (fields, input) =>
  createTemplateInputsSchema(fields).safeParse({ field: input }).error?.issues[0].message;

it.each([
  ['7,5', 7.5],
  ['7.5', 7.5],
  [' -2 ', -2],
  [',5', 0.5],
  ['0', 0],
])('parses "%s" as %d', (input, expectedValue) => {
  expect(parseTemplateInputs(NUMBER_FIELDS, { field: input })).toEqual({ field: expectedValue });
});

it.each(['abc', '7 m', '1,234.5', '-', '0x10', 'Infinity', '1e999', '12345678901234567'])(
  'rejects "%s" as a number',
  (input) => {
    expect(findError(NUMBER_FIELDS, input)).toBe('invalidNumber');
  },
);

it('treats whitespace as blank in a required field', () => {
  expect(findError(createFields({ type: 'text', required: true }), '  ')).toBe('required');
});

it.each([
  ['clears an optional choice', false, ''],
  ['keeps a required choice', true, 'Wood'],
])('%s on a second tap', (_behavior, required, expectedInput) => {
  const [field] = createFields({ type: 'choice', choices: ['Wood'], required });

  expect(toggleAnswer(field, 'Wood', 'Wood')).toBe(expectedInput);
});

it('round-trips a stored number through its input', () => {
  fc.assert(
    fc.property(fc.double({ min: -1e14, max: 1e14, noNaN: true }), (value) => {
      const inputs = formatTemplateInputs(NUMBER_FIELDS, { field: value });
      return parseTemplateInputs(NUMBER_FIELDS, inputs).field === value;
    }),
  );
});

it.each([
  ['a removed choice', { type: 'choice', choices: ['Wood'] }, 'Metal'],
  ['text in a yes/no field', { type: 'bool' }, 'Metal'],
  ['a boolean in a text field', { type: 'text' }, true],
])('does not prefill %s', (_variant, field, value) => {
  expect(formatTemplateInputs(createFields(field), { field: value })).toEqual({ field: '' });
});

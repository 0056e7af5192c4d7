import { buildValueColumns } from '@/services/surveys/surveyRows';
import { transferValues } from './fieldIdentity';
import { formatFieldRange } from './formatFieldRange';
import { createTemplateInputsSchema, parseTemplateInputs, toggleAnswer } from './templateValues';

const HEIGHT = { id: 'height', label: 'Height', type: 'number', choices: [], minimum: 0, maximum: 12.5 };
const DAMAGE = {
  id: 'damage',
  label: 'Damage',
  type: 'choice',
  required: true,
  choices: ['Moss', 'Crack', 'Rot'],
  allowsMultiple: true,
  defectAnswers: ['Crack', 'Rot'],
};

const findError = (field, input) =>
  createTemplateInputsSchema([field]).safeParse({ [field.id]: input }).error?.issues[0].message;

describe('range', () => {
  it.each([
    ['0', undefined],
    ['12,5', undefined],
    ['', undefined],
    ['-0.1', 'outOfRange'],
    ['12.6', 'outOfRange'],
  ])('gives "%s" the error %s', (input, expectedError) => {
    expect(findError(HEIGHT, input)).toBe(expectedError);
  });

  it.each([
    [HEIGHT, '0 to 12.5'],
    [{ minimum: 0 }, '0 or more'],
    [{ maximum: 0 }, '0 or less'],
    [{}, undefined],
  ])('describes %j', (field, expectedText) => {
    expect(formatFieldRange(field)).toBe(expectedText);
  });
});

describe('several answers', () => {
  it('follow the order of the choices, not of the taps', () => {
    expect(toggleAnswer(DAMAGE, ['Rot'], 'Moss')).toEqual(['Moss', 'Rot']);
  });

  it('are not stored once the last is cleared', () => {
    expect(parseTemplateInputs([DAMAGE], { damage: toggleAnswer(DAMAGE, ['Rot'], 'Rot') })).toEqual({});
  });

  it('need one answer in a required field', () => {
    expect(findError(DAMAGE, [])).toBe('required');
  });

  it('count one defect each', () => {
    expect(buildValueColumns([DAMAGE], { damage: DAMAGE.choices }).defectCount).toBe(2);
  });

  it('are separate search terms', () => {
    expect(buildValueColumns([DAMAGE], { damage: ['Moss', 'Rot'] }).searchText).toBe('moss rot');
  });

  it.each([
    ['keep the choices that remain', ['Moss', 'Rot'], { choices: ['Rot'] }, ['Rot']],
    ['start from a single answer', 'Rot', {}, ['Rot']],
    ['become a single answer', ['Rot'], { allowsMultiple: false }, 'Rot'],
    ['do not fit a single choice', ['Moss', 'Rot'], { allowsMultiple: false }, undefined],
  ])('%s after a template edit', (_description, value, fieldChanges, expectedValue) => {
    expect(transferValues([DAMAGE], { damage: value }, [{ ...DAMAGE, ...fieldChanges }]).damage).toEqual(expectedValue);
  });
});

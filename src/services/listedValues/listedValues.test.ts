import { getFieldKey } from '@/services/templates/fieldIdentity';
import { getListedValues, listDifferingFields, selectPrefillValues } from './listedValues';

const createField = (label, type, options = {}) => ({
  id: label,
  label,
  type,
  required: false,
  choices: [],
  ...options,
});

const HEIGHT = createField('Height', 'number', { unit: 'm', minimum: 3, maximum: 30 });
const LOAD = createField('Load (daN)', 'number');
const MATERIAL = createField('Matériau', 'choice', { choices: ['Bois', 'Béton'] });
const SIDE = createField('Side', 'choice', { choices: ['Côte', 'Côté'] });
const CABLES = createField('Cables', 'choice', { choices: ['Fibre', 'Copper', 'LV/HV'], allowsMultiple: true });
const GUY_WIRE = createField('Guy wire', 'bool');
const CONDITION = createField('Condition', 'choice', { choices: ['Good', 'Damaged'], defectAnswers: ['Damaged'] });

const readValues = (fields, importedAttributes, fieldColumns = {}) =>
  getListedValues({ fieldColumns }, { importedAttributes }, fields);

const readCell = (field, text, columnName = field.label) => readValues([field], { [columnName]: text })[field.id];

it.each([
  ['8 m', HEIGHT, 8],
  ['8M', HEIGHT, 8],
  ['8,5', HEIGHT, 8.5],
  [' 8.50 mètres ', HEIGHT, 8.5],
  ['8,000', HEIGHT, 8],
  ['1\u202f250 daN', LOAD, 1250],
  ['BOIS', MATERIAL, 'Bois'],
  ['BETON', MATERIAL, 'Béton'],
  ['côté', SIDE, 'Côté'],
  ['copper; FIBRE', CABLES, ['Fibre', 'Copper']],
  ['Fibre | LV/HV', CABLES, ['Fibre', 'LV/HV']],
  ['oui', GUY_WIRE, true],
  ['0', GUY_WIRE, false],
  ['007', createField('Tag', 'text'), '007'],
])('reads "%s"', (text, field, expectedValue) => {
  expect(readCell(field, text).value).toEqual(expectedValue);
});

it.each([
  ['26 ft', HEIGHT],
  ['8 mm', HEIGHT],
  ['45', HEIGHT],
  ['8-9', HEIGHT],
  ['m', HEIGHT],
  ['1,200 daN', LOAD],
  ['Acier', MATERIAL],
  ['Bois; Béton', MATERIAL],
  ['COTE', SIDE],
  ['Fibre; Coax', CABLES],
  ['maybe', GUY_WIRE],
])('keeps "%s" as text that does not fit', (text, field) => {
  expect(readCell(field, text)).toEqual({ text, value: null });
});

describe('pairing', () => {
  it.each([
    ['MATERIAU', MATERIAL, 'Bois'],
    ['guy_wire', GUY_WIRE, true],
    ['Height (m)', HEIGHT, 8],
    ['HEIGHT_M', HEIGHT, 8],
    ['Load', LOAD, 8],
  ])('matches the column "%s" by name', (columnName, field, value) => {
    expect(readCell(field, String(value), columnName).value).toBe(value);
  });

  it('gives a cell the unit of its header', () => {
    expect(readCell(HEIGHT, '26', 'Height (ft)')).toEqual({ text: '26 ft', value: null });
  });

  it('prefers the column that has the unit of the field', () => {
    expect(readValues([HEIGHT], { 'Height (ft)': '26', 'Height (m)': '8' }).Height.value).toBe(8);
  });

  it('prefers the column that the user has chosen', () => {
    expect(readValues([HEIGHT], { Height: '8', H2: '9' }, { [getFieldKey(HEIGHT)]: 'H2' }).Height.value).toBe(9);
  });

  it('omits a field that the user has unpaired', () => {
    expect(readValues([HEIGHT], { Height: '8' }, { [getFieldKey(HEIGHT)]: null })).toEqual({});
  });

  it('omits an empty cell', () => {
    expect(readValues([HEIGHT], { Height: ' ' })).toEqual({});
  });
});

describe('listed values of a point', () => {
  const fields = [HEIGHT, MATERIAL, GUY_WIRE, CONDITION];
  const listedValues = readValues(fields, { Height: '26 ft', Matériau: 'BOIS', 'Guy wire': 'non', Condition: 'Good' });

  it('prefill the fields that they fit and that cannot be a defect', () => {
    expect(selectPrefillValues(fields, listedValues)).toEqual({ Matériau: 'Bois', 'Guy wire': false });
  });

  it('differ from another answer, but not from a blank one', () => {
    const values = { Height: 8, Matériau: 'Bois', Condition: 'Damaged' };

    expect(listDifferingFields(fields, values, listedValues)).toEqual([HEIGHT, CONDITION]);
  });
});

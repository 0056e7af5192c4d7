export const listedValues = {
  title: 'Values from the list',
  hint: 'Each column fills in its field when a survey starts, and the export says which values you changed. A field that can be a defect is only compared.',
  nonePaired: 'No column has the name of a field',
  columnFor: 'Column for {{label}}',
  noColumn: 'No column',
  neverPrefilled: 'Never filled in',
  sample: 'Such as “{{sample}}”',
  unusedSample: '“{{sample}}” does not fit this field',
  fromList: 'From the list',
  asListed: 'As listed',
  listedValue: 'List: {{value}}',
  unusedValue: 'List: {{value}} (not used)',
};

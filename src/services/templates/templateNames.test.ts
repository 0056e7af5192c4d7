import fc from 'fast-check';
import { findUnusedName, isNameOrCopyName } from './templateNames';
import { labelSchema } from './templateRules';

const nameArbitrary = fc
  .string({ unit: fc.constantFrom(...'aZé📍 (2)'), maxLength: 60, size: 'max' })
  .map((text) => labelSchema.safeParse(text).data)
  .filter(Boolean);

const findCopyName = (name) => findUnusedName([{ name }], name);

it('numbers a copy of a copy from the original name', () => {
  expect(findUnusedName([{ name: 'Pole' }, { name: 'Pole (2)' }], 'Pole (2)')).toBe('Pole (3)');
});

it('gives a copy a valid name', () => {
  fc.assert(
    fc.property(nameArbitrary.map(findCopyName), (copyName) => labelSchema.safeParse(copyName).data === copyName),
  );
});

it('recognizes the name that it gave a copy', () => {
  fc.assert(fc.property(nameArbitrary, (name) => isNameOrCopyName(findCopyName(name), name)));
});

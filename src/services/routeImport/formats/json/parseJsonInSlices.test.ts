import fc from 'fast-check';
import { parseJsonInSlices } from './parseJsonInSlices';

it('agrees with JSON.parse', async () => {
  const text = fc.string({ unit: fc.constantFrom(...'a{}[]"\\,') });
  const object = fc.object({ key: text, values: [text, fc.integer(), fc.constant(null)], maxDepth: 3, maxKeys: 3 });

  await fc.assert(
    fc.asyncProperty(fc.oneof(object, fc.array(object)), async (value) => {
      expect(await parseJsonInSlices(JSON.stringify(value, null, 1), async () => {})).toEqual(value);
    }),
  );
});

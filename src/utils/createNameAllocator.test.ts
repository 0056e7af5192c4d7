import fc from 'fast-check';
import { createNameAllocator } from './createNameAllocator';

it('allocates names that are unique ignoring case', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom('a', 'A', 'a-2', 'A-3', 'a-2-2')), (names) => {
      const { allocateName } = createNameAllocator();

      expect(new Set(names.map((name) => allocateName(name).toLowerCase())).size).toBe(names.length);
    }),
  );
});

import { forEachInBatches } from './mapInBatches';

it('visits the items of a sparse array with their own indexes', async () => {
  const visitItem = jest.fn();

  await forEachInBatches(Object.assign([], { 1: 'first', 3: 'second', 120: 'third' }), async () => {}, visitItem);

  expect(visitItem.mock.calls).toEqual([
    ['first', 1],
    ['second', 3],
    ['third', 120],
  ]);
});

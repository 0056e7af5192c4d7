import { createTestServices } from '@test/support/createTestServices';
import { readSettings, writeSetting } from './storedSettings';

it('sets a size limit back to null', async () => {
  const { database } = await createTestServices();
  writeSetting(database, 'maxLongSidePx', 1600);
  writeSetting(database, 'maxLongSidePx', null);

  expect(readSettings(database).maxLongSidePx).toBeNull();
});

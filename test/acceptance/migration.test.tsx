import { readFileSync } from 'node:fs';
import { render, screen } from '@testing-library/react-native';
import { createFakeServiceAdapters } from '@test/fakes/createFakeServiceAdapters';
import { createTestPhone } from '@test/support/app';
import { App } from '@/app/App';
import * as progressReporting from '@/utils/createProgressReporter';

// A module's exports are read-only, so `spyOn` needs a copy.
jest.mock('@/utils/createProgressReporter', () => ({
  __esModule: true,
  ...jest.requireActual('@/utils/createProgressReporter'),
}));

describe('version 1 migration at launch', () => {
  let resumeMigration;

  beforeEach(async () => {
    const databaseBytes = new Uint8Array(readFileSync('test/fixtures/formats/database-v1-surveys.db'));
    const adapters = { ...(await createTestPhone()), ...(await createFakeServiceAdapters(databaseBytes)) };
    const resumption = new Promise((resolve) => (resumeMigration = resolve));
    // The fixture would otherwise be migrated before the first frame.
    jest.spyOn(progressReporting, 'createProgressReporter').mockImplementationOnce(({ onProgress }) => (fraction) => {
      onProgress(fraction);
      return resumption;
    });
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    render(<App adapters={adapters} />);
    await screen.findByText('Updating your notebook');
  });

  it('shows a progress bar and no control', () => {
    expect(screen.getByRole('progressbar', { name: 'Updating your notebook' })).toBeOnTheScreen();
    expect(screen.queryAllByRole('button')).toEqual([]);
  });

  it('then reopens the unsaved edit', async () => {
    resumeMigration();

    expect(await screen.findByDisplayValue('CH-2 unsaved note')).toBeOnTheScreen();
  });
});

import { screen } from '@testing-library/react-native';
import { createTestPhone, expectText, launchApp, openTab, pressButton } from '@test/support/app';
import { backUpToDrive, createSampleLibrary } from '@test/support/backup';
import { createAdaptersWithDamagedPage } from '@test/support/damagedDatabase';
import { listTemplates } from '@/services/templates/templateQueries';

let phone;

beforeEach(async () => {
  phone = await createTestPhone();
});

describe('start-up', () => {
  it('offers a retry when the database does not open', async () => {
    const openDatabase = jest.fn(phone.openDatabase).mockImplementationOnce(() => {
      throw new Error('unable to open database file');
    });
    await launchApp({ ...phone, openDatabase });
    await screen.findByText('Jalon can’t open its notebook');
    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  });

  it('rebuilds a database whose header is damaged, then restores a backup', async () => {
    await createSampleLibrary(phone);
    await backUpToDrive(phone);
    const adapters = await createAdaptersWithDamagedPage(phone, 'sqlite_master');
    await launchApp(adapters);

    await pressButton('Rebuild the notebook');
    await pressButton('Close');
    await expectText('To restore');
    await pressButton('Restore a backup');
    await pressButton('Restore');

    await expectText('Restore complete');
    expect(listTemplates(adapters.openDatabase())).toHaveLength(1);
  });

  it('offers a rebuild when a backup meets a damaged page', async () => {
    await createSampleLibrary(phone);
    await launchApp(await createAdaptersWithDamagedPage(phone, 'photoSequences'));
    await openTab('Settings');
    await pressButton('Backup');

    await pressButton('Back up now');
    await pressButton('Rebuild the notebook');

    await expectText('The notebook was rebuilt');
  });
});

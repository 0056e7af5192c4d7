import { screen } from '@testing-library/react-native';
import { createTestPhone, launchApp, openTab, pressButton, relaunchApp, selectOption } from '@test/support/app';
import { readSettings } from '@/services/settings/storedSettings';

let phone;

beforeEach(async () => {
  phone = await createTestPhone();
});

describe('Settings', () => {
  beforeEach(async () => {
    await launchApp(phone);
    await openTab('Settings');
  });

  it('keeps the coordinate format after a relaunch', async () => {
    await selectOption('Degrees, minutes, seconds');
    await relaunchApp(phone);

    expect(await screen.findByText('45°46′38.0″N 3°05′13.3″E')).toBeOnTheScreen();
  });

  it('does not shorten the trash retention without confirmation', async () => {
    await selectOption('7 days');
    await pressButton('Cancel');

    expect(readSettings(phone.database).retentionDays).toBe(30);
  });
});

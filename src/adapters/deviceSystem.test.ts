import { BackHandler, Linking, Platform } from 'react-native';
import { interceptDeviceBackButton, openDeviceSettings } from './deviceSystem';

describe('openDeviceSettings', () => {
  let openedPages;

  beforeEach(() => {
    openedPages = [];
    Linking.openSettings.mockImplementation(async () => openedPages.push('app'));
    Linking.sendIntent.mockImplementation(async (action) => openedPages.push(action));
  });

  it('opens the page of the app', async () => {
    await openDeviceSettings('app');

    expect(openedPages).toEqual(['app']);
  });

  it('opens the location switch on Android only', async () => {
    await openDeviceSettings('location');

    expect(openedPages).toEqual([
      Platform.select({ android: 'android.settings.LOCATION_SOURCE_SETTINGS', ios: 'app' }),
    ]);
  });
});

describe('interceptDeviceBackButton', () => {
  const subscription = { remove: jest.fn() };
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener').mockReturnValue(subscription);

  it('consumes a press', () => {
    const onPress = jest.fn();
    interceptDeviceBackButton(onPress);
    const [, listener] = addEventListener.mock.lastCall;

    expect(listener()).toBe(true);
    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('returns a function that removes the listener', () => {
    interceptDeviceBackButton(jest.fn())();

    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });
});

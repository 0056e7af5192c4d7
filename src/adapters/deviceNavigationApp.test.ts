import { Linking, Platform } from 'react-native';
import { openDeviceNavigationApp } from './deviceNavigationApp';

it('opens the destination in decimal notation', async () => {
  await openDeviceNavigationApp({ lat: 45.777222, lon: 1e-7 });

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    Platform.select({
      android: 'geo:45.777222,0.000000?q=45.777222,0.000000',
      ios: 'maps://?daddr=45.777222,0.000000&dirflg=d',
    }),
  );
});

it('explains that no app handles the URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Could not open URL'));

  await expect(openDeviceNavigationApp({ lat: 45, lon: 3 })).rejects.toMatchObject({
    messageKey: 'guidance.noNavigationApp',
  });
});

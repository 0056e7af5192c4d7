import { BackHandler, Linking, Platform } from 'react-native';
import type { ServiceAdapters } from '@/types/adapters.types';

// iOS has no public link to the Location Services switch.
export const openDeviceSettings: ServiceAdapters['openSystemSettings'] = (page) =>
  page === 'location' && Platform.OS === 'android'
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : Linking.openSettings();

export const interceptDeviceBackButton: ServiceAdapters['interceptBackButton'] = (onPress) => {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onPress();
    return true;
  });
  return () => subscription.remove();
};

import { Linking, Platform } from 'react-native';
import type { ServiceAdapters } from '@/types/adapters.types';
import { getErrorMessage, UserFacingError } from '@/utils/errors';

export const openDeviceNavigationApp: ServiceAdapters['openNavigationApp'] = async ({ lat, lon }) => {
  // Without toFixed, a coordinate near zero would have an exponent.
  const destination = `${lat.toFixed(6)},${lon.toFixed(6)}`;
  const url =
    Platform.OS === 'android' ? `geo:${destination}?q=${destination}` : `maps://?daddr=${destination}&dirflg=d`;
  try {
    await Linking.openURL(url);
  } catch (error) {
    throw new UserFacingError(`No app handles the URL: ${getErrorMessage(error)}`, 'guidance.noNavigationApp');
  }
};

import { Platform } from 'react-native';
import Share from 'react-native-share';
import type { ShareOutcome, ShareRequest } from '@/types/storage.types';

export const shareDeviceFiles = async ({ files, mimeType, message }: ShareRequest): Promise<ShareOutcome> => {
  const uris = files.map((file) => file.uri);
  const { success } = await Share.open({
    ...(uris.length === 1 ? { url: uris[0] } : { urls: uris }),
    ...(message ? { message } : {}),
    type: mimeType,
    failOnCancel: false,
  });
  if (success) return 'shared';
  // Android reports a cancellation whenever the receiving activity sets no result, which most do not.
  return Platform.OS === 'android' ? 'unknown' : 'dismissed';
};

import Share from 'react-native-share';
import type { ShareRequest } from '@/types/storage.types';

export const shareDeviceFiles = async ({ files, mimeType, message }: ShareRequest): Promise<void> => {
  const uris = files.map((file) => file.uri);
  await Share.open({
    ...(uris.length === 1 ? { url: uris[0] } : { urls: uris }),
    ...(message ? { message } : {}),
    type: mimeType,
    failOnCancel: false,
  });
};

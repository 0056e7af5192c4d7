import { Platform } from 'react-native';
import Share from 'react-native-share';
import { shareDeviceFiles } from './deviceSharing';

jest.mock('react-native-share', () => ({ open: jest.fn(async () => ({ success: true })) }));

const COMMON_OPTIONS = { type: 'image/jpeg', failOnCancel: false };

it('shares one file together with its text', async () => {
  await shareDeviceFiles({ files: [{ uri: 'file:///a.jpg' }], mimeType: 'image/jpeg', message: 'Pole 12' });

  expect(Share.open).toHaveBeenLastCalledWith({ ...COMMON_OPTIONS, url: 'file:///a.jpg', message: 'Pole 12' });
});

it('shares several files without an empty text item', async () => {
  await shareDeviceFiles({
    files: [{ uri: 'file:///a.jpg' }, { uri: 'file:///b.jpg' }],
    mimeType: 'image/jpeg',
    message: '',
  });

  expect(Share.open).toHaveBeenLastCalledWith({ ...COMMON_OPTIONS, urls: ['file:///a.jpg', 'file:///b.jpg'] });
});

describe('outcome', () => {
  const shareWithResult = (nativeResult) => {
    Share.open.mockResolvedValueOnce(nativeResult);
    return shareDeviceFiles({ files: [{ uri: 'file:///a.zip' }], mimeType: 'application/zip' });
  };

  it('is shared once an app has taken the files', async () => {
    const message = Platform.select({ android: undefined, ios: 'com.apple.UIKit.activity.Mail' });

    expect(await shareWithResult({ success: true, message })).toBe('shared');
  });

  it('is a certain dismissal on iOS only', async () => {
    const message = Platform.select({ android: 'CANCELED', ios: '' });

    expect(await shareWithResult({ success: false, dismissedAction: true, message })).toBe(
      Platform.select({ android: 'unknown', ios: 'dismissed' }),
    );
  });
});

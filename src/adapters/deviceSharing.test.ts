import Share from 'react-native-share';
import { shareDeviceFiles } from './deviceSharing';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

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

import { render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { ServicesContext } from '@/contexts/ServicesContext';
import { PhotoThumbnail } from './PhotoThumbnail';

it('decodes the original of an unrendered photo at the size of the view', () => {
  render(
    <ServicesContext value={{ fileStorage: { getUri: (path) => `file:///${path}` } }}>
      <PhotoThumbnail photo={{ id: 'photo', originalPath: 'original.jpg', thumbnailPath: null }} size={56} />
    </ServicesContext>,
  );

  expect(screen.UNSAFE_getByType(Image).props).toMatchObject({
    source: { uri: 'file:///original.jpg' },
    enforceEarlyResizing: true,
  });
});

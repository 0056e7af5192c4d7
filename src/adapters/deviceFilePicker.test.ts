import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { pickDeviceFile, pickDeviceFiles } from './deviceFilePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const BYTES = Uint8Array.of(1, 2, 3);
const DOCUMENT_URI = Platform.select({
  android: 'content://com.android.providers.downloads.documents/document/msf%3A1042',
  ios: 'file:///private/var/mobile/Containers/Data/Application/1/tmp/app.jalon.field-Inbox/Tourn%C3%A9e%201.gpx',
});

beforeEach(() => {
  const document = new File(DOCUMENT_URI);
  document.create({ intermediates: true, overwrite: true });
  document.write(BYTES);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: DOCUMENT_URI, name: 'Tournée 1.gpx' }] });
});

it('resolves to null if the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickDeviceFile()).toBeNull();
});

it('reports the display name and the size', async () => {
  expect(await pickDeviceFile()).toMatchObject({ fileName: 'Tournée 1.gpx', sizeBytes: BYTES.length });
});

it('reads the document at the URI of the picker', async () => {
  expect(await (await pickDeviceFile()).readBytes()).toEqual(BYTES);
});

it('does not copy the document before its size is checked', async () => {
  await pickDeviceFile();

  expect(getDocumentAsync).toHaveBeenLastCalledWith(expect.objectContaining({ copyToCacheDirectory: false }));
});

it('picks several documents together', async () => {
  const assets = ['poles.shp', 'poles.dbf'].map((name) => ({ uri: DOCUMENT_URI, name }));
  getDocumentAsync.mockImplementation(async ({ multiple }) => ({ assets: multiple ? assets : assets.slice(0, 1) }));

  expect(await pickDeviceFiles()).toMatchObject([{ fileName: 'poles.shp' }, { fileName: 'poles.dbf' }]);
});

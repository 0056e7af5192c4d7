import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { deviceFileStorage } from './deviceFileStorage';
import { deviceMapFileAccess } from './deviceMapFileAccess';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const BYTES = Uint8Array.of(1, 2, 3, 4, 5);
const TARGET_PATH = 'tmp/map/tiles.pmtiles';
const DOCUMENT_URI = Platform.select({
  android: 'content://com.android.providers.downloads.documents/document/msf%3A77',
  ios: 'file:///private/var/mobile/Containers/Data/Application/1/tmp/app.jalon.field-Inbox/auvergne.pmtiles',
});

let pickedFile;

beforeEach(async () => {
  const document = new File(DOCUMENT_URI);
  document.create({ intermediates: true, overwrite: true });
  document.write(BYTES);
  deviceFileStorage.deleteFile(TARGET_PATH);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: DOCUMENT_URI, name: 'auvergne.pmtiles' }] });
  pickedFile = await deviceMapFileAccess.pickFile();
});

it('reads the header before any copy', () => {
  expect(pickedFile.readHeader(2)).toEqual(Uint8Array.of(1, 2));
  expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: false });
});

it('needs no more space on iOS, whose picker has made a copy', () => {
  expect(pickedFile.requiredBytes).toBe(Platform.select({ android: BYTES.length, ios: 0 }));
});

it('keeps the stored file after the release, and reads a range of it', async () => {
  await pickedFile.storeFile(TARGET_PATH);
  pickedFile.releaseFile();

  expect(deviceFileStorage.readFileRange(TARGET_PATH, 3, 100)).toEqual(Uint8Array.of(4, 5));
});

it("deletes the picker's copy of a refused file, and never the user's document", () => {
  pickedFile.releaseFile();

  expect(new File(DOCUMENT_URI).exists).toBe(Platform.OS === 'android');
});

import { File, Paths } from 'expo-file-system';
import { Linking, Platform } from 'react-native';
import { subscribeToDeviceIncomingFiles } from './deviceIncomingFiles';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireNativeModule: () => ({ findDisplayName: async () => 'Tournée 1.xlsx' }),
}));
jest.mock('expo-document-picker', () => ({}));

const BYTES = Uint8Array.of(1, 2, 3);
const DOCUMENT_URL = Platform.select({
  android: 'content://com.google.android.gm.sapi/me/message_attachment_external/thread-f/msg-f/0.1',
  ios: `${Paths.document.uri}Inbox/Tourn%C3%A9e%201.xlsx`,
});

const receiveFile = () => new Promise((resolve) => subscribeToDeviceIncomingFiles(resolve));
const emitUrl = (url) => Linking.addEventListener.mock.lastCall[1]({ url });

beforeEach(() => {
  const document = new File(DOCUMENT_URL);
  document.create({ intermediates: true, overwrite: true });
  document.write(BYTES);
  Linking.getInitialURL.mockResolvedValue(null);
});

it('receives the document of a cold start, with its display name', async () => {
  Linking.getInitialURL.mockResolvedValue(DOCUMENT_URL);

  expect(await receiveFile()).toMatchObject({ fileName: 'Tournée 1.xlsx', sizeBytes: BYTES.length });
});

it('reads the document of a warm start', async () => {
  const pendingFile = receiveFile();
  emitUrl(DOCUMENT_URL);

  expect(await (await pendingFile).readBytes()).toEqual(BYTES);
});

it('ignores a link of the development client', async () => {
  const pendingFile = receiveFile();
  emitUrl('exp+jalon://expo-development-client/');
  emitUrl(DOCUMENT_URL);

  expect(await pendingFile).toMatchObject({ sizeBytes: BYTES.length });
});

it('ignores the document of an earlier launch, which is no longer readable', async () => {
  Linking.getInitialURL.mockResolvedValue(`${DOCUMENT_URL}.old`);
  const pendingFile = receiveFile();
  await Linking.getInitialURL();
  emitUrl(DOCUMENT_URL);

  expect(await pendingFile).toMatchObject({ sizeBytes: BYTES.length });
});

it('hands over an unreadable document of a warm start, so that its error is shown', async () => {
  const pendingFile = receiveFile();
  emitUrl(`${DOCUMENT_URL}.missing`);

  await expect(async () => (await pendingFile).readBytes()).rejects.toThrow();
});

it('empties the inbox of iOS, and leaves the document of an Android provider', async () => {
  Linking.getInitialURL.mockResolvedValue(DOCUMENT_URL);

  await receiveFile();

  expect(new File(DOCUMENT_URL).exists).toBe(Platform.OS === 'android');
});

import { requireNativeModule } from 'expo';
import { File } from 'expo-file-system';
import { Linking, Platform } from 'react-native';
import { v4 as createUuid } from 'uuid';
import type { PickedFile } from '@/types/storage.types';
import { toPickedFile } from './deviceFilePicker';
import { createParentDirectory, resolveFile } from './deviceFileStorage';

/** Implemented in modules/document-name, for Android. */
interface DocumentNameModule {
  findDisplayName: (uri: string) => Promise<string | null>;
}

export const INCOMING_FILE_DIRECTORY = 'cache/Incoming';

/** The URI of a mail attachment ends with a number, so the name comes from its provider. */
const openContentUri = async (file: File): Promise<PickedFile> => {
  const displayName = await requireNativeModule<DocumentNameModule>('DocumentName').findDisplayName(file.uri);
  return toPickedFile(file, displayName ?? file.name);
};

/** iOS copies the document to Documents/Inbox, which it backs up and never empties. */
const openInboxFile = async (file: File): Promise<PickedFile> => {
  const { name } = file;
  const cachedFile = resolveFile(`${INCOMING_FILE_DIRECTORY}/${createUuid()}`);
  try {
    await file.move(createParentDirectory(cachedFile));
    return toPickedFile(cachedFile, name);
  } catch {
    return toPickedFile(file, name);
  }
};

export const subscribeToDeviceIncomingFiles = (onFile: (file: PickedFile) => void): (() => void) => {
  const isAndroid = Platform.OS === 'android';
  const handleUrl = async (url: string | null, isLaunchUrl = false): Promise<void> => {
    if (!url?.startsWith(isAndroid ? 'content://' : 'file://')) return;
    const file = new File(url);
    // Android repeats the intent, without its permission, when the app restarts from the list of recent apps.
    if (isLaunchUrl && !file.exists) return;
    onFile(await (isAndroid ? openContentUri(file) : openInboxFile(file)));
  };

  void Linking.getInitialURL().then((url) => handleUrl(url, true));
  const subscription = Linking.addEventListener('url', ({ url }) => void handleUrl(url));
  return () => subscription.remove();
};

import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile, ShareOutcome, ShareRequest } from '@/types/storage.types';
import { createEmitter } from '@/utils/createEmitter';
import { getSimulatorState, updateSimulator } from '../simulator/simulatorState';

const SHARED_CONTENT_DURATION_MS = 8000;

let sharedContentTimer: ReturnType<typeof setTimeout> | undefined;

/** The simulator panel emits the files that another app would open with Jalon. */
export const incomingFileEmitter = createEmitter<PickedFile>();

export const toPickedFile = (file: File): PickedFile => ({
  fileName: file.name,
  sizeBytes: file.size,
  readBytes: async () => new Uint8Array(await file.arrayBuffer()),
});

export const pickPreviewFile = async (): Promise<PickedFile | null> => {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  return file ? toPickedFile(file) : null;
};

export const pickPreviewFiles = async (): Promise<PickedFile[]> => {
  const { assets } = await getDocumentAsync({ base64: false, multiple: true });
  return (assets ?? []).flatMap(({ file }) => (file ? [toPickedFile(file)] : []));
};

/** Downloads the files and shows the text, unless the simulator dismisses the sheet. */
export const sharePreviewFiles = ({ files, message }: ShareRequest): Promise<ShareOutcome> => {
  const { shareOutcome } = getSimulatorState();
  if (shareOutcome === 'dismissed') return Promise.resolve(shareOutcome);

  for (const { uri, fileName } of files)
    Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
  updateSimulator({ sharedContent: [...files.map((file) => file.fileName), message].join('\n') });
  clearTimeout(sharedContentTimer);
  sharedContentTimer = setTimeout(() => updateSimulator({ sharedContent: '' }), SHARED_CONTENT_DURATION_MS);
  return Promise.resolve(shareOutcome);
};

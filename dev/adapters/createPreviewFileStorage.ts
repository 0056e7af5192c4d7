import { createStore, entries } from 'idb-keyval';
import { BYTES_PER_MEGABYTE } from '@/services/storage/freeSpace';
import { getSimulatorState } from '../simulator/simulatorState';
import { createMemoryFileStorage, type MemoryFileStorage } from './createMemoryFileStorage';
import { createStoreWriter } from './createStoreWriter';

const getFreeBytes = (): number => getSimulatorState().freeMegabytes * BYTES_PER_MEGABYTE;

/** Files are held in memory and mirrored to IndexedDB. */
export const createPreviewFileStorage = async (storageName: string): Promise<MemoryFileStorage> => {
  const store = createStore(`${storageName}-files`, 'files');
  const files = new Map(await entries<string, Uint8Array>(store));
  const storage = createMemoryFileStorage(files, createStoreWriter(store));
  const objectUrls = new WeakMap<Uint8Array, string>();

  return {
    ...storage,
    getFreeBytes: () => Promise.resolve(getFreeBytes()),
    getUri: (path) => {
      const bytes = files.get(path) ?? new Uint8Array();
      const objectUrl = objectUrls.get(bytes) ?? URL.createObjectURL(new Blob([bytes as Uint8Array<ArrayBuffer>]));
      objectUrls.set(bytes, objectUrl);
      return objectUrl;
    },
    writeFile: (path, content) => {
      if (content.length > getFreeBytes()) throw new Error(`No space left on device: path=${path}`);
      storage.writeFile(path, content);
    },
  };
};

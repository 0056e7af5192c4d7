import type { UseStore } from 'idb-keyval';

/** Returns a function that writes an IndexedDB entry, or deletes it for undefined `bytes`. Synchronous calls are batched. */
export const createStoreWriter = (store: UseStore): ((key: string, bytes: Uint8Array | undefined) => void) => {
  const pendingEntries = new Map<string, Uint8Array | undefined>();

  const flushEntries = (objectStore: IDBObjectStore): void => {
    pendingEntries.forEach((bytes, key) => (bytes ? objectStore.put(bytes, key) : objectStore.delete(key)));
    pendingEntries.clear();
    // A reload aborts a transaction that is left to commit automatically.
    objectStore.transaction.commit();
  };

  return (key, bytes) => {
    if (pendingEntries.size === 0) void store('readwrite', flushEntries);
    pendingEntries.set(key, bytes);
  };
};

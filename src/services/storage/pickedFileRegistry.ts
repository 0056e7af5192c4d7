import type { PickedFile } from '@/types/storage.types';

// Entries are never removed: a `PickedFile` is a handle, without the file's content.
const fileLists: PickedFile[][] = [];

/** Returns an id that passes `files` to another screen, since navigation parameters must be serializable. */
export const registerPickedFiles = (files: PickedFile[]): number => fileLists.push(files) - 1;

export const getRegisteredFiles = (fileListId: number | undefined): PickedFile[] => fileLists[fileListId ?? -1] ?? [];

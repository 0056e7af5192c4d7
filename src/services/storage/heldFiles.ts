import type { PickedFile } from '@/types/storage.types';

// Only handles: no content is held.
const heldFileLists: PickedFile[][] = [];

/** Returns an id that passes `files` to another screen, since navigation parameters must be serializable. */
export const holdFiles = (files: PickedFile[]): number => heldFileLists.push(files) - 1;

export const getHeldFiles = (heldFilesId: number | undefined): PickedFile[] => heldFileLists[heldFilesId ?? -1] ?? [];

import { createMemoryDrive } from '@dev/adapters/createMemoryDrive';
import { createMemoryFileStorage } from '@dev/adapters/createMemoryFileStorage';

export const createFakeExternalStorage = (fileStorage) => {
  const externalStorage = {
    /** `driveStorage.files` has paths that start with `USB/`. Assign another phone's to move the drive. */
    driveStorage: createMemoryFileStorage(),
    /** Set to true to cancel the picker. */
    isPickerCancelled: false,
    pickDirectory: async () =>
      externalStorage.isPickerCancelled ? null : createMemoryDrive(fileStorage, externalStorage.driveStorage),
  };
  return externalStorage;
};

import type { Services } from '@/services/createServices';
import { dropTriggers } from '@/services/database/triggers';
import { DATABASE_VERSION, readDatabaseVersion, upgradeSchema } from '@/services/migration/migrateDatabase';
import { assertFreeSpace } from '@/services/storage/freeSpace';
import type { IndexFile, StagedIndex } from '@/types/backup.types';
import type { ExternalDirectory } from '@/types/externalStorage.types';
import { computeIndexChecksum, readIndexSummary, withDatabaseFile } from './indexDatabase';
import type { BatchCallback } from './mergeSql';
import { rethrowLocalFailure } from './rethrowLocalFailure';
import { assertIndexIntegrity, assertIndexRowsValid } from './validateIndex';
import { addDeletedPhotos } from './version1/addDeletedPhotos';
import { loadManifest } from './version1/loadManifest';

export interface StagingOptions {
  onBatchEnd: BatchCallback;
  /** True when a backup continues its own index, whose rows it validated as it wrote them. */
  skipsRowValidation?: boolean;
}

type StagingResult = StagedIndex | 'damaged' | 'newerFormat';

/** Copies an index from the drive to `stagingPath`. Rejects unless it has the checksum that its name gives. */
export const copyIndexFile = async (services: Services, indexFile: IndexFile, stagingPath: string): Promise<void> => {
  await indexFile.file.copyToStorage(stagingPath);
  const checksum = await computeIndexChecksum(services, stagingPath);
  if (checksum !== indexFile.checksum) {
    throw new Error(`Checksum mismatch: fileName=${indexFile.fileName}, checksum=${checksum}`);
  }
};

/** Copies, migrates and validates an index or a version 1 manifest. The caller deletes the staged file. */
export const stageIndex = async (
  services: Services,
  directory: ExternalDirectory,
  indexFile: IndexFile,
  { onBatchEnd, skipsRowValidation }: StagingOptions,
): Promise<StagingResult> => {
  const { fileStorage, temporaryFiles } = services;
  const stagingPath = temporaryFiles.createStagingPath();
  const isManifest = indexFile.checksum === null;
  let result: StagingResult = 'damaged';

  // Free up space runs on a phone that is almost full, so the usual margin applies only if the file cannot fit.
  const sizeBytes = isManifest ? 0 : indexFile.file.getSize();
  if (sizeBytes > (await fileStorage.getFreeBytes())) await assertFreeSpace(fileStorage, sizeBytes);

  try {
    if (!isManifest) await copyIndexFile(services, indexFile, stagingPath);
    result = await withDatabaseFile<StagingResult>(services, stagingPath, async (file) => {
      const { database } = file;
      if (isManifest) {
        await loadManifest(database, await indexFile.file.readBytes(), onBatchEnd);
        await addDeletedPhotos(services, database, { directory, latestManifest: indexFile }, onBatchEnd);
      }
      if (readDatabaseVersion(database) > DATABASE_VERSION) return 'newerFormat';

      const needsValidation = isManifest || !skipsRowValidation;
      if (needsValidation) await assertIndexIntegrity(file);
      await upgradeSchema(database);
      dropTriggers(database);
      if (needsValidation) await assertIndexRowsValid(database, onBatchEnd);
      return { stagingPath, ...readIndexSummary(database) };
    });
  } catch (error) {
    await rethrowLocalFailure(services, error);
  } finally {
    if (typeof result === 'string') fileStorage.deleteFile(stagingPath);
  }
  return result;
};

import { isDeepStrictEqual } from 'node:util';
import { createFakeServiceAdapters } from '@test/fakes/createFakeServiceAdapters';
import { createTestServices } from '@test/support/createTestServices';
import { describeError } from '@/services/errors/describeError';
import { startBackgroundJobs } from '@/services/photos/startBackgroundJobs';
import { reconcileStorage } from '@/services/recovery/reconcileStorage';
import { injectFault } from './injectFault';
import { inspectStorage } from './inspectStorage';

const INSTALLATION_ID = '0a1b2c3d';

const rollBackOpenTransaction = (connection) => {
  // A savepoint is valid whether or not a transaction is open, and makes the rollback valid.
  connection.run('savepoint kill; rollback');
};

/** Copies what survives the process. */
export const takeSnapshot = ({ connection, fileStorage, externalStorage }) => {
  rollBackOpenTransaction(connection);
  const databaseBytes = connection.export();
  return { databaseBytes, files: new Map(fileStorage.files), driveFiles: new Map(externalStorage.driveStorage.files) };
};

/** Returns the services of a new launch on a copy of `snapshot`, before any start-up maintenance. */
export const openSnapshot = async ({ databaseBytes, files, driveFiles }) => {
  const adapters = await createFakeServiceAdapters(databaseBytes.slice());
  files.forEach((bytes, path) => adapters.fileStorage.writeFile(path, bytes));
  driveFiles.forEach((bytes, path) => adapters.externalStorage.driveStorage.writeFile(path, bytes));
  await adapters.preferences.setItem('installationId', INSTALLATION_ID);
  return createTestServices(adapters);
};

/** Opens `snapshot`, then runs start-up maintenance and the background jobs until both are idle. */
export const relaunchApp = async (snapshot) => {
  const services = await openSnapshot(snapshot);
  jest.useFakeTimers();
  const stopProcessing = startBackgroundJobs(services);
  try {
    await Promise.all([reconcileStorage(services), jest.runAllTimersAsync()]);
  } finally {
    stopProcessing();
    jest.useRealTimers();
  }
  return services;
};

/** Resolves to the scenario's context, with the storage before and after an uninterrupted run. */
export const runBaseline = async ({ prepareStorage, createOperation }) => {
  const setupServices = await createTestServices();
  await setupServices.preferences.setItem('installationId', INSTALLATION_ID);
  const context = await prepareStorage(setupServices);
  // A journal entry left by the setup would hide one that the operation fails to write.
  await reconcileStorage(await createTestServices(setupServices));
  const initialSnapshot = takeSnapshot(setupServices);

  const services = await openSnapshot(initialSnapshot);
  const initialState = inspectStorage(services);
  await createOperation(services, context)();
  return {
    context,
    initialSnapshot,
    initialState,
    finalSnapshot: takeSnapshot(services),
    finalState: inspectStorage(services),
  };
};

/** Kills the operation at each fault point in turn. The snapshot is taken at the kill, so later code has no effect. */
export const simulateKills = async ({ createOperation }, { context, initialSnapshot }) => {
  const runs = [];
  for (let faultIndex = 0; ; faultIndex++) {
    const services = await openSnapshot(initialSnapshot);
    const runOperation = createOperation(services, context);
    const onFault = ({ label }) => {
      const snapshot = takeSnapshot(services);
      // Consecutive kills, such as those inside one transaction, can leave identical storage.
      if (!isDeepStrictEqual(snapshot, runs.at(-1)?.snapshot))
        runs.push({ label: `${faultIndex}: ${label}`, snapshot });
    };
    const fault = injectFault(services, { faultIndex, onFault, canFail: () => true });
    await Promise.allSettled([runOperation()]);
    if (!fault.failedPoint) return runs;
  }
};

/** Fills a volume at each fault point in turn, so that only deletions succeed on it. Then frees it and retries. */
export const simulateFullDisks = async ({ createOperation }, { context, initialSnapshot }) => {
  const runs = [];
  for (let faultIndex = 0; ; faultIndex++) {
    const services = await openSnapshot(initialSnapshot);
    const { freeBytes } = services.system;
    const runOperation = createOperation(services, context);
    const fault = injectFault(services, {
      faultIndex,
      onFault: ({ volume }) => (services.system.freeBytes = volume === 'phone' ? 0 : freeBytes),
      canFail: ({ volume, isDeletion }, failedPoint) => !isDeletion && (!failedPoint || volume === failedPoint.volume),
    });
    const [{ reason: error }] = await Promise.allSettled([runOperation()]);
    if (!fault.failedPoint) return runs;

    const message = error ? (await describeError(services.fileStorage, error)).message : null;
    const state = inspectStorage(services);
    fault.isCleared = true;
    services.system.freeBytes = freeBytes;
    if (error) await runOperation();

    const { label, volume } = fault.failedPoint;
    runs.push({ label: `${faultIndex}: ${label}`, volume, message, state, retrySnapshot: takeSnapshot(services) });
  }
};

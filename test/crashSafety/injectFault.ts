import { MEMORY_URI_PREFIX } from '@dev/adapters/createMemoryFileStorage';
import { listFilePaths } from '@test/support/files';

// A write to the attached index, which is a temporary file, is no fault point.
const WRITE_STATEMENT_PATTERN = /^\s*((insert (or \w+ )?into|update|delete from) (?!"?backup\b)|commit)/i;

const truncateContent = (content) => content.slice(0, Math.floor(content.length / 2));

const interceptMethod = (target, methodName, onCall) => {
  const method = target[methodName].bind(target);
  target[methodName] = (...parameters) => {
    onCall(...parameters);
    return method(...parameters);
  };
};

const interceptFileWrites = (storage, volume, onFaultPoint) => {
  const { files, writeFile } = storage;
  const copyPartially = (sourcePath, targetPath) => writeFile(targetPath, truncateContent(files.get(sourcePath)));
  const methods = {
    writeFile: { applyPartially: (path, content) => writeFile(path, truncateContent(content)) },
    copyFile: { applyPartially: copyPartially },
    // Android copies the file if it cannot rename it out of the cache directory.
    importFile: { applyPartially: (uri, path) => copyPartially(uri.slice(MEMORY_URI_PREFIX.length), path) },
    moveFile: {},
    moveDirectory: {},
    syncPaths: {},
    deleteFile: { isDeletion: true },
    deleteDirectory: { isDeletion: true, applyPartially: (path) => files.delete(listFilePaths(storage, path)[0]) },
  };
  for (const [methodName, { isDeletion, applyPartially }] of Object.entries(methods)) {
    interceptMethod(storage, methodName, (...parameters) => {
      if (isDeletion && listFilePaths(storage, parameters[0]).length === 0) return;
      const call = `${methodName} ${parameters[0]}`;
      onFaultPoint({ label: `before ${call}`, volume, isDeletion });
      if (!applyPartially) return;
      onFaultPoint({ label: `during ${call}`, volume, isDeletion, applyEffect: () => applyPartially(...parameters) });
    });
  }
};

/**
 * There is a fault point before each write, and one inside each write that is not atomic. Of those for which
 * `canFail(point, failedPoint)` is true, the one at `faultIndex` and all later ones fail. The first calls `onFault`.
 */
export const injectFault = (services, { faultIndex, onFault, canFail }) => {
  const fault = { failedPoint: null, isCleared: false };
  let pointCount = 0;

  const onFaultPoint = (point) => {
    if (fault.isCleared || !canFail(point, fault.failedPoint)) return;
    if (fault.failedPoint) throw new Error(`Injected: ${point.label}`);
    if (pointCount++ !== faultIndex) return;

    fault.failedPoint = point;
    point.applyEffect?.();
    onFault(point);
    throw new Error(`Injected: ${point.label}`);
  };

  interceptFileWrites(services.fileStorage, 'phone', onFaultPoint);
  interceptFileWrites(services.externalStorage.driveStorage, 'drive', onFaultPoint);
  interceptMethod(services.preferences, 'setItem', (key) => onFaultPoint({ label: `set ${key}`, volume: 'phone' }));
  for (const methodName of ['prepare', 'exec']) {
    interceptMethod(services.connection, methodName, (statement) => {
      if (!WRITE_STATEMENT_PATTERN.test(statement)) return;
      onFaultPoint({ label: statement.trim().slice(0, 40), volume: 'phone' });
    });
  }
  return fault;
};

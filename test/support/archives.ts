import JSZip from 'jszip';
import Papa from 'papaparse';
import { createExportArchive } from '@/services/export/createExportArchive';
import { markExported } from '@/services/export/exportMarks';
import { createSavedPhoto } from './records';
import { createTaskControl } from './taskControls';

/** Saves a photo taken at `localDateTime` (`YYYY-MM-DD HH:mm:ss`, UTC+1). Takes the options of `createSavedPhoto`. */
export const createPhotoAt = (services, localDateTime, options = {}) =>
  createSavedPhoto(services, {
    ...options,
    recordValues: { createdAt: Date.parse(`${localDateTime.replace(' ', 'T')}+01:00`), utcOffsetMinutes: 60 },
  });

/** Returns each entry's content by path. JSZip is an independent reader, and verifies every CRC-32. */
export const readArchiveEntries = async (bytes) => {
  const { files } = await JSZip.loadAsync(Buffer.from(bytes), { checkCRC32: true });
  const entries = {};
  for (const [path, file] of Object.entries(files)) entries[path] = await file.async('nodebuffer');
  return entries;
};

/** Resolves to the export's result and the `paths` of its ZIP files. By default it accepts missing files. */
export const createArchive = async (
  services,
  { scope = { kind: 'library' }, ...request } = {},
  control = createTaskControl(),
) => {
  const paths = [];
  const defaults = {
    movesFiles: false,
    confirmProblems: async () => true,
    onFileWritten: async (path) => paths.push(path),
  };
  return { ...(await createExportArchive(services, { scope, ...defaults, ...request }, control)), paths };
};

/** Resolves to the entries of an export that has one part. */
export const exportEntries = async (services, request?) => {
  const { paths } = await createArchive(services, request);
  return readArchiveEntries(await services.fileStorage.readFile(paths[0]));
};

export const parseCsvRecords = (content, delimiter = ',') =>
  Papa.parse(content.toString(), { header: true, delimiter, skipEmptyLines: true }).data;

export const exportRecords = async (services, path, request?) =>
  parseCsvRecords((await exportEntries(services, request))[path]);

/** Exports, and records the archive as received by the office. */
export const deliverExport = async (services, request?) =>
  markExported(services, await createArchive(services, request));

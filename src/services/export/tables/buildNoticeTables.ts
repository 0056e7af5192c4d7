import { i18n } from '@/i18n/i18n';
import type { FileChange, FileProblem, PhotoEntry, Table } from '@/types/export.types';
import { getArchivePath } from '../archive/photoEntries';
import { formatTimestamp } from './tableColumns';

/** `changes.csv`. */
export const buildChangeTable = (changes: FileChange[]): Table<FileChange> => {
  const headers = i18n.t('exporting.columns', { returnObjects: true });
  const changeLabels = i18n.t('exporting.changeKinds', { returnObjects: true });
  return {
    rows: changes,
    columns: [
      { header: headers.file, getValue: ({ file }) => file.path },
      { header: headers.change, getValue: ({ kind }) => changeLabels[kind] },
      { header: headers.newFile, getValue: ({ newPath }) => newPath },
      {
        header: headers.deliveredAt,
        textFormat: 'dateTime',
        getValue: ({ file }) => formatTimestamp(file.deliveredAt),
      },
      { header: headers.photoId, getValue: ({ file }) => file.photoId },
    ],
  };
};

/** `missing-or-damaged.csv`. */
export const buildProblemTable = (entries: PhotoEntry[]): Table<FileProblem & { entry: PhotoEntry }> => {
  const headers = i18n.t('exporting.columns', { returnObjects: true });
  const reasonLabels = i18n.t('exporting.problemReasons', { returnObjects: true });
  return {
    rows: entries.flatMap((entry) => entry.problems.map((problem) => ({ ...problem, entry }))),
    columns: [
      { header: headers.file, getValue: ({ entry, kind }) => getArchivePath(entry, kind) },
      { header: headers.problem, getValue: ({ reason }) => reasonLabels[reason] },
      { header: headers.isIncluded, getValue: ({ entry, kind }) => entry.includedKinds.includes(kind) },
      { header: headers.point, getValue: ({ entry }) => entry.photo.pointName },
      { header: headers.photoId, getValue: ({ entry }) => entry.photo.id },
    ],
  };
};

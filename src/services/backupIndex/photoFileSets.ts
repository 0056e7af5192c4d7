import { sql } from 'drizzle-orm';
import { selectJsonValues } from '@/services/database/selectValues';
import { CAPTURE_FILE_NAME, getPhotoDirectory } from '@/services/photos/photoFiles';
import { getPhoto } from '@/services/photos/photoQueries';
import { getFileName } from '@/services/storage/getFileName';
import type { DamageReport, FileDigest, PhotoFile, PhotoFileSet } from '@/types/backup.types';
import type { Database } from '@/types/storage.types';
import { describePhoto } from '@/utils/photoLabels';
import type { SchemaName } from './mergeSql';

const MAX_LISTED_FILES = 10;
/** The ids are stored in one preference. */
const MAX_DAMAGED_PHOTO_IDS = 1000;

type FileReference = [path: string | null, sha256?: string | null, sizeBytes?: number | null];

interface PhotoFileRow extends Omit<PhotoFileSet, 'files'> {
  original: FileReference;
  stamped: FileReference;
  thumbnail: FileReference;
  voice: FileReference;
  draftVoice: FileReference;
  copies: FileReference[];
}

const getDigest = (reference: FileReference): FileDigest => ({
  sha256: reference[1] ?? null,
  sizeBytes: reference[2] ?? null,
});

const buildFileSet = ({ photoId, originalState, copies, ...row }: PhotoFileRow): PhotoFileSet => {
  const buildFile = (kind: PhotoFile['kind'], reference: FileReference): PhotoFile => {
    const fileName = getFileName(reference[0] ?? '');
    const path = `${getPhotoDirectory(photoId)}/${fileName}`;
    const copy = copies.find(([copyName]) => copyName === fileName);
    return { kind, path, fileName, rowDigest: getDigest(reference), copyDigest: copy ? getDigest(copy) : null };
  };
  const files: PhotoFileSet['files'] = [buildFile('original', row.original), buildFile('capture', [CAPTURE_FILE_NAME])];
  if (row.stamped[0]) files.push(buildFile('stamped', row.stamped));
  if (row.thumbnail[0]) files.push(buildFile('thumbnail', row.thumbnail));
  if (row.voice[0]) files.push(buildFile('voice', row.voice));
  if (row.draftVoice[0] && row.draftVoice[0] !== row.voice[0]) files.push(buildFile('voice', row.draftVoice));
  return { photoId, originalState, files };
};

/** Returns the files that the rows of `schemaName` refer to, for those of `photoIds` that it has. */
export const readPhotoFileSets = (database: Database, schemaName: SchemaName, photoIds: string[]): PhotoFileSet[] => {
  if (photoIds.length === 0) return [];
  const schema = sql.identifier(schemaName);
  const query = sql`
    select json_object(
      'photoId', photo.id,
      'originalState', originalState,
      'original', json_array(originalPath, originalSha256, originalSize),
      'stamped', json_array(stampedPath, stampedSha256, stampedSize),
      'thumbnail', json_array(thumbnailPath),
      'voice', json_array(voice.path, voice.sha256),
      'draftVoice', json_array(draft.voiceNote ->> 'path', draft.voiceNote ->> 'sha256'),
      'copies', json((
        select json_group_array(json_array(fileName, copy.sha256, sizeBytes))
        from backup.backupFiles copy where copy.photoId = photo.id
      ))
    ) as value
    from json_each(${JSON.stringify(photoIds)}) requested
    cross join ${schema}.photos photo on photo.id = requested.value
    left join ${schema}.voiceNotes voice on voice.photoId = photo.id
    left join ${schema}.photoDrafts draft on draft.photoId = photo.id`;
  return selectJsonValues<PhotoFileRow>(database, query).map(buildFileSet);
};

/** A source file is one that the app cannot generate again. */
export const isSourceFile = ({ kind }: PhotoFile): boolean => kind === 'original' || kind === 'voice';

/** The files that Free up space removes. */
export const isFullSizeImage = ({ kind }: PhotoFile): boolean => kind === 'original' || kind === 'stamped';

export const createDamageReport = (): DamageReport => ({ fileCount: 0, listedFiles: [], photoIds: [] });

export const reportDamagedFiles = (
  report: DamageReport,
  indexDatabase: Database,
  photoId: string,
  files: PhotoFile[],
): void => {
  report.fileCount += files.length;
  if (files.length > 0 && report.photoIds.length < MAX_DAMAGED_PHOTO_IDS) report.photoIds.push(photoId);
  for (const { fileName } of files.slice(0, MAX_LISTED_FILES - report.listedFiles.length)) {
    report.listedFiles.push({ fileName, photoLabel: describePhoto(getPhoto(indexDatabase, photoId)) });
  }
};

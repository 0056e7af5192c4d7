import { sql } from 'drizzle-orm';
import { findStepPhoto } from '@/services/surveys/surveySteps';
import type { PhotoName } from '@/types/export.types';
import type { Database } from '@/types/storage.types';
import { createNameAllocator } from '@/utils/createNameAllocator';
import { groupByKey } from '@/utils/groupByKey';
import { mapInBatches } from '@/utils/mapInBatches';
import { sanitizeFileName } from '@/utils/sanitizeFileName';
import { assignSequenceNumbers, readSequences, type SequenceMember } from './assignSequenceNumbers';
import { buildFileNameValues, type PhotoNumbers } from './buildFileNameValues';
import { formatBaseName, hasPatternToken } from './fileNamePattern';
import { listNamingRows, type NamingRow } from './listNamingRows';

// Each photo brings the other photos of its point.
const PHOTOS_PER_BATCH = 12;

// formatBaseName never outputs two consecutive separators, so a suffixed name cannot equal an unsuffixed one.
const SUFFIX_SEPARATOR = '--';

/** Removes the suffix that distinguishes equal names from a path that has an extension. */
export const removeNumberSuffix = (path: string): string => path.replace(/--\d+(?=\.\w+$)/, '');

type NameLookup = (photoId: string) => PhotoName;

interface NamedRow {
  row: NamingRow;
  baseName: string;
}

const usesStepNumber = ({ pointId, settings }: NamingRow): boolean =>
  pointId !== null && hasPatternToken(settings.fileNamePattern, 'stepNumber');

const findStepIndex = ({ template, photoStep }: NamingRow): number =>
  template?.photoSteps.indexOf(photoStep ?? '') ?? -1;

/** Numbers the photos of each point. The step numbers of its additional photos follow those of the steps. */
const assignPhotoNumbers = (transaction: Database, rows: NamingRow[]): ((row: NamingRow) => PhotoNumbers | null) => {
  const getPointMember = ({ id, pointId }: NamingRow): SequenceMember => ({
    sequenceId: `point/${pointId}`,
    memberId: id,
  });
  const getAdditionalMember = ({ id, pointId }: NamingRow): SequenceMember => ({
    sequenceId: `additional/${pointId}`,
    memberId: id,
  });
  const getNumber = assignSequenceNumbers(transaction, [
    ...rows.filter(({ pointId }) => pointId !== null).map(getPointMember),
    ...rows.filter((row) => usesStepNumber(row) && findStepIndex(row) === -1).map(getAdditionalMember),
  ]);

  return (row) => {
    if (row.pointId === null) return null;
    const stepIndex = findStepIndex(row);
    const stepCount = row.template?.photoSteps.length ?? 0;
    return {
      photoNumber: getNumber(getPointMember(row)),
      stepNumber: stepIndex === -1 ? stepCount + getNumber(getAdditionalMember(row)) : stepIndex + 1,
    };
  };
};

/** A name with a step number is unique in its mission, and any other on the phone. */
const getNameSequenceId = ({ row, baseName }: NamedRow): string =>
  `name/${usesStepNumber(row) ? `${row.missionId}/` : ''}${baseName.toLowerCase()}`;

/** Version 1 dropped the letters that are now transliterated. A photo that it named so keeps that name. */
const formatUnsuffixedName = (database: Database, row: NamingRow, numbers: PhotoNumbers | null): string => {
  const values = buildFileNameValues(row, numbers);
  const baseName = formatBaseName(row.settings.fileNamePattern, values);
  const version1Name = formatBaseName(row.settings.fileNamePattern, values, sanitizeFileName);
  const isPointRenamed = row.listedName !== null && row.listedName !== row.pointName;
  if (version1Name === baseName || isPointRenamed) return baseName;

  const sequenceId = getNameSequenceId({ row, baseName: version1Name });
  return readSequences(database, [sequenceId]).get(sequenceId)?.includes(row.id) ? version1Name : baseName;
};

/**
 * Suffixes equal names. With a step number, the unsuffixed name belongs to the step, and so to whichever photo stands
 * for it in the point's current survey.
 */
const assignSuffixes = (transaction: Database, namedRows: NamedRow[]): NamedRow[] => {
  const rowsBySurvey = groupByKey(
    namedRows.map(({ row }) => row),
    ({ surveyId }) => surveyId,
  );
  const hasStepName = ({ row }: NamedRow): boolean => usesStepNumber(row) && findStepIndex(row) !== -1;
  const getStepMember = (namedRow: NamedRow): SequenceMember => {
    const { pointId, template, photoStep } = namedRow.row;
    return { sequenceId: getNameSequenceId(namedRow), memberId: `${pointId}/${template?.name}/${photoStep}` };
  };
  const getMember = (namedRow: NamedRow): SequenceMember => {
    const { id, isCurrent, surveyId, photoStep } = namedRow.row;
    const isStepPhoto =
      hasStepName(namedRow) && isCurrent && findStepPhoto(rowsBySurvey.get(surveyId) ?? [], photoStep ?? '')?.id === id;
    return isStepPhoto ? getStepMember(namedRow) : { sequenceId: getNameSequenceId(namedRow), memberId: id };
  };

  const stepMembers = namedRows.filter(hasStepName).map(getStepMember);
  const getSuffix = assignSequenceNumbers(transaction, [...stepMembers, ...namedRows.map(getMember)]);
  return namedRows.map((namedRow) => {
    const suffix = getSuffix(getMember(namedRow));
    return suffix === 1 ? namedRow : { ...namedRow, baseName: `${namedRow.baseName}${SUFFIX_SEPARATOR}${suffix}` };
  });
};

/** Names one batch of photos, oldest first. Runs inside the caller's transaction. */
export const reserveBaseNames = (transaction: Database, photoIds: string[]): NamedRow[] => {
  const rows = listNamingRows(transaction, photoIds);
  const getNumbers = assignPhotoNumbers(transaction, rows);
  const namedRows = rows.map((row) => ({ row, baseName: formatUnsuffixedName(transaction, row, getNumbers(row)) }));
  const requestedIds = new Set(photoIds);
  return assignSuffixes(transaction, namedRows).filter(({ row }) => requestedIds.has(row.id));
};

const previewBaseNames = (transaction: Database, photoIds: string[]): NamedRow[] => {
  transaction.run(sql`savepoint preview`);
  const namedRows = reserveBaseNames(transaction, photoIds);
  transaction.run(sql`rollback to preview`);
  return namedRows;
};

const resolvePhotoNames = async (
  database: Database,
  photoIds: string[],
  resolveBaseNames: typeof reserveBaseNames,
  onBatchEnd: () => Promise<void>,
): Promise<NameLookup> => {
  const { isAllocated, allocateName } = createNameAllocator();
  const buildEntry = ({ row, baseName: reservedName }: NamedRow): [string, PhotoName] => {
    const formatToken = (token: 'missionName' | 'pointName'): string =>
      formatBaseName(`{${token}}`, { [token]: row[token] ?? '' });
    // Two missions can have reserved the same name.
    const missionSuffix = isAllocated(reservedName) ? SUFFIX_SEPARATOR + formatToken('missionName') : '';
    const baseName = allocateName(reservedName + missionSuffix);
    const hasDirectory = row.settings.hasPointDirectories && row.pointId !== null;
    return [row.id, { baseName, relativePath: hasDirectory ? `${formatToken('pointName')}/${baseName}` : baseName }];
  };
  const resolveBatch = (batch: string[]): [string, PhotoName][] =>
    database.transaction((transaction) => resolveBaseNames(transaction, batch)).map(buildEntry);

  const namesByPhotoId = new Map(await mapInBatches(photoIds, resolveBatch, onBatchEnd, PHOTOS_PER_BATCH));
  return (photoId) => {
    const name = namesByPhotoId.get(photoId);
    if (!name) throw new Error(`Photo has no name: photoId=${photoId}`);
    return name;
  };
};

/**
 * Gives each of `photoIds` a different name. Numbers and suffixes are stored, so a photo keeps them after others are
 * moved or deleted. Awaits `onBatchEnd` between transactions.
 */
export const reservePhotoNames = (
  database: Database,
  photoIds: string[],
  onBatchEnd: () => Promise<void> = () => Promise.resolve(),
): Promise<NameLookup> => resolvePhotoNames(database, photoIds, reserveBaseNames, onBatchEnd);

/** Like `reservePhotoNames`, but stores nothing. A name that is not yet reserved may get another suffix when it is. */
export const previewPhotoNames = (
  database: Database,
  photoIds: string[],
  onBatchEnd: () => Promise<void>,
): Promise<NameLookup> => resolvePhotoNames(database, photoIds, previewBaseNames, onBatchEnd);

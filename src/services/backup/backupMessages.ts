import { formatRelative } from 'date-fns/formatRelative';
import { getDateLocale, i18n } from '@/i18n/i18n';
import { formatByteSize } from '@/i18n/localizedFormats';
import type {
  BackupResult,
  DamagedFile,
  FoundBackup,
  RestorePlan,
  RestoreResult,
  ValidBackup,
} from '@/types/backup.types';
import { describePhoto, joinLabels } from '@/utils/photoLabels';
import { getInstallationDirectoryName } from './backupLayout';

const MAX_LISTED_FILES = 10;

const joinParagraphs = (paragraphs: (string | false)[]): string => paragraphs.filter(Boolean).join('\n\n');

const formatList = (heading: string, items: string[]): string => [heading, ...items].join('\n• ');

const formatDamagedFiles = (location: 'onPhone' | 'inBackup', damagedFiles: DamagedFile[]): string => {
  if (damagedFiles.length === 0) return '';
  const items: string[] = damagedFiles
    .slice(0, MAX_LISTED_FILES)
    .map(({ photo, fileName }) => i18n.t('backup.damagedFiles.item', { fileName, photo: describePhoto(photo) }));
  const unlistedCount = damagedFiles.length - items.length;
  if (unlistedCount > 0) items.push(i18n.t('backup.damagedFiles.more', { count: unlistedCount }));
  return formatList(i18n.t(`backup.damagedFiles.${location}`, { count: damagedFiles.length }), items);
};

/** Returns "yesterday at 17:05", or a date after a week. */
export const formatBackupTime = (time: number): string => formatRelative(time, Date.now(), { locale: getDateLocale() });

export const describeBackupResult = ({ photoCount, copiedBytes, damagedFiles }: BackupResult): string =>
  joinParagraphs([
    i18n.t('backup.backupResult.content', { count: photoCount }),
    copiedBytes > 0 && i18n.t('backup.backupResult.copiedSize', { size: formatByteSize(copiedBytes) }),
    formatDamagedFiles('onPhone', damagedFiles),
    i18n.t('backup.backupResult.ejectAdvice'),
  ]);

/** Returns a two-line label that tells the installations of one directory apart. */
export const describeInstallation = (backup: FoundBackup, ownInstallationId: string): string => {
  const { name } = backup.directory;
  const title = name === getInstallationDirectoryName(ownInstallationId) ? i18n.t('backup.choice.thisPhone') : name;
  if (backup.status !== 'valid') return `${title}\n${i18n.t(`backup.choice.${backup.status}`)}`;

  const { createdAt, photos } = backup.manifest;
  return `${title}\n${joinLabels([i18n.t('common.photoCount', { count: photos.length }), formatBackupTime(createdAt)])}`;
};

/** Returns one line for each kind of content that `plan` adds. */
export const listPlanAdditions = (plan: RestorePlan): string[] => {
  const newMissionIds = new Set(plan.missions.map(({ id }) => id));
  const counts = [
    ['photos', plan.photoJobs.filter(({ isNewPhoto }) => isNewPhoto).length],
    ['files', plan.photoJobs.flatMap(({ isNewPhoto, files }) => (isNewPhoto ? [] : files)).length],
    ['missions', plan.missions.length],
    ['points', plan.missionPoints.filter(({ missionId }) => !newMissionIds.has(missionId)).length],
    ['templates', plan.templates.length],
    ['settings', Object.keys(plan.settings).length],
  ] as const;
  return counts.filter(([, count]) => count > 0).map(([kind, count]) => i18n.t(`backup.additions.${kind}`, { count }));
};

export const describeRestorePlan = ({ manifest, damagedManifestNames }: ValidBackup, plan: RestorePlan): string => {
  const additions = listPlanAdditions(plan);
  const time = formatBackupTime(manifest.createdAt);
  const trashedJobs = plan.photoJobs.filter(({ isNewPhoto, rows }) => isNewPhoto && rows.photo.status === 'trashed');
  return joinParagraphs([
    damagedManifestNames.length > 0 && i18n.t('backup.plan.fallback', { fileName: damagedManifestNames[0] }),
    additions.length > 0
      ? formatList(i18n.t('backup.plan.additions', { time }), additions)
      : i18n.t('backup.plan.noAdditions', { time }),
    plan.sizeBytes > 0 && i18n.t('backup.plan.mergeRule', { size: formatByteSize(plan.sizeBytes) }),
    trashedJobs.length > 0 && i18n.t('backup.plan.trashed', { count: trashedJobs.length }),
    plan.locallyTrashedCount > 0 && i18n.t('backup.plan.locallyTrashed', { count: plan.locallyTrashedCount }),
    formatDamagedFiles('inBackup', plan.damagedFiles),
  ]);
};

export const describeRestoreResult = ({ photoCount, damagedFiles }: RestoreResult): string =>
  joinParagraphs([
    photoCount > 0 && i18n.t('backup.restoreResult.photos', { count: photoCount }),
    formatDamagedFiles('inBackup', damagedFiles),
    i18n.t(damagedFiles.length > 0 ? 'backup.restoreResult.partial' : 'backup.restoreResult.complete'),
  ]);

import { formatRelative } from 'date-fns/formatRelative';
import { getDateLocale, i18n } from '@/i18n/i18n';
import { formatByteSize } from '@/i18n/localizedFormats';
import type {
  BackupResult,
  BackupStatus,
  CheckResult,
  DamageReport,
  FoundBackup,
  ValidBackup,
} from '@/types/backup.types';
import { joinLabels } from '@/utils/photoLabels';

export const joinParagraphs = (paragraphs: (string | false)[]): string => paragraphs.filter(Boolean).join('\n\n');

export const describeDamage = (location: 'onPhone' | 'inBackup', { fileCount, listedFiles }: DamageReport): string => {
  if (fileCount === 0) return '';
  const items: string[] = listedFiles.map(({ photoLabel, fileName }) =>
    i18n.t('backup.damagedFiles.item', { fileName, photo: photoLabel }),
  );
  if (fileCount > items.length) items.push(i18n.t('backup.damagedFiles.more', { count: fileCount - items.length }));
  return [i18n.t(`backup.damagedFiles.${location}`, { count: fileCount }), ...items].join('\n• ');
};

/** Returns an empty string unless a later index than that of `backup` is damaged. */
export const describeFallback = ({ damagedFileNames }: ValidBackup): string =>
  damagedFileNames.length > 0 ? i18n.t('backup.fallback') : '';

/** Returns "yesterday at 17:05", or a date after a week. */
export const formatBackupTime = (time: number): string => formatRelative(time, Date.now(), { locale: getDateLocale() });

/** Says what the last backup lacks, or what to do about it. */
export const describeBackupStatus = ({
  state,
  lastBackup,
  pendingPhotoCount,
  pendingChangeCount,
}: BackupStatus): string => {
  const pendingWork = joinLabels([
    pendingPhotoCount > 0 && i18n.t('backup.status.pendingPhotos', { count: pendingPhotoCount }),
    pendingChangeCount > 0 && i18n.t('backup.status.pendingChanges', { count: pendingChangeCount }),
  ]);
  if (state !== 'damaged') return pendingWork || i18n.t(`backup.status.advice.${state}`);
  return joinParagraphs([
    i18n.t('backup.status.damagedFiles', { count: lastBackup?.damagedFileCount ?? 0 }),
    pendingWork,
  ]);
};

export const describeBackupResult = (result: BackupResult): string =>
  joinParagraphs([
    i18n.t('backup.backupResult.content', { count: result.photoCount }),
    result.copiedBytes > 0 && i18n.t('backup.backupResult.copiedSize', { size: formatByteSize(result.copiedBytes) }),
    describeDamage('onPhone', result.damage),
    result.repairableCount > 0 && i18n.t('backup.backupResult.repairable', { count: result.repairableCount }),
    result.absentImageCount > 0 && i18n.t('backup.backupResult.absentImages', { count: result.absentImageCount }),
    result.newerRowCount > 0 && i18n.t('backup.backupResult.newerRows'),
    i18n.t('backup.backupResult.ejectAdvice'),
  ]);

export const describeCheckResult = (backup: ValidBackup, { fileCount, repairedCount, damage }: CheckResult): string =>
  joinParagraphs([
    describeFallback(backup),
    i18n.t('backup.checkResult.filesRead', { count: fileCount, time: formatBackupTime(backup.createdAt) }),
    repairedCount > 0 && i18n.t('backup.checkResult.repaired', { count: repairedCount }),
    describeDamage('inBackup', damage),
    repairedCount + damage.fileCount > 0 && i18n.t('backup.checkResult.advice'),
  ]);

/** Returns a two-line label that tells the backups of one directory apart. */
export const describeFoundBackup = (backup: FoundBackup, ownInstallationId: string): string => {
  const { installationId, directory } = backup;
  const otherTitle = installationId ? i18n.t('backup.choice.otherPhone', { installationId }) : directory.name;
  const title = installationId === ownInstallationId ? i18n.t('backup.choice.thisPhone') : otherTitle;
  if (backup.status !== 'valid') return `${title}\n${i18n.t(`backup.choice.${backup.status}`)}`;

  const content = joinLabels([
    i18n.t('common.photoCount', { count: backup.photoCount }),
    formatBackupTime(backup.createdAt),
  ]);
  return `${joinLabels([title, backup.isRetained && i18n.t('backup.choice.retained')])}\n${content}`;
};

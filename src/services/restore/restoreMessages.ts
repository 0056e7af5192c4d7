import { i18n } from '@/i18n/i18n';
import { formatByteSize } from '@/i18n/localizedFormats';
import { describeDamage, describeFallback, formatBackupTime, joinParagraphs } from '@/services/backup/backupMessages';
import type { OptionalGroup, RestorePlan, RestoreResult, RowCounts } from '@/types/restore.types';
import { joinLabels } from '@/utils/photoLabels';
import { TEMPLATES_GROUP_KEY } from './plannedRows';

/** In the order of display. */
export const COUNTED_TABLE_NAMES = [
  'photos',
  'missions',
  'missionPoints',
  'surveys',
  'pointVisits',
  'spans',
  'missionLayers',
  'templates',
  'appSettings',
] as const;

/** Returns "3 photos · 1 mission", or an empty string if every count is 0. */
export const describeRowCounts = (rowCounts: RowCounts): string =>
  joinLabels(
    COUNTED_TABLE_NAMES.map((tableName) => {
      const count = rowCounts[tableName] ?? 0;
      return count > 0 && i18n.t(`restore.counts.${tableName}`, { count });
    }),
  );

/** Returns whether the plan changes something even if the user includes no optional group. */
export const hasRequiredChanges = ({ addedCounts, updatedCounts, repairCount, conflicts }: RestorePlan): boolean =>
  [...Object.values(addedCounts), ...Object.values(updatedCounts), repairCount, conflicts.length].some(
    (count) => count > 0,
  );

export const describeOptionalGroup = (group: OptionalGroup): { label: string; caption: string } => ({
  label:
    group.missionName ??
    i18n.t(group.groupKey === TEMPLATES_GROUP_KEY ? 'restore.templatesGroup' : 'storage.noMission'),
  caption: joinLabels([describeRowCounts(group.rowCounts), group.sizeBytes > 0 && formatByteSize(group.sizeBytes)]),
});

export const describeTrashedPhotos = ({ trashedCount, locallyTrashedCount }: RestorePlan): string =>
  joinParagraphs([
    trashedCount > 0 && i18n.t('restore.trashed', { count: trashedCount }),
    locallyTrashedCount > 0 && i18n.t('restore.locallyTrashed', { count: locallyTrashedCount }),
  ]);

export const describeEmptyPlan = (plan: RestorePlan): string =>
  joinParagraphs([
    describeFallback(plan.backup),
    i18n.t('restore.emptyMessage', { time: formatBackupTime(plan.backup.createdAt) }),
    describeTrashedPhotos(plan),
  ]);

export const describeRestoreResult = ({
  addedPhotoCount,
  updatedRowCount,
  repairedPhotoCount,
  damage,
}: RestoreResult): string =>
  joinParagraphs([
    addedPhotoCount > 0 && i18n.t('restore.result.added', { count: addedPhotoCount }),
    updatedRowCount > 0 && i18n.t('restore.result.updated', { count: updatedRowCount }),
    repairedPhotoCount > 0 && i18n.t('restore.result.repaired', { count: repairedPhotoCount }),
    describeDamage('inBackup', damage),
    i18n.t(damage.fileCount > 0 ? 'restore.result.partial' : 'restore.result.complete'),
  ]);

import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { CardList } from '@/components/shared/CardList';
import { FooterBar } from '@/components/shared/FooterBar';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { useExitGuard } from '@/hooks/navigation/useExitGuard';
import { formatByteSize } from '@/i18n/localizedFormats';
import { formatBackupTime } from '@/services/backup/backupMessages';
import { computeRestoreSize } from '@/services/restore/planRestore';
import { hasRequiredChanges } from '@/services/restore/restoreMessages';
import { spacing } from '@/theme/dimensions';
import type { RestoreChoices, RestoreReviewRequest } from '@/types/restore.types';
import { ConflictCard } from './ConflictCard';
import { ConflictListHeader } from './ConflictListHeader';
import { OptionalGroupList } from './OptionalGroupList';
import { RestoreSummaryCard } from './RestoreSummaryCard';

/** Shows what a restore changes, and takes the user's choices. Back cancels it. */
export const RestoreReview: FC<RestoreReviewRequest> = ({ plan, defaultChoices, onClose }) => {
  const { t } = useTranslation();
  const [choices, setChoices] = useState(defaultChoices);
  const sizeBytes = computeRestoreSize(plan, choices);
  useExitGuard(true, () => onClose(null));

  const setIncluded = (listName: keyof RestoreChoices, key: string, isIncluded: boolean): void => {
    const otherKeys = choices[listName].filter((otherKey) => otherKey !== key);
    setChoices({ ...choices, [listName]: isIncluded ? [...otherKeys, key] : otherKeys });
  };

  const handleSelectAll = (takesBackup: boolean): void =>
    setChoices({
      ...choices,
      backupConflictKeys: takesBackup ? plan.conflicts.map(({ conflictKey }) => conflictKey) : [],
    });

  const listHeader = (
    <>
      <RestoreSummaryCard plan={plan} />
      {(['freed', 'deleted'] as const).map((kind) => (
        <OptionalGroupList
          key={kind}
          kind={kind}
          groups={plan.optionalGroups.filter((group) => group.kind === kind)}
          includedKeys={choices.groupKeys}
          onChange={(groupKey, isIncluded) => setIncluded('groupKeys', groupKey, isIncluded)}
        />
      ))}
      {plan.conflicts.length > 0 && (
        <ConflictListHeader conflictCount={plan.conflicts.length} onSelectAll={handleSelectAll} />
      )}
    </>
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('restore.title')}
          subtitle={formatBackupTime(plan.backup.createdAt)}
          onBack={() => onClose(null)}
        />
      }
    >
      {plan.backup.damagedFileNames.length > 0 && <Banner icon="warning" message={t('backup.fallback')} />}
      <CardList
        items={plan.conflicts}
        getKey={({ conflictKey }) => conflictKey}
        header={listHeader}
        renderCard={(conflict) => (
          <ConflictCard
            conflict={conflict}
            takesBackup={choices.backupConflictKeys.includes(conflict.conflictKey)}
            onChange={(takesBackup) => setIncluded('backupConflictKeys', conflict.conflictKey, takesBackup)}
          />
        )}
      />
      <FooterBar style={styles.footer}>
        {sizeBytes > 0 && (
          <AppText variant="caption" color="caption">
            {t('restore.size', { size: formatByteSize(sizeBytes) })}
          </AppText>
        )}
        <Button
          icon="settings-backup-restore"
          label={t('restore.confirm')}
          disabled={!hasRequiredChanges(plan) && choices.groupKeys.length === 0}
          onPress={() => onClose(choices)}
        />
      </FooterBar>
    </Screen>
  );
};

const styles = StyleSheet.create({
  footer: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});

import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { RestoreReview } from '@/components/restore/RestoreReview';
import { CardList } from '@/components/shared/CardList';
import { MessageView } from '@/components/shared/MessageView';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { MissionUsageCard } from '@/components/storage/MissionUsageCard';
import { StorageOverview } from '@/components/storage/StorageOverview';
import { useRestoreBackup } from '@/hooks/backup/useRestoreBackup';
import { useFreeUpSpace } from '@/hooks/storage/useFreeUpSpace';
import { useGetStorageUsageQuery } from '@/store/storageEndpoints';
import type { RootScreenProps } from '@/types/navigation.types';

export const StorageScreen: FC<RootScreenProps<'Storage'>> = ({ navigation }) => {
  const { t } = useTranslation();
  const usageQuery = useGetStorageUsageQuery();
  const freeUpSpace = useFreeUpSpace();
  const { review, startRestore } = useRestoreBackup();

  if (review) return <RestoreReview {...review} />;
  return (
    <Screen header={<ScreenHeader title={t('storage.title')} onBack={() => navigation.goBack()} />}>
      <QueryView query={usageQuery}>
        {(usage) => (
          <CardList
            items={usage.missions}
            getKey={({ missionId }) => missionId ?? ''}
            header={<StorageOverview usage={usage} />}
            emptyView={
              <MessageView icon="photo-library" title={t('storage.emptyTitle')} message={t('storage.emptyMessage')} />
            }
            renderCard={(missionUsage) => (
              <MissionUsageCard
                usage={missionUsage}
                onFreeUp={() => freeUpSpace(missionUsage.missionId)}
                onRestore={() => startRestore(missionUsage)}
              />
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
};

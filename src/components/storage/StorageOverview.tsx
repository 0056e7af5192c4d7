import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { CardTitle } from '@/components/shared/CardTitle';
import { NavigationCard } from '@/components/shared/NavigationCard';
import { StatusBadge } from '@/components/shared/StatusBadge';
import { formatByteSize } from '@/i18n/localizedFormats';
import { LOW_STORAGE_BYTES } from '@/services/storage/freeSpace';
import { palette } from '@/theme/palette';
import type { StorageUsage } from '@/types/storageUsage.types';
import { joinLabels } from '@/utils/photoLabels';

interface StorageOverviewProps {
  usage: StorageUsage;
}

export const StorageOverview: FC<StorageOverviewProps> = ({ usage: { freeBytes, missions, trash } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const usedBytes = missions.reduce((sum, { sizeBytes }) => sum + sizeBytes, trash.sizeBytes);

  return (
    <>
      <Card>
        {freeBytes !== null && (
          <CardTitle title={t('storage.freeSpace', { size: formatByteSize(freeBytes) })}>
            {freeBytes < LOW_STORAGE_BYTES ? (
              <StatusBadge icon="warning" text={t('storage.badge.low')} color={palette.poor} />
            ) : (
              <StatusBadge icon="check-circle" text={t('storage.badge.enough')} color={palette.good} />
            )}
          </CardTitle>
        )}
        <AppText>{t('storage.usedSpace', { size: formatByteSize(usedBytes) })}</AppText>
      </Card>
      {trash.photoCount > 0 && (
        <NavigationCard
          icon="delete"
          label={t('storage.trash')}
          caption={joinLabels([t('common.photoCount', { count: trash.photoCount }), formatByteSize(trash.sizeBytes)])}
          onPress={() => navigation.navigate('Trash')}
        />
      )}
      {missions.length > 0 && (
        <AppText variant="caption" color="caption">
          {t('storage.hint')}
        </AppText>
      )}
    </>
  );
};

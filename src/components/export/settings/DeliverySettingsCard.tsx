import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationCard } from '@/components/shared/NavigationCard';
import { useExampleFileName } from '@/hooks/export/useExampleFileName';
import { useGetDeliveryFormQuery } from '@/store/exportEndpoints';
import { joinLabels } from '@/utils/photoLabels';
import { formatSizeLimit } from './formatSizeLimit';

interface DeliverySettingsCardProps {
  /** Null for the app's defaults. */
  missionId: string | null;
}

export const DeliverySettingsCard: FC<DeliverySettingsCardProps> = ({ missionId }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { values, exampleValues = {} } = useGetDeliveryFormQuery(missionId).data ?? {};
  const exampleFileName = useExampleFileName(values?.fileNamePattern ?? '', exampleValues);
  const caption =
    values &&
    joinLabels([
      exampleFileName,
      values.maxLongSidePx !== null && t('delivery.pixels', { size: values.maxLongSidePx }),
      values.maxFileSizeBytes !== null && formatSizeLimit(values.maxFileSizeBytes),
      values.maxPartSizeBytes !== null && t('delivery.partsOf', { size: formatSizeLimit(values.maxPartSizeBytes) }),
      values.includesOriginals && t('delivery.originals'),
    ]);

  return (
    <NavigationCard
      icon="tune"
      label={t('delivery.title')}
      caption={caption}
      onPress={() => navigation.navigate('DeliverySettings', { missionId })}
    />
  );
};

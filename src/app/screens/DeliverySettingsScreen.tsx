import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { DeliverySettingsForm } from '@/components/export/settings/DeliverySettingsForm';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { useGetDeliveryFormQuery } from '@/store/exportEndpoints';
import type { RootScreenProps } from '@/types/navigation.types';

export const DeliverySettingsScreen: FC<RootScreenProps<'DeliverySettings'>> = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { missionId } = route.params;
  const formQuery = useGetDeliveryFormQuery(missionId);
  const subtitle = formQuery.data?.missionName ?? undefined;

  return (
    <Screen
      header={<ScreenHeader title={t('delivery.title')} subtitle={subtitle} onBack={() => navigation.goBack()} />}
    >
      <QueryView query={formQuery}>{(form) => <DeliverySettingsForm missionId={missionId} form={form} />}</QueryView>
    </Screen>
  );
};

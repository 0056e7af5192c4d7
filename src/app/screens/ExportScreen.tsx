import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportForm } from '@/components/export/ExportForm';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import type { RootScreenProps } from '@/types/navigation.types';

export const ExportScreen: FC<RootScreenProps<'Export'>> = ({ navigation, route }) => {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('exporting.title')} onBack={() => navigation.goBack()} />}>
      <ExportForm source={route.params.source} />
    </Screen>
  );
};

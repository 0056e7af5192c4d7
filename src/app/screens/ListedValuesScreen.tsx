import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldColumnList } from '@/components/listedValues/FieldColumnList';
import { NotFoundView } from '@/components/shared/NotFoundView';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { useGetMissionSummaryQuery } from '@/store/missionEndpoints';
import type { RootScreenProps } from '@/types/navigation.types';

/** Pairs the fields of a mission's template with the columns of its list. Each change applies immediately. */
export const ListedValuesScreen: FC<RootScreenProps<'ListedValues'>> = ({ navigation, route }) => {
  const { t } = useTranslation();
  const query = useGetMissionSummaryQuery(route.params.missionId);
  const header = (
    <ScreenHeader title={t('listedValues.title')} subtitle={query.data?.name} onBack={() => navigation.goBack()} />
  );
  return (
    <Screen header={header}>
      <QueryView query={query}>
        {(mission) => (mission ? <FieldColumnList mission={mission} /> : <NotFoundView recordType="mission" />)}
      </QueryView>
    </Screen>
  );
};

import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { DeliverySettingsCard } from '@/components/export/settings/DeliverySettingsCard';
import { ListedValuesCard } from '@/components/listedValues/ListedValuesCard';
import { ColumnSettings } from '@/components/missionSettings/ColumnSettings';
import { NameSetting } from '@/components/missionSettings/NameSetting';
import { TemplateSetting } from '@/components/missionSettings/TemplateSetting';
import { NavigationCard } from '@/components/shared/NavigationCard';
import { NotFoundView } from '@/components/shared/NotFoundView';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { ScrollContent } from '@/components/shared/ScrollContent';
import { useGetMissionSummaryQuery } from '@/store/missionEndpoints';
import type { RootScreenProps } from '@/types/navigation.types';

/** Each change applies immediately. */
export const MissionSettingsScreen: FC<RootScreenProps<'MissionSettings'>> = ({ navigation, route }) => {
  const { t } = useTranslation();
  const query = useGetMissionSummaryQuery(route.params.missionId);
  const header = (
    <ScreenHeader title={t('missions.settings.title')} subtitle={query.data?.name} onBack={() => navigation.goBack()} />
  );
  return (
    <Screen header={header}>
      <QueryView query={query}>
        {(mission) =>
          mission ? (
            <ScrollContent>
              <NameSetting mission={mission} />
              <TemplateSetting mission={mission} />
              <ListedValuesCard mission={mission} />
              <ColumnSettings mission={mission} />
              <DeliverySettingsCard missionId={mission.id} />
              <NavigationCard
                icon="polyline"
                label={t('missionLayers.title')}
                onPress={() => navigation.navigate('MissionLayers', { missionId: mission.id })}
              />
            </ScrollContent>
          ) : (
            <NotFoundView recordType="mission" />
          )
        }
      </QueryView>
    </Screen>
  );
};

import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AddLayersButton } from '@/components/missionLayers/AddLayersButton';
import { MissionLayerCard } from '@/components/missionLayers/MissionLayerCard';
import { Button } from '@/components/shared/Button';
import { FooterBar } from '@/components/shared/FooterBar';
import { MessageView } from '@/components/shared/MessageView';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { ScrollContent } from '@/components/shared/ScrollContent';
import { useListMissionLayersQuery } from '@/store/mapShapeEndpoints';
import { useGetMissionSummaryQuery } from '@/store/missionEndpoints';
import { spacing } from '@/theme/dimensions';
import type { RootScreenProps } from '@/types/navigation.types';

export const MissionLayersScreen: FC<RootScreenProps<'MissionLayers'>> = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { missionId } = route.params;
  const { data: mission } = useGetMissionSummaryQuery(missionId);
  const query = useListMissionLayersQuery(missionId);

  return (
    <Screen
      header={
        <ScreenHeader title={t('missionLayers.title')} subtitle={mission?.name} onBack={() => navigation.goBack()} />
      }
    >
      <QueryView query={query}>
        {(layers) =>
          layers.length === 0 ? (
            <MessageView icon="polyline" title={t('missionLayers.none')} message={t('missionLayers.introduction')} />
          ) : (
            <ScrollContent>
              {layers.map((layer) => (
                <MissionLayerCard key={layer.id} layer={layer} />
              ))}
            </ScrollContent>
          )
        }
      </QueryView>
      <FooterBar style={styles.footer}>
        {Boolean(query.data?.length) && (
          <Button
            variant="secondary"
            icon="map"
            label={t('guidance.showOnMap')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Map', params: { missionId } })}
          />
        )}
        <AddLayersButton missionId={missionId} />
      </FooterBar>
    </Screen>
  );
};

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, padding: spacing.md },
});

import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DeletableCard } from '@/components/mapFiles/DeletableCard';
import { AppText } from '@/components/shared/AppText';
import { useServices } from '@/contexts/ServicesContext';
import { deleteMissionLayer } from '@/services/missionLayers/editMissionLayers';
import type { MissionLayerSummary } from '@/services/missionLayers/missionLayerQueries';
import { spacing } from '@/theme/dimensions';
import { getMissionLayerStyle } from '@/theme/mapStyles';
import { palette } from '@/theme/palette';

interface MissionLayerCardProps {
  layer: MissionLayerSummary;
}

export const MissionLayerCard: FC<MissionLayerCardProps> = ({ layer }) => {
  const { t } = useTranslation();
  const services = useServices();
  const { id, name, sourceFile, featureCount, layerIndex } = layer;

  return (
    <DeletableCard
      name={name}
      confirmation={{ title: t('missionLayers.deleteTitle'), message: t('missionLayers.deleteMessage', { name }) }}
      onDelete={() => deleteMissionLayer(services, id)}
    >
      <View style={styles.legend}>
        <View style={[styles.swatch, { backgroundColor: getMissionLayerStyle(layerIndex).color }]} />
        <AppText variant="caption">{t('missionLayers.featureCount', { count: featureCount })}</AppText>
      </View>
      <AppText variant="caption" color="caption" numberOfLines={1} ellipsizeMode="middle">
        {sourceFile}
      </AppText>
    </DeletableCard>
  );
};

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  swatch: { width: 28, height: 9, borderWidth: 1, borderColor: palette.white },
});

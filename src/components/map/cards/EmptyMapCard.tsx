import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { MARKER_LAYERS } from '@/services/map/layerChoices';
import { useHasMapContentQuery } from '@/store/mapEndpoints';
import { spacing } from '@/theme/dimensions';
import type { MarkerLayer } from '@/types/mapCluster.types';
import { FloatingCard } from './FloatingCard';

interface EmptyMapCardProps {
  layers: MarkerLayer[];
  onShowAllLayers: () => void;
}

/** Gives the cause and the next action when `layers` have no marker anywhere. Otherwise it renders nothing. */
export const EmptyMapCard: FC<EmptyMapCardProps> = ({ layers, onShowAllLayers }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: hasContent = true } = useHasMapContentQuery(layers);
  if (hasContent) return null;

  const hasHiddenLayers = layers.length < MARKER_LAYERS.length;
  return (
    <FloatingCard style={styles.card}>
      <AppText variant="caption">{t(hasHiddenLayers ? 'map.emptyLayers' : 'map.empty')}</AppText>
      {hasHiddenLayers ? (
        <Button label={t('map.showAllLayers')} onPress={onShowAllLayers} />
      ) : (
        <Button
          icon="photo-camera"
          label={t('common.openCamera')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Capture' })}
        />
      )}
    </FloatingCard>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
});

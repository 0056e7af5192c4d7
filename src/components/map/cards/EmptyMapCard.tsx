import { useIsFocused, useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { MARKER_LAYERS } from '@/services/map/layerChoices';
import { useHasMapContentQuery } from '@/store/mapEndpoints';
import { spacing } from '@/theme/dimensions';
import type { MarkerFilter } from '@/types/mapCluster.types';
import { FloatingCard } from './FloatingCard';

interface EmptyMapCardProps {
  filter: MarkerFilter;
  onShowAll: () => void;
}

/** Gives the cause and the next action when `filter` leaves no marker anywhere. Otherwise it renders nothing. */
export const EmptyMapCard: FC<EmptyMapCardProps> = ({ filter, onShowAll }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: hasContent = true } = useHasMapContentQuery(useIsFocused() ? filter : skipToken);
  if (hasContent) return null;

  const isFiltered = filter.markerLayers.length < MARKER_LAYERS.length || filter.missionId !== null;
  return (
    <FloatingCard>
      <ScrollView contentContainerStyle={styles.content}>
        <AppText variant="caption">{t(isFiltered ? 'map.emptyLayers' : 'map.empty')}</AppText>
        {isFiltered ? (
          <Button label={t('map.showAllLayers')} onPress={onShowAll} />
        ) : (
          <Button
            icon="photo-camera"
            label={t('common.openCamera')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Capture' })}
          />
        )}
      </ScrollView>
    </FloatingCard>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.md },
});

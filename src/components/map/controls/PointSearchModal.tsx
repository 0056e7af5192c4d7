import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { ModalView } from '@/components/shared/ModalView';
import { NavigationCard } from '@/components/shared/NavigationCard';
import { NoMatchView } from '@/components/shared/NoMatchView';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { SearchField } from '@/components/shared/SearchField';
import type { MapPoint } from '@/services/map/searchMapPoints';
import { useSearchMapPointsQuery } from '@/store/mapEndpoints';
import { spacing } from '@/theme/dimensions';
import { pointStatusStyles } from '@/theme/pointStatusStyles';
import { joinLabels } from '@/utils/photoLabels';

interface PointSearchModalProps {
  missionId: string | null;
  /** Names what is searched: one mission, or all. */
  scopeName: string;
  onSelect: (point: MapPoint) => void;
  onClose: () => void;
}

export const PointSearchModal: FC<PointSearchModalProps> = ({ missionId, scopeName, onSelect, onClose }) => {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useSearchMapPointsQuery({ searchText, missionId });

  return (
    <ModalView onClose={onClose}>
      <Screen header={<ScreenHeader title={t('map.searchPoints')} subtitle={scopeName} onBack={onClose} />}>
        <SearchField
          autoFocus
          label={t('map.pointName')}
          value={searchText}
          style={styles.search}
          onChangeText={setSearchText}
        />
        <QueryView query={query}>
          {(points) => (
            <FlatList
              data={points}
              keyboardShouldPersistTaps="handled"
              keyboardDismissMode="on-drag"
              contentContainerStyle={styles.results}
              ListEmptyComponent={NoMatchView}
              renderItem={({ item: point }) => {
                const status = point.visitOutcome ?? 'pending';
                return (
                  <NavigationCard
                    icon={pointStatusStyles[status].icon}
                    label={point.name}
                    caption={joinLabels([
                      t(`missions.pointStatus.${status}`),
                      ...point.matchingValues,
                      missionId === null && point.missionName,
                    ])}
                    onPress={() => onSelect(point)}
                  />
                );
              }}
            />
          )}
        </QueryView>
      </Screen>
    </ModalView>
  );
};

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginTop: spacing.lg },
  results: { gap: spacing.sm, padding: spacing.lg },
});

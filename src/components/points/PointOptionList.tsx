import { useState, type FC, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CardList } from '@/components/shared/CardList';
import { MessageView } from '@/components/shared/MessageView';
import { NoMatchView } from '@/components/shared/NoMatchView';
import { QueryView } from '@/components/shared/QueryView';
import { SearchField } from '@/components/shared/SearchField';
import { SelectField } from '@/components/shared/SelectField';
import { usePointOrder } from '@/hooks/missions/usePointOrder';
import { usePointSearch } from '@/hooks/missions/usePointSearch';
import { useGetChecklistQuery } from '@/store/missionEndpoints';
import { spacing } from '@/theme/dimensions';
import type { MissionSummary } from '@/types/mission.types';
import { AddPointButton } from './AddPointButton';
import { PointCard } from './PointCard';

interface PointOptionListProps extends PropsWithChildren {
  missions: MissionSummary[];
  initialMission: MissionSummary;
  onPick: (pointId: string) => void;
}

/** One mission's points, nearest first. Its children precede them, except during a search. */
export const PointOptionList: FC<PointOptionListProps> = ({ missions, initialMission, onPick, children }) => {
  const { t } = useTranslation();
  const [missionId, setMissionId] = useState(initialMission.id);
  const [searchText, setSearchText] = useState('');
  const mission = missions.find(({ id }) => id === missionId) ?? initialMission;
  const query = useGetChecklistQuery(mission.id);
  const { sortedPoints } = usePointOrder(query.data?.points ?? [], 'nearest');
  const listedPoints = usePointSearch(mission.id, sortedPoints, searchText);

  const missionOptions = missions.map(({ id, name, visitedCount, pointCount }) => ({
    value: id,
    name,
    caption: t('missions.progress', { visitedCount, pointCount }),
  }));
  const header = (
    <>
      {children}
      <SelectField
        icon="flag"
        label={t('missions.changeMission')}
        options={missionOptions}
        value={mission.id}
        onChange={setMissionId}
      />
    </>
  );
  const emptyView =
    mission.pointCount === 0 ? (
      <MessageView
        icon="add-location-alt"
        title={t('missions.noPointsTitle')}
        message={t('missions.noPointsMessage')}
      />
    ) : (
      <NoMatchView />
    );

  return (
    <>
      <View style={styles.toolbar}>
        <SearchField
          label={t('missions.searchPoints')}
          placeholder={t('missions.searchPlaceholder')}
          value={searchText}
          style={styles.search}
          onChangeText={setSearchText}
        />
        <AddPointButton isIconOnly mission={mission} onAdded={onPick} />
      </View>
      <QueryView query={query}>
        {() => (
          <CardList
            // A new result gets a new list, scrolled to the top. See PhotoGrid.
            key={searchText}
            items={listedPoints}
            getKey={({ id }) => id}
            header={searchText === '' && header}
            emptyView={emptyView}
            renderCard={(point) => <PointCard point={point} searchText={searchText} onPress={() => onPick(point.id)} />}
          />
        )}
      </QueryView>
    </>
  );
};

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  search: { flex: 1 },
});

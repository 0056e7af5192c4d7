import { useMemo, useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/shared/Banner';
import { IconButton } from '@/components/shared/IconButton';
import { MessageView } from '@/components/shared/MessageView';
import { NoMatchView } from '@/components/shared/NoMatchView';
import { usePointOrder } from '@/hooks/missions/usePointOrder';
import { usePointSearch } from '@/hooks/missions/usePointSearch';
import { listMissingItems } from '@/services/missions/pointCompleteness';
import { spacing } from '@/theme/dimensions';
import type { MissionSummary, PointSummary } from '@/types/mission.types';
import { CardList } from '@/components/shared/CardList';
import { ChecklistRow } from './ChecklistRow';
import { ChecklistToolbar } from './ChecklistToolbar';
import { CompletionCard } from './CompletionCard';
import { MissionProgress } from '../MissionProgress';
import { NextPointCard } from './NextPointCard';
import { SearchField } from '@/components/shared/SearchField';

interface PointChecklistProps {
  mission: MissionSummary;
  points: PointSummary[];
}

export const PointChecklist: FC<PointChecklistProps> = ({ mission, points }) => {
  const { t } = useTranslation();
  const { sortedPoints, order, setOrder } = usePointOrder(points, 'route');
  const [isIncompleteOnly, setIsIncompleteOnly] = useState(false);
  const [isSearching, setIsSearching] = useState(false);
  const [searchText, setSearchText] = useState('');

  const incompletePoints = useMemo(
    () => sortedPoints.filter((point) => !point.visited || listMissingItems(point).length > 0),
    [sortedPoints],
  );
  const listedPoints = usePointSearch(mission.id, isIncompleteOnly ? incompletePoints : sortedPoints, searchText);

  const closeSearch = (): void => {
    setIsSearching(false);
    setSearchText('');
  };

  // One of the two cards is always present, so reaching or ticking a point does not shift the rows.
  const overview = (
    <>
      <MissionProgress mission={mission} />
      {points.every(({ visited }) => visited) ? (
        <CompletionCard
          missionId={mission.id}
          incompleteCount={incompletePoints.length}
          onReview={() => setIsIncompleteOnly(true)}
        />
      ) : (
        <NextPointCard points={points} />
      )}
    </>
  );

  const header = (
    <>
      {!isIncompleteOnly && overview}
      <ChecklistToolbar
        order={order}
        isIncompleteOnly={isIncompleteOnly}
        onOrderChange={setOrder}
        onIncompleteOnlyChange={setIsIncompleteOnly}
        onSearch={() => setIsSearching(true)}
      />
    </>
  );

  const emptyView = searchText ? (
    <NoMatchView />
  ) : (
    <MessageView
      icon="task-alt"
      title={t('missions.nothingMissingTitle')}
      message={t('missions.nothingMissingMessage')}
    />
  );

  return (
    <>
      {isIncompleteOnly && incompletePoints.length > 0 && (
        <Banner
          icon="rule"
          message={t('missions.incompleteCount', { count: incompletePoints.length })}
          action={{ label: t('missions.showAll'), onPress: () => setIsIncompleteOnly(false) }}
        />
      )}
      {isSearching && (
        <SearchField
          autoFocus
          label={t('missions.searchPoints')}
          placeholder={t('missions.searchPlaceholder')}
          value={searchText}
          accessory={<IconButton icon="close" label={t('missions.closeSearch')} onPress={closeSearch} />}
          style={styles.search}
          onChangeText={setSearchText}
        />
      )}
      <CardList
        // A new result gets a new list, scrolled to the top. See PhotoGrid.
        key={`${isIncompleteOnly}:${searchText}`}
        items={listedPoints}
        getKey={({ id }) => id}
        // A search hides the header, which leaves room for results above the keyboard.
        header={!isSearching && header}
        emptyView={emptyView}
        renderCard={(point) => (
          <ChecklistRow
            point={point}

            searchText={searchText}
            areMissingItemsListed={isIncompleteOnly}
          />
        )}
      />
    </>
  );
};

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginTop: spacing.lg },
});

import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CardList } from '@/components/shared/CardList';
import { IconButton } from '@/components/shared/IconButton';
import { MessageView } from '@/components/shared/MessageView';
import { usePointFilter } from '@/hooks/missions/usePointFilter';
import { POINT_FILTERS } from '@/services/missions/pointFilters';
import { spacing } from '@/theme/dimensions';
import type { Checklist, ChecklistPoint } from '@/types/checklist.types';
import { ChecklistRow } from './ChecklistRow';
import { CompletionCard } from './CompletionCard';
import { FilterTiles } from './FilterTiles';
import { NextPointCard } from './NextPointCard';
import { PointSearch } from './PointSearch';

interface PointChecklistProps {
  checklist: Checklist;
  /** The points of `checklist`, in display order. */
  sortedPoints: ChecklistPoint[];
}

export const PointChecklist: FC<PointChecklistProps> = ({ checklist, sortedPoints }) => {
  const { t } = useTranslation();
  const { mission, points, usesDefects } = checklist;
  const { filter, counts, filteredPoints, setFilter, pinPoint } = usePointFilter(sortedPoints);
  const [isSearching, setIsSearching] = useState(false);
  if (isSearching)
    return <PointSearch missionId={mission.id} points={sortedPoints} onClose={() => setIsSearching(false)} />;

  const filters = POINT_FILTERS.filter((option) => option !== 'defects' || usesDefects || option === filter);

  const hasInstructionLine = points.some(({ instruction }) => instruction !== null);
  // One of two cards of equal height is always present, so reaching or ticking a point does not shift the rows.
  const overviewCard =
    counts.toVisit === 0 ? (
      <CompletionCard
        missionId={mission.id}
        incompleteCount={counts.incomplete}
        hasDetailLine={hasInstructionLine}
        onReview={() => setFilter('incomplete')}
      />
    ) : (
      <NextPointCard points={points} hasInstructionLine={hasInstructionLine} />
    );

  return (
    <>
      <View style={styles.toolbar}>
        <FilterTiles filters={filters} counts={counts} value={filter} onChange={setFilter} />
        <IconButton
          variant="outlined"
          icon="search"
          label={t('missions.searchPoints')}
          onPress={() => setIsSearching(true)}
        />
      </View>
      <CardList
        // A new result gets a new list, scrolled to the top. See PhotoGrid.
        key={filter}
        items={filteredPoints}
        getKey={({ id }) => id}
        header={(filter === 'toVisit' || filter === 'all') && overviewCard}
        emptyView={
          filter === 'all' ? undefined : <MessageView icon="task-alt" title={t(`missions.emptyFilter.${filter}`)} />
        }
        renderCard={(point) => (
          <ChecklistRow
            point={point}
            areMissingItemsListed={filter === 'incomplete'}
            onToggle={() => pinPoint(point.id)}
          />
        )}
      />
    </>
  );
};

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', gap: spacing.xs, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});

import type { FC } from 'react';
import { AppText } from '@/components/shared/AppText';
import { listMatchingValues } from '@/services/missions/pointSearch';
import { useGetMissionPointQuery } from '@/store/missionEndpoints';
import type { ChecklistPoint } from '@/types/checklist.types';
import { joinLabels } from '@/utils/photoLabels';

interface MatchingAttributesProps {
  point: ChecklistPoint;
  searchText: string;
}

/** The imported values that explain why a point is a search result, other than those that its row always shows. */
export const MatchingAttributes: FC<MatchingAttributesProps> = ({
  point: { id, caption, instruction },
  searchText,
}) => {
  const { currentData: point } = useGetMissionPointQuery(id);
  const values = listMatchingValues(point?.importedAttributes ?? {}, searchText).filter(
    (value) => value !== caption && value !== instruction,
  );
  if (values.length === 0) return null;

  return (
    <AppText variant="caption" color="accent" numberOfLines={2}>
      {joinLabels(values)}
    </AppText>
  );
};

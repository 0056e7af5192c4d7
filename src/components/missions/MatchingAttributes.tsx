import type { FC } from 'react';
import { AppText } from '@/components/shared/AppText';
import { listMatchingValues } from '@/services/missions/pointSearch';
import { useGetMissionPointQuery } from '@/store/missionEndpoints';
import { joinLabels } from '@/utils/photoLabels';

interface MatchingAttributesProps {
  pointId: string;
  searchText: string;
}

/** The imported values, such as an address, that explain why a point is a search result. */
export const MatchingAttributes: FC<MatchingAttributesProps> = ({ pointId, searchText }) => {
  const { currentData: point } = useGetMissionPointQuery(pointId);
  const values = listMatchingValues(point?.importedAttributes ?? {}, searchText);
  if (values.length === 0) return null;

  return (
    <AppText variant="caption" color="accent" numberOfLines={2}>
      {joinLabels(values)}
    </AppText>
  );
};

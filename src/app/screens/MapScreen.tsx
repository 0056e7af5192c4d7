import type { FC } from 'react';
import { MapWorkspace } from '@/components/map/MapWorkspace';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { useGetLayerChoicesQuery, useListAllMissionsQuery } from '@/store/mapEndpoints';

export const MapScreen: FC = () => {
  const choicesQuery = useGetLayerChoicesQuery();
  // Every photo refetches the missions, and `isFetching` would render the whole map, even in a hidden tab.
  const missionsQuery = useListAllMissionsQuery(undefined, {
    selectFromResult: ({ data, isError }) => ({ data, isError }),
  });
  const { data: choices } = choicesQuery;
  const { data: missions } = missionsQuery;

  if (!choices || !missions) {
    return (
      <Screen tone="light">
        <QueryView<unknown> query={choices ? missionsQuery : choicesQuery}>{() => null}</QueryView>
      </Screen>
    );
  }

  return <MapWorkspace storedChoices={choices} allMissions={missions} />;
};

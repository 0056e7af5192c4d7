import type { FC } from 'react';
import { MapWorkspace } from '@/components/map/MapWorkspace';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { useGetLayerChoicesQuery } from '@/store/mapEndpoints';
import { useListMissionSummariesQuery } from '@/store/missionEndpoints';

export const MapScreen: FC = () => {
  const choicesQuery = useGetLayerChoicesQuery();
  const missionsQuery = useListMissionSummariesQuery();
  const { data: choices } = choicesQuery;
  const { data: missions } = missionsQuery;

  if (!choices || !missions) {
    return (
      <Screen tone="light">
        <QueryView<unknown> query={choices ? missionsQuery : choicesQuery}>{() => null}</QueryView>
      </Screen>
    );
  }

  // The remembered mission may have been deleted or archived.
  const missionId = missions.find(({ id }) => id === choices.missionId)?.id ?? null;
  return <MapWorkspace choices={{ ...choices, missionId }} missions={missions} />;
};

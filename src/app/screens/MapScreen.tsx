import { useState, type FC } from 'react';
import { MapStatusHeader } from '@/components/map/MapStatusHeader';
import { MapViewport } from '@/components/map/MapViewport';
import { LocationBanner } from '@/components/position/LocationBanner';
import { PositionReadout } from '@/components/position/PositionReadout';
import { FooterBar } from '@/components/shared/FooterBar';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { useLayerChoices } from '@/hooks/map/useLayerChoices';
import { usePositionTracking } from '@/hooks/position/usePosition';
import type { LayerChoices } from '@/services/map/layerChoices';
import type { TileStatus } from '@/types/mapView.types';

export const MapScreen: FC = () => {
  const locationProblem = usePositionTracking();
  const [choicesQuery, updateChoices] = useLayerChoices();
  const [tileStatus, setTileStatus] = useState<TileStatus>('loading');

  const handleChoicesChange = (choices: LayerChoices): void => {
    // The grid unmounts the provider, which loads its tiles again when it is next mounted.
    if (choices.baseLayer === 'grid') setTileStatus('loading');
    updateChoices(choices);
  };

  return (
    <Screen
      tone="light"
      header={choicesQuery.data && <MapStatusHeader choices={choicesQuery.data} tileStatus={tileStatus} />}
    >
      {locationProblem && <LocationBanner problem={locationProblem} />}
      <QueryView query={choicesQuery}>
        {(choices) => (
          <MapViewport
            choices={choices}
            hasTiles={tileStatus === 'loaded'}
            onChoicesChange={handleChoicesChange}
            onTileStatusChange={setTileStatus}
          />
        )}
      </QueryView>
      <FooterBar>
        <PositionReadout locationProblem={locationProblem} />
      </FooterBar>
    </Screen>
  );
};

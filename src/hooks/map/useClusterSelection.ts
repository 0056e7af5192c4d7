import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import type { MapCluster } from '@/types/mapCluster.types';

/**
 * Holds the cluster whose card is open, in its latest version if it is among `clusters`, so that the card lists a photo
 * taken since. Android's back button closes the card.
 */
export const useClusterSelection = (
  clusters: MapCluster[],
): [MapCluster | null, (cluster: MapCluster | null) => void] => {
  const { interceptBackButton } = useServices();
  const isFocused = useIsFocused();
  const [selectedCluster, setSelectedCluster] = useState<MapCluster | null>(null);

  useEffect(() => {
    if (isFocused && selectedCluster) return interceptBackButton(() => setSelectedCluster(null));
  }, [interceptBackButton, isFocused, selectedCluster]);

  return [clusters.find(({ id }) => id === selectedCluster?.id) ?? selectedCluster, setSelectedCluster];
};

import { useCaptureView } from '@/hooks/capture/useCaptureView';
import type { MapFileSummary } from '@/services/mapFiles/summarizeMapFiles';
import { useGetLayerChoicesQuery } from '@/store/mapEndpoints';
import { useSummarizeMapFilesQuery } from '@/store/mapFileEndpoints';

/** Lists the map files against the current mission: the map's, else that of Capture's point, else the newest. */
export const useMapFileSummaries = (): { data?: MapFileSummary[]; isError: boolean; refetch: () => unknown } => {
  const { data: choices } = useGetLayerChoicesQuery();
  const selectedPoint = useCaptureView()?.point;
  return useSummarizeMapFilesQuery(choices?.missionId ?? selectedPoint?.missionId ?? null);
};

import { useCaptureView } from '@/hooks/capture/useCaptureView';
import type { MissionPoint } from '@/types/mission.types';

/** Returns the point of the next photo: null if there is none, and undefined while it loads. */
export const useSelectedPoint = (): MissionPoint | null | undefined => useCaptureView()?.point;

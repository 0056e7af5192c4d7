import type { CaptureView } from '@/services/capture/captureView';
import { useGetCaptureViewQuery } from '@/store/captureEndpoints';
import { useAppSelector } from '@/store/storeHooks';

/** Returns what the next photo belongs to, or undefined until the first read. */
export const useCaptureView = (): CaptureView | undefined =>
  useGetCaptureViewQuery(useAppSelector((state) => state.capture.selection)).data;

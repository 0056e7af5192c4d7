import type { ServiceAdapters } from '@/types/adapters.types';

/** Browsers and Node have no worklet runtime, so `worklet` runs on the calling thread. */
export const runWorkletDirectly: ServiceAdapters['runWorklet'] = (worklet, ...workletArguments) =>
  Promise.resolve().then(() => worklet(...workletArguments));

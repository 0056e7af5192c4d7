import { createWorkletRuntime, runOnRuntimeAsync, type WorkletRuntime } from 'react-native-worklets';
import type { ServiceAdapters } from '@/types/adapters.types';

/** The runtime has its own thread. It is created on first use, so that it does not delay the first frame. */
export const createWorkletRunner = (): ServiceAdapters['runWorklet'] => {
  let runtime: WorkletRuntime | undefined;
  return (worklet, ...workletArguments) => {
    runtime ??= createWorkletRuntime({ name: 'images' });
    return runOnRuntimeAsync(runtime, worklet, ...workletArguments);
  };
};

import type { RouteParseRequest } from '@/types/routeImport.types';
import { yieldToEventLoop } from '@/utils/scheduling';

// A React Native timer can take a whole frame, so yielding after every chunk would double the parse time.
const YIELD_INTERVAL_MS = 50;

export class ParseCancelledError extends Error {}

/** Parsers await this between chunks. It rejects with `ParseCancelledError` once the request is aborted. */
export type ProgressReporter = (fraction: number) => Promise<void>;

export const createProgressReporter = ({ onProgress, signal }: RouteParseRequest): ProgressReporter => {
  let lastYieldTime = Date.now();
  return async (fraction) => {
    onProgress?.(fraction);
    if (Date.now() - lastYieldTime >= YIELD_INTERVAL_MS) {
      await yieldToEventLoop();
      lastYieldTime = Date.now();
    }
    if (signal?.aborted) throw new ParseCancelledError(`Route parsing cancelled: fraction=${fraction}`);
  };
};

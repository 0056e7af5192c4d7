import { ensureString } from 'ensure-string';
import type { ProgressReporter } from '@/utils/createProgressReporter';

/** Decoding a large document is one long call, so the event loop can run before and after it. */
export const decodeText = async (bytes: Uint8Array, reportProgress: ProgressReporter): Promise<string> => {
  await reportProgress(0);
  const text = ensureString(bytes);
  await reportProgress(0);
  return text;
};

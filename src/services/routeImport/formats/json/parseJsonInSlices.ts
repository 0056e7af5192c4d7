import type { ProgressReporter } from '@/utils/createProgressReporter';
import { createMalformedFileError, RouteRejectionError } from '../../routeRejectionError';

export type JsonObject = Record<string, unknown>;

const STRING_OR_BRACE_PATTERN = /"[^"\\]*(?:\\.[^"\\]*)*"?|[{}]/g;
const PROGRESS_INTERVAL_LENGTH = 64 * 1024;

export const isJsonObject = (value: unknown): value is JsonObject =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const parseJson = (text: string): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    throw createMalformedFileError();
  }
};

/**
 * Equivalent to `JSON.parse`, which would block for a large file. Each object directly under the root object, or under
 * the root array, is parsed separately, and stands in the remaining text as its index.
 */
export const parseJsonInSlices = async (fileText: string, reportProgress: ProgressReporter): Promise<unknown> => {
  const text = fileText.trim();
  const childDepth = text.startsWith('[') ? 0 : 1;
  const children: unknown[] = [];
  let remainingText = '';
  let depth = 0;
  let sliceOffset = 0;
  let reportedOffset = 0;

  for (const { 0: token, index } of text.matchAll(STRING_OR_BRACE_PATTERN)) {
    if (token === '{') {
      if (depth === childDepth) {
        remainingText += `${text.slice(sliceOffset, index)}{"index":${children.length}}`;
        sliceOffset = index;
      }
      depth += 1;
    } else if (token === '}') {
      depth -= 1;
      if (depth === childDepth) {
        children.push(parseJson(text.slice(sliceOffset, index + 1)));
        sliceOffset = index + 1;
      }
    } else if (index - reportedOffset > PROGRESS_INTERVAL_LENGTH) {
      reportedOffset = index;
      await reportProgress(index / text.length);
    }
  }
  const isTruncated = depth > 0 || (childDepth === 0 && !text.includes(']', sliceOffset));
  if (isTruncated) throw new RouteRejectionError({ rejectionReason: 'truncated_file' });

  const restoreChildren = (value: unknown): unknown => {
    if (Array.isArray(value)) return value.map(restoreChildren);
    return isJsonObject(value) ? children[Number(value.index)] : value;
  };
  const root = parseJson(remainingText + text.slice(sliceOffset));
  if (!isJsonObject(root)) return restoreChildren(root);
  return Object.fromEntries(Object.entries(root).map(([key, value]) => [key, restoreChildren(value)]));
};

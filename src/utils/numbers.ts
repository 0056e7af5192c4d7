export const clampNumber = (value: number, minimum: number, maximum: number): number => {
  'worklet';
  return Math.min(maximum, Math.max(minimum, value));
};

export const padTwoDigits = (value: number): string => String(value).padStart(2, '0');

/** Returns the upper median, which is one of `values`, or NaN if there are none. */
export const findMedian = (values: number[]): number => Float64Array.from(values).sort()[values.length >> 1] ?? NaN;

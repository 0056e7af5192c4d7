export const clampNumber = (value: number, minimum: number, maximum: number): number =>
  Math.min(maximum, Math.max(minimum, value));

export const padTwoDigits = (value: number): string => String(value).padStart(2, '0');

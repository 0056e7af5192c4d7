import { padTwoDigits } from './numbers';

/** Formats `timeSec` as `m:ss`, rounded down. */
export const formatAudioTime = (timeSec: number): string =>
  `${Math.floor(timeSec / 60)}:${padTwoDigits(Math.floor(timeSec % 60))}`;

import type { ShutterReading } from '@/types/photo.types';
import { padTwoDigits } from './numbers';

type CaptureTime = Pick<ShutterReading, 'createdAt' | 'utcOffsetMinutes'>;

/** Returns `YYYY-MM-DD HH:mm:ss` in the capture's time zone, regardless of the device's current one. */
export const formatCaptureDateTime = ({ createdAt, utcOffsetMinutes }: CaptureTime): string =>
  new Date(createdAt + utcOffsetMinutes * 60_000).toISOString().slice(0, 19).replace('T', ' ');

/** Returns `YYYY-MM-DD` in the capture's time zone. */
export const formatCaptureDate = (captureTime: CaptureTime): string => formatCaptureDateTime(captureTime).slice(0, 10);

/** Returns `HH:mm` in the capture's time zone. */
export const formatCaptureTime = (captureTime: CaptureTime): string => formatCaptureDateTime(captureTime).slice(11, 16);

/** Returns `+HH:mm` or `-HH:mm`. */
export const formatUtcOffset = (utcOffsetMinutes: number): string => {
  const minutes = Math.abs(utcOffsetMinutes);
  return `${utcOffsetMinutes < 0 ? '-' : '+'}${padTwoDigits(Math.floor(minutes / 60))}:${padTwoDigits(minutes % 60)}`;
};

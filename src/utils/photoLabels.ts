import type { Photo } from '@/types/photo.types';
import { formatCaptureDateTime } from './captureTime';

/** Joins the non-empty parts with a middle dot. */
export const joinLabels = (parts: (string | null | undefined | false)[]): string => parts.filter(Boolean).join(' · ');

/** Identifies a photo in messages and accessibility labels. */
export const describePhoto = (
  photo: Pick<Photo, 'pointName' | 'photoStep' | 'createdAt' | 'utcOffsetMinutes'>,
): string => joinLabels([photo.pointName, photo.photoStep, formatCaptureDateTime(photo)]);

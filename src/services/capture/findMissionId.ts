import type { Services } from '@/services/createServices';
import { findPhoto } from '@/services/photos/photoQueries';
import { readCaptureState, type CaptureSelection } from './captureState';

/** Returns the mission of the next photo. */
export const findCaptureMissionId = ({ database }: Services, selection: CaptureSelection): string | null =>
  readCaptureState(database, selection).link.missionId;

export const findPhotoMissionId = ({ database }: Services, photoId: string | undefined): string | null =>
  photoId === undefined ? null : (findPhoto(database, photoId)?.missionId ?? null);

import { v4 as createUuid } from 'uuid';
import type { Services } from '@/services/createServices';
import { scheduleCleanup } from '@/services/photos/fileCleanup';
import { createRevisionPath, getPhotoDirectory } from '@/services/photos/photoFiles';
import { updatePhotoDraft } from '@/services/surveys/editDraft';
import type { PlaybackOutcome, PlaybackRequest, RecordingRequest } from '@/types/audio.types';
import type { VoiceNote } from '@/types/photo.types';
import { UserFacingError } from '@/utils/errors';

export const MAX_VOICE_DURATION_SEC = 120;

interface PendingVoiceNote {
  voiceNote: VoiceNote;
  /** Moves the recording into the draft. It can be called again after a failure. */
  storeVoiceNote: () => Promise<void>;
}

/** Resolves to null if the recording was too short to keep. The previous one's file stays until the draft closes. */
export const recordVoiceNote = async (
  services: Services,
  photoId: string,
  request: Omit<RecordingRequest, 'maxDurationSec'>,
): Promise<PendingVoiceNote | null> => {
  const recording = await services.audio.recordAudio({ ...request, maxDurationSec: MAX_VOICE_DURATION_SEC });
  if (!recording) return null;

  const voiceNote: VoiceNote = {
    id: createUuid(),
    photoId,
    path: createRevisionPath(photoId, 'voice'),
    durationSec: Math.round(recording.durationSec),
    createdAt: Date.now(),
  };
  let isImported = false;
  const storeVoiceNote = async (): Promise<void> => {
    if (!isImported) {
      scheduleCleanup(services, 'voice', photoId);
      // A failed attempt can leave a truncated file.
      services.fileStorage.deleteFile(voiceNote.path);
      await services.fileStorage.importFile(recording.uri, voiceNote.path);
      isImported = true;
    }
    await services.fileStorage.syncPaths([voiceNote.path, getPhotoDirectory(photoId)]);
    voiceNote.sha256 = await services.computeSha256(await services.fileStorage.readFile(voiceNote.path));
    updatePhotoDraft(services, photoId, { voiceNote });
  };
  return { voiceNote, storeVoiceNote };
};

/** Copies the audio of `source` to the directory of `photoId`. Resolves to null if the file is missing. */
export const copyVoiceNote = async (
  services: Services,
  source: VoiceNote,
  photoId: string,
): Promise<VoiceNote | null> => {
  if (services.fileStorage.getFileSize(source.path) === null) return null;

  const voiceNote = { ...source, id: createUuid(), photoId, path: createRevisionPath(photoId, 'voice') };
  scheduleCleanup(services, 'voice', photoId);
  await services.temporaryFiles.writeFileAtomically(voiceNote.path, await services.fileStorage.readFile(source.path));
  await services.fileStorage.syncPaths([voiceNote.path, getPhotoDirectory(photoId)]);
  return voiceNote;
};

export const playVoiceNote = async (
  { audio, fileStorage }: Services,
  { path }: VoiceNote,
  request: Omit<PlaybackRequest, 'uri'>,
): Promise<PlaybackOutcome> => {
  if (fileStorage.getFileSize(path) === null) {
    throw new UserFacingError(`File not found: path=${path}`, 'voice.fileMissing');
  }
  return audio.playAudio({ ...request, uri: fileStorage.getUri(path) });
};

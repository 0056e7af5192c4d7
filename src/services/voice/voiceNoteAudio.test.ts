import { createTestServices } from '@test/support/createTestServices';
import { listFilePaths } from '@test/support/files';
import { createSavedPhoto } from '@test/support/records';
import { findVoiceNote } from '@/services/photos/photoQueries';
import { discardDraft, saveSurvey } from '@/services/surveys/closeDraft';
import { updatePhotoDraft } from '@/services/surveys/editDraft';
import { openSurveyForm } from '@/services/surveys/openDraft';
import { MAX_VOICE_DURATION_SEC, playVoiceNote, recordVoiceNote } from './voiceNoteAudio';

let services, photo, originalVoiceNote;

const readStoredVoiceNote = () => ({
  row: findVoiceNote(services.database, photo.id),
  filePaths: listFilePaths(services.fileStorage, `photos/${photo.id}/voice-`),
});

const recordReplacement = async () => {
  const request = { stopSignal: new AbortController().signal, onStart: jest.fn(), onProgress: jest.fn() };
  const recording = recordVoiceNote(services, photo.id, request);
  services.audio.advanceTime(MAX_VOICE_DURATION_SEC);
  const { voiceNote, storeVoiceNote } = await recording;
  await storeVoiceNote();
  return voiceNote;
};

beforeEach(async () => {
  services = await createTestServices();
  photo = await createSavedPhoto(services, { hasVoiceNote: true });
  originalVoiceNote = findVoiceNote(services.database, photo.id);
  openSurveyForm(services, photo.surveyId);
});

describe('saved voice note', () => {
  it('is deleted once its replacement is saved', async () => {
    const replacement = await recordReplacement();

    saveSurvey(services, photo.surveyId);

    expect(readStoredVoiceNote()).toEqual({ row: replacement, filePaths: [replacement.path] });
  });

  it('stays when its replacement is discarded', async () => {
    await recordReplacement();

    discardDraft(services, photo.surveyId);

    expect(readStoredVoiceNote()).toEqual({ row: originalVoiceNote, filePaths: [originalVoiceNote.path] });
  });

  it('loses its row and its file when the deletion is saved', () => {
    updatePhotoDraft(services, photo.id, { voiceNote: null });

    saveSurvey(services, photo.surveyId);

    expect(readStoredVoiceNote()).toEqual({ row: null, filePaths: [] });
  });

  it('explains a missing file', async () => {
    services.fileStorage.deleteFile(originalVoiceNote.path);

    await expect(playVoiceNote(services, originalVoiceNote, {})).rejects.toMatchObject({
      messageKey: 'voice.fileMissing',
    });
  });
});

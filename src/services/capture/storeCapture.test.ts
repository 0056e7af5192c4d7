import { createTestServices } from '@test/support/createTestServices';
import { captureDraftPhoto, insertTemplate } from '@test/support/records';
import { findPhotoDraft } from '@/services/photos/photoQueries';
import { updatePhotoDraft } from '@/services/surveys/editDraft';
import { createRevisionPath } from '@/services/photos/photoFiles';
import { removeDeletedPhotos } from '@/services/photos/removeDeletedPhotos';
import { deletePhotosForever } from '@/services/photos/trash';

describe('retake of a step with a voice note', () => {
  let services, templateId, voiceNote;

  beforeEach(async () => {
    services = await createTestServices();
    templateId = insertTemplate(services, { photoSteps: ['Head'] }).id;
    const { id: photoId } = await captureDraftPhoto(services, { templateId });
    voiceNote = { id: 'voice-1', photoId, path: createRevisionPath(photoId, 'voice'), durationSec: 18, createdAt: 0 };
    services.fileStorage.writeFile(voiceNote.path, 'audio');
    updatePhotoDraft(services, photoId, { voiceNote });
  });

  it('keeps the recording once the replaced photo is purged', async () => {
    const { id } = await captureDraftPhoto(services, { templateId, photoStepIndex: 0 });
    deletePhotosForever(services, [voiceNote.photoId]);
    await removeDeletedPhotos(services);

    const audio = await services.fileStorage.readFile(findPhotoDraft(services.database, id).voiceNote.path);

    expect(new TextDecoder().decode(audio)).toBe('audio');
  });

  it('stores the photo if the audio file is missing', async () => {
    services.fileStorage.deleteFile(voiceNote.path);

    const { id } = await captureDraftPhoto(services, { templateId, photoStepIndex: 0 });

    expect(findPhotoDraft(services.database, id).voiceNote).toBeNull();
  });
});

import { createTestServices } from '@test/support/createTestServices';
import { captureDraftPhoto, createSavedPhoto, insertTemplate, listPhotos } from '@test/support/records';
import { buildFormValues, createSurveyJob, readPointValues, surveyPoint } from '@test/support/surveys';
import { startNewSurvey } from '@/services/capture/captureCommands';
import { restorePhotos } from '@/services/photos/trash';
import { writeSetting } from '@/services/settings/storedSettings';
import { discardDraft, saveSurvey } from './closeDraft';
import { findSurveyForm } from './draftQueries';
import { autosaveForm, updatePhotoDraft } from './editDraft';
import { openSurveyForm } from './openDraft';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

const buildNoteValues = ({ id }, note) => ({ notes: { [id]: note }, templateInputs: {} });

const editSavedPhoto = (photo, note) => {
  openSurveyForm(services, photo.surveyId, photo.id);
  saveSurvey(services, photo.surveyId, buildNoteValues(photo, note));
};

describe('saveSurvey', () => {
  it('increments the stamp revision when the note changes', async () => {
    const photo = await createSavedPhoto(services, { note: 'First' });

    editSavedPhoto(photo, 'Second');

    expect(listPhotos(services)).toMatchObject([{ note: 'Second', stampRevision: photo.stampRevision + 1 }]);
  });

  it('leaves the row unchanged when no value differs, whatever the stamp settings', async () => {
    const photo = await createSavedPhoto(services, { note: 'First', hasVoiceNote: true });
    writeSetting(services.database, 'stampPosition', 'top');

    editSavedPhoto(photo, 'First');

    expect(listPhotos(services)).toEqual([photo]);
  });

  it('succeeds if a superseded recording cannot be deleted', async () => {
    const photo = await createSavedPhoto(services, { hasVoiceNote: true });
    openSurveyForm(services, photo.surveyId);
    updatePhotoDraft(services, photo.id, { voiceNote: null });
    jest.spyOn(services.fileStorage, 'deleteFile').mockImplementation(() => {
      throw new Error('EIO');
    });

    editSavedPhoto(photo, 'Second');

    expect(listPhotos(services)).toMatchObject([{ note: 'Second', voiceNoteId: null }]);
  });

  it('applies the current stamp settings to an edited photo', async () => {
    const photo = await createSavedPhoto(services);
    writeSetting(services.database, 'stampPosition', 'top');

    editSavedPhoto(photo, 'Second');

    expect(listPhotos(services)[0].stampOptions.stampPosition).toBe('top');
  });

  it('leaves the open survey as it is when another is saved', async () => {
    const photo = await createSavedPhoto(services);
    const { id: templateId } = insertTemplate(services, { photoSteps: ['Head', 'Base'] });
    const head = await captureDraftPhoto(services, { templateId });
    autosaveForm(services, head.surveyId, buildNoteValues(head, 'Cracked'));
    const expectedForm = findSurveyForm(services.database, head.surveyId);

    editSavedPhoto(photo, 'Second');

    expect(findSurveyForm(services.database, head.surveyId)).toEqual(expectedForm);
  });

  it('is not followed by a late autosave', async () => {
    const photo = await createSavedPhoto(services, { note: 'Saved' });

    autosaveForm(services, photo.surveyId, buildNoteValues(photo, 'Sav'));
    openSurveyForm(services, photo.surveyId);

    expect(findSurveyForm(services.database, photo.surveyId).entries[0].draft.note).toBe('Saved');
  });
});

describe('discardDraft', () => {
  it('moves a new photo to the trash with its note', async () => {
    const photo = await captureDraftPhoto(services);

    discardDraft(services, photo.surveyId, buildNoteValues(photo, 'Blurred'));

    expect(listPhotos(services)).toMatchObject([{ status: 'trashed', note: 'Blurred' }]);
  });

  it('drops only the edit of a saved photo', async () => {
    const photo = await createSavedPhoto(services, { note: 'First' });
    openSurveyForm(services, photo.surveyId);

    discardDraft(services, photo.surveyId, buildNoteValues(photo, 'Second'));

    expect(listPhotos(services)).toEqual([photo]);
  });
});

it('brings back the edited note of a saved photo when Discard is undone', async () => {
  const photo = await createSavedPhoto(services, { note: 'Saved' });
  openSurveyForm(services, photo.surveyId, photo.id);

  discardDraft(services, photo.surveyId, buildNoteValues(photo, 'Edited')).revertChange();

  expect(findSurveyForm(services.database, photo.surveyId).entries[0].draft.note).toBe('Edited');
});

it('brings back the whole form of a template without steps when Discard is undone', async () => {
  const job = await createSurveyJob({ fields: [{ label: 'Type' }] });
  const [pointId] = job.pointIds;
  const { surveyId, photoIds } = await surveyPoint(job.services, pointId, { Type: 'K2C' });
  const newPhoto = await captureDraftPhoto(job.services, { pointId });
  const formValues = buildFormValues(job.services, surveyId, { Type: 'L2T' }, { [photoIds[0]]: 'Edited' });

  discardDraft(job.services, surveyId, formValues).revertChange();

  expect(findSurveyForm(job.database, surveyId)).toMatchObject({
    draft: { templateInputs: formValues.templateInputs },
    entries: [{ draft: { note: 'Edited' } }, { draft: { photoId: newPhoto.id, isNewPhoto: true } }],
  });
});

describe('saving the form of a photo restored from a discarded survey', () => {
  let pointId;

  beforeEach(async () => {
    const job = await createSurveyJob();
    ({ services } = job);
    [pointId] = job.pointIds;
  });

  const saveRestoredPhoto = async (inputsByLabel) => {
    startNewSurvey(services, { pointId, templateId: null });
    const { id, surveyId } = await captureDraftPhoto(services, { pointId });
    discardDraft(services, surveyId, buildFormValues(services, surveyId, inputsByLabel));
    restorePhotos(services, [id]);
    openSurveyForm(services, surveyId, id);
    saveSurvey(services, surveyId);
  };

  it('gives its values to a point that has no survey', async () => {
    await saveRestoredPhoto({ Height: '12' });

    expect(readPointValues(services.database, pointId)).toEqual({ Height: 12 });
  });

  it('keeps the values of a surveyed point', async () => {
    await surveyPoint(services, pointId, { Height: '8' }, 1);

    await saveRestoredPhoto({ Height: '12' });

    expect(readPointValues(services.database, pointId)).toEqual({ Height: 8 });
  });
});

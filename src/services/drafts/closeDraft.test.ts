import { createTestServices } from '@test/support/createTestServices';
import { captureDraftPhoto, createSavedPhoto, insertTemplate, listPhotos } from '@test/support/records';
import { getPhoto } from '@/services/photos/photoQueries';
import { restorePhotos } from '@/services/photos/trash';
import { writeSetting } from '@/services/settings/storedSettings';
import { discardDrafts, saveDrafts } from './closeDraft';
import { listDraftEntries } from './draftQueries';
import { autosaveForm, openDraft, updateDraft } from './editDraft';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

const editSavedPhoto = ({ id }, note, templateInputs = {}) => {
  openDraft(services, id);
  saveDrafts(services, { notes: { [id]: note }, templateInputs });
};

describe('saveDrafts', () => {
  it('increments the stamp revision when the note changes', async () => {
    const photo = await createSavedPhoto(services, { note: 'First' });

    editSavedPhoto(photo, 'Second');

    expect(listPhotos(services)).toMatchObject([{ note: 'Second', stampRevision: photo.stampRevision + 1 }]);
  });

  it('leaves the row unchanged when no value differs', async () => {
    const photo = await createSavedPhoto(services, { note: 'First', hasVoiceNote: true });

    editSavedPhoto(photo, 'First');

    expect(listPhotos(services)).toEqual([photo]);
  });

  it('succeeds if a superseded recording cannot be deleted', async () => {
    const photo = await createSavedPhoto(services, { hasVoiceNote: true });
    openDraft(services, photo.id);
    updateDraft(services, photo.id, { voiceNote: null });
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

  it('copies edited template values to the rest of a saved series', async () => {
    const {
      id: templateId,
      fields: [field],
    } = insertTemplate(services, { photoSteps: ['Head', 'Base'] });
    const head = await captureDraftPhoto(services, { templateId, photoStepIndex: 0 });
    const base = await captureDraftPhoto(services, { templateId, photoStepIndex: 1 });
    saveDrafts(services, { notes: { [head.id]: '', [base.id]: '' }, templateInputs: { [field.id]: 'A' } });

    editSavedPhoto(head, '', { [field.id]: 'B' });

    expect(listPhotos(services).map((photo) => photo.templateValues[field.id])).toEqual(['B', 'B']);
  });

  it('keeps the values of a series that the edited photo lacks', async () => {
    const { id: templateId, fields } = insertTemplate(services, { fields: [{}, {}], photoSteps: ['Head'] });
    const replacedPhoto = await captureDraftPhoto(services, { templateId });
    const retake = await createSavedPhoto(services, { templateId, templateInputs: { [fields[0].id]: 'A' } });
    restorePhotos(services, [replacedPhoto.id]);

    editSavedPhoto(replacedPhoto, '', { [fields[1].id]: 'B' });

    expect(Object.values(getPhoto(services.database, retake.id).templateValues)).toEqual(['A', 'B']);
  });

  it('leaves a series in progress open when another photo is saved', async () => {
    const photo = await createSavedPhoto(services);
    const { id: templateId } = insertTemplate(services, { photoSteps: ['Head', 'Base'] });
    const head = await captureDraftPhoto(services, { templateId });
    autosaveForm(services.database, { notes: { [head.id]: 'Cracked' }, templateInputs: {} });
    const expectedEntries = listDraftEntries(services.database);

    editSavedPhoto(photo, 'Second');

    expect(listDraftEntries(services.database)).toEqual(expectedEntries);
  });
});

describe('discardDrafts', () => {
  it('moves a new photo to the trash with its note', async () => {
    const { id } = await captureDraftPhoto(services);

    discardDrafts(services, { notes: { [id]: 'Blurred' }, templateInputs: {} });

    expect(listPhotos(services)).toMatchObject([{ status: 'trashed', note: 'Blurred' }]);
  });

  it('drops only the edit of a saved photo', async () => {
    const photo = await createSavedPhoto(services, { note: 'First' });
    openDraft(services, photo.id);

    discardDrafts(services, { notes: { [photo.id]: 'Second' }, templateInputs: {} });

    expect(listPhotos(services)).toEqual([photo]);
  });
});

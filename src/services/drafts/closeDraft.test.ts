import { createTestServices } from '@test/support/createTestServices';
import { captureDraftPhoto, createSavedPhoto, insertTemplate, listPhotos } from '@test/support/records';
import { writeSetting } from '@/services/settings/storedSettings';
import { discardDrafts, saveDrafts } from './closeDraft';
import { openDraft } from './editDraft';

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

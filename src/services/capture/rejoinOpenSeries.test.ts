import { createTestServices } from '@test/support/createTestServices';
import { captureDraftPhoto, createSavedPhoto, insertTemplate } from '@test/support/records';
import { listSeriesPhotos } from '@/services/drafts/draftQueries';
import { restorePhotos, trashPhotos } from '@/services/photos/trash';

let services;
let templateId;

beforeEach(async () => {
  services = await createTestServices();
  templateId = insertTemplate(services, { photoSteps: ['Head', 'Base'] }).id;
});

const restoreAndListSeries = (photoId) => {
  restorePhotos(services, [photoId]);
  return listSeriesPhotos(services.database).map(({ id }) => id);
};

describe('rejoinOpenSeries', () => {
  it('leaves out a photo whose step has been taken again', async () => {
    const replacedPhoto = await captureDraftPhoto(services, { templateId });
    const currentPhoto = await captureDraftPhoto(services, { templateId });

    expect(restoreAndListSeries(replacedPhoto.id)).toEqual([currentPhoto.id]);
  });

  it('leaves out a photo of an earlier series', async () => {
    const earlierPhoto = await createSavedPhoto(services, { templateId });
    trashPhotos(services, [earlierPhoto.id]);
    const currentPhoto = await captureDraftPhoto(services, { templateId, photoStepIndex: 1 });

    expect(restoreAndListSeries(earlierPhoto.id)).toEqual([currentPhoto.id]);
  });
});

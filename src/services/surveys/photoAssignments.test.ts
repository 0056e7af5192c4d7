import { createSavedPhoto, insertMission } from '@test/support/records';
import { createTestServices } from '@test/support/createTestServices';
import { getPhoto } from '@/services/photos/photoQueries';
import { writeSetting } from '@/services/settings/storedSettings';
import { movePhotosToPoint } from './movePhotos';

describe('a photo moved to another mission', () => {
  let services, photo, reversal;

  beforeEach(async () => {
    services = await createTestServices();
    const [source, target] = ['A-1', 'B-2'].map((orderReference) => insertMission(services, { orderReference }));
    writeSetting(services.database, 'surveyorName', 'Inès');
    photo = await createSavedPhoto(services, { pointId: source.points[0].id });
    writeSetting(services.database, 'surveyorName', 'Marc');
    reversal = await movePhotosToPoint(services, [photo.id], target.points[0].id);
  });

  it('takes the order reference of that mission and keeps its surveyor', () => {
    expect(getPhoto(services.database, photo.id).stampOptions).toMatchObject({
      orderReference: 'B-2',
      surveyorName: 'Inès',
    });
  });

  it('has its stamp settings again after Undo', async () => {
    await reversal.revertChange();

    expect(getPhoto(services.database, photo.id).stampOptions).toEqual(photo.stampOptions);
  });
});

import fc from 'fast-check';
import { backUpToDrive, createPhoneWithDrive, readTables, restoreFromDrive } from '@test/support/backup';
import { createTestServices } from '@test/support/createTestServices';
import { createSavedPhoto } from '@test/support/records';
import { deliveredFiles } from '@/services/database/schema';
import { mergePhotoSequence } from './mergeUnversionedRows';

describe('mergePhotoSequence', () => {
  const sequence = fc.uniqueArray(fc.constantFrom(...'abcdefgh'));
  const assertProperty = (check) =>
    fc.assert(
      fc.property(sequence, sequence, (phoneIds, backupIds) =>
        check(mergePhotoSequence(phoneIds, backupIds), phoneIds, backupIds),
      ),
    );

  it('keeps every number of the phone', () => {
    assertProperty((mergedIds, phoneIds) => expect(mergedIds.slice(0, phoneIds.length)).toEqual(phoneIds));
  });

  it('gives no number that only the backup has used to another photo', () => {
    assertProperty((mergedIds, phoneIds, backupIds) => {
      const owners = mergedIds.slice(phoneIds.length, backupIds.length).map((id) => id.split('/')[0]);
      expect(owners).toEqual(backupIds.slice(phoneIds.length));
    });
  });

  it('changes nothing when repeated', () => {
    assertProperty((mergedIds, _phoneIds, backupIds) =>
      expect(mergePhotoSequence(mergedIds, backupIds)).toEqual(mergedIds),
    );
  });

  it('renumbers only the photo whose number the phone has given to another', () => {
    expect(mergePhotoSequence(['a', 'b'], ['a', 'c', 'd'])).toEqual(['a', 'b', 'd', 'c']);
  });
});

describe('delivered files', () => {
  let phoneA, phoneB, photoId;

  const recordDelivery = ({ database }, path, deliveredAt) => {
    database.delete(deliveredFiles).run();
    database.insert(deliveredFiles).values({ missionId: '', path, photoId, kind: 'photo', deliveredAt }).run();
  };

  const restoreDeliveries = async () => {
    await backUpToDrive(phoneA);
    await restoreFromDrive(phoneB);
    return readTables(phoneB).deliveredFiles.map(({ path, deliveredAt }) => [path, deliveredAt]);
  };

  beforeEach(async () => {
    phoneA = await createTestServices();
    phoneB = await createPhoneWithDrive(phoneA);
    photoId = (await createSavedPhoto(phoneA)).id;
    recordDelivery(phoneA, 'first.jpg', 2);
  });

  it.each([
    [1, 2],
    [3, 3],
  ])('keeps the latest delivery of a path, phoneTime=%i', async (phoneTime, expectedTime) => {
    recordDelivery(phoneB, 'first.jpg', phoneTime);

    expect(await restoreDeliveries()).toEqual([['first.jpg', expectedTime]]);
  });

  it.each(['A', 'B'])('does not bring back a path that phone %s has since replaced', async (phoneName) => {
    await backUpToDrive(phoneA);
    recordDelivery(phoneName === 'A' ? phoneA : phoneB, 'renamed.jpg', 3);

    expect(await restoreDeliveries()).toEqual([['renamed.jpg', 3]]);
  });
});

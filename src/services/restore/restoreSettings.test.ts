import { backUpToDrive, createPhoneWithDrive, planDriveRestore, restoreFromDrive } from '@test/support/backup';
import { createTestServices } from '@test/support/createTestServices';
import { createSavedPhoto } from '@test/support/records';
import { appSettings } from '@/services/database/schema';
import { trashPhotos } from '@/services/photos/trash';
import { readSettings, writeSetting } from '@/services/settings/storedSettings';
import { readLogoUri, writeSurveyorProfile } from '@/services/settings/surveyorProfile';

let phoneA, phoneB;

const transferSetting = async (key, value) => {
  writeSetting(phoneA.database, key, value);
  await backUpToDrive(phoneA);
  await restoreFromDrive(phoneB);
};

beforeEach(async () => {
  phoneA = await createTestServices();
  phoneB = await createPhoneWithDrive(phoneA);
});

it('adds a setting that the phone lacks', async () => {
  await transferSetting('coordFormat', 'dms');

  expect(readSettings(phoneB.database).coordFormat).toBe('dms');
});

it('updates a logo that an earlier restore added', async () => {
  await transferSetting('logo', 'first');
  await transferSetting('logo', 'second');

  expect(readLogoUri(phoneB)).toBe('second');
});

it('counts an update in the plan', async () => {
  await transferSetting('units', 'ft');
  writeSetting(phoneA.database, 'units', 'm');
  await backUpToDrive(phoneA);

  expect(await planDriveRestore(phoneB)).toMatchObject({
    addedCounts: { appSettings: 0 },
    updatedCounts: { appSettings: 1 },
  });
});

it.each([
  ['the user has set', () => writeSetting(phoneB.database, 'companyName', 'Own')],
  ['was migrated', () => phoneB.database.insert(appSettings).values({ key: 'companyName', value: 'Own' }).run()],
])('keeps a setting that %s', async (_name, storeSetting) => {
  storeSetting();
  writeSetting(phoneA.database, 'companyName', 'First');
  await transferSetting('companyName', 'Second');

  expect(readSettings(phoneB.database).companyName).toBe('Own');
});

it('keeps a setting of this phone that another phone has restored and changed', async () => {
  await transferSetting('units', 'ft');
  writeSetting(phoneB.database, 'units', 'm');
  await backUpToDrive(phoneB);
  await restoreFromDrive(phoneA);

  expect(readSettings(phoneA.database).units).toBe('ft');
});

it("does not replace the surveyor's name", async () => {
  await transferSetting('surveyorName', 'Léa');
  await transferSetting('surveyorName', 'Marc');

  expect(readSettings(phoneB.database).surveyorName).toBe('Léa');
});

it('adds the company to a phone on which only the surveyor was entered', async () => {
  writeSurveyorProfile(phoneB, { surveyorName: 'Marc', companyName: '', logoUri: '' });
  await transferSetting('companyName', 'Fibre 63');

  expect(readSettings(phoneB.database)).toMatchObject({ surveyorName: 'Marc', companyName: 'Fibre 63' });
});

it('does not shorten the retention of photos in the local trash', async () => {
  await transferSetting('retentionDays', 90);
  await trashPhotos(phoneB, [(await createSavedPhoto(phoneB)).id]);
  await transferSetting('retentionDays', 30);

  expect(readSettings(phoneB.database).retentionDays).toBe(90);
});

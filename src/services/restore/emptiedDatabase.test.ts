import {
  backUpToDrive,
  corruptFile,
  createPhoneWithDrive,
  createSampleLibrary,
  readPhoneContent,
  relaunchWithEmptyDatabase,
  restoreFromDrive,
  truncateFile,
} from '@test/support/backup';
import { createTestServices } from '@test/support/createTestServices';
import { createSavedPhoto } from '@test/support/records';
import { readPointValues } from '@test/support/surveys';
import { startNewSurvey } from '@/services/capture/captureCommands';
import { createOriginalHasher } from '@/services/photos/createOriginalHasher';
import { editPhoto } from '@/services/photos/editPhoto';
import { createRevisionPath } from '@/services/photos/photoFiles';
import { findVoiceNote, getPhoto } from '@/services/photos/photoQueries';
import { saveSurvey } from '@/services/surveys/closeDraft';
import { openSurveyForm } from '@/services/surveys/openDraft';
import { listSurveysAtPoint } from '@/services/surveys/surveyQueries';

let phone, library, expectedContent;

beforeEach(async () => {
  phone = await createTestServices();
  library = await createSampleLibrary(phone);
  await backUpToDrive(phone);
  expectedContent = readPhoneContent(phone);
});

it('replaces the recovered rows with those of the backup, without a question', async () => {
  phone = await relaunchWithEmptyDatabase(phone);
  await phone.renderQueue.ensureRendered(library.renderedPhoto.id);
  await restoreFromDrive(phone);

  expect(readPhoneContent(phone)).toEqual(expectedContent);
});

it('erases nothing from the drive, however many backups follow', async () => {
  phone = await relaunchWithEmptyDatabase(phone);
  for (let count = 0; count < 4; count += 1) await backUpToDrive(phone);
  const newPhone = await createPhoneWithDrive(phone);
  await restoreFromDrive(newPhone);

  expect(readPhoneContent(newPhone)).toEqual(expectedContent);
});

it('retains the index whose row an edit of a recovered photo replaces', async () => {
  phone = await relaunchWithEmptyDatabase(phone);
  editPhoto(phone.database, library.renderedPhoto, { note: 'Typed again' });
  for (let count = 0; count < 4; count += 1) await backUpToDrive(phone);
  const newPhone = await createPhoneWithDrive(phone);
  await restoreFromDrive(newPhone, { isSelected: ({ isRetained }) => isRetained });

  expect(readPhoneContent(newPhone)).toEqual(expectedContent);
});

it('repairs an original that was corrupt when it was hashed again', async () => {
  corruptFile(phone.fileStorage, library.renderedPhoto.originalPath);
  phone = await relaunchWithEmptyDatabase(phone);
  await createOriginalHasher(phone)();
  await restoreFromDrive(phone);

  expect(readPhoneContent(phone)).toEqual(expectedContent);
});

it('keeps a surviving voice note through an edit', async () => {
  const { id, surveyId } = library.renderedPhoto;
  const { path } = findVoiceNote(phone.database, id);
  phone = await relaunchWithEmptyDatabase(phone);
  openSurveyForm(phone, surveyId);
  saveSurvey(phone, surveyId, { notes: { [id]: 'Typed again' }, templateInputs: {} });

  expect(findVoiceNote(phone.database, id).path).toBe(path);
  expect(phone.fileStorage.files.has(path)).toBe(true);
});

it('keeps a voice note that was recorded after the backup', async () => {
  const { id } = library.pendingPhoto;
  const path = createRevisionPath(id, 'voice');
  phone.fileStorage.writeFile(path, 'audio');
  phone = await relaunchWithEmptyDatabase(phone);
  await restoreFromDrive(phone);

  expect([getPhoto(phone.database, id).note, findVoiceNote(phone.database, id).path]).toEqual(['No fix', path]);
  expect(phone.fileStorage.files.has(path)).toBe(true);
});

it('keeps the stamped JPEG of a truncated original', async () => {
  const { id, originalPath, stampedPath, stampedCrc32 } = library.renderedPhoto;
  truncateFile(phone.fileStorage, originalPath);
  phone = await relaunchWithEmptyDatabase(phone);

  expect(await phone.renderQueue.ensureRendered(id)).toMatchObject({
    originalState: 'damaged',
    stampedPath,
    stampedCrc32,
  });
});

it('links a survey made after the backup to its point, without hiding the values of that point', async () => {
  const { pointId, templateId } = library.renderedPhoto;
  await startNewSurvey(phone, { pointId, templateId });
  await createSavedPhoto(phone, { pointId, templateId });
  phone = await relaunchWithEmptyDatabase(phone);
  await restoreFromDrive(phone);

  expect(listSurveysAtPoint(phone.database, pointId)).toHaveLength(2);
  expect(readPointValues(phone.database, pointId)).toEqual({ Hauteur: 7.5 });
});

import { createTestServices } from '@test/support/createTestServices';
import { createSavedPhoto, insertMission, insertTemplate } from '@test/support/records';
import { markPhotosTrashed } from '@/services/photos/trash';
import { listMissingItems, readPhotoCoverage } from './photoCoverage';

let services;
let point;

beforeEach(async () => {
  services = await createTestServices();
  [point] = insertMission(services).points;
});

const savePhoto = (options = {}) => createSavedPhoto(services, { pointId: point.id, ...options });

const saveSteps = async (photoStepIndexes) => {
  const { id: templateId } = insertTemplate(services, { photoSteps: ['Overview', 'Head', 'Base'] });
  for (const photoStepIndex of photoStepIndexes) await savePhoto({ templateId, photoStepIndex });
};

const saveRequiredValue = (type, input) => {
  const { id: templateId } = insertTemplate(services, { fields: [{ id: 'box', type, required: true }] });
  return savePhoto({ templateId, templateInputs: { box: input } });
};

const readCoverage = () => readPhotoCoverage(services.database, { missionId: point.missionId })[point.id];

const listMissing = (visitOutcome) => listMissingItems({ visitOutcome }, readCoverage());

it('does not count trashed photos', async () => {
  await savePhoto();
  markPhotosTrashed(services.database, [(await savePhoto({ fix: null })).id]);

  expect(readCoverage()).toMatchObject({ photoCount: 1, noFixCount: 0 });
});

it('reports a done point without a photo', () => {
  expect(listMissing('done')).toEqual([{ kind: 'photo' }]);
});

it('reports the steps that no series of the point has', async () => {
  await saveSteps([0, 2]);

  expect(listMissing('done')).toEqual([{ kind: 'steps', labels: ['Head'] }]);
});

it.each(['inaccessible', 'notFound'])('requires no step when the outcome is %s', async (visitOutcome) => {
  await saveSteps([0]);

  expect(listMissing(visitOutcome)).toEqual([]);
});

it('reports a blank required value', async () => {
  await saveRequiredValue('text', '');

  expect(listMissing('done')).toEqual([{ kind: 'values', labels: ['Box ID'] }]);
});

it.each([
  ['bool', false],
  ['number', '0'],
])('accepts the %s value %p for a required field', async (type, input) => {
  await saveRequiredValue(type, input);

  expect(listMissing('done')).toEqual([]);
});

it('reports the photos without a fix', async () => {
  await savePhoto();
  await savePhoto({ fix: null });

  expect(listMissing('done')).toEqual([{ kind: 'fix', photoCount: 1 }]);
});

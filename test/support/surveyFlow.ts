import { screen } from '@testing-library/react-native';
import { pressButton, selectOption } from './app';
import { createPhoneWithMission } from './missionFlow';
import { listPhotos } from './records';

const FIELDS = [
  { id: 'material', label: 'Material', type: 'choice', required: true, choices: ['Wood', 'Metal'] },
  { label: 'Condition', type: 'choice', choices: ['Sound', 'Worn'] },
  { label: 'Network', type: 'choice', choices: ['Telecom', 'Power'] },
  { label: 'Equipment', type: 'choice', choices: ['Ladder', 'Lift'] },
  { label: 'Guy wire', type: 'bool' },
];

/** Selects P-001, which is at the fix. P-003 is nearer to it than P-002. */
export const createSurveyPhone = (photoSteps = ['Head', 'Base'], firstPoint = {}) =>
  createPhoneWithMission({ fields: FIELDS, photoSteps }, { points: [firstPoint, { lat: 45.79 }, { lat: 45.778 }] });

export const takePhotos = async (photoCount) => {
  for (let index = 0; index < photoCount; index += 1) await pressButton('Take photo');
};

export const saveWithRequiredValue = async (buttonLabel = 'Save') => {
  await selectOption('Wood');
  await pressButton(buttonLabel);
};

export const expectChecked = async (name) =>
  expect(await screen.findByRole('radio', { name, checked: true })).toBeVisible();

export const listPhotoFields = (phone, ...fieldNames) =>
  listPhotos(phone).map((photo) => fieldNames.map((fieldName) => photo[fieldName]));

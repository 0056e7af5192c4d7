import { screen } from '@testing-library/react-native';
import {
  createTestPhone,
  enterText,
  expectText,
  launchApp,
  openTab,
  pressButton,
  pressMenuAction,
  selectOption,
  waitUntilAbsent,
} from '@test/support/app';
import { createSavedPhoto, insertMission, insertTemplate } from '@test/support/records';

let phone;

beforeEach(async () => {
  phone = await createTestPhone();
});

const openFromMissionsTab = async (buttonName) => {
  await launchApp(phone);
  await openTab('Missions');
  await pressButton(buttonName);
};

const openMission = async (missionValues) => {
  insertMission(phone, missionValues);
  await openFromMissionsTab('Clermont nord');
  await screen.findAllByRole('checkbox');
};

describe('mission settings', () => {
  it('renames the mission', async () => {
    await openMission();
    await pressMenuAction('Mission settings');
    await pressButton('Rename mission');
    await enterText('Mission name', 'Sector 4');
    await pressButton('Save');
    await pressButton('Back');

    await expectText('Sector 4');
  });

  it('asks before an edited name is lost', async () => {
    await openMission();
    await pressMenuAction('Mission settings');
    await pressButton('Rename mission');
    await enterText('Mission name', 'Sector 4');
    await pressButton('Cancel');

    await expectText('Leave without saving?');
  });

  it('shows the column that is chosen as an instruction, on the card and the row of the next point', async () => {
    await openMission({ points: [{ importedAttributes: { Safety: 'Do not climb' } }] });
    await pressMenuAction('Mission settings');
    await pressButton('Column shown as an instruction');
    await selectOption('Safety');
    await pressButton('Back');

    expect(await screen.findAllByText('Do not climb')).toHaveLength(2);
  });

  it('takes a starter as its template when there is no template yet', async () => {
    await openMission();
    await pressMenuAction('Mission settings');
    await pressButton('Template');
    await selectOption('Pole survey');
    await pressButton('Back');

    await expectText(/visited · Pole survey$/);
  });

  it('makes a point that was shot with no template incomplete once the mission has one', async () => {
    insertTemplate(phone);
    const { points } = insertMission(phone, { points: [{ visited: true }] });
    await createSavedPhoto(phone, { pointId: points[0].id });
    await openFromMissionsTab('Clermont nord');
    await pressMenuAction('Mission settings');
    await pressButton('Template');
    await selectOption('Pole survey');
    await pressButton('Back');
    await selectOption('Incomplete, 1');

    await expectText('Not surveyed with the mission’s template');
  });
});

describe('archiving the mission of the selected point', () => {
  beforeEach(async () => {
    await openMission();
    await pressButton('Shoot here');
    await openTab('Missions');
    await pressMenuAction('Archive mission');
  });

  it('leaves Capture with no point selected or suggested', async () => {
    await openTab('Capture');
    await screen.findByRole('button', { name: 'Take photo' });

    await waitUntilAbsent(/P-001/);
  });

  it('is reverted from the archived missions', async () => {
    await pressButton('Archived missions');
    await pressButton('Clermont nord');
    await pressButton('Unarchive');
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Clermont nord' })).toBeOnTheScreen();
  });
});

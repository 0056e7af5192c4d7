import { createTestPhone, expectText, launchApp, openTab, pressButton, pressMenuAction } from '@test/support/app';
import { createPickedFile } from '@test/support/files';
import { importListedMission } from '@test/support/missionUpdates';

const REVISED_LIST = 'name,lat,lon\nA,45.7701,3.08\nB,45.771,3.08\nC,45.772,3.08';

let phone, mission;

const chooseFile = async (text) => {
  phone.system.pickedFile = createPickedFile('revised.csv', text);
  await pressButton('Choose a file');
};

const openUpdate = async () => {
  await pressButton(/North/);
  await pressMenuAction('Update from file');
};

beforeEach(async () => {
  phone = await createTestPhone();
  mission = await importListedMission(phone, 'name,lat,lon\nA,45.77,3.08\nB,45.771,3.08');
  await launchApp(phone);
  await openTab('Missions');
});

describe('mission update', () => {
  it('previews a revised list, then applies it', async () => {
    await openUpdate();
    await chooseFile(REVISED_LIST);
    await expectText('1 point added');
    await expectText('A (11 m)');
    await pressButton('Update mission');

    await expectText('Mission updated');
    expect(mission.listNames()).toEqual(['A', 'B', 'C']);
  });

  it('asks before removing most points', async () => {
    await openUpdate();
    await chooseFile('name,lat,lon\nZ,45.78,3.08');
    await pressButton('Update mission');

    await expectText('Remove 2 points?');
    expect(mission.listNames()).toEqual(['A', 'B']);
  });

  it('is offered when a revised list is opened as a new mission', async () => {
    await pressButton('New mission');
    await chooseFile(REVISED_LIST);
    await pressButton('Update that mission');

    await expectText('1 point added');
  });
});

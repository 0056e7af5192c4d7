import { screen, waitFor, within } from '@testing-library/react-native';
import { encodePmtiles } from '@dev/sampleData/map/encodePmtiles';
import { createTestPhone, expectText, launchApp, openTab, pressButton, relaunchApp } from '@test/support/app';
import { createPickedFile } from '@test/support/files';
import { openMap } from '@test/support/mapFlow';
import { buildTileset, encodeMbtiles } from '@test/support/mapFiles';
import { insertMission } from '@test/support/records';

let phone;

beforeEach(async () => {
  phone = await createTestPhone();
  insertMission(phone);
  phone.system.pickedFile = createPickedFile('Auvergne.mbtiles', await encodeMbtiles(buildTileset()));
  await launchApp(phone);
});

const importFromSettings = async () => {
  await openTab('Settings');
  await pressButton('Offline maps');
  await pressButton('Import a map file');
};

const openMapWithoutSignal = async () => {
  await importFromSettings();
  await expectText('Covers Clermont nord');
  await relaunchApp(phone);
  await openMap();
  await phone.map.fireTileError();
  await expectText('Offline map: Auvergne');
};

describe('offline map', () => {
  it('draws an imported file under the markers when the online tiles fail', async () => {
    await openMapWithoutSignal();

    expect(phone.map.style.sources.mapFile.url).toMatch(/^mbtiles:\/\/\/maps\/[\w-]+\/tiles\.mbtiles$/);
    expect(await within(screen.getByTestId('fileMap')).findByText('P-001')).toBeVisible();
  });

  it('shows the grid and the notice outside the file', async () => {
    await openMapWithoutSignal();

    await phone.map.moveTo({ lat: 48.85, lon: 2.35 }, 15);

    await expectText('Map tiles unavailable offline');
    expect(phone.map.style.sources).toEqual({});
  });

  it('falls back to the grid if the file fails to load', async () => {
    await openMapWithoutSignal();

    await phone.map.fireTileError('offline');

    await expectText('The map file can’t be drawn');
    expect(await within(screen.getByTestId('gridMap')).findByText('P-001')).toBeVisible();
  });

  it('replaces the online map after an import from the Layers dialog', async () => {
    await openMap();
    await phone.map.fireTileLoad();

    await pressButton('Layers');
    await pressButton('Import a map file');

    expect(await screen.findByRole('radio', { name: 'Auvergne', checked: true })).toBeVisible();
    expect(phone.map.views.online).toBeNull();
  });

  it('names the cause of a truncated file', async () => {
    phone.system.pickedFile = createPickedFile('Auvergne.pmtiles', encodePmtiles(buildTileset()).slice(0, -1));

    await importFromSettings();

    await expectText(/^This map file is incomplete/);
  });

  it('deletes a file after asking', async () => {
    await importFromSettings();

    await pressButton('Delete Auvergne');
    await expectText('Delete this map file?');
    await pressButton('Delete');

    await expectText(/^With a map file of your area/);
    await waitFor(() => expect([...phone.fileStorage.files.keys()]).toEqual([]));
  });
});

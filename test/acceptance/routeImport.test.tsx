import { act, screen, waitFor } from '@testing-library/react-native';
import {
  createTestPhone,
  enterText,
  expectText,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  selectOption,
} from '@test/support/app';
import { listRowNames } from '@test/support/checklist';
import { createPickedFile } from '@test/support/files';
import { insertTemplate } from '@test/support/records';
import { readRouteFixture } from '@test/support/routeFiles';
import { missionLayers } from '@/services/database/schema';
import { listMissionSummaries } from '@/services/missions/missionQueries';

let phone, template;

beforeEach(async () => {
  phone = await createTestPhone();
  template = insertTemplate(phone, { name: 'Pole survey' });
  await launchApp(phone);
  await openTab('Missions');
  await pressButton('New mission');
});

const chooseFile = async (text, fileValues = {}) => {
  phone.system.pickedFile = { ...createPickedFile('east.csv', text), ...fileValues };
  await pressButton('Choose a file');
};

describe('acceptance 6: route import', () => {
  beforeEach(async () => {
    await chooseFile('name,lat,lon\nA,45.1,3.1\nB,45.2,3.2\nC,95,3.3\nD,45.4,3.4\nE,45.5,3.5\n');
    await pressButton('Import');
  });

  it('reports 4 imported points and the skipped row with its reason', async () => {
    await expectText('4 points imported, 1 skipped');
    await expectText('Row 4 · C');
    await expectText('Latitude is not between −90 and 90');
  });

  it('opens a mission with the valid points, named after the file', async () => {
    await pressButton('Open mission');

    await waitFor(() => expect(listRowNames()).toEqual(['A', 'B', 'D', 'E']));
    await expectText('east');
  });
});

describe('new mission', () => {
  it('imports a file in metres once its suggested system is confirmed', async () => {
    await chooseFile('nom;X;Y\nA;706762,5;6519718,3\n');
    await pressButton('Confirm');
    await pressButton('Import');

    await expectText('1 point imported, 0 skipped');
    expect(listMissionSummaries(phone.database)).toMatchObject([{ crs: 'EPSG:2154' }]);
  });

  it('suggests the order of coordinates that lies nearest the phone', async () => {
    await chooseFile('name;geopoint\nA;3.09, 45.78\n');

    expect(await screen.findByRole('radio', { name: 'Longitude, latitude', checked: true })).toBeOnTheScreen();
  });

  it('keeps the rows of one town in a list that is too long', async () => {
    await chooseFile(`town,lat,lon\n${'Riom,45.8,3.1\n'.repeat(2000)}Mozac,45.9,3.1\n`);
    await pressButton('Rows to keep');
    await pressButton('town');
    await pressControl('checkbox', 'Mozac');
    await pressButton('Keep 1 row');

    await expectText('1 point found');
  });

  it('leaves out a placeholder at 0, 0 on request', async () => {
    await chooseFile('name,lat,lon\nA,45.8,3.1\nB,0,0\n');
    await pressControl('checkbox', 'Leave it out');

    await expectText('1 point found');
  });

  it('stores the chosen template and the lines of the file', async () => {
    await chooseFile(readRouteFixture('poles.gpkg'));
    await screen.findByText('3 points found');
    await pressButton('Template');
    await selectOption('Pole survey');
    await pressButton('Import');

    await waitFor(() => expect(phone.database.select().from(missionLayers).all()).toHaveLength(2));
    expect(listMissionSummaries(phone.database)).toMatchObject([{ templateId: template.id }]);
  });

  it('proposes the template that is selected in Capture', async () => {
    await pressButton('Back');
    await openTab('Capture');
    await pressButton('Choose a template');
    await selectOption('Pole survey');
    await openTab('Missions');
    await pressButton('New mission');
    await chooseFile('name,lat,lon\nA,45.1,3.1\n');
    await pressButton('Import');

    await waitFor(() => expect(listMissionSummaries(phone.database)).toMatchObject([{ templateId: template.id }]));
  });

  it('keeps a name that was typed before choosing the file', async () => {
    await enterText('Mission name', 'Sector 4');
    await chooseFile('name,lat,lon\nA,45.1,3.1\n');
    await screen.findByText('1 point found');

    expect(screen.getByLabelText('Mission name')).toHaveDisplayValue('Sector 4');
  });

  it('previews the points under another name column', async () => {
    await chooseFile('name,lat,lon,pole\nA,45.1,3.1,0747699\nB,45.2,3.2,0747700\n');
    await pressButton('Name column');
    await selectOption('pole');

    await expectText('0747699');
  });

  it('recovers a rejected file by swapping its axes', async () => {
    await chooseFile('name,lat,lon\nA,166.4,-22.2\n');
    await expectText(/^This file has no valid point/);
    await pressControl('checkbox', 'Swap latitude and longitude');

    await expectText('-22.200000, 166.400000');
  });

  it('numbers a skipped waypoint as an item, since it is not a row of the file', async () => {
    await chooseFile('<gpx><wpt lat="45" lon="3"/><wpt lat="95" lon="3"/></gpx>');

    await expectText(/^Item 2/);
  });

  it('asks before a typed name is lost', async () => {
    await enterText('Mission name', 'Sector 4');
    await pressButton('Back');

    await expectText('Leave without saving?');
  });

  it('requires a name', async () => {
    await pressButton('Create without a file');

    await expectText('Enter a name');
  });

  it('starts without a file, from a point added at the current position', async () => {
    await enterText('Mission name', 'Sector 4');
    await pressButton('Create without a file');
    await pressButton('Add a point here');
    await act(async () => phone.location.emitFix());
    await pressButton('Add');

    await waitFor(() => expect(listRowNames()).toEqual(['Point 1']));
  });
});

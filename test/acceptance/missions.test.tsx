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
import { createPickedFile } from '@test/support/files';
import { createSavedPhoto, insertMission } from '@test/support/records';
import { listMissionSummaries } from '@/services/missions/missionQueries';
import { getPoint } from '@/services/missions/pointQueries';
import * as geodesy from '@/utils/geodesy';

let phone;

beforeEach(async () => {
  phone = await createTestPhone();
});

afterEach(() => jest.restoreAllMocks());

const openFromMissionsTab = async (buttonName) => {
  await launchApp(phone);
  await openTab('Missions');
  await pressButton(buttonName);
};

const openMission = async (missionValues) => {
  const { points } = insertMission(phone, missionValues);
  await openFromMissionsTab('Clermont nord');
  await screen.findAllByRole('checkbox');
  return points;
};

const chooseFile = async (text, fileValues = {}) => {
  phone.system.pickedFile = { ...createPickedFile('east.csv', text), ...fileValues };
  await pressButton('Choose a file');
};

// FlashList recycles its cells, so their order in the tree is not their order on screen.
const getCellIndex = (element) => element.props.index ?? getCellIndex(element.parent);

const listRowNames = () =>
  screen
    .queryAllByRole('checkbox')
    .sort((first, second) => getCellIndex(first) - getCellIndex(second))
    .map(({ props }) => props.accessibilityLabel.replace(/ visited$/, ''));

describe('acceptance 6: route import', () => {
  beforeEach(async () => {
    await openFromMissionsTab('New mission');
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
  beforeEach(() => openFromMissionsTab('New mission'));

  it('imports a file in metres once its suggested system is confirmed', async () => {
    await chooseFile('nom;X;Y\nA;706762,5;6519718,3\n');
    await pressButton('Confirm');
    await pressButton('Import');

    await expectText('1 point imported, 0 skipped');
    expect(listMissionSummaries(phone.database)).toMatchObject([{ crs: 'EPSG:2154' }]);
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
    await pressControl('checkbox', 'Swap latitude and longitude');

    await expectText('-22.200000, 166.400000');
  });

  it('numbers a skipped waypoint as an item, since it is not a row of the file', async () => {
    await chooseFile('<gpx><wpt lat="45" lon="3"/><wpt lat="95" lon="3"/></gpx>');

    await expectText(/^Item 2/);
  });

  it('rejects a file over 20 MB without reading it', async () => {
    const readBytes = jest.fn();
    await chooseFile('', { sizeBytes: 25e6, readBytes });

    await expectText(/25 MB, and the limit is 20 MB/);
    expect(readBytes).not.toHaveBeenCalled();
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
    await pressButton('Add');

    await expectText('You are at this point');
    expect(listRowNames()).toEqual(['Point 1']);
  });
});

describe('acceptance 7: mission tick', () => {
  beforeEach(async () => {
    await openMission({ points: [{ visited: true }, { visited: true }, { visited: true }, {}] });
    await pressControl('checkbox', 'P-004 visited');
  });

  it('shows 4/4 and the completed status', async () => {
    await expectText('4/4 visited');
    await expectText('Completed');
  });

  it('reopens the mission when a point is unticked', async () => {
    await screen.findByText('Completed');
    await pressControl('checkbox', 'P-001 visited');

    await expectText('Open');
  });
});

describe('Mission Detail', () => {
  it('re-renders only the mounted rows of 2,000 at a new fix', async () => {
    await openMission({ points: Array(2000).fill({}) });
    const computeBearing = jest.spyOn(geodesy, 'computeInitialBearing');
    await act(async () => phone.location.emitFix({ lat: 45.7 }));

    const mountedRowCount = listRowNames().length;
    expect(mountedRowCount).toBeLessThan(25);
    // The card of the nearest point also shows a bearing.
    expect(computeBearing).toHaveBeenCalledTimes(mountedRowCount + 1);
  });

  it('keeps the nearest-first order at a new fix, until it is requested again', async () => {
    await openMission({ points: [{ lat: 45.9 }, { lat: 45.8 }] });
    await selectOption('Nearest');
    await act(async () => phone.location.emitFix({ lat: 45.9 }));
    expect(listRowNames()).toEqual(['P-002', 'P-001']);

    await selectOption('Nearest');
    expect(listRowNames()).toEqual(['P-001', 'P-002']);
  });

  it('finds a point by its imported address, and shows that address', async () => {
    await openMission({ points: [{}, { importedAttributes: { Address: 'Place de l’Église' } }] });
    await pressButton('Search points');
    await enterText('Search points', 'eGLi');

    await expectText('Place de l’Église');
    expect(listRowNames()).toEqual(['P-002']);
  });

  it('undoes the confirmation of the suggested point', async () => {
    const [point] = await openMission();
    await pressButton('Mark visited');
    await pressButton('Undo');

    expect(getPoint(phone.database, point.id)).toEqual(point);
  });

  it('asks before an edited name is lost', async () => {
    await openMission();
    await pressButton('More actions');
    await pressButton('Rename');
    await enterText('Mission name', 'Sector 4');
    await pressButton('Cancel');

    await expectText('Leave without saving?');
  });

  it('lists only the incomplete points', async () => {
    const { points } = insertMission(phone, {
      points: [{ visited: true }, { visited: true }, { visited: true, visitOutcome: 'notFound' }, {}],
    });
    await createSavedPhoto(phone, { pointId: points[0].id });
    await openFromMissionsTab('Clermont nord');
    await pressControl('switch', 'Incomplete points only');

    await waitFor(() => expect(listRowNames()).toEqual(['P-002', 'P-004']));
  });

  it('restores the outcome and the comment when an untick is undone', async () => {
    const [point] = await openMission({
      points: [{ visited: true, visitOutcome: 'notFound', visitComment: 'Removed' }],
    });
    await pressControl('checkbox', 'P-001 visited');
    await pressButton('Undo');

    expect(getPoint(phone.database, point.id)).toEqual(point);
  });

  it('opens a point with its imported attributes', async () => {
    await openMission({ points: [{ importedAttributes: { Material: 'Wood' } }] });
    await pressButton('P-001');

    await expectText('Wood');
  });

  it('renames the mission', async () => {
    await openMission();
    await pressButton('More actions');
    await pressButton('Rename');
    await enterText('Mission name', 'Sector 4');
    await pressButton('Save');

    await expectText('Sector 4');
  });
});

import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { GOOD_FIX } from '@test/fakes/createFakeLocation';
import {
  createTestPhone,
  enterText,
  launchApp,
  layOutMap,
  openTab,
  pressButton,
  pressControl,
  relaunchApp,
  selectOption,
  takeAndSavePhoto,
  waitUntilAbsent,
} from '@test/support/app';
import { sumProperty } from '@test/support/mapRecords';
import { createSavedPhoto, insertMission, listPhotos } from '@test/support/records';
import { trashPhotos } from '@/services/photos/trash';
import { computeGreatCircleDistance } from '@/utils/geodesy';
import { projectToMercator } from '@/utils/mercator';
import { describePhoto } from '@/utils/photoLabels';

const OFFLINE_NOTICE = 'Map tiles unavailable offline';

let phone;

beforeEach(async () => {
  phone = await createTestPhone();
});

const openMap = async () => {
  await openTab('Map');
  await layOutMap();
};

const launchOfflineMap = async () => {
  await launchApp(phone);
  await openMap();
  await phone.map.fireTileError();
};

/** Saves one photo for each offset, in degrees north of `GOOD_FIX`. */
const createPhotosAtOffsets = async (latOffsets) => {
  for (const latOffset of latOffsets) await createSavedPhoto(phone, { fix: { lat: GOOD_FIX.lat + latOffset } });
};

describe('acceptance 9: restore', () => {
  it('shows a restored photo on the map again', async () => {
    const photo = await createSavedPhoto(phone);
    trashPhotos(phone, [photo.id]);
    await launchOfflineMap();
    await screen.findByText(/^Nothing on the map yet/);

    await openTab('Library');
    await pressButton('Trash');
    await pressControl('checkbox', describePhoto(photo));
    await pressButton('Restore');
    await pressButton('Back to the library');
    await openTab('Map');

    expect(await screen.findByRole('button', { name: '1 photo' })).toBeVisible();
  });
});

describe('acceptance 10: offline map', () => {
  beforeEach(() => createPhotosAtOffsets([0, 0, 0, 0, 0.01, 0.0101, 0.0102, 0.02, 0.02, 0.03]));

  it('shows the offline notice', async () => {
    await launchOfflineMap();

    expect(await screen.findByText(OFFLINE_NOTICE)).toBeVisible();
  });

  it('draws clusters of all 10 photos on the grid', async () => {
    await launchOfflineMap();

    const markers = await within(screen.getByTestId('gridMap')).findAllByRole('button');

    expect(markers.map(({ props }) => props.accessibilityLabel)).toEqual([
      '4 photos',
      '3 photos',
      '2 photos',
      '1 photo',
    ]);
  });

  it('passes the same 10 photos to the map view', async () => {
    await launchOfflineMap();

    await waitFor(() => expect(sumProperty(phone.map.markers, 'photoCount')).toBe(10));
  });
});

describe('base layer', () => {
  it('removes the grid and the notice when tiles come back', async () => {
    await launchOfflineMap();

    await phone.map.fireTileLoad();

    expect(screen.queryByText(OFFLINE_NOTICE)).toBeNull();
    expect(screen.queryByTestId('gridMap')).toBeNull();
  });

  it('never mounts the provider after a relaunch with "Grid only"', async () => {
    await launchOfflineMap();
    await pressButton('Layers');
    await selectOption('Grid only');
    phone.MapView = jest.fn(phone.map.MapView);

    await relaunchApp(phone);
    await openMap();

    expect(await screen.findByTestId('gridMap')).toBeVisible();
    expect(phone.MapView.mock.calls.map(([{ base }]) => base.type)).not.toContain('online');
  });
});

describe('markers', () => {
  it('zooms in on a cluster until it splits', async () => {
    await createPhotosAtOffsets([0, 0.001, 1, 1, 1]);
    await launchOfflineMap();

    await pressButton('2 photos');

    expect(await screen.findAllByRole('button', { name: '1 photo' })).toHaveLength(2);
  });

  it('lists the photos of a cluster that cannot split', async () => {
    await createPhotosAtOffsets([0, 0, 0]);
    await launchOfflineMap();

    await pressButton('3 photos');

    expect(await screen.findAllByRole('button', { name: /^Open photo/ })).toHaveLength(3);
  });

  it('opens Photo Detail from the card of a photo', async () => {
    await createSavedPhoto(phone);
    await launchOfflineMap();

    await pressButton('1 photo');
    await pressButton(/^Open photo/);

    expect(await screen.findByRole('button', { name: 'Edit note' })).toBeVisible();
  });

  it('shows the outcome and the comment of a point that has photos', async () => {
    insertMission(phone, { points: [{ visited: true, visitOutcome: 'inaccessible', visitComment: 'Locked gate' }] });
    await createPhotosAtOffsets([0, 0.00002]);
    await launchOfflineMap();

    await pressButton('P-001 · 2 photos · Inaccessible');

    expect(await screen.findByText('Inaccessible')).toBeVisible();
    expect(screen.getByText(/Locked gate/)).toBeVisible();
  });

  it('names the defect of a point on its marker and its card', async () => {
    insertMission(phone, { points: [{ visited: true }] });
    phone.connection.run('update missionPoints set defectCount = 1');
    await launchOfflineMap();

    await pressButton('P-001 · Done · Defect');

    expect(await screen.findByText('1 defect')).toBeVisible();
  });

  it('links the next photo to the point after "Shoot here"', async () => {
    const { points } = insertMission(phone);
    await launchOfflineMap();

    await pressButton('P-001 · To visit');
    await pressButton('Shoot here');
    await takeAndSavePhoto();

    expect(listPhotos(phone)).toMatchObject([{ pointId: points[0].id }]);
  });

  it('adds a photo taken near the selected point to its open card', async () => {
    insertMission(phone);
    await launchOfflineMap();
    await pressButton('P-001 · To visit');

    await openTab('Settings');
    await createPhotosAtOffsets([0.00005]);
    await openTab('Map');

    expect(await screen.findByRole('button', { name: /^Open photo/ })).toBeVisible();
  });

  it('keeps the photos of an open card when a zoom splits them from their point', async () => {
    insertMission(phone);
    await createPhotosAtOffsets([0.00012]);
    await launchOfflineMap();
    await pressButton('P-001 · 1 photo · To visit');

    await phone.map.moveTo(GOOD_FIX, 20);
    await screen.findByRole('button', { name: '1 photo' });
    await pressButton(/^Open photo/);

    expect(await screen.findByRole('button', { name: 'Share' })).toBeVisible();
  });

  it('opens the card of a point that the own position hides', async () => {
    insertMission(phone);
    await launchOfflineMap();
    await screen.findByText('P-001');

    await phone.map.pressAt(GOOD_FIX);

    expect(await screen.findByRole('button', { name: 'Open point P-001' })).toBeVisible();
  });

  it('hides the markers of an unchecked layer', async () => {
    insertMission(phone, { points: [{}, { visited: true }] });
    await launchOfflineMap();

    await pressButton('Layers');
    await pressControl('checkbox', 'Visited points');

    await waitFor(() => expect(phone.map.markers.map(({ label }) => label)).toEqual(['P-001 · To visit']));
  });

  it('closes the card at a press on the map', async () => {
    await createSavedPhoto(phone, { note: 'Pole 12' });
    await launchOfflineMap();
    await pressButton('1 photo');
    await screen.findByText('Pole 12');

    await phone.map.pressAt({ lat: 45.7, lon: 3 });

    await waitUntilAbsent('Pole 12');
  });
});

describe('missions', () => {
  beforeEach(async () => {
    insertMission(phone);
    insertMission(phone, { name: 'Rue Blatin', points: [{ name: 'Chambre été', lat: 45.9 }] });
    await launchOfflineMap();
  });

  it('limits the map to one mission', async () => {
    await pressButton('Mission: All missions');
    await selectOption('Rue Blatin');
    await phone.map.moveTo(GOOD_FIX, 5);

    await waitFor(() => expect(phone.map.markers.map(({ label }) => label)).toEqual(['Chambre été · To visit']));
  });

  it('finds a point by its name, and draws a line to it', async () => {
    await pressButton('Find a point');
    await enterText('Name or address', 'ETE');
    await waitUntilAbsent('To visit · Clermont nord');
    await pressButton('Chambre été');

    expect(await screen.findByRole('button', { name: 'Open point Chambre été' })).toBeVisible();
    const [{ coordinates }] = phone.map.geometriesByLayerId.course;
    expect(coordinates.map(([, lat]) => lat)).toEqual([GOOD_FIX.lat, expect.closeTo(45.9, 6)]);
  });
});

describe('own position', () => {
  it('has a circle whose radius is the accuracy', async () => {
    await launchOfflineMap();

    await act(async () => phone.location.emitFix({ accuracyM: 35 }));

    const [lon, lat] = phone.map.geometriesByLayerId.accuracy[0].coordinates[0][0];
    expect(computeGreatCircleDistance(GOOD_FIX, { lat, lon })).toBeCloseTo(35);
  });

  it('turns with the true heading', async () => {
    phone.compassSensors.pose = { magneticAzimuthDeg: 88 };
    await launchOfflineMap();

    await waitFor(() => expect(screen.getByLabelText('My position')).toHaveProp('rotationDeg', 90));
  });
});

describe('region', () => {
  it('shares a pan of the grid with the online map', async () => {
    await launchOfflineMap();

    await phone.map.moveTo(GOOD_FIX, 12);

    expect(phone.map.views.online).toMatchObject({ region: { zoom: 12 }, regionSource: 'offline' });
  });

  it('zooms in one level with the button', async () => {
    await launchOfflineMap();
    const startZoom = phone.map.props.region.zoom;

    await pressButton('Zoom in');

    expect(phone.map.props.region.zoom).toBe(startZoom + 1);
  });

  it('centres on the own position', async () => {
    await createPhotosAtOffsets([1]);
    await launchOfflineMap();

    await pressButton('Centre on my position');

    expect(phone.map.props.region).toMatchObject(projectToMercator(GOOD_FIX));
  });

  it('explains that it cannot centre without a fix', async () => {
    phone.location.fix = null;
    await launchOfflineMap();

    await pressButton('Centre on my position');

    expect(await screen.findByText(/^No position yet/)).toBeVisible();
  });
});

describe('a map of two neighbouring points', () => {
  let points;

  beforeEach(async () => {
    ({ points } = insertMission(phone, {
      points: [0, 0.0004].map((offset) => ({ lat: GOOD_FIX.lat + offset, lon: GOOD_FIX.lon })),
    }));
    await launchOfflineMap();
    await screen.findByLabelText('P-002 · To visit');
  });

  it('opens the pressed one when the provider reports the marker of the other', async () => {
    const reportedMarker = phone.map.props.markers.find(({ pointName }) => pointName === 'P-001');

    await act(async () => reportedMarker.onPress(projectToMercator(points[1])));

    expect(await screen.findByLabelText(/^Open point P-002/)).toBeOnTheScreen();
  });

  it('draws the selected one above the other', async () => {
    await pressButton('P-001 · To visit');

    const zIndexes = Object.fromEntries(phone.map.props.markers.map(({ pointName, zIndex }) => [pointName, zIndex]));
    expect(zIndexes).toMatchObject({ 'P-001': 2, 'P-002': 1 });
  });

  it('is not framed again when a toast shortens it', async () => {
    const { region, size } = phone.map.props;
    const layout = { ...size, height: size.height - 56 };

    await act(async () => fireEvent(screen.getByTestId('mapViewport'), 'layout', { nativeEvent: { layout } }));

    expect(phone.map.props.region).toBe(region);
  });
});

import { act, screen, waitFor, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { GOOD_FIX } from '@test/fakes/createFakeLocation';
import {
  createTestPhone,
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
import { computeViewOffset } from '@/utils/mapRegion';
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
    phone.MapView = jest.fn(() => null);

    await relaunchApp(phone);
    await openMap();

    expect(await screen.findByTestId('gridMap')).toBeVisible();
    expect(phone.MapView).not.toHaveBeenCalled();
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

    await pressButton('1 point · 2 photos · Inaccessible');

    expect(await screen.findByText('Inaccessible')).toBeVisible();
    expect(screen.getByText(/Locked gate/)).toBeVisible();
  });

  it('links the next photo to the point after "Shoot here"', async () => {
    const { points } = insertMission(phone);
    await launchOfflineMap();

    await pressButton('1 point · To visit');
    await pressButton('Shoot here');
    await takeAndSavePhoto();

    expect(listPhotos(phone)).toMatchObject([{ pointId: points[0].id }]);
  });

  it('adds a photo taken near the selected point to its open card', async () => {
    insertMission(phone);
    await launchOfflineMap();
    await pressButton('1 point · To visit');

    await openTab('Settings');
    await createPhotosAtOffsets([0.00005]);
    await openTab('Map');

    expect(await screen.findByRole('button', { name: /^Open photo/ })).toBeVisible();
  });

  it('hides the markers of an unchecked layer', async () => {
    insertMission(phone, { points: [{}, { visited: true }] });
    await launchOfflineMap();

    await pressButton('Layers');
    await pressControl('checkbox', 'Visited points');

    await waitFor(() => expect(phone.map.markers.map(({ label }) => label)).toEqual(['1 point · To visit']));
  });

  it('closes the card at a press on the map', async () => {
    await createSavedPhoto(phone, { note: 'Pole 12' });
    await launchOfflineMap();
    await pressButton('1 photo');
    await screen.findByText('Pole 12');

    await act(async () => phone.map.props.onBackgroundPress());

    await waitUntilAbsent('Pole 12');
  });
});

describe('region', () => {
  const fireGesture = (testId, events) => act(async () => fireGestureHandler(getByGestureTestId(testId), events));

  it('shares a pan of the grid with the map view', async () => {
    await launchOfflineMap();
    const startRegion = phone.map.props.region;

    await fireGesture('mapPan', [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX: 0 },
      { translationX: 80, velocityX: 0 },
    ]);

    await waitFor(() => expect(computeViewOffset(phone.map.props.region, startRegion).x).toBeCloseTo(80));
  });

  it('zooms out one level when a pinch halves the scale', async () => {
    await launchOfflineMap();
    const startZoom = phone.map.props.region.zoom;

    await fireGesture('mapPinch', [{ state: State.BEGAN }, { state: State.ACTIVE, scale: 1 }, { scale: 0.5 }]);

    await waitFor(() => expect(phone.map.props.region.zoom).toBe(startZoom - 1));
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

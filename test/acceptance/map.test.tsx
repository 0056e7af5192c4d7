import { act, screen, waitFor, within } from '@testing-library/react-native';
import { GOOD_FIX } from '@test/fakes/createFakeLocation';
import {
  createTestPhone,
  enterText,
  openTab,
  pressButton,
  pressControl,
  relaunchApp,
  selectOption,
  waitUntilAbsent,
} from '@test/support/app';
import { createPhotosAtOffsets, launchOfflineMap, openMap } from '@test/support/mapFlow';
import { sumProperty } from '@test/support/mapRecords';
import { createSavedPhoto, insertMission } from '@test/support/records';
import { trashPhotos } from '@/services/photos/trash';
import { computeGreatCircleDistance } from '@/utils/geodesy';
import { projectToMercator } from '@/utils/mercator';
import { describePhoto } from '@/utils/photoLabels';

const OFFLINE_NOTICE = 'Map tiles unavailable offline';

let phone;

beforeEach(async () => {
  phone = await createTestPhone();
});

describe('acceptance 9: restore', () => {
  it('shows a restored photo on the map again', async () => {
    const photo = await createSavedPhoto(phone);
    trashPhotos(phone, [photo.id]);
    await launchOfflineMap(phone);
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
  beforeEach(async () => {
    await createPhotosAtOffsets(phone, [0, 0, 0, 0, 0.01, 0.0101, 0.0102, 0.02, 0.02, 0.03]);
    await launchOfflineMap(phone);
  });

  it('shows the offline notice', async () => {
    expect(await screen.findByText(OFFLINE_NOTICE)).toBeVisible();
  });

  it('draws clusters of all 10 photos on the grid', async () => {
    const markers = await within(screen.getByTestId('gridMap')).findAllByRole('button');

    expect(markers.map(({ props }) => props.accessibilityLabel)).toEqual([
      '4 photos',
      '3 photos',
      '2 photos',
      '1 photo',
    ]);
  });

  it('passes the same 10 photos to the map view', async () => {
    await waitFor(() => expect(sumProperty(phone.map.markers, 'photoCount')).toBe(10));
  });
});

describe('base layer', () => {
  it('removes the grid and the notice when tiles come back', async () => {
    await launchOfflineMap(phone);

    await phone.map.fireTileLoad();

    expect(screen.queryByText(OFFLINE_NOTICE)).toBeNull();
    expect(screen.queryByTestId('gridMap')).toBeNull();
  });

  it('never mounts the provider after a relaunch with "Grid only"', async () => {
    await launchOfflineMap(phone);
    await pressButton('Layers');
    await selectOption('Grid only');
    phone.MapView = jest.fn(phone.map.MapView);

    await relaunchApp(phone);
    await openMap();

    expect(await screen.findByTestId('gridMap')).toBeVisible();
    expect(phone.MapView.mock.calls.map(([{ base }]) => base.type)).not.toContain('online');
  });
});

describe('missions', () => {
  beforeEach(async () => {
    insertMission(phone);
    insertMission(phone, { name: 'Rue Blatin', points: [{ name: 'Chambre été', lat: 45.9 }] });
    await launchOfflineMap(phone);
  });

  it('limits the map to one mission', async () => {
    await pressButton('Mission: All missions');
    await selectOption('Rue Blatin');
    await phone.map.moveTo(GOOD_FIX, 5);

    await waitFor(() => expect(phone.map.markers.map(({ label }) => label)).toEqual(['Chambre été · To visit']));
  });

  describe('a point that is found by its name', () => {
    beforeEach(async () => {
      await pressButton('Find a point');
      await enterText('Name or address', 'ETE');
      await waitUntilAbsent('To visit · Clermont nord');
      await pressButton('Chambre été');
    });

    it('has its card open', async () => {
      expect(await screen.findByRole('button', { name: 'Open point Chambre été' })).toBeVisible();
    });

    it('has a line from the own position', () => {
      const [{ coordinates }] = phone.map.geometriesByLayerId.course;
      expect(coordinates.map(([, lat]) => lat)).toEqual([GOOD_FIX.lat, expect.closeTo(45.9, 6)]);
    });
  });
});

it('frames the markers again after "Show everything"', async () => {
  insertMission(phone, { name: 'Empty', points: [] });
  await createPhotosAtOffsets(phone, [1]);
  await launchOfflineMap(phone);
  await pressButton('Mission: All missions');
  await selectOption('Empty');

  await pressButton('Show everything');

  expect(await screen.findByRole('button', { name: '1 photo' })).toBeVisible();
});

describe('own position', () => {
  it('has a circle whose radius is the accuracy', async () => {
    await launchOfflineMap(phone);

    await act(async () => phone.location.emitFix({ accuracyM: 35 }));

    const [lon, lat] = phone.map.geometriesByLayerId.accuracy[0].coordinates[0][0];
    expect(computeGreatCircleDistance(GOOD_FIX, { lat, lon })).toBeCloseTo(35);
  });

  it('turns with the true heading', async () => {
    phone.compassSensors.pose = { magneticAzimuthDeg: 88 };
    await launchOfflineMap(phone);

    await waitFor(() => expect(screen.getByLabelText('My position')).toHaveProp('rotationDeg', 90));
  });
});

describe('region', () => {
  it('shares a pan of the grid with the online map', async () => {
    await launchOfflineMap(phone);

    await phone.map.moveTo(GOOD_FIX, 12);

    expect(phone.map.views.online).toMatchObject({ region: { zoom: 12 }, regionSource: 'offline' });
  });

  it('zooms in one level with the button', async () => {
    await launchOfflineMap(phone);
    const startZoom = phone.map.props.region.zoom;

    await pressButton('Zoom in');

    expect(phone.map.props.region.zoom).toBe(startZoom + 1);
  });

  it('centres on the own position', async () => {
    await createPhotosAtOffsets(phone, [1]);
    await launchOfflineMap(phone);

    await pressButton('Centre on my position');

    expect(phone.map.props.region).toMatchObject(projectToMercator(GOOD_FIX));
  });

  it('explains that it cannot centre without a fix', async () => {
    phone.location.fix = null;
    await launchOfflineMap(phone);

    await pressButton('Centre on my position');

    expect(await screen.findByText(/^No position yet/)).toBeVisible();
  });
});

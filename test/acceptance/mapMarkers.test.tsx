import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { GOOD_FIX } from '@test/fakes/createFakeLocation';
import {
  createTestPhone,
  openTab,
  pressButton,
  pressControl,
  takeAndSavePhoto,
  waitUntilAbsent,
} from '@test/support/app';
import { createPhotosAtOffsets, launchOfflineMap } from '@test/support/mapFlow';
import { createSavedPhoto, insertMission, listPhotos } from '@test/support/records';
import { projectToMercator } from '@/utils/mercator';

let phone;

beforeEach(async () => {
  phone = await createTestPhone();
});

describe('markers', () => {
  it('zooms in on a cluster until it splits', async () => {
    await createPhotosAtOffsets(phone, [0, 0.001, 1, 1, 1]);
    await launchOfflineMap(phone);

    await pressButton('2 photos');

    expect(await screen.findAllByRole('button', { name: '1 photo' })).toHaveLength(2);
  });

  it('lists the photos of a cluster that cannot split', async () => {
    await createPhotosAtOffsets(phone, [0, 0, 0]);
    await launchOfflineMap(phone);

    await pressButton('3 photos');

    expect(await screen.findAllByRole('button', { name: /^Open photo/ })).toHaveLength(3);
  });

  it('shows the outcome and the comment of a point that has photos', async () => {
    insertMission(phone, { points: [{ visited: true, visitOutcome: 'inaccessible', visitComment: 'Locked gate' }] });
    await createPhotosAtOffsets(phone, [0, 0.00002]);
    await launchOfflineMap(phone);

    await pressButton('P-001 · 2 photos · Inaccessible');

    expect(await screen.findByText('Inaccessible')).toBeVisible();
    expect(screen.getByText(/Locked gate/)).toBeVisible();
  });

  it('names the defect of a point on its marker and its card', async () => {
    insertMission(phone, { points: [{ visited: true }] });
    phone.connection.run('update missionPoints set defectCount = 1');
    await launchOfflineMap(phone);

    await pressButton('P-001 · Done · Defect');

    expect(await screen.findByText('1 defect')).toBeVisible();
  });

  it('links the next photo to the point after "Shoot here"', async () => {
    const { points } = insertMission(phone);
    await launchOfflineMap(phone);

    await pressButton('P-001 · To visit');
    await pressButton('Shoot here');
    await takeAndSavePhoto();

    expect(listPhotos(phone)).toMatchObject([{ pointId: points[0].id }]);
  });

  it('adds a photo taken near the selected point to its open card', async () => {
    insertMission(phone);
    await launchOfflineMap(phone);
    await pressButton('P-001 · To visit');

    await openTab('Settings');
    await createPhotosAtOffsets(phone, [0.00005]);
    await openTab('Map');

    expect(await screen.findByRole('button', { name: /^Open photo/ })).toBeVisible();
  });

  it('keeps the photos of an open card when a zoom splits them from their point', async () => {
    insertMission(phone);
    await createPhotosAtOffsets(phone, [0.00012]);
    await launchOfflineMap(phone);
    await pressButton('P-001 · 1 photo · To visit');

    await phone.map.moveTo(GOOD_FIX, 20);
    await screen.findByRole('button', { name: '1 photo' });
    await pressButton(/^Open photo/);

    expect(await screen.findByRole('button', { name: 'Share' })).toBeVisible();
  });

  it('opens the card of a point that the own position hides', async () => {
    insertMission(phone);
    await launchOfflineMap(phone);
    await screen.findByText('P-001');

    await phone.map.pressAt(GOOD_FIX);

    expect(await screen.findByRole('button', { name: 'Open point P-001' })).toBeVisible();
  });

  it('hides the markers of an unchecked layer', async () => {
    insertMission(phone, { points: [{}, { visited: true }] });
    await launchOfflineMap(phone);

    await pressButton('Layers');
    await pressControl('checkbox', 'Visited points');

    await waitFor(() => expect(phone.map.markers.map(({ label }) => label)).toEqual(['P-001 · To visit']));
  });

  it('closes the card at a press on the map', async () => {
    await createSavedPhoto(phone, { note: 'Pole 12' });
    await launchOfflineMap(phone);
    await pressButton('1 photo');
    await screen.findByText('Pole 12');

    await phone.map.pressAt({ lat: 45.7, lon: 3 });

    await waitUntilAbsent('Pole 12');
  });
});

describe('a map of two neighbouring points', () => {
  let points;

  beforeEach(async () => {
    ({ points } = insertMission(phone, {
      points: [0, 0.0004].map((offset) => ({ lat: GOOD_FIX.lat + offset, lon: GOOD_FIX.lon })),
    }));
    await launchOfflineMap(phone);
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

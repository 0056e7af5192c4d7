import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import { GOOD_FIX } from '@test/fakes/createFakeLocation';
import { createTestPhone, expectText, launchApp, layOutMap, openTab, pressButton } from '@test/support/app';
import { insertMission } from '@test/support/records';
import { projectToMercator } from '@/utils/mercator';

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), notificationAsync: jest.fn() }));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const METRES_PER_DEGREE = 111_195;
const TARGET = { lat: GOOD_FIX.lat + 38 / METRES_PER_DEGREE, lon: GOOD_FIX.lon };

let phone;

beforeEach(async () => {
  jest.clearAllMocks();
  phone = await createTestPhone();
  phone.compassSensors.declinationDeg = 0;
  phone.compassSensors.pose = { magneticAzimuthDeg: 315 };
  insertMission(phone, { points: [{ name: 'P-007', ...TARGET }] });
});

const openGuidance = async () => {
  await launchApp(phone);
  await openTab('Map');
  await layOutMap();
  await pressButton('P-007 · To visit');
  await pressButton('Guide me');
  const dial = await screen.findByTestId('guidanceDial');
  await act(async () => fireEvent(dial, 'layout', { nativeEvent: { layout: { width: 358, height: 400 } } }));
};

const walkToDistance = (distanceM) =>
  act(async () => phone.location.emitFix({ lat: TARGET.lat - distanceM / METRES_PER_DEGREE }));

const countArrows = () => screen.queryAllByTestId('bearing-arrow', { includeHiddenElements: true }).length;

describe('guidance screen', () => {
  it('shows the arrow, the distance and the accuracy', async () => {
    await openGuidance();

    await expectText('Ahead, to the right · 0°');
    await expectText('38 m');
    await expectText('Good ±5 m');
    expect(countArrows()).toBe(1);
  });

  it('keeps the screen on', async () => {
    await openGuidance();

    expect(useKeepAwake).toHaveBeenCalled();
  });

  it('hides the arrow within the error of the fix', async () => {
    await openGuidance();

    await walkToDistance(4);

    await expectText(/^You have arrived\. The point is within the GPS error/);
    expect(countArrows()).toBe(0);
  });

  it('vibrates once for each arrival, despite jitter', async () => {
    await openGuidance();

    const vibrationCounts = [];
    for (const distanceM of [6, 4, 7, 3, 30, 2]) {
      await walkToDistance(distanceM);
      vibrationCounts.push(notificationAsync.mock.calls.length);
    }

    expect(vibrationCounts).toEqual([0, 1, 1, 1, 1, 2]);
  });

  it('gives the bearing instead of the arrow without a compass', async () => {
    Object.assign(phone.compassSensors, { isAvailable: false, pose: null });
    await openGuidance();

    await expectText('No compass. Head 0° from true north.');
    expect(countArrows()).toBe(0);
  });

  it('hands only the coordinates to the navigation app', async () => {
    await openGuidance();

    await pressButton('Drive there');

    expect(phone.system.navigationDestinations).toEqual([TARGET]);
  });

  it('centres the map on the point', async () => {
    await openGuidance();
    await phone.map.moveTo({ lat: 48, lon: 2 }, 9);

    await pressButton('Show on map');

    await waitFor(() => expect(phone.map.props.region).toEqual({ ...projectToMercator(TARGET), zoom: 18 }));
  });
});

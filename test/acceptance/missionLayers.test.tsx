import { act, waitFor } from '@testing-library/react-native';
import { GOOD_FIX } from '@test/fakes/createFakeLocation';
import { createTestPhone, expectText, launchApp, pressButton, pressControl } from '@test/support/app';
import { createPickedFile } from '@test/support/files';
import { openMap } from '@test/support/mapFlow';
import { insertSpans } from '@test/support/mapRecords';
import { insertMission } from '@test/support/records';
import { buildSegment } from '@/utils/shapeGeometry';

const CABLE_MIDPOINT = { lat: GOOD_FIX.lat, lon: GOOD_FIX.lon + 0.001 };
const CABLE = {
  type: 'Feature',
  geometry: buildSegment(GOOD_FIX, { lat: GOOD_FIX.lat, lon: GOOD_FIX.lon + 0.002 }),
  properties: { cb_code: 'CAB-0043' },
};

let phone;

const waitForLayerCount = (expectedCount) =>
  waitFor(() => {
    const { grid, accuracy, ...layers } = phone.map.geometriesByLayerId;
    expect(Object.keys(layers)).toHaveLength(expectedCount);
  });

beforeEach(async () => {
  phone = await createTestPhone();
  const { points } = insertMission(phone, { points: [{}, { lat: GOOD_FIX.lat + 0.001234567891 }] });
  await insertSpans(phone, points[0].id, [{ targetPointId: points[1].id }]);
  const geojson = JSON.stringify({
    type: 'FeatureCollection',
    features: [{ ...CABLE, properties: { cb_code: 'CAB-0042' } }, CABLE],
  });
  phone.system.pickedFile = createPickedFile('cables.geojson', Buffer.from(geojson));
  await launchApp(phone);
  await openMap();
  for (const buttonName of ['Layers', 'Manage lines and areas', 'Add from a file', 'Show on map'])
    await pressButton(buttonName);
  await waitForLayerCount(2);
});

it('shows the attributes of a pressed cable', async () => {
  await phone.map.pressAt(CABLE_MIDPOINT);

  await expectText('CAB-0043');
});

it('reaches a cable that lies under another', async () => {
  await phone.map.pressAt(CABLE_MIDPOINT);

  await pressButton('1 of 2 here. Show the next');

  await expectText('CAB-0042');
});

it('shows the length of a pressed span', async () => {
  await phone.map.pressAt({ lat: GOOD_FIX.lat + 0.0005, lon: GOOD_FIX.lon });

  await expectText('Span P-001 – P-002');
  await expectText('38 m');
});

it('shows hidden lines again after "Show on map"', async () => {
  await pressButton('Layers');
  await pressControl('checkbox', 'Lines and areas');
  await waitForLayerCount(0);

  await pressButton('Manage lines and areas');
  await pressButton('Show on map');

  await waitForLayerCount(2);
});

it('sends neither the cables nor the spans again after a pan or a new fix', async () => {
  phone.map.sentLayerIds = [];

  await phone.map.moveTo({ lat: 46, lon: 3 }, 17);
  await act(async () => phone.location.emitFix({ accuracyM: 20 }));
  await waitFor(() => expect(phone.map.markers).toEqual([]));

  expect(new Set(phone.map.sentLayerIds)).toEqual(new Set(['accuracy', 'grid']));
});

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { useNetworkState } from 'expo-network';
import { Platform, Text } from 'react-native';
import { shapeStyles } from '@/theme/mapStyles';
import { projectToMercator, unprojectFromMercator } from '@/utils/mercator';
import { buildSegment } from '@/utils/shapeGeometry';
import { serializeShapes } from '@/utils/shapeText';
import { DeviceMapView } from '../DeviceMapView';

const mockAnimateCamera = jest.fn();

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));
jest.mock('expo-network', () => ({ useNetworkState: jest.fn() }));
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  const MapView = ({ ref, ...props }) => {
    useImperativeHandle(ref, () => ({ animateCamera: mockAnimateCamera }));
    return <View testID="provider" {...props} />;
  };
  const Geojson = (props) => <View testID="shapes" {...props} />;
  return { __esModule: true, default: MapView, Marker: View, Geojson, PROVIDER_GOOGLE: 'google' };
});

const ONLINE = { type: 'CELLULAR', isConnected: true, isInternetReachable: true };
const OFFLINE = { type: 'NONE', isConnected: false, isInternetReachable: false };
const POSITION = projectToMercator({ lat: 45.777222, lon: 3.087025 });
const EXPECTED_LAT_LNG = { latitude: expect.closeTo(45.777222, 6), longitude: expect.closeTo(3.087025, 6) };

let props;

beforeEach(() => {
  jest.useFakeTimers();
  mockAnimateCamera.mockClear();
  useNetworkState.mockReturnValue(ONLINE);
  Constants.expoConfig.extra.hasGoogleMapsKey = { android: true, ios: true };
  props = {
    size: { width: 512, height: 512 },
    region: { ...POSITION, zoom: 15 },
    regionSource: 'app',
    base: { type: 'online', tileType: 'streets' },
    markers: [
      { ...POSITION, id: 'cluster', viewKey: 'cluster', label: '3 photos', view: <Text>3</Text>, onPress: jest.fn() },
    ],
    shapeLayers: [],
    renderOverlay: () => null,
    onRegionChange: jest.fn(),
    onPress: jest.fn(),
    onTileError: jest.fn(),
    onTileLoad: jest.fn(),
  };
});

afterEach(() => jest.useRealTimers());

const renderMap = () => render(<DeviceMapView {...props} />);
const updateMap = (changedProps = {}) => screen.rerender(<DeviceMapView {...props} {...changedProps} />);
const fireProviderEvent = (eventName, ...values) => fireEvent(screen.getByTestId('provider'), eventName, ...values);
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTime(durationMs));
const setNetworkState = (state) => {
  useNetworkState.mockReturnValue(state);
  updateMap();
};

describe('tile errors', () => {
  it('reports one and mounts no provider without a key for this platform', () => {
    Constants.expoConfig.extra.hasGoogleMapsKey[Platform.OS] = false;
    renderMap();

    expect(props.onTileError).toHaveBeenCalledTimes(1);
    expect(screen.queryByTestId('provider')).toBeNull();
  });

  it.each([
    ['airplane mode', OFFLINE],
    ['a network without internet access', { type: 'WIFI', isConnected: true, isInternetReachable: false }],
  ])('reports one and mounts no provider in %s', (_name, state) => {
    useNetworkState.mockReturnValue(state);
    renderMap();

    expect(props.onTileError).toHaveBeenCalledTimes(1);
    expect(screen.queryByTestId('provider')).toBeNull();
  });

  it('reports none while the network state is unknown', () => {
    useNetworkState.mockReturnValue({});
    renderMap();

    expect(props.onTileError).not.toHaveBeenCalled();
  });

  it('reports one when a ready map has no tiles after 10 s', () => {
    renderMap();
    fireProviderEvent('mapReady');

    advanceTime(9_999);
    expect(props.onTileError).not.toHaveBeenCalled();
    advanceTime(1);
    expect(props.onTileError).toHaveBeenCalledTimes(1);
  });

  it('reports none when tiles load before the timeout', () => {
    renderMap();
    fireProviderEvent('mapLoaded');
    advanceTime(60_000);

    expect(props.onTileError).not.toHaveBeenCalled();
  });

  it('reports one when the network is lost after tiles have loaded', () => {
    renderMap();
    fireProviderEvent('mapLoaded');
    setNetworkState(OFFLINE);

    expect(props.onTileError).toHaveBeenCalledTimes(1);
  });

  it('recovers when tiles load after the timeout', () => {
    renderMap();
    advanceTime(15_000);
    fireProviderEvent('mapLoaded');

    expect(props.onTileLoad).toHaveBeenCalledTimes(1);
  });

  it('recovers when the network returns', () => {
    useNetworkState.mockReturnValue(OFFLINE);
    renderMap();
    setNetworkState(ONLINE);
    fireProviderEvent('mapLoaded');

    expect(props.onTileLoad).toHaveBeenCalledTimes(1);
  });
});

describe('region', () => {
  it('moves to a region that was set before the map was ready', () => {
    renderMap();
    updateMap({ region: { ...POSITION, zoom: 17 } });
    fireProviderEvent('mapReady');

    expect(mockAnimateCamera.mock.calls).toMatchObject([[{ center: EXPECTED_LAT_LNG, zoom: 17 }, { duration: 300 }]]);
  });

  it('does not move to a region that it reported itself', () => {
    renderMap();
    fireProviderEvent('mapReady');
    mockAnimateCamera.mockClear();
    updateMap({ region: { ...POSITION, zoom: 17 }, regionSource: 'online' });

    expect(mockAnimateCamera).not.toHaveBeenCalled();
  });

  it('does not report the region that it was given', () => {
    props.region = { ...projectToMercator({ lat: 0, lon: 10 }), zoom: 3 };
    renderMap();
    fireProviderEvent('regionChangeComplete', { latitude: 0, longitude: 10, latitudeDelta: 82, longitudeDelta: 90.1 });

    expect(props.onRegionChange).not.toHaveBeenCalled();
  });

  it('reports the projected centre and the zoom of a region across the antimeridian', () => {
    // From the equator to 66.51326° N, and from 150° E to 120° W.
    const longitudes = Platform.select({
      android: { longitude: -165, longitudeDelta: -270 },
      ios: { longitude: 195, longitudeDelta: 90 },
    });
    renderMap();
    fireProviderEvent('regionChangeComplete', { latitude: 33.25663, latitudeDelta: 66.51326, ...longitudes });

    const [region] = props.onRegionChange.mock.lastCall;
    expect({ ...unprojectFromMercator(region), zoom: region.zoom }).toEqual({
      lat: expect.closeTo(40.9799, 4),
      lon: expect.closeTo(-165, 4),
      zoom: 3,
    });
  });
});

describe('markers', () => {
  beforeEach(() => void renderMap());

  it('draws the marker view at its coordinates', () => {
    expect(screen.getByLabelText('3 photos')).toHaveTextContent('3');
    expect(screen.getByLabelText('3 photos').props.coordinate).toEqual(EXPECTED_LAT_LNG);
  });

  it('stops rasterizing a marker after its layout', () => {
    fireEvent(screen.getByText('3'), 'layout');
    advanceTime(20);

    expect(screen.getByLabelText('3 photos')).toHaveProp('tracksViewChanges', false);
  });

  it('keeps a press from the map only for a marker with onPress', () => {
    updateMap({ renderOverlay: ({ Marker }) => <Marker {...POSITION} label="My position" /> });

    expect(screen.getByLabelText('3 photos')).toHaveProp('stopPropagation', true);
    expect(screen.getByLabelText('My position')).toHaveProp('stopPropagation', false);
  });

  it('orders the markers by id', () => {
    updateMap({ markers: ['b', 'c', 'a'].map((id) => ({ ...POSITION, id, viewKey: id, view: <Text>{id}</Text> })) });

    expect(screen.getByTestId('provider')).toHaveTextContent('abc');
  });

  it('leaves the location layer of the provider off', () => {
    expect(screen.getByTestId('provider')).not.toHaveProp('showsUserLocation');
  });
});

describe('shape layers', () => {
  const LINE = buildSegment({ lat: 45, lon: 3 }, { lat: 46, lon: 3 });
  const LAYER = { id: 'cables', geojson: serializeShapes([LINE]), shapeStyle: shapeStyles.missionLayer };

  beforeEach(() => {
    props.shapeLayers = [LAYER];
    renderMap();
  });

  it('leave presses to the map, which reports their position', () => {
    fireProviderEvent('press', { nativeEvent: { coordinate: { latitude: 45.777222, longitude: 3.087025 } } });

    expect(screen.getByTestId('shapes')).toHaveProp('tappable', false);
    expect(props.onPress).toHaveBeenCalledWith(POSITION);
  });

  it('mount one batch in each turn of the event loop', () => {
    const listBatchSizes = () => screen.getAllByTestId('shapes').map((view) => view.props.geojson.features.length);
    updateMap({ shapeLayers: [{ ...LAYER, geojson: serializeShapes(Array(250).fill(LINE)) }] });
    expect(listBatchSizes()).toEqual([200]);

    advanceTime(0);

    expect(listBatchSizes()).toEqual([200, 50]);
  });

  it('are not sent again after a pan', () => {
    const sentGeojson = screen.getByTestId('shapes').props.geojson;

    updateMap({ region: { ...POSITION, zoom: 17 }, shapeLayers: [{ ...LAYER }] });

    expect(screen.getByTestId('shapes').props.geojson).toBe(sentGeojson);
  });
});

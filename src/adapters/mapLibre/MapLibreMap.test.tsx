import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';
import { installFakeMapLibreModules } from '@test/fakes/installFakeMapLibreModules';
import { shapeStyles } from '@/theme/mapStyles';
import { projectToMercator } from '@/utils/mercator';
import { DeviceMapView } from '../DeviceMapView';

// The library's own JavaScript runs, over its native modules and views.
const nativeModules = installFakeMapLibreModules();

const LNG_LAT = [3.087025, 45.777222];
const EXPECTED_LNG_LAT = LNG_LAT.map((degrees) => expect.closeTo(degrees, 6));
const POSITION = projectToMercator({ lat: LNG_LAT[1], lon: LNG_LAT[0] });
const STYLE_JSON = '{"version":8,"sources":{},"layers":[]}';
const CABLES = {
  id: 'cables',
  geojson: '{"type":"FeatureCollection","features":[]}',
  shapeStyle: shapeStyles.missionLayer,
};
const VIEW_NAMES = Platform.select({
  android: { map: 'MLRNAndroidTextureMapView', marker: 'MLRNMarkerView' },
  ios: { map: 'MLRNMapView', marker: 'MLRNPointAnnotation' },
});

let props;

const getNativeView = (viewName) => screen.UNSAFE_getByType(viewName);
const fireMapEvent = (eventName, nativeEvent = null) =>
  act(() => getNativeView(VIEW_NAMES.map).props[eventName]({ nativeEvent }));
const updateMap = (changedProps) => screen.rerender(<DeviceMapView {...props} {...changedProps} />);

/** A marker's press is a bubbling event. */
const pressMarker = () => {
  const event = { nativeEvent: { lngLat: LNG_LAT, point: [10, 10] }, stopPropagation: jest.fn() };
  getNativeView(VIEW_NAMES.marker).props.onPress(event);
  if (event.stopPropagation.mock.calls.length === 0) fireMapEvent('onPress', event.nativeEvent);
};

beforeEach(() => {
  jest.clearAllMocks();
  props = {
    base: { type: 'offline', styleJson: STYLE_JSON },
    size: { width: 390, height: 630 },
    region: { ...POSITION, zoom: 15 },
    regionSource: 'app',
    markers: [
      { ...POSITION, id: 'a', viewKey: 'a', zIndex: 1, label: '3 photos', view: <Text>3</Text>, onPress: jest.fn() },
    ],
    shapeLayers: [CABLES],
    renderOverlay: () => null,
    onRegionChange: jest.fn(),
    onPress: jest.fn(),
    onTileError: jest.fn(),
  };
  render(<DeviceMapView {...props} />);
  fireEvent(screen.root, 'layout');
});

describe('style', () => {
  it('reaches the native view as given', () => {
    expect(getNativeView(VIEW_NAMES.map).props.mapStyle).toBe(STYLE_JSON);
  });

  it('reports a tile error if it fails to load', () => {
    fireMapEvent('onDidFailLoadingMap');

    expect(props.onTileError).toHaveBeenCalledTimes(1);
  });

  it('reports a tile error if its source fails to load', () => {
    const [handleLog] = nativeModules.MLRNLogModule.onLog.mock.lastCall;

    handleLog({ level: 'error', tag: 'Mbgl', message: '[Style]: Failed to load source mapFile: path not found' });

    expect(props.onTileError).toHaveBeenCalledTimes(1);
  });
});

describe('region', () => {
  it("starts one zoom level lower, for MapLibre's larger tiles", () => {
    expect(getNativeView('MLRNCamera').props.initialViewState).toEqual({ center: EXPECTED_LNG_LAT, zoom: 14 });
  });

  it('moves once to a region that was set before the style had loaded', () => {
    updateMap({ region: { ...POSITION, zoom: 17 } });
    fireMapEvent('onDidFinishLoadingStyle');

    const stops = nativeModules.MLRNCameraModule.setStop.mock.calls.map(([, stop]) => stop);
    expect(stops).toMatchObject([{ center: EXPECTED_LNG_LAT, zoom: 16, duration: 300 }]);
  });

  it('does not move to a region that it reported itself', () => {
    updateMap({ regionSource: 'offline' });
    fireMapEvent('onDidFinishLoadingStyle');

    expect(nativeModules.MLRNCameraModule.setStop).not.toHaveBeenCalled();
  });

  it('reports neither the default camera nor the region that it was given', () => {
    fireMapEvent('onRegionDidChange', { center: [0, 0], zoom: 0 });
    fireMapEvent('onDidFinishLoadingStyle');
    fireMapEvent('onRegionDidChange', { center: LNG_LAT, zoom: 14.0000001 });

    expect(props.onRegionChange).not.toHaveBeenCalled();
  });

  it('reports a pan past the antimeridian', () => {
    fireMapEvent('onDidFinishLoadingStyle');
    fireMapEvent('onRegionDidChange', { center: [190, 10], zoom: 4.499999 });

    expect(props.onRegionChange).toHaveBeenCalledWith(
      { ...projectToMercator({ lat: 10, lon: -170 }), zoom: 5.5 },
      'offline',
    );
  });
});

describe('markers', () => {
  it('draws the view at its coordinates', () => {
    expect(screen.getByRole('button', { name: '3 photos' })).toHaveTextContent('3');
    expect(getNativeView(VIEW_NAMES.marker).props.lngLat).toEqual(EXPECTED_LNG_LAT);
  });

  it('does not report a marker press as a press on the map', () => {
    pressMarker();

    expect(props.markers[0].onPress).toHaveBeenCalledTimes(1);
    expect(props.onPress).not.toHaveBeenCalled();
  });

  it('reports the position of a marker press', () => {
    pressMarker();

    expect(props.markers[0].onPress).toHaveBeenCalledWith(POSITION);
  });

  it('reports a press on a marker without onPress as a press on the map', () => {
    updateMap({ markers: [{ ...props.markers[0], onPress: undefined }] });
    pressMarker();

    expect(props.onPress).toHaveBeenCalledWith(POSITION);
  });
});

describe('shape layers', () => {
  it('reach the native source as text', () => {
    expect(getNativeView('MLRNGeoJSONSource').props.data).toBe(CABLES.geojson);
  });

  it('are not sent again after a pan', () => {
    const sentProps = getNativeView('MLRNGeoJSONSource').props;

    updateMap({ region: { ...POSITION, zoom: 17 }, markers: [], shapeLayers: [{ ...CABLES }] });

    expect(getNativeView('MLRNGeoJSONSource').props).toBe(sentProps);
  });
});

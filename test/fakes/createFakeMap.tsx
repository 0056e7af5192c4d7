import { act } from '@testing-library/react-native';
import { memo, useEffect } from 'react';
import { Pressable, View } from 'react-native';
import { projectToMercator } from '@/utils/mercator';

const FakeMarker = ({ label, view, rotationDeg, onPress }) =>
  onPress ? (
    <Pressable role="button" accessibilityLabel={label} onPress={() => onPress()}>
      {view}
    </Pressable>
  ) : (
    <View accessibilityLabel={label} rotationDeg={rotationDeg}>
      {view}
    </View>
  );

/** Renders markers as plain views, and records the rest. */
export const createFakeMap = () => {
  const FakeShapeLayer = memo(function FakeShapeLayer({ id, geojson }) {
    useEffect(() => {
      map.sentLayerIds.push(id);
      map.geometriesByLayerId[id] = JSON.parse(geojson).features.map(({ geometry }) => geometry);
      return () => void delete map.geometriesByLayerId[id];
    });
    return null;
  });

  const map = {
    /** The latest props of each mounted view, by the type of its base. */
    views: { online: null, offline: null },
    /** The props of the view on top. */
    get props() {
      return map.views.offline ?? map.views.online;
    },
    get markers() {
      return map.props?.markers ?? [];
    },
    get style() {
      return JSON.parse(map.views.offline.base.styleJson);
    },
    geometriesByLayerId: {},
    /** One entry for each time that a provider would send a shape layer to its native view. */
    sentLayerIds: [],
    fireTileError: (baseType = 'online') => act(async () => map.views[baseType].onTileError()),
    fireTileLoad: () => act(async () => map.views.online.onTileLoad()),
    pressAt: (coordinates) => act(async () => map.props.onPress(projectToMercator(coordinates))),
    moveTo: (coordinates, zoom) =>
      act(async () => map.props.onRegionChange({ ...projectToMercator(coordinates), zoom }, map.props.base.type)),
    MapView: function FakeMapView(props) {
      useEffect(() => {
        map.views[props.base.type] = props;
        return () => {
          map.views[props.base.type] = null;
        };
      });
      return (
        <>
          {props.shapeLayers.map((layer) => (
            <FakeShapeLayer key={layer.id} {...layer} />
          ))}
          {props.markers.map((marker) => (
            <FakeMarker key={marker.id} {...marker} />
          ))}
          {props.renderOverlay({ Marker: FakeMarker, ShapeLayer: FakeShapeLayer })}
        </>
      );
    },
  };
  return map;
};

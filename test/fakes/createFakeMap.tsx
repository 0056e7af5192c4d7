import { act } from '@testing-library/react-native';
import { useEffect } from 'react';

/** Draws nothing. `props` holds the latest props of the mounted view, or null. */
export const createFakeMap = () => {
  const map = {
    props: null,
    get markers() {
      return map.props?.markers ?? [];
    },
    fireTileError: () => act(async () => map.props.onTileError()),
    fireTileLoad: () => act(async () => map.props.onTileLoad()),
    MapView: function FakeMapView(props) {
      useEffect(() => {
        map.props = props;
        return () => {
          map.props = null;
        };
      });
      return null;
    },
  };
  return map;
};

import { render } from '@testing-library/react-native';
import { createElement } from 'react';
import { AppRegistry, AppState } from 'react-native';

/** Runs index.ts and mounts the component that it registers. Call `installFakeNativeModules` first. */
export const mountEntryPoint = () => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  AppState.currentState = 'active';
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

  jest.requireActual('../../index');

  const [, getRootComponent] = registerComponent.mock.calls.findLast(([appKey]) => appKey === 'main');
  render(createElement(getRootComponent()));
};

import { TextDecoder } from 'node:util';

// The Node build of @exodus/bytes throws on Expo's UTF-8-only TextDecoder.
globalThis.TextDecoder = TextDecoder;

// React Native's preset makes this a mock function, which would record each of React's calls.
performance.now = Date.now;

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The mock of jest-expo lacks `getFreeDiskStorageAsync`.
jest.requireMock('expo-file-system/legacy').getFreeDiskStorageAsync = jest.fn(async () => 50e9);

// jest-expo has no transform for this asset type.
jest.mock('@/assets/egm96.bin', () => 'src/assets/egm96.bin');

// Skia's own Jest setup already runs the package on CanvasKit.
jest.mock('../support/loadHeadlessSkia', () => ({
  loadHeadlessSkia: async () => jest.requireMock('@shopify/react-native-skia'),
}));

// Jest has no layout engine. FlashList needs a viewport and an item size to virtualize.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureViewport = () => ({ x: 0, y: 0, width: 390, height: 800 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureViewport,
    measureFirstChildLayout: measureViewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
  };
});

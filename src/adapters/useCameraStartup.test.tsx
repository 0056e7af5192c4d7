import { act, render } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { Platform } from 'react-native';
import { createFakeNativeEmitter } from '@test/fakes/createFakeNativeEmitter';
import { DeviceCameraPreview } from './DeviceCameraPreview';
import { DeviceScannerView } from './DeviceScannerView';

const mockNativeModules = { CameraInterruptions: createFakeNativeEmitter() };
jest.mock('expo', () => ({ requireNativeModule: (name) => mockNativeModules[name] }));
jest.mock('expo-camera', () => ({ CameraView: jest.fn(() => null) }));
jest.mock('expo-sensors', () => ({ Accelerometer: { addListener: jest.fn() } }));
jest.useFakeTimers();

const getNativeProps = () => CameraView.mock.lastCall[0];
const emitCameraReady = () => act(() => getNativeProps().onCameraReady());
const emitInterruption = (reason) => mockNativeModules.CameraInterruptions.emit('onInterruption', { reason });

describe.each(Object.entries({ DeviceCameraPreview, DeviceScannerView }))('%s', (_name, Camera) => {
  const onError = jest.fn();
  const createElement = () => <Camera isTorchOn zoom={0} onError={() => onError()} />;

  beforeEach(() => onError.mockClear());

  it('switches the torch on only once the camera is ready', () => {
    render(createElement());
    expect(getNativeProps().enableTorch).toBe(false);

    emitCameraReady();

    expect(getNativeProps().enableTorch).toBe(true);
  });

  it('reports a camera that fails to start', () => {
    render(createElement());

    getNativeProps().onMountError({ message: 'Camera could not be started' });

    expect(onError).toHaveBeenCalledTimes(1);
  });

  it('reports a camera that emits no event for 8 s, even across renders', () => {
    const { rerender } = render(createElement());

    jest.advanceTimersByTime(4000);
    rerender(createElement());
    jest.advanceTimersByTime(4000);

    expect(onError).toHaveBeenCalledTimes(1);
  });

  it('reports no timeout once the camera is ready', () => {
    render(createElement());

    emitCameraReady();
    jest.advanceTimersByTime(8000);

    expect(onError).not.toHaveBeenCalled();
  });

  it.each([
    ['videoDeviceInUseByAnotherClient', 3],
    ['videoDeviceNotAvailableWithMultipleForegroundApps', 4],
    ['videoDeviceNotAvailableDueToSystemPressure', 5],
  ])('reports the iOS interruption %s of a camera that is ready', (_reasonName, reason) => {
    render(createElement());
    emitCameraReady();

    emitInterruption(reason);

    expect(onError).toHaveBeenCalledTimes(Platform.select({ ios: 1, android: 0 }));
  });

  it.each([
    ['videoDeviceNotAvailableInBackground', 1],
    ['audioDeviceInUseByAnotherClient', 2],
  ])('ignores the iOS interruption %s', (_reasonName, reason) => {
    render(createElement());

    emitInterruption(reason);

    expect(onError).not.toHaveBeenCalled();
  });

  it('ignores an interruption after it is unmounted', () => {
    render(createElement()).unmount();

    emitInterruption(3);

    expect(onError).not.toHaveBeenCalled();
  });
});

import { render, screen } from '@testing-library/react-native';
import exifr from 'exifr';
import { CameraView } from 'expo-camera';
import { File, Paths } from 'expo-file-system';
import { Accelerometer } from 'expo-sensors';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { insertOrientationTag } from '@test/support/images';
import { DeviceCameraPreview } from './DeviceCameraPreview';

jest.mock('expo-sensors', () => ({ Accelerometer: { addListener: jest.fn() } }));
jest.mock('./useCameraStartup', () => ({ useCameraStartup: () => ({}) }));
jest.useFakeTimers();

const cameraRef = createRef();

beforeEach(() => {
  render(<DeviceCameraPreview ref={cameraRef} isTorchOn={false} zoom={0} onReady={jest.fn()} onError={jest.fn()} />);
});

const getCameraView = () => screen.UNSAFE_getByType(CameraView);

it('limits the picture size on Android only', () => {
  expect(getCameraView().props.pictureSize).toBe(Platform.select({ android: '4160x3120', ios: undefined }));
});

it('follows the physical orientation in the portrait-locked app', () => {
  expect(getCameraView().props.responsiveOrientationWhenOrientationLocked).toBe(true);
});

it('resolves to the URI of the picture', async () => {
  getCameraView().instance.takePictureAsync = async () => ({ uri: 'file:///cache/Camera/1.jpg' });

  expect(await cameraRef.current.takePicture()).toBe('file:///cache/Camera/1.jpg');
});

it('rejects a picture that was not written', async () => {
  getCameraView().instance.takePictureAsync = async () => ({ width: 3024, height: 4032, format: 'jpg' });

  await expect(cameraRef.current.takePicture()).rejects.toThrow('no uri');
});

it('rejects a capture that never settles', async () => {
  getCameraView().instance.takePictureAsync = () => new Promise(() => {});
  const picture = cameraRef.current.takePicture();
  jest.advanceTimersByTime(15_000);

  await expect(picture).rejects.toThrow('timeoutMs=15000');
});

it('keeps the EXIF of the camera in the file', async () => {
  const takePictureAsync = jest.fn(async () => ({ uri: 'file:///cache/Camera/1.jpg' }));
  getCameraView().instance.takePictureAsync = takePictureAsync;

  await cameraRef.current.takePicture();

  expect(takePictureAsync).toHaveBeenCalledWith(expect.objectContaining({ exif: true }));
});

describe('a picture that the native view tags as portrait', () => {
  const PORTRAIT_ORIENTATION = 6;
  const EMPTY_JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xda, 0, 2, 0xff, 0xd9);

  const captureOrientation = async (...accelerations) => {
    const file = new File(Paths.cache, 'picture.jpg');
    file.write(insertOrientationTag(EMPTY_JPEG, PORTRAIT_ORIENTATION));
    getCameraView().instance.takePictureAsync = async () => ({ uri: file.uri });
    for (const acceleration of accelerations) Accelerometer.addListener.mock.lastCall?.[0](acceleration);

    return exifr.orientation(await new File(await cameraRef.current.takePicture()).bytes());
  };

  it.each([
    ['left', { x: -0.5, y: 0.05, z: -0.86 }, 1],
    ['right', { x: 0.5, y: -0.05, z: -0.86 }, 3],
    ['bottom', { x: 0.05, y: -0.5, z: -0.86 }, 6],
    ['top', { x: 0.05, y: 0.5, z: -0.86 }, 8],
  ])('is retagged on an iPhone aimed 60° down with its %s edge lowest', async (_edge, acceleration, expected) => {
    expect(await captureOrientation(acceleration)).toBe(
      Platform.select({ ios: expected, android: PORTRAIT_ORIENTATION }),
    );
  });

  it('stays landscape on an iPhone that tilts further, until it is flat', async () => {
    expect(await captureOrientation({ x: -0.5, y: 0, z: -0.86 }, { x: 0, y: -0.05, z: -1 })).toBe(
      Platform.select({ ios: 1, android: PORTRAIT_ORIENTATION }),
    );
  });

  it.each([
    ['flat since the camera opened', { x: -0.1, y: 0, z: -0.99 }],
    ['upright enough for the native view', { x: -0.8, y: 0, z: -0.6 }],
  ])('keeps its tag on a phone that is %s', async (_title, acceleration) => {
    expect(await captureOrientation(acceleration)).toBe(PORTRAIT_ORIENTATION);
  });
});

import { render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { DeviceCameraPreview } from './DeviceCameraPreview';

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

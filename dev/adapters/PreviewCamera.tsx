import * as skia from '@shopify/react-native-skia';
import { useImperativeHandle, useMemo, type FC } from 'react';
import type { CameraPreviewProps } from '@/types/camera.types';
import { renderStreetScene } from '../sampleData/renderStreetScene';
import { getSimulatorState, useSimulatorState } from '../simulator/simulatorState';
import type { MemoryFileStorage } from './createMemoryFileStorage';

const defaultImage = new Blob([renderStreetScene(skia, { width: 1200, height: 1600 }, 1) as Uint8Array<ArrayBuffer>]);

interface PreviewCameraProps extends CameraPreviewProps {
  fileStorage: MemoryFileStorage;
}

export const PreviewCamera: FC<PreviewCameraProps> = ({ ref, fileStorage, isTorchOn, zoom, onReady }) => {
  const image = useSimulatorState().cameraImage ?? defaultImage;
  const imageUrl = useMemo(() => URL.createObjectURL(image), [image]);

  useImperativeHandle(
    ref,
    () => ({
      takePicture: async () => {
        const buffer = await (getSimulatorState().cameraImage ?? defaultImage).arrayBuffer();
        return fileStorage.createImportableFile(new Uint8Array(buffer));
      },
    }),
    [fileStorage],
  );

  return (
    <img
      alt=""
      src={imageUrl}
      style={{ height: '100%', objectFit: 'cover', scale: 1 + zoom * 3, filter: `brightness(${isTorchOn ? 1.2 : 1})` }}
      onLoad={onReady}
      onError={onReady}
    />
  );
};

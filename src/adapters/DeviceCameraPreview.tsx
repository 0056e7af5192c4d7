import { CameraView } from 'expo-camera';
import { useEffect, useImperativeHandle, useRef, type FC } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { CameraPreviewProps } from '@/types/camera.types';
import { rejectOnTimeout } from '@/utils/scheduling';
import { overwritePictureOrientation, watchOrientationOverride } from './pictureOrientation';
import { useCameraStartup } from './useCameraStartup';

// On Android, a capture never settles if the camera has been unbound.
const CAPTURE_TIMEOUT_MS = 15_000;
// Android selects the closest supported size. Its default is the largest, which can exceed 100 MP.
const ANDROID_PICTURE_SIZE = '4160x3120';
// iOS zoom is exponential up to a digital factor above 100, of which only the start is usable.
const IOS_ZOOM_RANGE = 0.4;

export const DeviceCameraPreview: FC<CameraPreviewProps> = ({ ref, isTorchOn, zoom, onReady, onError }) => {
  const cameraRef = useRef<CameraView>(null);
  const orientationOverrideRef = useRef<number | null>(null);
  const startupProps = useCameraStartup({ isTorchOn, onReady, onError });

  useEffect(
    () => watchOrientationOverride((exifOrientation) => (orientationOverrideRef.current = exifOrientation)),
    [],
  );

  useImperativeHandle(
    ref,
    () => ({
      takePicture: async () => {
        if (!cameraRef.current) throw new Error('CameraView is not mounted');
        const orientationOverride = orientationOverrideRef.current;
        // Without `exif`, both platforms drop the camera's make and model from the file. With it, both leave the
        // pixels unrotated and write the Orientation tag, which Skia and expo-image apply.
        const picture = cameraRef.current.takePictureAsync({ quality: 0.92, exif: true });
        const { uri } = await rejectOnTimeout(picture, CAPTURE_TIMEOUT_MS);
        // iOS resolves without a URI if it cannot write the file.
        if (!uri) throw new Error('Picture has no uri');
        if (orientationOverride !== null) overwritePictureOrientation(uri, orientationOverride);
        return uri;
      },
    }),
    [],
  );

  return (
    <CameraView
      ref={cameraRef}
      facing="back"
      ratio="4:3"
      pictureSize={Platform.OS === 'android' ? ANDROID_PICTURE_SIZE : undefined}
      responsiveOrientationWhenOrientationLocked
      zoom={Platform.OS === 'ios' ? zoom * IOS_ZOOM_RANGE : zoom}
      style={styles.camera}
      {...startupProps}
    />
  );
};

const styles = StyleSheet.create({
  camera: { flex: 1 },
});

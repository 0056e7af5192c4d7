import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

/** The shutter returns `image`. Replace `takePicture` to simulate a failure. */
export const createFakeCamera = (fileStorage, image) => {
  const CameraPreview = ({ ref, onReady, ...props }) => {
    useImperativeHandle(ref, () => ({ takePicture: () => camera.takePicture() }), []);
    useEffect(() => {
      onReady();
    }, [onReady]);
    return <View testID="camera-preview" {...props} />;
  };
  const camera = { CameraPreview, image, takePicture: async () => fileStorage.createImportableFile(camera.image) };
  return camera;
};

import { useCallback, useState, type FC, type PropsWithChildren, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/shared/IconButton';
import { OverlayColumn } from '@/components/shared/OverlayColumn';
import { useViewAdapters } from '@/contexts/ViewAdaptersContext';
import { useLayoutSize } from '@/hooks/layout/useLayoutSize';
import { palette } from '@/theme/palette';
import type { CameraHandle } from '@/types/camera.types';
import { fitSize } from '@/utils/fitSize';
import { CameraGate } from './CameraGate';
import { TorchButton } from './TorchButton';

// iOS crops the photo to the preview, so the preview is letterboxed and never cropped.
const PREVIEW_ASPECT_RATIO = 3 / 4;
const ZOOM_STEP_COUNT = 4;

interface ViewfinderProps extends PropsWithChildren {
  cameraRef: RefObject<CameraHandle | null>;
  onReadyChange: (isReady: boolean) => void;
  onOpenCompass: () => void;
}

export const Viewfinder: FC<ViewfinderProps> = ({ cameraRef, onReadyChange, onOpenCompass, children }) => {
  const { t } = useTranslation();
  const { CameraPreview } = useViewAdapters();
  const [bounds, handleLayout] = useLayoutSize();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [zoomStep, setZoomStep] = useState(0);

  const attachCamera = useCallback(
    (camera: CameraHandle | null) => {
      cameraRef.current = camera;
      if (!camera) onReadyChange(false);
    },
    [cameraRef, onReadyChange],
  );

  return (
    <View style={styles.container} onLayout={handleLayout}>
      <CameraGate>
        {(handleError) => (
          <>
            <View style={[styles.preview, fitSize(PREVIEW_ASPECT_RATIO, bounds)]}>
              <CameraPreview
                ref={attachCamera}
                isTorchOn={isTorchOn}
                zoom={zoomStep / ZOOM_STEP_COUNT}
                onReady={() => onReadyChange(true)}
                onError={handleError}
              />
            </View>
            <OverlayColumn side="left">
              <TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />
              <IconButton variant="overlay" icon="explore" label={t('compass.title')} onPress={onOpenCompass} />
            </OverlayColumn>
            <OverlayColumn side="right">
              <IconButton
                variant="overlay"
                icon="zoom-in"
                isRepeatable
                label={t('common.zoomIn')}
                disabled={zoomStep === ZOOM_STEP_COUNT}
                onPress={() => setZoomStep(zoomStep + 1)}
              />
              <IconButton
                variant="overlay"
                icon="zoom-out"
                isRepeatable
                label={t('common.zoomOut')}
                disabled={zoomStep === 0}
                onPress={() => setZoomStep(zoomStep - 1)}
              />
            </OverlayColumn>
            {children}
          </>
        )}
      </CameraGate>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center', backgroundColor: palette.deepNavy },
  preview: { position: 'absolute', alignSelf: 'center', overflow: 'hidden' },
});

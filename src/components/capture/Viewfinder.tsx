import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type FC, type PropsWithChildren, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { IconButton } from '@/components/shared/IconButton';
import { useViewAdapters } from '@/contexts/ViewAdaptersContext';
import { useCameraZoom } from '@/hooks/capture/useCameraZoom';
import { useLayoutSize } from '@/hooks/layout/useLayoutSize';
import { sizes, spacing } from '@/theme/dimensions';
import { palette } from '@/theme/palette';
import type { CameraHandle } from '@/types/camera.types';
import { fitSize } from '@/utils/fitSize';
import { CameraGate } from './CameraGate';
import { GuideImage } from './GuideImage';
import { TorchButton } from './TorchButton';
import { ZoomButtons } from './ZoomButtons';

// iOS crops the photo to the preview, so the preview is letterboxed and never cropped.
const PREVIEW_ASPECT_RATIO = 3 / 4;

interface ViewfinderProps extends PropsWithChildren {
  cameraRef: RefObject<CameraHandle | null>;
  /** An earlier photo to show over the preview, which the user can hide. */
  guidePath: string | null;
  /** Stacked at the top, beside the view options. */
  prompts: ReactNode;
  /** At the bottom left, opposite the zoom buttons. */
  cornerControl: ReactNode;
  onReadyChange: (isReady: boolean) => void;
}

/**
 * The camera and the controls over it. Its children go along the bottom edge. When banners or a toast leave too little
 * height, the left column and the prompts scroll, so that no control lies over another.
 */
export const Viewfinder: FC<ViewfinderProps> = ({
  cameraRef,
  guidePath,
  prompts,
  cornerControl,
  onReadyChange,
  children,
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { CameraPreview } = useViewAdapters();
  const [bounds, handleLayout] = useLayoutSize();
  const [hasCamera, setHasCamera] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isGuideOn, setIsGuideOn] = useState(true);
  const previewSize = fitSize(PREVIEW_ASPECT_RATIO, bounds);
  const { zoom, changeZoom, pinchGesture } = useCameraZoom();

  const attachCamera = useCallback(
    (camera: CameraHandle | null) => {
      cameraRef.current = camera;
      setHasCamera(camera !== null);
      if (!camera) onReadyChange(false);
    },
    [cameraRef, onReadyChange],
  );

  return (
    <View testID="viewfinder" style={[styles.container, !hasCamera && styles.message]} onLayout={handleLayout}>
      <CameraGate>
        {(handleError) => (
          <GestureDetector gesture={pinchGesture}>
            <View collapsable={false} style={[styles.preview, previewSize]}>
              <CameraPreview
                ref={attachCamera}
                isTorchOn={isTorchOn}
                zoom={zoom}
                onReady={() => onReadyChange(true)}
                onError={handleError}
              />
              {isGuideOn && guidePath !== null && (
                <GuideImage key={guidePath} path={guidePath} previewSize={previewSize} />
              )}
            </View>
          </GestureDetector>
        )}
      </CameraGate>
      <View style={styles.overlay}>
        <View style={styles.columns}>
          <ScrollView alwaysBounceVertical={false} style={styles.scrollArea} contentContainerStyle={styles.leftColumn}>
            <IconButton
              variant="overlay"
              icon="explore"
              label={t('compass.title')}
              onPress={() => navigation.navigate('Compass')}
            />
            {hasCamera && (
              <>
                <TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />
                {guidePath !== null && (
                  <IconButton
                    variant="overlay"
                    icon="compare"
                    label={t('capture.guide')}
                    isOn={isGuideOn}
                    onPress={() => setIsGuideOn(!isGuideOn)}
                  />
                )}
                <View style={styles.corner}>{cornerControl}</View>
              </>
            )}
          </ScrollView>
          <View style={[styles.rightColumn, !hasCamera && styles.hidden]}>
            <ScrollView alwaysBounceVertical={false} style={styles.scrollArea} contentContainerStyle={styles.prompts}>
              {prompts}
            </ScrollView>
            <ZoomButtons zoom={zoom} onChange={changeZoom} />
          </View>
        </View>
        <View style={!hasCamera && styles.hidden}>{children}</View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center', backgroundColor: palette.deepNavy },
  // Keeps the message of `CameraGate` clear of the compass button.
  message: { paddingLeft: sizes.touchTarget - spacing.sm },
  preview: { position: 'absolute', alignSelf: 'center', overflow: 'hidden' },
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  columns: { flex: 1, flexDirection: 'row', overflow: 'hidden', pointerEvents: 'box-none' },
  scrollArea: { flexGrow: 0 },
  leftColumn: { flexGrow: 1, gap: spacing.sm, padding: spacing.sm },
  corner: { marginTop: 'auto' },
  rightColumn: { flex: 1, justifyContent: 'space-between', pointerEvents: 'box-none' },
  prompts: { gap: spacing.sm, padding: spacing.sm, paddingLeft: 0 },
  hidden: { display: 'none' },
});

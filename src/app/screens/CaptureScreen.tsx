import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type FC } from 'react';
import { CaptureHeader } from '@/components/capture/CaptureHeader';
import { LowStorageBanner } from '@/components/capture/LowStorageBanner';
import { ShutterRow } from '@/components/capture/ShutterRow';
import { Viewfinder } from '@/components/capture/Viewfinder';
import { PointGuidance } from '@/components/missions/guidance/PointGuidance';
import { LocationBanner } from '@/components/position/LocationBanner';
import { PositionReadout } from '@/components/position/PositionReadout';
import { SkipStepButton } from '@/components/series/SkipStepButton';
import { StepIndicator } from '@/components/series/StepIndicator';
import { FooterBar } from '@/components/shared/FooterBar';
import { Screen } from '@/components/shared/Screen';
import { usePhotoSeries } from '@/hooks/capture/usePhotoSeries';
import { useShutter } from '@/hooks/capture/useShutter';
import { usePositionTracking } from '@/hooks/position/usePosition';
import type { CameraHandle } from '@/types/camera.types';
import type { CaptureRecord } from '@/types/photo.types';

export const CaptureScreen: FC = () => {
  const navigation = useNavigation();
  const locationProblem = usePositionTracking();
  const series = usePhotoSeries();
  const cameraRef = useRef<CameraHandle>(null);
  const [isCameraReady, setIsCameraReady] = useState(false);

  const handlePhotoStored = ({ id, seriesId }: CaptureRecord): void => {
    if (seriesId === null) navigation.navigate('NoteEditor', { photoId: id });
    else series.completeStep();
  };
  const { isCapturing, takePhoto } = useShutter(series.currentStep?.stepIndex ?? 0, handlePhotoStored);

  const handleShutterPress = (): void => {
    if (cameraRef.current) takePhoto(cameraRef.current);
  };

  return (
    <Screen header={<CaptureHeader isLocked={series.isStarted} />}>
      {locationProblem && <LocationBanner problem={locationProblem} />}
      <LowStorageBanner />
      {!series.isStarted && <PointGuidance />}
      <Viewfinder
        cameraRef={cameraRef}
        onReadyChange={setIsCameraReady}
        onOpenCompass={() => navigation.navigate('Compass')}
      >
        <StepIndicator series={series} disabled={isCapturing} />
      </Viewfinder>
      <FooterBar>
        <PositionReadout locationProblem={locationProblem} />
        <ShutterRow disabled={!isCameraReady || isCapturing} onShutterPress={handleShutterPress}>
          <SkipStepButton series={series} disabled={isCapturing} />
        </ShutterRow>
      </FooterBar>
    </Screen>
  );
};

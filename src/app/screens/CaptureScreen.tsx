import { useRef, useState, type FC } from 'react';
import { CaptureFooter } from '@/components/capture/CaptureFooter';
import { CaptureHeader } from '@/components/capture/CaptureHeader';
import { InstructionBanner } from '@/components/capture/InstructionBanner';
import { LastPhotoButton } from '@/components/capture/LastPhotoButton';
import { LowStorageBanner } from '@/components/capture/LowStorageBanner';
import { Viewfinder } from '@/components/capture/Viewfinder';
import { WelcomeHint } from '@/components/capture/WelcomeHint';
import { PointGuidance } from '@/components/guidance/PointGuidance';
import { LocationBanner } from '@/components/position/LocationBanner';
import { StepActionButton } from '@/components/photoSteps/StepActionButton';
import { StepBar } from '@/components/photoSteps/StepBar';
import { Screen } from '@/components/shared/Screen';
import { useCaptureView } from '@/hooks/capture/useCaptureView';
import { useShutter } from '@/hooks/capture/useShutter';
import { usePositionTracking } from '@/hooks/position/usePosition';
import type { CameraHandle } from '@/types/camera.types';

export const CaptureScreen: FC = () => {
  const locationProblem = usePositionTracking();
  const view = useCaptureView();
  const { isCapturing, takePhoto } = useShutter();
  const cameraRef = useRef<CameraHandle>(null);
  const [isCameraReady, setIsCameraReady] = useState(false);
  const hasSteps = view !== undefined && view.steps.length > 0;
  const hasStepAction = view !== undefined && (hasSteps || view.hasDraft);

  const handleShutterPress = (): void => {
    if (cameraRef.current) takePhoto(cameraRef.current);
  };

  return (
    <Screen header={<CaptureHeader view={view} disabled={isCapturing} />}>
      {locationProblem && <LocationBanner problem={locationProblem} />}
      <LowStorageBanner />
      <Viewfinder
        cameraRef={cameraRef}
        guidePath={view?.guidePath ?? null}
        prompts={
          <>
            {view?.instruction && <InstructionBanner instruction={view.instruction} numberOfLines={4} />}
            <WelcomeHint />
            {view && <PointGuidance view={view} disabled={isCapturing} />}
          </>
        }
        cornerControl={hasStepAction && <LastPhotoButton />}
        onReadyChange={setIsCameraReady}
      >
        {hasSteps && <StepBar view={view} disabled={isCapturing} />}
      </Viewfinder>
      <CaptureFooter
        locationProblem={locationProblem}
        disabled={!isCameraReady || isCapturing}
        onShutterPress={handleShutterPress}
      >
        {hasStepAction ? <StepActionButton view={view} disabled={isCapturing} /> : <LastPhotoButton />}
      </CaptureFooter>
    </Screen>
  );
};

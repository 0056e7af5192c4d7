import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type FC } from 'react';
import { CaptureHeader } from '@/components/capture/CaptureHeader';
import { LowStorageBanner } from '@/components/capture/LowStorageBanner';
import { ShutterRow } from '@/components/capture/ShutterRow';
import { Viewfinder } from '@/components/capture/Viewfinder';
import { PointGuidance } from '@/components/missions/PointGuidance';
import { LocationBanner } from '@/components/position/LocationBanner';
import { PositionReadout } from '@/components/position/PositionReadout';
import { FooterBar } from '@/components/shared/FooterBar';
import { Screen } from '@/components/shared/Screen';
import { useShutter } from '@/hooks/capture/useShutter';
import { usePositionTracking } from '@/hooks/usePosition';
import type { CameraHandle } from '@/types/camera.types';

export const CaptureScreen: FC = () => {
  const navigation = useNavigation();
  const locationProblem = usePositionTracking();
  const cameraRef = useRef<CameraHandle>(null);
  const [isCameraReady, setIsCameraReady] = useState(false);
  const { isCapturing, takePhoto } = useShutter(-1, ({ id }) => navigation.navigate('NoteEditor', { photoId: id }));

  const handleShutterPress = (): void => {
    if (cameraRef.current) takePhoto(cameraRef.current);
  };

  return (
    <Screen header={<CaptureHeader isLocked={false} />}>
      {locationProblem && <LocationBanner problem={locationProblem} />}
      <LowStorageBanner />
      <PointGuidance />
      <Viewfinder
        cameraRef={cameraRef}
        onReadyChange={setIsCameraReady}
        onOpenCompass={() => navigation.navigate('Compass')}
      />
      <FooterBar>
        <PositionReadout locationProblem={locationProblem} />
        <ShutterRow disabled={!isCameraReady || isCapturing} onShutterPress={handleShutterPress} />
      </FooterBar>
    </Screen>
  );
};

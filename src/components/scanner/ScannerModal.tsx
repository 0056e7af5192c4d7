import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useRef, useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { CameraGate } from '@/components/capture/CameraGate';
import { TorchButton } from '@/components/capture/TorchButton';
import { ModalView } from '@/components/shared/ModalView';
import { OverlayColumn } from '@/components/shared/OverlayColumn';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { useViewAdapters } from '@/contexts/ViewAdaptersContext';
import { stopAllAudioActivities } from '@/hooks/voice/useAudioSession';
import { palette } from '@/theme/palette';
import { normalizeScanPayload } from '@/utils/scanReference';
import { AimingFrame } from './AimingFrame';

interface ScannerModalProps {
  /** Called once. The caller then unmounts the modal. */
  onScan: (value: string) => void;
  onClose: () => void;
}

export const ScannerModal: FC<ScannerModalProps> = ({ onScan, onClose }) => {
  const { t } = useTranslation();
  const { ScannerView } = useViewAdapters();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const hasScanned = useRef(false);

  useEffect(() => {
    Keyboard.dismiss();
    stopAllAudioActivities();
  }, []);

  const handleDetect = (payload: string): void => {
    const value = normalizeScanPayload(payload);
    if (value === '' || hasScanned.current) return;
    hasScanned.current = true;
    void notificationAsync(NotificationFeedbackType.Success);
    onScan(value);
  };

  return (
    <ModalView onClose={onClose}>
      <Screen header={<ScreenHeader title={t('scanner.title')} onBack={onClose} />}>
        <CameraGate>
          {(handleError) => (
            <View style={styles.camera}>
              <ScannerView isTorchOn={isTorchOn} onDetect={handleDetect} onError={handleError} />
              <AimingFrame />
              <OverlayColumn>
                <TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />
              </OverlayColumn>
            </View>
          )}
        </CameraGate>
      </Screen>
    </ModalView>
  );
};

const styles = StyleSheet.create({
  camera: { flex: 1, backgroundColor: palette.deepNavy },
});

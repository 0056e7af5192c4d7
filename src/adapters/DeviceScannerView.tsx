import { CameraView, type BarcodeScanningResult, type BarcodeSettings } from 'expo-camera';
import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import type { ScannerViewProps } from '@/types/camera.types';
import { useCameraStartup } from './useCameraStartup';

const EAN13_LENGTH = 13;
// Android reports an EAN-13 code that starts with 0 as UPC-A.
const SCANNER_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr', 'ean13', 'upc_a', 'code128', 'datamatrix'] };

/** Android's `data` is a display value and `raw` is the payload. iOS sends only `data`. */
const readPayload = ({ type, data, raw }: Partial<BarcodeScanningResult>): string => {
  const payload = raw ?? data;
  // For a code without text, iOS sends no value and Android converts Kotlin's null to a string.
  if (!payload || raw === 'null') return '';
  // Both platforms drop the leading zero of an EAN-13 code.
  return type === 'ean13' || type === 'upc_a' ? payload.padStart(EAN13_LENGTH, '0') : payload;
};

export const DeviceScannerView: FC<ScannerViewProps> = ({ isTorchOn, onDetect, onError }) => {
  const startupProps = useCameraStartup({ isTorchOn, onError });
  return (
    <CameraView
      facing="back"
      barcodeScannerSettings={SCANNER_SETTINGS}
      style={StyleSheet.absoluteFill}
      onBarcodeScanned={(result) => onDetect(readPayload(result))}
      {...startupProps}
    />
  );
};

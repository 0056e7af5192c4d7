import { useEffect, useEffectEvent, type CSSProperties, type FC } from 'react';
import type { ScannerViewProps } from '@/types/camera.types';
import { useSimulatorState } from '../simulator/simulatorState';

const DETECTION_DELAY_MS = 1500;

/** Shows a label with the simulator's "Scanned code", then detects it. A blank code keeps the scanner open. */
export const PreviewScannerView: FC<ScannerViewProps> = ({ isTorchOn, onDetect }) => {
  const { scannedCode } = useSimulatorState();
  const detectCode = useEffectEvent(onDetect);

  useEffect(() => {
    const timer = setTimeout(() => detectCode(scannedCode), DETECTION_DELAY_MS);
    return () => clearTimeout(timer);
  }, [scannedCode]);

  return (
    <div style={{ ...styles.cabinet, filter: `brightness(${isTorchOn ? 1.2 : 1})` }}>
      <div style={styles.label}>
        <div style={styles.bars} />
        {scannedCode}
      </div>
    </div>
  );
};

const styles = {
  cabinet: { position: 'absolute', inset: 0, display: 'grid', placeItems: 'center', background: '#7C8780' },
  label: {
    width: 170,
    marginBottom: 48,
    padding: 14,
    overflow: 'hidden',
    background: '#EEE',
    font: '14px monospace',
    textAlign: 'center',
  },
  bars: {
    height: 64,
    background:
      'repeating-linear-gradient(90deg, #111 0 3px, #EEE 0 5px, #111 0 6px, #EEE 0 10px, #111 0 12px, #EEE 0 13px)',
  },
} satisfies Record<string, CSSProperties>;

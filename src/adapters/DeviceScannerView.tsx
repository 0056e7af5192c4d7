// SKELETON
import type { FC } from 'react';
import type { ScannerViewProps } from '@/types/scanner.types';

export const DeviceScannerView: FC<ScannerViewProps> = () => null;

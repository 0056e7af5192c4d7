// SKELETON
import type { FC } from 'react';
import type { ScannerViewProps } from '@/types/scanner.types';

export const PreviewScannerView: FC<ScannerViewProps> = () => null;

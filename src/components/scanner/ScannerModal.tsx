// SKELETON
import type { FC } from 'react';

interface ScannerModalProps {
  /** Called once. The caller then unmounts the modal. */
  onScan: (value: string) => void;
  onClose: () => void;
}

export const ScannerModal: FC<ScannerModalProps> = () => null;

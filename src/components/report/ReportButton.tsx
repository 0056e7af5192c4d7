// SKELETON
import type { FC } from 'react';
import type { ExportSource } from '@/types/export.types';

interface ReportButtonProps {
  source: ExportSource;
}

export const ReportButton: FC<ReportButtonProps> = () => null;

// SKELETON
import type { FC } from 'react';

export const ExportCard: FC = () => null;

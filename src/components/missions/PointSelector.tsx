// SKELETON
import type { FC } from 'react';

interface PointSelectorProps {
  isLocked: boolean;
}

export const PointSelector: FC<PointSelectorProps> = () => null;

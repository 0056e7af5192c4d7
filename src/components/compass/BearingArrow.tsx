// SKELETON
import type { FC } from 'react';

interface BearingArrowProps {
  /** Clockwise from true north. */
  bearingDeg: number;
  color: string;
  size?: number;
}

export const BearingArrow: FC<BearingArrowProps> = () => null;

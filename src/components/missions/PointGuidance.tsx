// SKELETON
import type { FC } from 'react';

export const PointGuidance: FC = () => null;

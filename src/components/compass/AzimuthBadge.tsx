// SKELETON
import type { FC } from 'react';

export const AzimuthBadge: FC = () => null;

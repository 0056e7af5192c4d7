// SKELETON
import type { FC } from 'react';

interface MoveToPointButtonProps {
  photoId: string;
}

export const MoveToPointButton: FC<MoveToPointButtonProps> = () => null;

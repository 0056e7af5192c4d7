// SKELETON
import type { FC } from 'react';

export const BackupCard: FC = () => null;

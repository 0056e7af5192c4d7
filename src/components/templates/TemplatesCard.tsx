// SKELETON
import type { FC } from 'react';

export const TemplatesCard: FC = () => null;

// SKELETON
import type { FC } from 'react';
import { Screen } from '@/components/shared/Screen';

export const TrashScreen: FC = () => <Screen />;

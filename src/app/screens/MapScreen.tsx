// SKELETON
import type { FC } from 'react';
import { Screen } from '@/components/shared/Screen';

export const MapScreen: FC = () => <Screen />;

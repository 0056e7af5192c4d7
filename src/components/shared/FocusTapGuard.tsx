import { useIsFocused } from '@react-navigation/native';
import type { FC } from 'react';
import { DoubleTapGuard } from './DoubleTapGuard';

/** Mounts a `DoubleTapGuard` each time its screen gains the focus, without re-rendering its parent. */
export const FocusTapGuard: FC = () => useIsFocused() && <DoubleTapGuard />;

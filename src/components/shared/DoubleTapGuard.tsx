import { useEffect, useState, type FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { DOUBLE_TAP_WINDOW_MS } from '@/theme/timing';

/**
 * Blocks touches on its parent just after it mounts, so that the second tap of a double tap cannot press a control
 * that has just appeared. Render it as the last child, and change its `key` to restart it.
 */
export const DoubleTapGuard: FC = () => {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_WINDOW_MS);
    return () => clearTimeout(timer);
  }, []);

  return isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />;
};

import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '@/types/graphics.types';

/** Returns a view's size, zero until it is measured, and the `onLayout` handler that measures it. */
export const useLayoutSize = (): [Size, (event: LayoutChangeEvent) => void] => {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  return [size, ({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })];
};

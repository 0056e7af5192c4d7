import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useIsAppInForeground } from '@/hooks/navigation/useAppLifecycle';
import { LOW_STORAGE_BYTES } from '@/services/storage/freeSpace';

/** Returns the free space in bytes when it is low, or null. Measured on focus and after each write. */
export const useLowStorage = (): number | null => {
  const { fileStorage, changes } = useServices();
  const isInForeground = useIsAppInForeground();
  const [lowFreeBytes, setLowFreeBytes] = useState<number | null>(null);

  useFocusEffect(
    useCallback(() => {
      if (!isInForeground) return;
      const measureFreeSpace = (): void =>
        void fileStorage
          .getFreeBytes()
          .then((freeBytes) => setLowFreeBytes(freeBytes < LOW_STORAGE_BYTES ? freeBytes : null));
      measureFreeSpace();
      return changes.subscribe(measureFreeSpace);
    }, [fileStorage, changes, isInForeground]),
  );

  return lowFreeBytes;
};

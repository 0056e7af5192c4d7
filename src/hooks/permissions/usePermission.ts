import { useEffect, useRef, useState } from 'react';
import type { PermissionAdapter } from '@/types/permission.types';
import { useIsScreenVisible } from '@/hooks/navigation/useAppLifecycle';

/**
 * Requests `permission` once, and reads it again each time the screen becomes visible, such as on return from the
 * system settings. Returns null until it is known.
 */
export const useIsPermissionGranted = (permission: PermissionAdapter): boolean | null => {
  const isVisible = useIsScreenVisible();
  const [isGranted, setIsGranted] = useState<boolean | null>(null);
  const request = useRef<Promise<unknown>>(null);

  useEffect(() => {
    const readPermission = async (): Promise<boolean> => {
      if ((await permission.getStatus()) === 'undetermined') request.current ??= permission.requestAccess();
      await request.current;
      return (await permission.getStatus()) === 'granted';
    };
    if (isVisible) readPermission().then(setIsGranted, () => setIsGranted(false));
  }, [permission, isVisible]);

  return isGranted;
};

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { describeError } from '@/services/errors/describeError';
import { hasCurrentRender } from '@/services/photos/renderPhoto';
import type { Photo } from '@/types/photo.types';

interface StampedFile {
  /** Null while the stamped JPEG is outdated, missing or truncated. */
  stampedPath: string | null;
  errorMessage: string | null;
  retryRender: () => void;
}

/** Verifies the stamped JPEG of a photo on view, and renders it again if needed. */
export const useStampedFile = (photo: Photo): StampedFile => {
  const { fileStorage, renderQueue } = useServices();
  const isFocused = useIsFocused();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const stampedPath = useMemo(
    () => (hasCurrentRender(fileStorage, photo) ? photo.stampedPath : null),
    [fileStorage, photo],
  );
  const needsRender = isFocused && stampedPath === null && errorMessage === null;

  useEffect(() => {
    if (!needsRender) return;
    renderQueue
      .ensureRendered(photo.id)
      .catch(async (error) => setErrorMessage((await describeError(fileStorage, error)).message));
  }, [fileStorage, renderQueue, photo.id, needsRender]);

  return { stampedPath, errorMessage: stampedPath ? null : errorMessage, retryRender: () => setErrorMessage(null) };
};

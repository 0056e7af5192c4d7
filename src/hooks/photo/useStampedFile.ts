import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { describeError } from '@/services/errors/describeError';
import { hasExpectedOriginalSize } from '@/services/photos/originalIntegrity';
import { hasCurrentRender } from '@/services/photos/renderPhoto';
import type { Photo } from '@/types/photo.types';

interface StampedFile {
  /** Null while the stamped JPEG is outdated, missing or truncated. */
  stampedPath: string | null;
  errorMessage: string | null;
  retryRender: () => void;
}

/** Verifies the files of a photo on view, and renders it again if needed. */
export const useStampedFile = (photo: Photo): StampedFile => {
  const { fileStorage, renderQueue } = useServices();
  const isFocused = useIsFocused();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const stampedPath = useMemo(
    () => (hasCurrentRender(fileStorage, photo) ? photo.stampedPath : null),
    [fileStorage, photo],
  );
  // `OriginalStateBanner` explains the other states.
  const isPresent = photo.originalState === 'present';
  const needsVerification = useMemo(() => !hasExpectedOriginalSize(fileStorage, photo), [fileStorage, photo]);
  const needsRender = isFocused && isPresent && (stampedPath === null || needsVerification) && errorMessage === null;

  useEffect(() => {
    if (!needsRender) return;
    renderQueue
      .ensureRendered(photo.id)
      .catch(async (error) => setErrorMessage((await describeError(fileStorage, error)).message));
  }, [fileStorage, renderQueue, photo.id, needsRender]);

  return {
    stampedPath,
    errorMessage: stampedPath || !isPresent ? null : errorMessage,
    retryRender: () => setErrorMessage(null),
  };
};

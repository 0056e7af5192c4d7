import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { checkRouteFileSize, parseRouteFile } from '@/services/routeImport/parseRouteFile';
import type { RouteParseRequest, RouteParseResult } from '@/types/routeImport.types';
import type { TaskControl } from '@/types/task.types';
import { CancellationError } from '@/utils/errors';

export type MappingChoices = Pick<RouteParseRequest, 'columnMapping' | 'crs'>;

export interface ParsedRouteFile {
  request: RouteParseRequest;
  result: Exclude<RouteParseResult, { status: 'cancelled' }>;
}

interface RouteFileState {
  parsedFile: ParsedRouteFile | null;
  /** Resolves to null if the user closes the picker. */
  chooseFile: () => Promise<ParsedRouteFile | null>;
  /** Parses the file again with `choices` added to the earlier ones. */
  applyChoices: (choices: MappingChoices) => Promise<void>;
}

const parseUnlessCancelled = async (request: RouteParseRequest, control: TaskControl): Promise<ParsedRouteFile> => {
  const result = await parseRouteFile({ ...request, ...control });
  if (result.status === 'cancelled') throw new CancellationError();
  return { request, result };
};

/** Picks and parses a route file, with progress. Cancelling keeps the previous result. Call it inside `runAction`. */
export const useRouteFile = (): RouteFileState => {
  const { t } = useTranslation();
  const { pickFile } = useServices();
  const { runWithProgress } = useFeedback();
  const [parsedFile, setParsedFile] = useState<ParsedRouteFile | null>(null);

  const chooseFile = async (): Promise<ParsedRouteFile | null> => {
    const pickedFile = await pickFile();
    if (!pickedFile) return null;
    const { fileName, sizeBytes, readBytes } = pickedFile;
    const sizeRejection = checkRouteFileSize(sizeBytes);
    const chosenFile = sizeRejection
      ? { request: { fileName, bytes: new Uint8Array() }, result: sizeRejection }
      : await runWithProgress(t('routeImport.reading'), async (control) =>
          parseUnlessCancelled({ fileName, bytes: await readBytes() }, control),
        );
    setParsedFile(chosenFile);
    return chosenFile;
  };

  const applyChoices = async (choices: MappingChoices): Promise<void> => {
    if (!parsedFile) return;
    const request = { ...parsedFile.request, ...choices };
    setParsedFile(await runWithProgress(t('routeImport.reading'), (control) => parseUnlessCancelled(request, control)));
  };

  return { parsedFile, chooseFile, applyChoices };
};

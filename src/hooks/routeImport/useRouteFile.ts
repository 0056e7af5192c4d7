import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSingleFlight } from '@/hooks/feedback/useSingleFlight';
import { useHasFix } from '@/hooks/position/usePosition';
import { getRegisteredFiles } from '@/services/storage/pickedFileRegistry';
import {
  type ImportedRouteFile,
  isImportedFile,
  type MappingOptions,
  type ParsedRouteFile,
  parseRouteFile,
  remapRouteFile,
} from '@/services/routeImport/parseRouteFile';
import type { SourceLayer } from '@/services/routeImport/sourceLayer';
import type { RouteChoices } from '@/types/routeImport.types';
import type { PickedFile } from '@/types/storage.types';

interface RouteFileOptions {
  /** Identifies files to read on mount, instead of waiting for the picker. */
  fileListId?: number;
  /** Returns the first choices for a file, and for each layer that the user then selects. */
  buildChoices?: (layers: SourceLayer[], layerName?: string) => RouteChoices;
  onFileRead?: (parsedFile: ParsedRouteFile) => void;
}

export interface RouteFileState {
  parsedFile: ParsedRouteFile | null;
  /** The same file, once it has points. */
  importedFile: ImportedRouteFile | null;
  chooseFiles: () => void;
  /** Drops the choices that were made for another layer. */
  selectLayer: (layerName: string) => void;
  /** Adds `choices` to the earlier ones. */
  applyChoices: (choices: RouteChoices) => void;
}

/** Picks, parses and maps a route file, with progress. Cancelling keeps the previous result. */
export const useRouteFile = ({ fileListId, buildChoices, onFileRead }: RouteFileOptions): RouteFileState => {
  const { t } = useTranslation();
  const services = useServices();
  const { positionTracker } = services;
  const { runAction, runWithProgress } = useFeedback();
  const { runSingleFlight } = useSingleFlight();
  const [parsedFile, setParsedFile] = useState<ParsedRouteFile | null>(null);
  const [wasMappedWithFix, setWasMappedWithFix] = useState(false);
  const hasFix = useHasFix();

  const runParser = async (
    parseFile: (options: MappingOptions) => Promise<ParsedRouteFile>,
  ): Promise<ParsedRouteFile> => {
    const devicePosition = positionTracker.getState().fix;
    const nextFile = await runWithProgress(t('routeImport.reading'), (control) =>
      parseFile({ ...control, devicePosition }),
    );
    setParsedFile(nextFile);
    setWasMappedWithFix(devicePosition !== null);
    return nextFile;
  };

  const readFiles = async (files: PickedFile[]): Promise<void> => {
    if (files.length === 0) return;
    const nextFile = await runParser((options) => parseRouteFile(services, { files, buildChoices, ...options }));
    onFileRead?.(nextFile);
  };

  const remapFile = (buildChoices: (file: ParsedRouteFile) => RouteChoices): void => {
    if (parsedFile)
      runAction(() => runParser((options) => remapRouteFile(parsedFile, buildChoices(parsedFile), options)));
  };

  const readRegisteredFiles = useEffectEvent(() => runAction(() => readFiles(getRegisteredFiles(fileListId))));
  useEffect(() => readRegisteredFiles(), []);

  // A file that another app opens is usually read before the first fix.
  const canRankReadings = hasFix && !wasMappedWithFix && parsedFile?.result.status === 'needsMapping';
  const rankReadings = useEffectEvent(() => remapFile(({ choices }) => choices));
  useEffect(() => {
    if (canRankReadings) rankReadings();
  }, [canRankReadings]);

  return {
    parsedFile,
    importedFile: isImportedFile(parsedFile) ? parsedFile : null,
    chooseFiles: () => runSingleFlight(async () => readFiles(await services.pickFiles())),
    selectLayer: (layerName) => remapFile(({ source }) => buildChoices?.(source.layers, layerName) ?? { layerName }),
    applyChoices: (choices) => remapFile((file) => ({ ...file.choices, ...choices })),
  };
};

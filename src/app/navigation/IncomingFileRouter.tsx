import { StackActions, useNavigation, usePreventRemoveContext, type NavigationState } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, type FC, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback, useFeedbackState } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { useImportTemplateFile } from '@/hooks/templates/useImportTemplateFile';
import { registerPickedFiles } from '@/services/storage/pickedFileRegistry';
import { isTemplateFile } from '@/services/templates/templateFile';
import type { RootStackParamList } from '@/types/navigation.types';
import type { PickedFile } from '@/types/storage.types';

/** The screens that hold no input, or that have an exit guard as soon as they do. A file waits for any other. */
const INTERRUPTIBLE_ROUTE_NAMES: string[] = [
  'Tabs',
  'PhotoDetail',
  'PointDetail',
  'Guidance',
  'Compass',
  'Trash',
  'Templates',
  'Export',
  'Backup',
  'HistoryEntry',
  'MapFiles',
  'MissionLayers',
  'NewMission',
  'MissionUpdate',
] satisfies (keyof RootStackParamList)[];

interface IncomingFileRouterProps extends PropsWithChildren {
  state: NavigationState;
}

/** Opens each list or template file that another app hands over. The file waits while a form or a dialog is open. */
export const IncomingFileRouter: FC<IncomingFileRouterProps> = ({ state, children }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { subscribeToIncomingFiles } = useServices();
  const { runAction, showToast } = useFeedback();
  const { choice, progress, isModalOpen } = useFeedbackState();
  const { preventedRoutes } = usePreventRemoveContext();
  const importTemplateFile = useImportTemplateFile();
  const waitingFilesRef = useRef<PickedFile[]>([]);

  const isFormOpen = state.routes.some(
    ({ key, name }) => key in preventedRoutes || !INTERRUPTIBLE_ROUTE_NAMES.includes(name),
  );
  const isBusy = isFormOpen || isModalOpen || Boolean(choice ?? progress);

  const openWaitingFiles = useEffectEvent(() => {
    for (const file of waitingFilesRef.current.splice(0)) {
      runAction(async () => {
        if (await isTemplateFile(file)) {
          navigation.navigate('Templates');
          await importTemplateFile(file);
        } else {
          navigation.dispatch(StackActions.push('NewMission', { fileListId: registerPickedFiles([file]) }));
        }
      });
    }
  });

  const receiveFile = useEffectEvent((file: PickedFile) => {
    waitingFilesRef.current.push(file);
    if (isBusy) showToast({ message: t('routeImport.fileWaiting', { fileName: file.fileName }) });
    else openWaitingFiles();
  });

  useEffect(() => subscribeToIncomingFiles((file) => receiveFile(file)), [subscribeToIncomingFiles]);
  useEffect(() => {
    if (!isBusy) openWaitingFiles();
  }, [isBusy]);

  return children;
};

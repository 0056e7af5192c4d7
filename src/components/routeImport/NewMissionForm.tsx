import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { NameField } from '@/components/missions/forms/NameField';
import { useServices } from '@/contexts/ServicesContext';
import { useDiscardConfirmation } from '@/hooks/feedback/useDiscardConfirmation';
import { useSingleFlight } from '@/hooks/feedback/useSingleFlight';
import { useNameForm } from '@/hooks/missions/useNameForm';
import { useExitGuard } from '@/hooks/navigation/useExitGuard';
import { useRouteFile } from '@/hooks/routeImport/useRouteFile';
import { createMission } from '@/services/missions/editMission';
import { MAX_NAME_LENGTH } from '@/services/missions/missionInputs';
import type { ParsedRouteFile } from '@/services/routeImport/parseRouteFile';
import { getBaseName } from '@/services/routeImport/sourceLayer';
import type { ImportedRoute } from '@/types/routeImport.types';
import { truncateText } from '@/utils/text';
import { RouteFileCard } from './RouteFileCard';
import { RouteFileForm } from './RouteFileForm';
import { RouteFileReview } from './RouteFileReview';
import { RoutePreview } from './RoutePreview';

interface NewMissionFormProps {
  heldFilesId?: number;
  /** `route` is null for a mission created without a file. */
  onCreated: (missionId: string, route: ImportedRoute | null) => void;
}

export const NewMissionForm: FC<NewMissionFormProps> = ({ heldFilesId, onCreated }) => {
  const { t } = useTranslation();
  const services = useServices();
  const { isRunning, runSingleFlight } = useSingleFlight();
  const confirmDiscard = useDiscardConfirmation();
  const form = useNameForm('');
  const { isDirty: isNameTyped } = form.formState;
  useExitGuard(isNameTyped, confirmDiscard);

  const prefillName = ({ source }: ParsedRouteFile): void => {
    if (isNameTyped || source.layerOptions.length === 0) return;
    form.reset({ name: truncateText(getBaseName(source.fileName), MAX_NAME_LENGTH - 1) });
  };
  const routeFile = useRouteFile({ heldFilesId, onFileRead: prefillName });
  const { parsedFile } = routeFile;
  const route = parsedFile?.result.status === 'imported' ? parsedFile.result : null;

  const submitForm = form.handleSubmit(({ name }) => {
    const sourceFile = parsedFile?.source.fileName;
    onCreated(createMission(services, { name, sourceFile, crs: route?.crs, points: route?.points }), route);
  });

  return (
    <RouteFileForm
      routeFile={routeFile}
      submitButton={{
        ...(route
          ? { icon: 'check', label: t('routeImport.import') }
          : { variant: 'secondary', label: t('routeImport.createWithoutFile') }),
        disabled: isRunning,
        onPress: () => runSingleFlight(submitForm),
      }}
    >
      <NameField form={form} label={t('missions.missionName')} />
      <RouteFileCard routeFile={routeFile} />
      <RouteFileReview routeFile={routeFile}>{route && <RoutePreview route={route} />}</RouteFileReview>
    </RouteFileForm>
  );
};

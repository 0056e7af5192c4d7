import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { MissionTemplateField } from '@/components/missionSettings/MissionTemplateField';
import { NameField } from '@/components/missions/NameField';
import { Section } from '@/components/shared/Section';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { useDiscardConfirmation } from '@/hooks/feedback/useDiscardConfirmation';
import { useSingleFlight } from '@/hooks/feedback/useSingleFlight';
import { useNameForm } from '@/hooks/missions/useNameForm';
import { useExitGuard } from '@/hooks/navigation/useExitGuard';
import { useRouteFile } from '@/hooks/routeImport/useRouteFile';
import { createMission } from '@/services/missions/editMission';
import { MAX_NAME_LENGTH } from '@/services/missions/missionInputs';
import { createImportedMission, importListShapes } from '@/services/routeImport/createImportedMission';
import type { ParsedRouteFile } from '@/services/routeImport/parseRouteFile';
import { getBaseName } from '@/services/routeImport/sourceLayer';
import { useAppSelector } from '@/store/storeHooks';
import { useListTemplatesQuery } from '@/store/templateEndpoints';
import type { ImportedRoute } from '@/types/routeImport.types';
import { truncateText } from '@/utils/text';
import { CheckboxCard } from './CheckboxCard';
import { RevisedListNotice } from './RevisedListNotice';
import { RouteFileCard } from './RouteFileCard';
import { RouteFileForm } from './RouteFileForm';
import { RouteFileReview } from './RouteFileReview';
import { RoutePreview } from './RoutePreview';

interface NewMissionFormProps {
  fileListId?: number;
  /** `route` is null for a mission created without a file. */
  onCreated: (missionId: string, route: ImportedRoute | null) => void;
}

export const NewMissionForm: FC<NewMissionFormProps> = ({ fileListId, onCreated }) => {
  const { t } = useTranslation();
  const services = useServices();
  const { runWithProgress } = useFeedback();
  const { isRunning, runSingleFlight } = useSingleFlight();
  const confirmDiscard = useDiscardConfirmation();
  const { data: templates = [] } = useListTemplatesQuery();
  const captureTemplateId = useAppSelector((state) => state.capture.selection.templateId);
  const [chosenTemplateId, setChosenTemplateId] = useState(captureTemplateId);
  // Capture's template may have been deleted.
  const templateId = templates.find(({ id }) => id === chosenTemplateId)?.id ?? null;
  const [importsShapes, setImportsShapes] = useState(true);
  const form = useNameForm('');
  const { isDirty: isNameTyped } = form.formState;
  const exitScreen = useExitGuard(isNameTyped, confirmDiscard);

  const prefillName = ({ source }: ParsedRouteFile): void => {
    if (isNameTyped || source.layerOptions.length === 0) return;
    form.reset({ name: truncateText(getBaseName(source.fileName), MAX_NAME_LENGTH - 1) });
  };
  const routeFile = useRouteFile({ fileListId, onFileRead: prefillName });
  const { importedFile } = routeFile;
  const shapeCount = importedFile?.source.shapeCount ?? 0;

  const submitForm = form.handleSubmit(async ({ name }) => {
    const mission = { name, templateId };
    const missionId = await runWithProgress(t('missions.creating'), (control) =>
      importedFile
        ? createImportedMission(services, mission, importedFile, control)
        : createMission(services, mission, control),
    );
    onCreated(missionId, importedFile?.result ?? null);
    // The mission stays if its lines are refused or cancelled.
    if (importedFile && importsShapes && shapeCount > 0) {
      await runWithProgress(t('missionLayers.adding'), (control) =>
        importListShapes(services, missionId, importedFile, control),
      );
    }
  });

  return (
    <RouteFileForm
      routeFile={routeFile}
      submitButton={{
        ...(importedFile
          ? { icon: 'check', label: t('routeImport.import') }
          : { variant: 'secondary', label: t('routeImport.createWithoutFile') }),
        disabled: isRunning,
        onPress: () => runSingleFlight(submitForm),
      }}
    >
      <NameField form={form} label={t('missions.missionName')} />
      <RouteFileCard routeFile={routeFile} />
      <RouteFileReview routeFile={routeFile}>
        {importedFile && <RevisedListNotice importedFile={importedFile} exitScreen={exitScreen} />}
        {importedFile && <RoutePreview route={importedFile.result} />}
        {(importedFile !== null || !routeFile.parsedFile) && (
          <Section title={t('missions.settings.template')}>
            <MissionTemplateField templates={templates} templateId={templateId} onChange={setChosenTemplateId} />
          </Section>
        )}
        {shapeCount > 0 && (
          <CheckboxCard
            label={t('routeImport.importShapes')}
            caption={t('missionLayers.featureCount', { count: shapeCount })}
            isChecked={importsShapes}
            onChange={setImportsShapes}
          />
        )}
      </RouteFileReview>
    </RouteFileForm>
  );
};

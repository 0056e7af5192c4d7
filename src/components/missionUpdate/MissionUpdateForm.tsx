import { useMemo, useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { RouteFileCard } from '@/components/routeImport/RouteFileCard';
import { RouteFileForm } from '@/components/routeImport/RouteFileForm';
import { RouteFileReview } from '@/components/routeImport/RouteFileReview';
import { AppText } from '@/components/shared/AppText';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSingleFlight } from '@/hooks/feedback/useSingleFlight';
import { useOpenMission } from '@/hooks/routeImport/useOpenMission';
import { useRouteFile } from '@/hooks/routeImport/useRouteFile';
import { applyMissionUpdate } from '@/services/missionUpdate/applyMissionUpdate';
import { buildUpdateChoices } from '@/services/missionUpdate/buildUpdateChoices';
import { hasListChanges, planMissionUpdate } from '@/services/missionUpdate/planMissionUpdate';
import type { Mission } from '@/types/mission.types';
import type { MissionUpdateOptions, StoredPoint } from '@/types/missionUpdate.types';
import { KeyColumnField, listKeyHeaders } from './KeyColumnField';
import { ListChangesPreview } from './ListChangesPreview';
import { PointTableOptions } from './PointTableOptions';

interface MissionUpdateFormProps {
  mission: Mission;
  storedPoints: StoredPoint[];
  fileListId?: number;
}

export const MissionUpdateForm: FC<MissionUpdateFormProps> = ({ mission, storedPoints, fileListId }) => {
  const { t } = useTranslation();
  const services = useServices();
  const openMission = useOpenMission();
  const { requestConfirmation, runWithProgress, showToast } = useFeedback();
  const { isRunning, runSingleFlight } = useSingleFlight();
  const routeFile = useRouteFile({
    fileListId,
    buildChoices: (layers, layerName) => buildUpdateChoices(layers, mission.importSettings, layerName),
  });
  const [chosenOptions, setChosenOptions] = useState<MissionUpdateOptions>({
    keyHeader: mission.importSettings?.keyHeader ?? null,
    importsVisits: true,
    updatesList: false,
  });
  const { importedFile } = routeFile;

  const update = useMemo(() => {
    if (!importedFile) return null;
    const keyHeader = listKeyHeaders(importedFile.result).find((header) => header === chosenOptions.keyHeader) ?? null;
    const options = { ...chosenOptions, keyHeader };
    return { file: importedFile, options, plan: planMissionUpdate(storedPoints, importedFile.result, options) };
  }, [importedFile, chosenOptions, storedPoints]);
  const addsVisits = chosenOptions.importsVisits && Boolean(update?.plan.offeredVisits.length);

  const changeOptions = (options: Partial<MissionUpdateOptions>): void =>
    setChosenOptions({ ...chosenOptions, ...options });

  const confirmAndApply = async (): Promise<void> => {
    if (!update) return;
    const count = update.plan.removedPoints.length;
    // A wrong file, name column or filter looks like this.
    if (count > storedPoints.length / 2) {
      const isConfirmed = await requestConfirmation({
        title: t('missionUpdate.removalTitle', { count }),
        message: t('missionUpdate.removalMessage'),
        confirmLabel: t('missionUpdate.applyAnyway'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
    }
    await runWithProgress(t('missionUpdate.applying'), (control) =>
      applyMissionUpdate(services, mission.id, update.file, update.options, control),
    );
    openMission(mission.id);
    showToast({ message: t('missionUpdate.applied') });
  };

  return (
    <RouteFileForm
      routeFile={routeFile}
      submitButton={{
        icon: 'check',
        label: t('missionUpdate.apply'),
        disabled: isRunning || !update || !(hasListChanges(update.plan) || addsVisits),
        onPress: () => runSingleFlight(confirmAndApply),
      }}
    >
      <RouteFileCard routeFile={routeFile} />
      {!routeFile.parsedFile && <AppText color="caption">{t('missionUpdate.introduction')}</AppText>}
      <RouteFileReview routeFile={routeFile}>
        {update?.plan.isPointTable && (
          <PointTableOptions visits={update.plan.offeredVisits} options={update.options} onChange={changeOptions} />
        )}
        {update && (!update.plan.isPointTable || update.options.updatesList) && (
          <>
            <ListChangesPreview plan={update.plan} />
            <KeyColumnField
              layout={update.file.result}
              keyHeader={update.options.keyHeader}
              onChange={(keyHeader) => changeOptions({ keyHeader })}
            />
          </>
        )}
      </RouteFileReview>
    </RouteFileForm>
  );
};

import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { registerPickedFiles } from '@/services/storage/pickedFileRegistry';
import type { ImportedRouteFile } from '@/services/routeImport/parseRouteFile';
import { useFindRevisedMissionQuery } from '@/store/missionUpdateEndpoints';
import { ImportNotice } from './ImportNotice';

interface RevisedListNoticeProps {
  importedFile: ImportedRouteFile;
  /** Leaves the form past its exit guard. */
  exitScreen: (navigate: () => void) => void;
}

/** Offers to update the mission that already has the file's points, instead of creating a second one. */
export const RevisedListNotice: FC<RevisedListNoticeProps> = ({ importedFile: { source, result }, exitScreen }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const points = useMemo(() => result.points.map(({ name, lat, lon }) => ({ name, lat, lon })), [result]);
  const { currentData: mission } = useFindRevisedMissionQuery(points);
  if (!mission) return null;

  const openUpdate = (): void =>
    navigation.dispatch(
      StackActions.replace('MissionUpdate', { missionId: mission.id, fileListId: registerPickedFiles(source.files) }),
    );

  return (
    <ImportNotice kind="question" message={t('routeImport.revisedList', { missionName: mission.name })}>
      <Button icon="sync" label={t('routeImport.updateInstead')} onPress={() => exitScreen(openUpdate)} />
    </ImportNotice>
  );
};

import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { SurveySection } from '@/components/pointDetail/SurveySection';
import { VisitSummary } from '@/components/pointDetail/VisitSummary';
import { IconButton } from '@/components/shared/IconButton';
import { NotFoundView } from '@/components/shared/NotFoundView';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { ScrollContent } from '@/components/shared/ScrollContent';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useSurveyActions } from '@/hooks/missions/useSurveyActions';
import { useGetPointDetailQuery } from '@/store/missionEndpoints';
import type { RootScreenProps } from '@/types/navigation.types';
import type { SurveyRecord } from '@/types/survey.types';

/** An earlier survey of a point, with the visit that closed it. */
export const HistoryEntryScreen: FC<RootScreenProps<'HistoryEntry'>> = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { runAction } = useFeedback();
  const { deleteWithUndo } = useSurveyActions();
  const query = useGetPointDetailQuery(route.params.pointId);
  const entry = query.data?.history.find(({ id }) => id === route.params.entryId);
  const record = entry?.record;

  const deleteAndClose = (deletedRecord: SurveyRecord): void => {
    deleteWithUndo(deletedRecord);
    navigation.goBack();
  };

  const header = (
    <ScreenHeader
      title={query.data?.point.name ?? ''}
      subtitle={t('point.earlierSurvey')}
      onBack={() => navigation.goBack()}
    >
      {record && (
        <IconButton
          icon="delete-outline"
          label={t('point.deleteSurvey')}
          onPress={() => runAction(() => deleteAndClose(record))}
        />
      )}
    </ScreenHeader>
  );
  return (
    <Screen tone="light" header={header}>
      <QueryView query={query}>
        {() =>
          record ? (
            <ScrollContent>
              <VisitSummary
                visit={entry.visit}
                createdAt={entry.createdAt}
                surveyorName={entry.surveyorName}
                defectCount={record.survey.defectCount}
              />
              <SurveySection record={record} hasTitle />
            </ScrollContent>
          ) : (
            <NotFoundView recordType="survey" />
          )
        }
      </QueryView>
    </Screen>
  );
};

import { useState, type FC } from 'react';
import { NotFoundView } from '@/components/shared/NotFoundView';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { SurveyEditor } from '@/components/survey/SurveyEditor';
import type { SurveyFormView } from '@/services/surveys/surveyViews';
import { useGetSurveyFormViewQuery } from '@/store/surveyEndpoints';
import type { RootScreenProps } from '@/types/navigation.types';

export const SurveyFormScreen: FC<RootScreenProps<'SurveyForm'>> = ({ navigation, route }) => {
  const { surveyId, startsAtNote = false } = route.params;
  const query = useGetSurveyFormViewQuery(surveyId);
  // Save deletes the draft. The last view keeps the form on screen during the closing transition.
  const [view, setView] = useState<SurveyFormView | null>(null);
  if (query.data && query.data !== view) setView(query.data);

  if (view) return <SurveyEditor key={view.survey.id} view={view} startsAtNote={startsAtNote} />;
  return (
    <Screen tone="light" header={<ScreenHeader title="" onBack={() => navigation.goBack()} />}>
      <QueryView query={query}>{() => <NotFoundView recordType="surveyDraft" />}</QueryView>
    </Screen>
  );
};

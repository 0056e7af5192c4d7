import type { InitialState } from '@react-navigation/native';
import { findInterruptedAnnotationPhotoId } from '@/services/annotation/annotationDrafts';
import type { Services } from '@/services/createServices';
import { findInterruptedDraft } from '@/services/surveys/draftQueries';

/** Reopens the form and the annotation that had unsaved input when the app closed. */
export const buildInitialState = ({ database }: Services): InitialState => {
  const surveyId = findInterruptedDraft(database)?.surveyId;
  const photoId = findInterruptedAnnotationPhotoId(database);

  const routes: InitialState['routes'] = [{ name: 'Tabs' }];
  if (surveyId) routes.push({ name: 'SurveyForm', params: { surveyId } });
  else if (photoId) routes.push({ name: 'PhotoDetail', params: { photoId } });
  if (photoId) routes.push({ name: 'Annotation', params: { photoId } });
  return { routes };
};

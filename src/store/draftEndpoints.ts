import { findSurveyFormView, type SurveyFormView } from '@/services/surveys/surveyViews';
import { serviceApi } from './serviceApi';

export const { useGetSurveyFormViewQuery } = serviceApi.injectEndpoints({
  endpoints: (build) => ({
    getSurveyFormView: build.query<SurveyFormView | null, string>({
      query: (surveyId) => (services) => findSurveyFormView(services, surveyId),
      providesTags: ['photos', 'drafts', 'missions'],
    }),
  }),
});

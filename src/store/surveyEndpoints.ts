import { findPoint } from '@/services/missions/pointQueries';
import { findVoiceNote } from '@/services/photos/photoQueries';
import { listIncomingSpans, listSpanCandidates } from '@/services/spans/spanQueries';
import { findSavedSurveyContext, type SurveyContext } from '@/services/surveys/surveyContext';
import { findSurveyFormView, type SurveyFormView } from '@/services/surveys/surveyViews';
import type { VoiceNote } from '@/types/photo.types';
import type { IncomingSpan, SpanPoint } from '@/types/span.types';
import { serviceApi } from './serviceApi';

export const {
  useGetSurveyFormViewQuery,
  useGetSurveyContextQuery,
  useGetVoiceNoteQuery,
  useListIncomingSpansQuery,
  useListSpanCandidatesQuery,
} = serviceApi.injectEndpoints({
  endpoints: (build) => ({
    getSurveyFormView: build.query<SurveyFormView | null, string>({
      query: (surveyId) => (services) => findSurveyFormView(services, surveyId),
      providesTags: ['photos', 'drafts', 'missions'],
    }),
    getSurveyContext: build.query<SurveyContext | null, string>({
      query: (surveyId) => (services) => findSavedSurveyContext(services.database, surveyId),
      providesTags: ['photos', 'missions'],
    }),
    getVoiceNote: build.query<VoiceNote | null, string>({
      query: (photoId) => (services) => findVoiceNote(services.database, photoId),
      providesTags: ['photos'],
    }),
    listIncomingSpans: build.query<IncomingSpan[], string>({
      query: (pointId) => (services) => {
        const point = findPoint(services.database, pointId);
        return point ? listIncomingSpans(services.database, point) : [];
      },
      providesTags: ['photos', 'missions'],
    }),
    listSpanCandidates: build.query<SpanPoint[], SpanPoint>({
      query: (origin) => (services) => listSpanCandidates(services.database, origin),
      providesTags: ['missions'],
    }),
  }),
});

import { findPoint } from '@/services/missions/pointQueries';
import { listIncomingSpans, listSpanCandidates } from '@/services/spans/spanQueries';
import { findSavedSurveyContext, type SurveyContext } from '@/services/surveys/surveyContext';
import type { IncomingSpan, SpanPoint } from '@/types/span.types';
import { serviceApi } from './serviceApi';

export const { useGetSurveyContextQuery, useListIncomingSpansQuery, useListSpanCandidatesQuery } =
  serviceApi.injectEndpoints({
    endpoints: (build) => ({
      getSurveyContext: build.query<SurveyContext | null, string>({
        query: (surveyId) => (services) => findSavedSurveyContext(services.database, surveyId),
        providesTags: ['photos', 'missions'],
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

import { readCaptureJob, type CaptureSelection } from '@/services/capture/captureTarget';
import { buildSeriesSteps, type SeriesStep } from '@/services/capture/seriesSteps';
import { listSeriesPhotos } from '@/services/drafts/draftQueries';
import { serviceApi } from './serviceApi';

export const { useListSeriesStepsQuery } = serviceApi.injectEndpoints({
  endpoints: (build) => ({
    listSeriesSteps: build.query<SeriesStep[], CaptureSelection>({
      query:
        (selection) =>
        ({ database }) =>
          buildSeriesSteps(
            readCaptureJob(database, selection).templateSnapshot?.photoSteps ?? [],
            listSeriesPhotos(database),
          ),
      providesTags: ['photos', 'templates'],
    }),
  }),
});

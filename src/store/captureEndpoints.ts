import type { CaptureSelection } from '@/services/capture/captureState';
import { readCaptureView, type CaptureView } from '@/services/capture/captureView';
import { isNotebookEmpty } from '@/services/capture/welcomeHint';
import { listNearbyPoints } from '@/services/missions/nearbyPoints';
import type { NearbyPoint } from '@/services/missions/pointProximity';
import type { MercatorPosition } from '@/types/geo.types';
import { serviceApi } from './serviceApi';

export const { useGetCaptureViewQuery, useListNearbyPointsQuery, useIsNotebookEmptyQuery } = serviceApi.injectEndpoints(
  {
    endpoints: (build) => ({
      getCaptureView: build.query<CaptureView, CaptureSelection>({
        query: (selection) => (services) => readCaptureView(services, selection),
        providesTags: ['photos', 'drafts', 'missions', 'templates'],
      }),
      listNearbyPoints: build.query<NearbyPoint[], MercatorPosition>({
        query: (center) => (services) => listNearbyPoints(services, center),
        providesTags: ['missions'],
      }),
      isNotebookEmpty: build.query<boolean, void>({
        query: () => isNotebookEmpty,
        providesTags: ['photos', 'missions', 'templates'],
      }),
    }),
  },
);

import type { TFunction } from 'i18next';
import type { MapCluster } from '@/types/mapCluster.types';
import { joinLabels } from '@/utils/photoLabels';

/** Returns a text such as "2 points · 5 photos", without the counts that are 0. */
export const describeCounts = (pointCount: number, photoCount: number, t: TFunction): string =>
  joinLabels([
    pointCount > 0 && t('common.pointCount', { count: pointCount }),
    photoCount > 0 && t('common.photoCount', { count: photoCount }),
  ]);

/** Returns a marker's accessibility label: its counts, then its point's status or its number of pending points. */
export const describeCluster = (
  { pointCount, photoCount, pendingPointCount, pointStatus }: MapCluster,
  t: TFunction,
): string =>
  joinLabels([
    describeCounts(pointCount, photoCount, t),
    pointCount === 1 && pointStatus && t(`missions.pointStatus.${pointStatus}`),
    pointCount > 1 && t('map.pendingPointCount', { pendingPointCount }),
  ]);

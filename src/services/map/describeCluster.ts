import type { TFunction } from 'i18next';
import type { MapCluster } from '@/types/mapCluster.types';
import { joinLabels } from '@/utils/photoLabels';

/** Returns a text such as "2 points · 5 photos", without the counts that are 0. */
export const describeCounts = (pointCount: number, photoCount: number, t: TFunction): string =>
  joinLabels([
    pointCount > 0 && t('common.pointCount', { count: pointCount }),
    photoCount > 0 && t('common.photoCount', { count: photoCount }),
  ]);

/** Returns a marker's accessibility label. */
export const describeCluster = (cluster: MapCluster, t: TFunction): string => {
  const { pointCount, photoCount, pendingPointCount, defectPointCount, pointStatus, pointName } = cluster;
  return joinLabels(
    pointCount === 1
      ? [
          pointName,
          describeCounts(0, photoCount, t),
          pointStatus && t(`missions.pointStatus.${pointStatus}`),
          defectPointCount > 0 && t('map.defect'),
        ]
      : [
          describeCounts(pointCount, photoCount, t),
          pointCount > 1 && t('map.pendingPointCount', { pendingPointCount }),
          defectPointCount > 0 && t('map.defectPointCount', { defectPointCount }),
        ],
  );
};

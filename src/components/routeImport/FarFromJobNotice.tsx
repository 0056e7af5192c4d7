import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentFix } from '@/hooks/position/usePosition';
import { formatTravelDistance } from '@/i18n/localizedFormats';
import { useAppSettings } from '@/store/storeHooks';
import type { Coordinates } from '@/types/geo.types';
import { computeGreatCircleDistance } from '@/utils/geodesy';
import { ImportNotice } from './ImportNotice';

/** Beyond a day's round trip. */
const FAR_DISTANCE_M = 200_000;

interface FarFromJobNoticeProps {
  points: Coordinates[];
}

/** Warns when even the nearest point is far away, which reveals swapped axes or a wrong system. It blocks nothing. */
export const FarFromJobNotice: FC<FarFromJobNoticeProps> = ({ points }) => {
  const { t } = useTranslation();
  const { units } = useAppSettings();
  const fix = useCurrentFix();
  const distanceM = fix ? Math.min(...points.map((point) => computeGreatCircleDistance(fix, point))) : 0;
  if (distanceM < FAR_DISTANCE_M) return null;
  return (
    <ImportNotice
      kind="warning"
      message={t('routeImport.farFromJob', { distance: formatTravelDistance(distanceM, units) })}
    />
  );
};

import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckboxTile } from '@/components/shared/CheckboxTile';
import { formatTravelDistance } from '@/i18n/localizedFormats';
import { useAppSettings } from '@/store/storeHooks';
import type { DistantPoint } from '@/types/routeImport.types';
import { truncateText } from '@/utils/text';
import { ImportNotice } from './ImportNotice';

const MAX_NAME_LIST_LENGTH = 60;

interface DistantPointsNoticeProps {
  distantPoints: DistantPoint[];
  areOmitted: boolean;
  onChange: (areOmitted: boolean) => void;
}

export const DistantPointsNotice: FC<DistantPointsNoticeProps> = ({ distantPoints, areOmitted, onChange }) => {
  const { t } = useTranslation();
  const { units } = useAppSettings();
  const count = distantPoints.length;
  if (count === 0) return null;

  const names = truncateText(distantPoints.map(({ name }) => name).join(', '), MAX_NAME_LIST_LENGTH);
  const distance = formatTravelDistance(Math.min(...distantPoints.map(({ distanceM }) => distanceM)), units);
  return (
    <ImportNotice kind="warning" message={t('routeImport.distantPoints', { count, names, distance })}>
      <CheckboxTile label={t('routeImport.omitDistantPoints', { count })} isChecked={areOmitted} onChange={onChange} />
    </ImportNotice>
  );
};

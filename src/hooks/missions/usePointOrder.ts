import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { sortByDistance } from '@/services/missions/pointProximity';
import type { ChecklistPoint } from '@/types/checklist.types';

export type PointOrder = 'route' | 'nearest';

interface PointOrdering {
  sortedPoints: ChecklistPoint[];
  order: PointOrder;
  setOrder: (order: PointOrder) => void;
}

/**
 * Sorts `points`, which are in route order. `nearest` reads the position when it is set and when the screen regains
 * focus, never at a new fix, so rows do not move during a touch.
 */
export const usePointOrder = (points: ChecklistPoint[], initialOrder: PointOrder): PointOrdering => {
  const { t } = useTranslation();
  const { readFix } = useServices().positionTracker;
  const { showToast } = useFeedback();
  const [origin, setOrigin] = useState(() => (initialOrder === 'nearest' ? readFix() : null));

  useFocusEffect(useCallback(() => setOrigin((previous) => previous && (readFix() ?? previous)), [readFix]));

  const setOrder = (order: PointOrder): void => {
    if (order === 'route') return setOrigin(null);
    const fix = readFix();
    if (fix) setOrigin(fix);
    else showToast({ message: t('position.noFixYet') });
  };

  const sortedPoints = useMemo(() => (origin ? sortByDistance(points, origin) : points), [points, origin]);
  return { sortedPoints, order: origin ? 'nearest' : 'route', setOrder };
};

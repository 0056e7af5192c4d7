import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionTiles } from '@/components/shared/OptionTiles';
import { selectLibraryCriteria, setGrouping } from '@/store/filtersSlice';
import { useAppDispatch, useAppSelector } from '@/store/storeHooks';
import type { Grouping } from '@/types/library.types';

const GROUPINGS: Grouping[] = ['day', 'point', 'mission', 'template'];

export const GroupingTiles: FC = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { grouping } = useAppSelector(selectLibraryCriteria);
  return (
    <OptionTiles
      isCompact
      label={t('library.groupBy')}
      options={GROUPINGS.map((value) => ({ value, label: t(`library.grouping.${value}`) }))}
      value={grouping}
      onChange={(value) => dispatch(setGrouping(value))}
    />
  );
};

import { useIsFocused, useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationCard } from '@/components/shared/NavigationCard';
import { useCountUnexportedQuery } from '@/store/exportEndpoints';
import type { UnexportedCounts } from '@/types/export.types';

export const ExportCard: FC = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: counts } = useCountUnexportedQuery(useIsFocused() ? undefined : skipToken);

  const describeCounts = ({ photoCount, pointCount }: UnexportedCounts): string =>
    photoCount === 0 && pointCount > 0
      ? t('exporting.unexportedPoints', { count: pointCount })
      : t('exporting.unexported', { count: photoCount });

  return (
    <NavigationCard
      icon="archive"
      label={t('exporting.title')}
      caption={counts && describeCounts(counts)}
      onPress={() => navigation.navigate('Export', { source: { kind: 'library' } })}
    />
  );
};

import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationCard } from '@/components/shared/NavigationCard';
import { useListTemplatesQuery } from '@/store/templateEndpoints';

export const TemplatesCard: FC = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: templates } = useListTemplatesQuery();
  const formatCount = (count: number): string =>
    count === 0 ? t('templates.emptyTitle') : t('templates.count', { count });
  return (
    <NavigationCard
      icon="assignment"
      label={t('templates.title')}
      caption={templates && formatCount(templates.length)}
      onPress={() => navigation.navigate('Templates')}
    />
  );
};

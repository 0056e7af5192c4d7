import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { TemplateList } from '@/components/templates/TemplateList';
import { TemplateListActions } from '@/components/templates/TemplateListActions';
import { useListTemplatesQuery } from '@/store/templateEndpoints';
import type { RootScreenProps } from '@/types/navigation.types';

export const TemplatesScreen: FC<RootScreenProps<'Templates'>> = ({ navigation }) => {
  const { t } = useTranslation();
  const query = useListTemplatesQuery();
  return (
    <Screen header={<ScreenHeader title={t('templates.title')} onBack={() => navigation.goBack()} />}>
      <QueryView query={query}>{(templates) => <TemplateList templates={templates} />}</QueryView>
      <TemplateListActions />
    </Screen>
  );
};

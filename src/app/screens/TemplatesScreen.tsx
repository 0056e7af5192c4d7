import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '@/components/shared/ActionBar';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { TemplateList } from '@/components/templates/TemplateList';
import { useImportTemplate } from '@/hooks/templates/useImportTemplate';
import { useListTemplatesQuery } from '@/store/templateEndpoints';
import type { RootScreenProps } from '@/types/navigation.types';

export const TemplatesScreen: FC<RootScreenProps<'Templates'>> = ({ navigation }) => {
  const { t } = useTranslation();
  const query = useListTemplatesQuery();
  const importTemplateFile = useImportTemplate();
  const openNewTemplate = (): void => navigation.navigate('TemplateEditor', { templateId: null });

  return (
    <Screen header={<ScreenHeader title={t('templates.title')} onBack={() => navigation.goBack()} />}>
      <QueryView query={query}>{(templates) => <TemplateList templates={templates} />}</QueryView>
      <ActionBar
        actions={[
          { icon: 'file-open', label: t('templates.file.import'), onPress: importTemplateFile },
          { icon: 'add', label: t('templates.create'), onPress: openNewTemplate },
        ]}
      />
    </Screen>
  );
};

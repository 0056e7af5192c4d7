import type { FC, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageView } from '@/components/shared/MessageView';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { TemplateForm } from '@/components/templates/editor/TemplateForm';
import { useListTemplatesQuery } from '@/store/templateEndpoints';
import type { RootScreenProps } from '@/types/navigation.types';
import type { Template } from '@/types/template.types';

export const TemplateEditorScreen: FC<RootScreenProps<'TemplateEditor'>> = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { templateId } = route.params;
  const query = useListTemplatesQuery();
  const title = t(templateId === null ? 'templates.create' : 'templates.edit');

  const renderForm = (templates: Template[]): ReactNode => {
    const template = templates.find(({ id }) => id === templateId) ?? null;
    if (templateId !== null && !template)
      return <MessageView icon="assignment" title={t('templates.editor.notFound')} />;
    const otherNames = templates.filter(({ id }) => id !== templateId).map(({ name }) => name);
    return <TemplateForm template={template} otherNames={otherNames} />;
  };

  return (
    <Screen tone="light" header={<ScreenHeader title={title} onBack={() => navigation.goBack()} />}>
      <QueryView query={query}>{renderForm}</QueryView>
    </Screen>
  );
};

import { skipToken } from '@reduxjs/toolkit/query';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageView } from '@/components/shared/MessageView';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { TemplateForm } from '@/components/templates/editor/TemplateForm';
import { useGetTemplateQuery } from '@/store/templateEndpoints';
import type { RootScreenProps } from '@/types/navigation.types';

export const TemplateEditorScreen: FC<RootScreenProps<'TemplateEditor'>> = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { templateId } = route.params;
  const query = useGetTemplateQuery(templateId ?? skipToken);
  const title = t(templateId === null ? 'templates.create' : 'templates.edit');

  return (
    <Screen tone="light" header={<ScreenHeader title={title} onBack={() => navigation.goBack()} />}>
      {templateId === null ? (
        <TemplateForm template={null} />
      ) : (
        <QueryView query={query}>
          {(template) =>
            template ? (
              <TemplateForm template={template} />
            ) : (
              <MessageView icon="assignment" title={t('templates.editor.notFound')} />
            )
          }
        </QueryView>
      )}
    </Screen>
  );
};

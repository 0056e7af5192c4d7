import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '@/components/shared/ActionBar';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { TemplateOptionList } from '@/components/templates/TemplateOptionList';
import { setTemplateId } from '@/store/captureSlice';
import { useAppDispatch } from '@/store/storeHooks';
import { useListTemplatesQuery } from '@/store/templateEndpoints';
import type { RootScreenProps } from '@/types/navigation.types';

export const TemplatePickerScreen: FC<RootScreenProps<'TemplatePicker'>> = ({ navigation }) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const query = useListTemplatesQuery();

  const handleSelect = (templateId: string | null): void => {
    dispatch(setTemplateId(templateId));
    navigation.goBack();
  };

  return (
    <Screen header={<ScreenHeader title={t('templates.choose')} onBack={() => navigation.goBack()} />}>
      <QueryView query={query}>
        {(templates) => <TemplateOptionList templates={templates} onSelect={handleSelect} />}
      </QueryView>
      <ActionBar
        actions={[{ icon: 'edit', label: t('templates.manage'), onPress: () => navigation.navigate('Templates') }]}
      />
    </Screen>
  );
};

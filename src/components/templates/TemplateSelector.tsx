import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderSelector } from '@/components/capture/HeaderSelector';
import { useAppSelector } from '@/store/storeHooks';
import { useGetCaptureTemplateNameQuery } from '@/store/templateEndpoints';

interface TemplateSelectorProps {
  isLocked: boolean;
}

export const TemplateSelector: FC<TemplateSelectorProps> = ({ isLocked }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const selection = useAppSelector((state) => state.capture.selection);
  const { data: templateName } = useGetCaptureTemplateNameQuery(selection);
  return (
    <HeaderSelector
      icon="assignment"
      label={t('templates.choose')}
      value={templateName ?? t('templates.none')}
      isLocked={isLocked}
      onPress={() => navigation.navigate('TemplatePicker')}
    />
  );
};

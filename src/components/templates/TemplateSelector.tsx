import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderSelector } from '@/components/capture/HeaderSelector';
import { useSelectedTemplate } from '@/hooks/templates/useSelectedTemplate';

interface TemplateSelectorProps {
  isLocked: boolean;
}

export const TemplateSelector: FC<TemplateSelectorProps> = ({ isLocked }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const template = useSelectedTemplate();
  return (
    <HeaderSelector
      icon="assignment"
      label={t('templates.choose')}
      value={template?.name ?? t('templates.none')}
      isLocked={isLocked}
      onPress={() => navigation.navigate('TemplatePicker')}
    />
  );
};

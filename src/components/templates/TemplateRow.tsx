import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NavigationCard } from '@/components/shared/NavigationCard';
import { OverflowMenu } from '@/components/shared/OverflowMenu';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { createTemplate, deleteTemplate } from '@/services/templates/editTemplates';
import { formatTemplateSummary } from '@/services/templates/formatTemplateSummary';
import { shareTemplate } from '@/services/templates/shareTemplate';
import type { MenuAction } from '@/types/feedback.types';
import type { Template } from '@/types/template.types';

interface TemplateRowProps {
  template: Template;
}

export const TemplateRow: FC<TemplateRowProps> = ({ template }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const { requestConfirmation } = useFeedback();
  const { id, name } = template;

  const confirmAndDelete = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t('templates.deleteTitle', { name }),
      message: t('templates.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteTemplate(services, id);
  };

  const actions: MenuAction[] = [
    { icon: 'share', label: t('common.share'), onPress: () => shareTemplate(services, template) },
    { icon: 'content-copy', label: t('templates.duplicate'), onPress: () => createTemplate(services, template) },
    { icon: 'delete-outline', label: t('common.delete'), isDestructive: true, onPress: confirmAndDelete },
  ];
  return (
    <View style={styles.row}>
      <NavigationCard
        icon="assignment"
        trailingIcon={null}
        label={name}
        caption={formatTemplateSummary(template)}
        style={styles.card}
        onPress={() => navigation.navigate('TemplateEditor', { templateId: id })}
      />
      <OverflowMenu title={name} label={t('templates.actionsFor', { name })} actions={actions} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  card: { flex: 1 },
});

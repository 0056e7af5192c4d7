import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/shared/IconButton';
import { NavigationCard } from '@/components/shared/NavigationCard';
import { useTemplateMenu } from '@/hooks/templates/useTemplateMenu';
import { formatTemplateSummary } from '@/services/templates/formatTemplateSummary';
import { spacing } from '@/theme/dimensions';
import type { Template } from '@/types/template.types';

interface TemplateRowProps {
  template: Template;
}

export const TemplateRow: FC<TemplateRowProps> = ({ template }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openMenu = useTemplateMenu(template);
  return (
    <View style={styles.row}>
      <NavigationCard
        icon="assignment"
        trailingIcon={null}
        label={template.name}
        caption={formatTemplateSummary(template)}
        style={styles.card}
        onPress={() => navigation.navigate('TemplateEditor', { templateId: template.id })}
      />
      <IconButton
        variant="outlined"
        icon="more-vert"
        label={t('templates.actionsFor', { name: template.name })}
        onPress={openMenu}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  card: { flex: 1 },
});

import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/shared/Button';
import { FooterBar } from '@/components/shared/FooterBar';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { useImportTemplateFile } from '@/hooks/templates/useImportTemplateFile';
import { spacing } from '@/theme/dimensions';

export const TemplateListActions: FC = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pickFile } = useServices();
  const { runAction } = useFeedback();
  const importTemplateFile = useImportTemplateFile();

  const pickAndImport = async (): Promise<void> => {
    const file = await pickFile();
    if (file) await importTemplateFile(file);
  };
  return (
    <FooterBar style={styles.row}>
      <Button
        variant="secondary"
        style={styles.import}
        label={t('templates.file.import')}
        onPress={() => runAction(pickAndImport)}
      />
      <Button
        icon="add"
        label={t('templates.create')}
        style={styles.create}
        onPress={() => navigation.navigate('TemplateEditor', { templateId: null })}
      />
    </FooterBar>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  import: { paddingHorizontal: spacing.lg },
  create: { flex: 1 },
});

import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/shared/Button';
import { FooterBar } from '@/components/shared/FooterBar';
import { useImportTemplate } from '@/hooks/templates/useImportTemplate';
import { spacing } from '@/theme/dimensions';

export const TemplateListActions: FC = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const importTemplateFile = useImportTemplate();
  return (
    <FooterBar style={styles.row}>
      <Button
        variant="secondary"
        style={styles.import}
        label={t('templates.file.import')}
        onPress={importTemplateFile}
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

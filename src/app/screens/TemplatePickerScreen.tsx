import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/shared/Button';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { TemplateOptionList } from '@/components/templates/TemplateOptionList';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useCaptureActions } from '@/hooks/capture/useCaptureActions';
import { useListTemplatesQuery } from '@/store/templateEndpoints';
import { spacing } from '@/theme/dimensions';
import type { RootScreenProps } from '@/types/navigation.types';

export const TemplatePickerScreen: FC<RootScreenProps<'TemplatePicker'>> = ({ navigation }) => {
  const { t } = useTranslation();
  const { runAction } = useFeedback();
  const { selectTemplate } = useCaptureActions();
  const query = useListTemplatesQuery();

  const handleSelect = (templateId: string | null): void =>
    runAction(() => {
      selectTemplate(templateId);
      navigation.goBack();
    });

  return (
    <Screen header={<ScreenHeader title={t('templates.choose')} onBack={() => navigation.goBack()} />}>
      <QueryView query={query}>
        {(templates) => <TemplateOptionList templates={templates} onSelect={handleSelect} />}
      </QueryView>
      <Button
        variant="secondary"
        icon="edit"
        label={t('templates.manage')}
        style={styles.manage}
        onPress={() => navigation.navigate('Templates')}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  manage: { marginHorizontal: spacing.lg, marginVertical: spacing.md },
});

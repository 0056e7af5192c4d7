import { useRef, type FC } from 'react';
import { Controller, FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { Button } from '@/components/shared/Button';
import { FormLayout } from '@/components/shared/FormLayout';
import { Section } from '@/components/shared/Section';
import { TextField } from '@/components/shared/TextField';
import { TemplateFieldList } from '@/components/templates/TemplateFieldList';
import type { SpanFormController } from '@/hooks/spans/useSpanForm';
import { MAX_LABEL_LENGTH } from '@/services/templates/templateRules';
import { useAppSettings } from '@/store/storeHooks';
import type { TemplateField } from '@/types/template.types';
import { SpanAzimuthInput } from './SpanAzimuthInput';
import { SpanValueField } from './SpanValueField';

interface SpanFormProps {
  controller: SpanFormController;
  fields: TemplateField[];
}

export const SpanForm: FC<SpanFormProps> = ({ controller: { form, entry, isNew, saveAndClose }, fields }) => {
  const { t } = useTranslation();
  const { units } = useAppSettings();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const isTargetListed = Boolean(entry?.target);
  const saveLabel = t(isNew ? 'spans.confirmAdd' : 'spans.confirmEdit');

  return (
    <FormProvider {...form}>
      <FormLayout
        scrollRef={scrollRef}
        actions={<Button icon="check" label={saveLabel} style={styles.save} onPress={saveAndClose} />}
      >
        {!isTargetListed && (
          <Controller
            control={form.control}
            name="targetLabel"
            render={({ field, fieldState: { error, invalid } }) => (
              <Section isRequired title={t('spans.targetLabel')} errorMessage={error && t('spans.errors.targetLabel')}>
                <TextField
                  ref={field.ref}
                  label={t('spans.targetLabel')}
                  placeholder={t('spans.targetPlaceholder')}
                  value={field.value}
                  hasError={invalid}
                  maxLength={MAX_LABEL_LENGTH}
                  enterKeyHint="done"
                  onChangeText={field.onChange}
                />
              </Section>
            )}
          />
        )}
        <SpanValueField name="distance" unit={units} isComputable={isTargetListed} />
        <SpanAzimuthInput isTargetListed={isTargetListed} />
        <TemplateFieldList fields={fields} onScrollRequest={(y) => scrollRef.current?.scrollTo({ y })} />
      </FormLayout>
    </FormProvider>
  );
};

const styles = StyleSheet.create({
  save: { flex: 1 },
});

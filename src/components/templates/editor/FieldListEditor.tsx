import type { FC } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/shared/Button';
import { Section } from '@/components/shared/Section';
import { createBlankField, type TemplateFormValues } from '@/services/templates/templateForm';
import { LIST_RULES } from '@/services/templates/templateRules';
import { spacing } from '@/theme/dimensions';
import { FieldCard } from './FieldCard';

export const FieldListEditor: FC = () => {
  const { t } = useTranslation();
  const { fields, append, remove, swap } = useFieldArray<TemplateFormValues, 'fields'>({ name: 'fields' });
  const { maxCount } = LIST_RULES.fields;

  return (
    <Section title={t('templates.editor.fields')} aside={`${fields.length} / ${maxCount}`}>
      <View style={styles.list}>
        {fields.map(({ id }, index) => (
          <FieldCard
            key={id}
            index={index}
            fieldCount={fields.length}
            onMove={(targetIndex) => swap(index, targetIndex)}
            onRemove={() => remove(index)}
          />
        ))}
        <Button
          variant="secondary"
          icon="add"
          label={t('templates.editor.addField')}
          disabled={fields.length >= maxCount}
          onPress={() => append(createBlankField(), { focusName: `fields.${fields.length}.label` })}
        />
      </View>
    </Section>
  );
};

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});

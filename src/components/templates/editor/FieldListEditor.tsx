import type { FC } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/shared/Button';
import { Section } from '@/components/shared/Section';
import { createBlankField, type FieldListName, type TemplateFormValues } from '@/services/templates/templateForm';
import { LIST_RULES } from '@/services/templates/templateRules';
import { spacing } from '@/theme/dimensions';
import { FieldCard } from './FieldCard';

interface FieldListEditorProps {
  listName: FieldListName;
}

export const FieldListEditor: FC<FieldListEditorProps> = ({ listName }) => {
  const { t } = useTranslation();
  const { fields, append, remove, swap } = useFieldArray<TemplateFormValues, FieldListName>({ name: listName });
  const { maxCount } = LIST_RULES[listName];

  return (
    <Section title={t(`templates.editor.${listName}.title`)} aside={`${fields.length} / ${maxCount}`}>
      <View style={styles.list}>
        {fields.map(({ id }, index) => (
          <FieldCard
            key={id}
            listName={listName}
            index={index}
            fieldCount={fields.length}
            onMove={(targetIndex) => swap(index, targetIndex)}
            onRemove={() => remove(index)}
          />
        ))}
        <Button
          variant="secondary"
          icon="add"
          label={t(`templates.editor.${listName}.add`)}
          disabled={fields.length >= maxCount}
          onPress={() => append(createBlankField(), { focusName: `${listName}.${fields.length}.label` })}
        />
      </View>
    </Section>
  );
};

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});

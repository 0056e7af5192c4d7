import type { FC } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { IconButton } from '@/components/shared/IconButton';
import { Section } from '@/components/shared/Section';
import type { FieldName, TemplateFormValues } from '@/services/templates/templateForm';
import { LIST_RULES } from '@/services/templates/templateRules';
import { spacing } from '@/theme/dimensions';
import { LabelInput } from './LabelInput';

interface LabelListEditorProps {
  name: 'photoSteps' | `${FieldName}.choices`;
  hint?: string;
}

/** Edits the photo steps, or the choices of a field. */
export const LabelListEditor: FC<LabelListEditorProps> = ({ name, hint }) => {
  const { t } = useTranslation();
  const { fields: items, append, remove, swap } = useFieldArray<TemplateFormValues, typeof name>({ name });
  const listType = name === 'photoSteps' ? 'photoSteps' : 'choices';
  const { minCount, maxCount } = LIST_RULES[listType];

  return (
    <Section title={t(`templates.editor.${listType}.title`)} aside={`${items.length} / ${maxCount}`}>
      <View style={styles.list}>
        {hint !== undefined && (
          <AppText variant="caption" color="caption">
            {hint}
          </AppText>
        )}
        {items.map(({ id }, index) => {
          const itemName = t(`templates.editor.${listType}.item`, { position: index + 1 });
          return (
            <View key={id} style={styles.row}>
              <View style={styles.input}>
                <LabelInput
                  name={`${name}.${index}.label`}
                  label={itemName}
                  placeholder={itemName}
                  accessory={
                    <IconButton
                      icon="delete-outline"
                      label={t('templates.editor.remove', { name: itemName })}
                      disabled={items.length <= minCount}
                      onPress={() => remove(index)}
                    />
                  }
                />
              </View>
              <IconButton
                icon="arrow-upward"
                label={t('templates.editor.moveUp', { name: itemName })}
                disabled={index === 0}
                onPress={() => swap(index, index - 1)}
              />
            </View>
          );
        })}
        <Button
          variant="secondary"
          icon="add"
          label={t(`templates.editor.${listType}.add`)}
          disabled={items.length >= maxCount}
          onPress={() => append({ label: '' })}
        />
      </View>
    </Section>
  );
};

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  input: { flex: 1, gap: spacing.xs },
});

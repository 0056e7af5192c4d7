import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIGNED_DECIMAL_KEYBOARD } from '@/components/shared/NumberField';
import { Section } from '@/components/shared/Section';
import type { FieldName } from '@/services/templates/templateForm';
import { MAX_UNIT_LENGTH } from '@/services/templates/templateRules';
import { spacing } from '@/theme/dimensions';
import { LabelInput } from './LabelInput';

const BOUND_NAMES = ['minimum', 'maximum'] as const;

interface NumberOptionsProps {
  name: FieldName;
}

export const NumberOptions: FC<NumberOptionsProps> = ({ name }) => {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t('templates.editor.unit')}>
        <LabelInput
          name={`${name}.unit`}
          label={t('templates.editor.unit')}
          placeholder={t('templates.editor.unitPlaceholder')}
          maxLength={MAX_UNIT_LENGTH}
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Section>
      <View style={styles.row}>
        {BOUND_NAMES.map((boundName) => (
          <View key={boundName} style={styles.cell}>
            <Section title={t(`templates.editor.${boundName}`)}>
              <LabelInput
                name={`${name}.${boundName}`}
                label={t(`templates.editor.${boundName}`)}
                keyboardType={SIGNED_DECIMAL_KEYBOARD}
              />
            </Section>
          </View>
        ))}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1 },
});

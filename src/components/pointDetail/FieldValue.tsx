import type { FC, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { useToneColors } from '@/contexts/ToneContext';
import { formatFieldValue } from '@/i18n/localizedFormats';
import { listDefects } from '@/services/templates/listDefects';
import { spacing } from '@/theme/dimensions';
import type { TemplateField, TemplateValue } from '@/types/template.types';

interface FieldValueProps {
  field: TemplateField;
  /** Undefined for a blank field. */
  value: TemplateValue | undefined;
}

/** A saved value with its unit, one answer a line. A defect has an icon as well as a colour. */
export const FieldValue: FC<FieldValueProps> = ({ field, value }) => {
  const { t } = useTranslation();
  const colors = useToneColors();
  if (value === undefined) {
    return (
      <AppText color="caption" style={styles.fill}>
        {t('templates.blankValue')}
      </AppText>
    );
  }

  const renderAnswer = (answer: string | number | boolean): ReactNode => {
    const text = formatFieldValue(field, answer);
    const isDefect = listDefects([field], { [field.id]: answer }).length > 0;
    return (
      <View key={text} style={styles.answer}>
        {isDefect && <Icon name="warning" size={18} color={colors.error} />}
        <AppText
          selectable
          variant="label"
          color={isDefect ? 'error' : 'text'}
          aria-label={isDefect ? t('point.defectValue', { value: text }) : undefined}
          style={styles.fill}
        >
          {text}
        </AppText>
      </View>
    );
  };

  return <View style={styles.fill}>{[value].flat().map(renderAnswer)}</View>;
};

const styles = StyleSheet.create({
  answer: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  fill: { flex: 1, minWidth: 0 },
});

import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { useToneColors } from '@/contexts/ToneContext';
import { formatTemplateValue } from '@/i18n/localizedFormats';
import { listDefects } from '@/services/templates/listDefects';
import { spacing } from '@/theme/dimensions';
import type { TemplateField, TemplateValue } from '@/types/template.types';

interface FieldValueProps {
  field: TemplateField;
  /** Undefined for a blank field. */
  value: TemplateValue | undefined;
}

/** A saved answer with its unit. A defect has an icon as well as a colour. */
export const FieldValue: FC<FieldValueProps> = ({ field, value }) => {
  const { t } = useTranslation();
  const colors = useToneColors();
  if (value === undefined) {
    return (
      <AppText color="caption" style={styles.text}>
        {t('templates.blankValue')}
      </AppText>
    );
  }

  const text = [formatTemplateValue(value), field.unit].filter(Boolean).join(' ');
  const isDefect = listDefects([field], { [field.id]: value }).length > 0;
  return (
    <View style={styles.value}>
      {isDefect && <Icon name="warning" size={18} color={colors.error} />}
      <AppText
        selectable
        variant="label"
        color={isDefect ? 'error' : 'text'}
        aria-label={isDefect ? t('point.defectValue', { value: text }) : undefined}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  value: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flex: 1, minWidth: 0 },
});

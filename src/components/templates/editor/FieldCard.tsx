import { useState, type FC } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { IconButton } from '@/components/shared/IconButton';
import { Touchable } from '@/components/shared/Touchable';
import type { FieldListName, FieldName, TemplateFormValues } from '@/services/templates/templateForm';
import { LIST_RULES } from '@/services/templates/templateRules';
import { spacing } from '@/theme/dimensions';
import { palette } from '@/theme/palette';
import { FieldSettings } from './FieldSettings';

interface FieldCardProps {
  listName: FieldListName;
  index: number;
  fieldCount: number;
  onMove: (targetIndex: number) => void;
  onRemove: () => void;
}

/** A field's summary and order buttons. It expands to its settings when it is new, pressed or invalid. */
export const FieldCard: FC<FieldCardProps> = ({ listName, index, fieldCount, onMove, onRemove }) => {
  const { t } = useTranslation();
  const { label, type, required } = useWatch<TemplateFormValues, FieldName>({ name: `${listName}.${index}` });
  const hasError = useFormState<TemplateFormValues>().errors[listName]?.[index] !== undefined;
  const [isExpanded, setIsExpanded] = useState(label === '');
  if (hasError && !isExpanded) setIsExpanded(true);

  const name = label.trim() || t(`templates.editor.${listName}.item`, { position: index + 1 });
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Touchable
          label={name}
          aria-expanded={isExpanded}
          style={styles.summary}
          onPress={() => setIsExpanded(!isExpanded)}
        >
          <Icon name={isExpanded ? 'expand-less' : 'expand-more'} />
          <View style={styles.texts}>
            <AppText variant="label" numberOfLines={2}>
              {name}
              {required && <AppText color="error">{'\u00a0*'}</AppText>}
            </AppText>
            <AppText variant="caption" color="caption">
              {t(`templates.fieldTypes.${type}`)}
            </AppText>
          </View>
        </Touchable>
        <IconButton
          icon="arrow-upward"
          label={t('templates.editor.moveUp', { name })}
          disabled={index === 0}
          onPress={() => onMove(index - 1)}
        />
        <IconButton
          icon="arrow-downward"
          label={t('templates.editor.moveDown', { name })}
          disabled={index === fieldCount - 1}
          onPress={() => onMove(index + 1)}
        />
      </View>
      {isExpanded && (
        <View style={styles.settings}>
          <FieldSettings listName={listName} index={index} hasError={hasError} />
          {fieldCount > LIST_RULES[listName].minCount && (
            <Button variant="danger" icon="delete" label={t('templates.editor.removeField')} onPress={onRemove} />
          )}
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, borderColor: palette.inputBorder },
  header: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
  texts: { flex: 1 },
  settings: { gap: spacing.md, padding: spacing.md, borderTopWidth: 1, borderColor: palette.divider },
});

import type { FC, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/shared/Button';
import { TileGrid } from '@/components/shared/TileGrid';
import { formatTemplateValue } from '@/i18n/localizedFormats';
import { toggleAnswer } from '@/services/templates/templateValues';
import { spacing } from '@/theme/dimensions';
import { palette } from '@/theme/palette';
import type { TemplateField, TemplateInput } from '@/types/template.types';

interface AnswerTilesProps {
  /** A choice or yes/no field. */
  field: TemplateField;
  value: TemplateInput;
  onChange: (value: TemplateInput) => void;
}

/** A selected defect is red and has a warning icon. */
export const AnswerTiles: FC<AnswerTilesProps> = ({ field, value, onChange }) => {
  const { t } = useTranslation();
  const { label, type, choices, allowsMultiple, defectAnswers = [] } = field;
  const answers: (string | boolean)[] = type === 'bool' ? [true, false] : choices;

  const renderTile = (answer: string | boolean): ReactElement => {
    const isSelected = [value].flat().includes(answer);
    const isDefect = isSelected && defectAnswers.includes(answer);
    const checkboxIcon = isSelected ? 'check-box' : 'check-box-outline-blank';
    const icon = allowsMultiple ? checkboxIcon : undefined;
    return (
      <Button
        key={String(answer)}
        role={allowsMultiple ? 'checkbox' : 'radio'}
        label={formatTemplateValue(answer)}
        aria-checked={isSelected}
        accessibilityHint={isDefect ? t('templates.input.defect') : undefined}
        icon={isDefect ? 'warning' : icon}
        variant={isSelected ? 'primary' : 'secondary'}
        style={[styles.tile, isDefect && styles.defect, !allowsMultiple && isDefect && styles.stacked]}
        onPress={() => onChange(toggleAnswer(field, value, answer))}
      />
    );
  };

  return (
    <TileGrid role={allowsMultiple ? 'group' : 'radiogroup'} label={label}>
      {answers.map(renderTile)}
    </TileGrid>
  );
};

const styles = StyleSheet.create({
  tile: { flexGrow: 1, paddingHorizontal: spacing.xs },
  defect: { backgroundColor: palette.error, borderColor: palette.error },
  // An icon beside the label would widen the tile, and could move it to another row under the user's finger.
  stacked: { flexDirection: 'column', gap: 0, paddingVertical: 0 },
});

import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/shared/Section';
import { SelectField } from '@/components/shared/SelectField';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { findFieldColumn } from '@/services/listedValues/columnPairing';
import { readListedCell } from '@/services/listedValues/listedValues';
import { updateMission } from '@/services/missions/editMission';
import type { ImportedColumn } from '@/services/missions/pointColumns';
import { getFieldKey } from '@/services/templates/fieldIdentity';
import { canBeDefect } from '@/services/templates/listDefects';
import type { Mission } from '@/types/mission.types';
import type { TemplateField } from '@/types/template.types';
import { truncateText } from '@/utils/text';

const MAX_SAMPLE_LENGTH = 40;

interface FieldColumnSettingProps {
  mission: Mission;
  field: TemplateField;
  columns: ImportedColumn[];
}

/** Chooses the imported column of one field. Each column shows a sample, and whether that fits the field. */
export const FieldColumnSetting: FC<FieldColumnSettingProps> = ({ mission, field, columns }) => {
  const { t } = useTranslation();
  const services = useServices();
  const { runAction } = useFeedback();
  const columnNames = columns.map(({ name }) => name);

  const describeSample = ({ name, sampleValue }: ImportedColumn): string => {
    const { text, value } = readListedCell(field, name, sampleValue.trim());
    const sample = truncateText(text, MAX_SAMPLE_LENGTH);
    return t(value === null ? 'listedValues.unusedSample' : 'listedValues.sample', { sample });
  };

  const pairColumn = (columnName: string | null): void =>
    updateMission(services, mission.id, {
      fieldColumns: { ...mission.fieldColumns, [getFieldKey(field)]: columnName },
    });

  return (
    <Section title={field.label} aside={canBeDefect(field) ? t('listedValues.neverPrefilled') : undefined}>
      <SelectField
        icon="view-column"
        label={t('listedValues.columnFor', { label: field.label })}
        options={[
          { value: null, name: t('listedValues.noColumn') },
          ...columns.map((column) => ({ value: column.name, name: column.name, caption: describeSample(column) })),
        ]}
        value={findFieldColumn(mission, field, columnNames)}
        onChange={(columnName) => runAction(() => pairColumn(columnName))}
      />
    </Section>
  );
};

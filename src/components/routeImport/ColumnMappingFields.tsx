import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '@/components/shared/SelectField';
import type { SelectOption } from '@/components/shared/SelectModal';
import { Section } from '@/components/shared/Section';
import type { ColumnMapping, RouteColumn, RouteLayout } from '@/types/routeImport.types';
import { joinLabels } from '@/utils/photoLabels';
import { collapseWhitespace, truncateText } from '@/utils/text';

const MAX_SAMPLE_LENGTH = 24;
const CSV_MAPPING_KEYS = ['latColumnIndex', 'lonColumnIndex', 'nameColumnIndex'] as const;
const FEATURE_MAPPING_KEYS = ['nameColumnIndex'] as const;

const formatSampleValues = ({ sampleValues }: RouteColumn): string =>
  joinLabels(sampleValues.map((value) => truncateText(collapseWhitespace(value), MAX_SAMPLE_LENGTH)));

interface ColumnMappingFieldsProps {
  layout: RouteLayout;
  onChange: (columnMapping: ColumnMapping) => void;
}

export const ColumnMappingFields: FC<ColumnMappingFieldsProps> = ({
  layout: { format, columns, columnMapping },
  onChange,
}) => {
  const { t } = useTranslation();
  const columnOptions: SelectOption<number | null>[] = columns.map((column, index) => ({
    value: index,
    name: column.header,
    caption: formatSampleValues(column) || t('routeImport.emptyColumn'),
  }));
  const nameOptions = [...columnOptions, { value: null, name: t('routeImport.numberedNames') }];

  return (format === 'csv' ? CSV_MAPPING_KEYS : FEATURE_MAPPING_KEYS).map((mappingKey) => (
    <Section key={mappingKey} title={t(`routeImport.columns.${mappingKey}`)}>
      <SelectField
        icon="view-column"
        label={t(`routeImport.columns.${mappingKey}`)}
        options={mappingKey === 'nameColumnIndex' ? nameOptions : columnOptions}
        value={columnMapping[mappingKey]}
        onChange={(columnIndex) => onChange({ ...columnMapping, [mappingKey]: columnIndex })}
      />
    </Section>
  ));
};

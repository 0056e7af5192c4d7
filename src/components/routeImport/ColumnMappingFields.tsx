import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/shared/Section';
import { SelectField } from '@/components/shared/SelectField';
import type { RouteChoices, RouteLayout } from '@/types/routeImport.types';
import { buildColumnOptions } from './columnOptions';

const COORDINATE_KEYS = ['latColumnIndex', 'lonColumnIndex'] as const;

interface ColumnMappingFieldsProps {
  layout: RouteLayout;
  /** False while the mapping is only a suggestion. */
  isConfirmed: boolean;
  onChange: (choices: RouteChoices) => void;
}

export const ColumnMappingFields: FC<ColumnMappingFieldsProps> = ({ layout, isConfirmed, onChange }) => {
  const { t } = useTranslation();
  const { nameColumnIndex, latColumnIndex, lonColumnIndex, areAxesSwapped } = layout.columnMapping;
  const options = buildColumnOptions(layout.columns, t);
  const coordinateColumns = areAxesSwapped
    ? { latColumnIndex: lonColumnIndex, lonColumnIndex: latColumnIndex }
    : { latColumnIndex, lonColumnIndex };

  const selectNameColumn = (columnIndex: number | null): void =>
    onChange({
      columnMapping: {
        ...layout.columnMapping,
        nameColumnIndex: columnIndex,
        areAxesSwapped: isConfirmed ? areAxesSwapped : undefined,
      },
    });

  const selectCoordinateColumns = (columns: typeof coordinateColumns): void => {
    // Choosing one column for both coordinates leaves their order open.
    const isPairColumn = columns.latColumnIndex === columns.lonColumnIndex;
    onChange({
      columnMapping: { nameColumnIndex, ...columns, areAxesSwapped: isPairColumn ? undefined : false },
      crs: null,
    });
  };

  return (
    <>
      {layout.isTable &&
        COORDINATE_KEYS.map((key) => (
          <Section key={key} title={t(`routeImport.columns.${key}`)}>
            <SelectField
              icon="view-column"
              label={t(`routeImport.columns.${key}`)}
              options={options}
              value={coordinateColumns[key]}
              onChange={(columnIndex) => selectCoordinateColumns({ ...coordinateColumns, [key]: columnIndex })}
            />
          </Section>
        ))}
      <Section title={t('routeImport.columns.nameColumnIndex')}>
        <SelectField<number | null>
          icon="view-column"
          label={t('routeImport.columns.nameColumnIndex')}
          options={[...options, { value: null, name: t('routeImport.numberedNames') }]}
          value={nameColumnIndex}
          onChange={selectNameColumn}
        />
      </Section>
    </>
  );
};

import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { buildColumnOptions } from '@/components/routeImport/columnOptions';
import { Section } from '@/components/shared/Section';
import { SelectField } from '@/components/shared/SelectField';
import type { RouteLayout } from '@/types/routeImport.types';

interface KeyColumnFieldProps {
  layout: RouteLayout;
  keyHeader: string | null;
  onChange: (keyHeader: string | null) => void;
}

/** Returns the headers other than those of the name and the coordinates. */
export const listKeyHeaders = ({ columns, columnMapping }: RouteLayout): string[] => {
  const { nameColumnIndex, latColumnIndex, lonColumnIndex } = columnMapping;
  const mappedIndexes = [nameColumnIndex, latColumnIndex, lonColumnIndex];
  return columns.filter((_, index) => !mappedIndexes.includes(index)).map(({ header }) => header);
};

export const KeyColumnField: FC<KeyColumnFieldProps> = ({ layout, keyHeader, onChange }) => {
  const { t } = useTranslation();
  const keyHeaders = listKeyHeaders(layout);
  const columnOptions = buildColumnOptions(layout.columns, t)
    .filter(({ name }) => keyHeaders.includes(name))
    .map((option) => ({ ...option, value: option.name }));
  return (
    <Section title={t('missionUpdate.keyColumn')}>
      <SelectField<string | null>
        icon="key"
        label={t('missionUpdate.keyColumn')}
        options={[{ value: null, name: t('missionUpdate.nameKey') }, ...columnOptions]}
        value={keyHeader}
        onChange={onChange}
      />
    </Section>
  );
};

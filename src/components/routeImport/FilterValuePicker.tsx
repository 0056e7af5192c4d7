import { useMemo, useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/shared/Button';
import { CardList } from '@/components/shared/CardList';
import { FooterBar } from '@/components/shared/FooterBar';
import { NoMatchView } from '@/components/shared/NoMatchView';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { SearchField } from '@/components/shared/SearchField';
import { countColumnValues } from '@/services/routeImport/mapping/countColumnValues';
import type { SourceLayer } from '@/services/routeImport/sourceLayer';
import { spacing } from '@/theme/dimensions';
import type { RowFilter } from '@/types/routeImport.types';
import { filterByName } from '@/utils/filterByName';
import { CheckboxCard } from './CheckboxCard';

interface FilterValuePickerProps {
  layer: SourceLayer;
  initialFilter: RowFilter;
  onApply: (rowFilter: RowFilter) => void;
  onBack: () => void;
}

export const FilterValuePicker: FC<FilterValuePickerProps> = ({ layer, initialFilter, onApply, onBack }) => {
  const { t } = useTranslation();
  const { columnIndex } = initialFilter;
  const [values, setValues] = useState(initialFilter.values);
  const [searchText, setSearchText] = useState('');
  const columnValues = useMemo(() => countColumnValues(layer, columnIndex), [layer, columnIndex]);
  const options = columnValues.map(({ value, rowCount }) => ({
    value,
    rowCount,
    name: value || t('routeImport.filter.blank'),
    isChecked: values.includes(value),
  }));
  const keptRowCount = options.reduce((total, { isChecked, rowCount }) => total + (isChecked ? rowCount : 0), 0);

  const toggleValue = (value: string, isChecked: boolean): void =>
    setValues((current) => (isChecked ? [...current, value] : current.filter((other) => other !== value)));

  return (
    <Screen
      header={
        <ScreenHeader
          title={layer.headers[columnIndex] ?? ''}
          subtitle={t('routeImport.filter.valueQuestion')}
          onBack={onBack}
        />
      }
    >
      <SearchField label={t('common.search')} value={searchText} style={styles.search} onChangeText={setSearchText} />
      <CardList
        key={searchText}
        items={filterByName(options, searchText)}
        getKey={({ value }) => `value:${value}`}
        emptyView={<NoMatchView />}
        renderCard={({ value, name, rowCount, isChecked }) => (
          <CheckboxCard
            label={name}
            caption={t('routeImport.filter.rowCount', { count: rowCount })}
            isChecked={isChecked}
            onChange={(isNowChecked) => toggleValue(value, isNowChecked)}
          />
        )}
      />
      <FooterBar style={styles.footer}>
        <Button
          label={t('routeImport.filter.keep', { count: keptRowCount })}
          disabled={keptRowCount === 0}
          onPress={() => onApply({ columnIndex, values })}
        />
      </FooterBar>
    </Screen>
  );
};

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginTop: spacing.lg },
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});

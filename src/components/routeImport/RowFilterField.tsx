import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '@/components/shared/CardList';
import { ModalView } from '@/components/shared/ModalView';
import { NavigationCard } from '@/components/shared/NavigationCard';
import { RadioCard } from '@/components/shared/RadioCard';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { Section } from '@/components/shared/Section';
import type { SourceLayer } from '@/services/routeImport/sourceLayer';
import type { RouteColumn, RowFilter } from '@/types/routeImport.types';
import { truncateText } from '@/utils/text';
import { buildColumnOptions } from './columnOptions';
import { FilterValuePicker } from './FilterValuePicker';

const MAX_SUMMARY_LENGTH = 60;

interface RowFilterFieldProps {
  layer: SourceLayer;
  columns: RouteColumn[];
  rowFilter: RowFilter | null;
  onChange: (rowFilter: RowFilter | null) => void;
}

/** Opens a choice of one column, and then of the values to keep in it. */
export const RowFilterField: FC<RowFilterFieldProps> = ({ layer, columns, rowFilter, onChange }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [columnIndex, setColumnIndex] = useState<number | null>(null);
  const keptValues = rowFilter?.values.map((value) => value || t('routeImport.filter.blank'));
  const summary = keptValues
    ? truncateText(keptValues.join(', '), MAX_SUMMARY_LENGTH)
    : t('routeImport.filter.allRows');

  const goBack = (): void => (columnIndex === null ? setIsOpen(false) : setColumnIndex(null));

  const applyFilter = (nextFilter: RowFilter | null): void => {
    setIsOpen(false);
    setColumnIndex(null);
    onChange(nextFilter);
  };

  return (
    <Section title={t('routeImport.filter.title')}>
      <NavigationCard
        icon="filter-list"
        label={summary}
        caption={rowFilter ? columns[rowFilter.columnIndex]?.header : t('routeImport.filter.hint')}
        trailingIcon="expand-more"
        aria-label={t('routeImport.filter.title')}
        aria-valuetext={summary}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ModalView onClose={goBack}>
          {columnIndex === null ? (
            <Screen header={<ScreenHeader title={t('routeImport.filter.columnQuestion')} onBack={goBack} />}>
              <CardList
                items={buildColumnOptions(columns, t)}
                getKey={({ name }) => name}
                header={
                  <RadioCard
                    label={t('routeImport.filter.allRows')}
                    isSelected={!rowFilter}
                    onPress={() => applyFilter(null)}
                  />
                }
                renderCard={({ value, name, caption }) => (
                  <NavigationCard
                    icon="view-column"
                    label={name}
                    caption={caption}
                    onPress={() => setColumnIndex(value)}
                  />
                )}
              />
            </Screen>
          ) : (
            <FilterValuePicker
              layer={layer}
              initialFilter={rowFilter?.columnIndex === columnIndex ? rowFilter : { columnIndex, values: [] }}
              onApply={applyFilter}
              onBack={goBack}
            />
          )}
        </ModalView>
      )}
    </Section>
  );
};

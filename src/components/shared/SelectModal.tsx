import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '@/theme/dimensions';
import { filterByName } from '@/utils/filterByName';
import { CardList } from './CardList';
import { ModalView } from './ModalView';
import { NoMatchView } from './NoMatchView';
import { RadioCard } from './RadioCard';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { SearchField } from './SearchField';

const MIN_SEARCHABLE_OPTION_COUNT = 12;

export interface SelectOption<Value> {
  value: Value;
  name: string;
  caption?: string;
}

interface SelectModalProps<Value> {
  title: string;
  options: SelectOption<Value>[];
  value: Value | null;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

export const SelectModal = <Value,>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: SelectModalProps<Value>): ReactNode => {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  return (
    <ModalView onClose={onClose}>
      <Screen header={<ScreenHeader title={title} onBack={onClose} />}>
        {options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
          <SearchField
            label={t('common.search')}
            value={searchText}
            style={styles.search}
            onChangeText={setSearchText}
          />
        )}
        {/* FlashList can throw when its data shrinks during typing, so each query has its own list. */}
        <CardList
          key={searchText}
          items={filterByName(options, searchText)}
          getKey={(option) => String(option.value)}
          emptyView={<NoMatchView />}
          renderCard={(option) => (
            <RadioCard
              label={option.name}
              caption={option.caption}
              isSelected={option.value === value}
              onPress={() => onSelect(option.value)}
            />
          )}
        />
      </Screen>
    </ModalView>
  );
};

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginTop: spacing.lg },
});

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageView } from './MessageView';
import { ModalView } from './ModalView';
import { NavigationCard } from './NavigationCard';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { filterByName } from '@/utils/filterByName';
import { CardList } from './CardList';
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
        <CardList
          items={filterByName(options, searchText)}
          getKey={(option) => String(option.value)}
          header={
            options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
              <SearchField label={t('common.search')} value={searchText} onChangeText={setSearchText} />
            )
          }
          emptyView={
            <MessageView icon="search-off" title={t('common.noMatchTitle')} message={t('common.noMatchMessage')} />
          }
          renderCard={(option) => (
            <NavigationCard
              role="radio"
              aria-checked={option.value === value}
              icon={option.value === value ? 'radio-button-checked' : 'radio-button-unchecked'}
              label={option.name}
              caption={option.caption}
              trailingIcon={null}
              onPress={() => onSelect(option.value)}
            />
          )}
        />
      </Screen>
    </ModalView>
  );
};

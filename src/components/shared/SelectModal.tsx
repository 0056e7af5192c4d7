import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { filterByName } from '@/utils/filterByName';
import { CardList } from './CardList';
import { MessageView } from './MessageView';
import { ModalView } from './ModalView';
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

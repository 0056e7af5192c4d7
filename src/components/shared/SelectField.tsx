import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/types/icon.types';
import { NavigationCard } from './NavigationCard';
import { SelectModal, type SelectOption } from './SelectModal';

interface SelectFieldProps<Value> {
  icon: IconName;
  /** The accessibility label, and the title of the list of options. */
  label: string;
  options: SelectOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A single choice among more options than fit in `OptionTiles`. */
export const SelectField = <Value,>({ icon, label, options, value, onChange }: SelectFieldProps<Value>): ReactNode => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  const valueText = selectedOption?.name ?? t('common.choose');

  const handleSelect = (selectedValue: Value): void => {
    setIsOpen(false);
    onChange(selectedValue);
  };

  return (
    <>
      <NavigationCard
        icon={icon}
        label={valueText}
        caption={selectedOption?.caption}
        trailingIcon="expand-more"
        aria-label={label}
        aria-valuetext={valueText}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SelectModal
          title={label}
          options={options}
          value={value}
          onSelect={handleSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

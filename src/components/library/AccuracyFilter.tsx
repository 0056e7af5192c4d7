import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckboxTile } from '@/components/shared/CheckboxTile';
import { Section } from '@/components/shared/Section';
import { TileGrid } from '@/components/shared/TileGrid';
import type { AccuracyClass } from '@/types/geo.types';

const ACCURACY_CLASSES: AccuracyClass[] = ['good', 'fair', 'poor', 'none'];

interface AccuracyFilterProps {
  selectedClasses: AccuracyClass[];
  onChange: (selectedClasses: AccuracyClass[]) => void;
}

export const AccuracyFilter: FC<AccuracyFilterProps> = ({ selectedClasses, onChange }) => {
  const { t } = useTranslation();

  const handleClassChange = (changedClass: AccuracyClass, isChecked: boolean): void =>
    onChange(isChecked ? [...selectedClasses, changedClass] : selectedClasses.filter((name) => name !== changedClass));

  return (
    <Section title={t('library.accuracy')}>
      <TileGrid role="group" label={t('library.accuracy')}>
        {ACCURACY_CLASSES.map((accuracyClass) => (
          <CheckboxTile
            key={accuracyClass}
            label={t(`position.accuracyClass.${accuracyClass}`)}
            isChecked={selectedClasses.includes(accuracyClass)}
            onChange={(isChecked) => handleClassChange(accuracyClass, isChecked)}
          />
        ))}
      </TileGrid>
    </Section>
  );
};

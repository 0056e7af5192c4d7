import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Section } from '@/components/shared/Section';
import { spacing } from '@/theme/dimensions';
import type { AccuracyClass } from '@/types/geo.types';
import { CheckboxTile } from '@/components/shared/CheckboxTile';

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
      <View style={styles.tiles}>
        {ACCURACY_CLASSES.map((accuracyClass) => (
          <CheckboxTile
            key={accuracyClass}
            label={t(`position.accuracyClass.${accuracyClass}`)}
            isChecked={selectedClasses.includes(accuracyClass)}
            style={styles.tile}
            onChange={(isChecked) => handleClassChange(accuracyClass, isChecked)}
          />
        ))}
      </View>
    </Section>
  );
};

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, flexBasis: '40%' },
});

import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DateRangeField } from '@/components/dates/DateRangeField';
import { Button } from '@/components/shared/Button';
import { FormLayout } from '@/components/shared/FormLayout';
import { ModalView } from '@/components/shared/ModalView';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { Section } from '@/components/shared/Section';
import { clearFilters, selectLibraryCriteria, updateFilters } from '@/store/filtersSlice';
import { useGetLibraryCountsQuery, useHasAnyDefectQuery } from '@/store/libraryEndpoints';
import { useAppDispatch, useAppSelector } from '@/store/storeHooks';
import type { LibraryFilters } from '@/types/library.types';
import { AccuracyFilter } from './AccuracyFilter';
import { CheckboxTile } from '@/components/shared/CheckboxTile';
import { NamedGroupFilter } from './NamedGroupFilter';

interface FilterModalProps {
  onClose: () => void;
}

/** Each change applies immediately, and the closing button shows the resulting count. */
export const FilterModal: FC<FilterModalProps> = ({ onClose }) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const criteria = useAppSelector(selectLibraryCriteria);
  const { data: counts } = useGetLibraryCountsQuery({ criteria });
  const { data: hasAnyDefect } = useHasAnyDefectQuery();
  const { filters } = criteria;

  const handleChange = (changes: Partial<LibraryFilters>): void => void dispatch(updateFilters(changes));

  const actions = (
    <>
      <Button
        label={t('library.clear')}
        variant="secondary"
        style={styles.clear}
        onPress={() => dispatch(clearFilters())}
      />
      <Button
        label={counts ? t('library.showResults', { count: counts.totalCount }) : t('common.close')}
        style={styles.submit}
        onPress={onClose}
      />
    </>
  );

  return (
    <ModalView onClose={onClose}>
      <Screen header={<ScreenHeader title={t('library.filters')} onBack={onClose} />}>
        <FormLayout actions={actions}>
          {(hasAnyDefect || filters.requiresDefect) && (
            <CheckboxTile
              label={t('library.hasDefect')}
              isChecked={filters.requiresDefect}
              onChange={(requiresDefect) => handleChange({ requiresDefect })}
            />
          )}
          <CheckboxTile
            label={t('library.hasVoice')}
            isChecked={filters.requiresVoiceNote}
            onChange={(requiresVoiceNote) => handleChange({ requiresVoiceNote })}
          />
          <Section title={t('dates.title')}>
            <DateRangeField range={filters.dateRange} onChange={(dateRange) => handleChange({ dateRange })} />
          </Section>
          <AccuracyFilter
            selectedClasses={filters.accuracyClasses}
            onChange={(accuracyClasses) => handleChange({ accuracyClasses })}
          />
          <NamedGroupFilter
            grouping="template"
            selectedKey={filters.templateId}
            onChange={(templateId) => handleChange({ templateId })}
          />
          <NamedGroupFilter
            grouping="mission"
            selectedKey={filters.missionId}
            onChange={(missionId) => handleChange({ missionId })}
          />
        </FormLayout>
      </Screen>
    </ModalView>
  );
};

const styles = StyleSheet.create({
  clear: { flex: 1 },
  submit: { flex: 2 },
});

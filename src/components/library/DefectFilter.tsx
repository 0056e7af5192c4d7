import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckboxTile } from '@/components/shared/CheckboxTile';
import { Section } from '@/components/shared/Section';
import { useHasAnyDefectQuery } from '@/store/libraryEndpoints';

interface DefectFilterProps {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

/** Appears once a survey has a defect. */
export const DefectFilter: FC<DefectFilterProps> = ({ isChecked, onChange }) => {
  const { t } = useTranslation();
  const { data: hasAnyDefect } = useHasAnyDefectQuery();
  if (!hasAnyDefect && !isChecked) return null;
  return (
    <Section title={t('missions.filter.defects')}>
      <CheckboxTile label={t('library.hasDefect')} isChecked={isChecked} onChange={onChange} />
    </Section>
  );
};

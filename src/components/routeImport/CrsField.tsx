import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '@/components/shared/SelectField';
import { Section } from '@/components/shared/Section';
import { PROJECTED_SYSTEMS } from '@/services/projection/projectedSystems';

const CRS_OPTIONS = PROJECTED_SYSTEMS.map(({ crs, displayName }) => ({ value: crs, name: `${displayName} (${crs})` }));

interface CrsFieldProps {
  crs: string | null;
  onChange: (crs: string) => void;
}

export const CrsField: FC<CrsFieldProps> = ({ crs, onChange }) => {
  const { t } = useTranslation();
  return (
    <Section title={t('routeImport.crs')}>
      <SelectField icon="public" label={t('routeImport.crs')} options={CRS_OPTIONS} value={crs} onChange={onChange} />
    </Section>
  );
};

import type { FC } from 'react';
import { Section } from '@/components/shared/Section';
import { SelectField } from '@/components/shared/SelectField';
import type { IconName } from '@/types/icon.types';

interface LimitFieldProps {
  icon: IconName;
  label: string;
  noLimitLabel: string;
  limits: number[];
  /** Null for no limit. */
  value: number | null;
  formatLimit: (limit: number) => string;
  onChange: (value: number | null) => void;
}

export const LimitField: FC<LimitFieldProps> = ({ noLimitLabel, limits, formatLimit, ...fieldProps }) => (
  <Section title={fieldProps.label}>
    <SelectField
      {...fieldProps}
      options={[
        { value: null, name: noLimitLabel },
        ...limits.map((limit) => ({ value: limit, name: formatLimit(limit) })),
      ]}
    />
  </Section>
);

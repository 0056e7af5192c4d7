import type { FC } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NumberField } from '@/components/shared/NumberField';
import { Section } from '@/components/shared/Section';
import { MAX_SPAN_LENGTH, type SpanFormValues } from '@/services/spans/spanForm';

interface SpanValueFieldProps {
  name: 'distance' | 'azimuth';
  unit: string;
  /** True if a blank value is computed from the positions of the two points. */
  isComputable: boolean;
}

/** A span's length or azimuth, marked as computed or measured. */
export const SpanValueField: FC<SpanValueFieldProps> = ({ name, unit, isComputable }) => {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState: { error, invalid },
  } = useController<SpanFormValues, typeof name>({ name });
  const source = t(value.isMeasured ? `spans.${name}.measured` : `spans.${name}.computed`);

  return (
    <Section
      title={t(`spans.${name}.label`)}
      aside={value.text === '' ? undefined : source}
      errorMessage={error && t(`spans.errors.${name}`, { maxLength: MAX_SPAN_LENGTH })}
    >
      <NumberField
        ref={ref}
        label={t(`spans.${name}.label`)}
        value={value.text}
        unit={unit}
        isSigned={false}
        hasError={invalid}
        placeholder={isComputable ? t(`spans.${name}.computed`) : undefined}
        onChangeText={(text) => onChange({ text, isMeasured: true })}
      />
    </Section>
  );
};

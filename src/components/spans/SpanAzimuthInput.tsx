import type { FC } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/AppText';
import { OptionTiles } from '@/components/shared/OptionTiles';
import type { SpanFormValues } from '@/services/spans/spanForm';
import type { Azimuth } from '@/types/geo.types';
import { CompassSightButton } from './CompassSightButton';
import { SpanValueField } from './SpanValueField';

const AZIMUTH_REFERENCES = ['true', 'magnetic'] as const;
const EDIT_OPTIONS = { shouldDirty: true, shouldValidate: true };

interface SpanAzimuthInputProps {
  isTargetListed: boolean;
}

/** A span's azimuth: computed, typed or read from the compass. A measured one has its north. */
export const SpanAzimuthInput: FC<SpanAzimuthInputProps> = ({ isTargetListed }) => {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<SpanFormValues>();
  const [azimuth, azimuthRef] = useWatch({ control, name: ['azimuth', 'azimuthRef'] });
  const isMeasured = azimuth.isMeasured && azimuth.text !== '';

  const handleSighting = (sighting: Azimuth): void => {
    setValue('azimuth', { text: String(Math.round(sighting.azimuthDeg) % 360), isMeasured: true }, EDIT_OPTIONS);
    setValue('azimuthRef', sighting.azimuthRef, EDIT_OPTIONS);
  };

  return (
    <>
      <SpanValueField name="azimuth" unit="°" isComputable={isTargetListed} />
      <CompassSightButton onSighting={handleSighting} />
      {isMeasured && (
        <OptionTiles
          label={t('spans.north.label')}
          options={AZIMUTH_REFERENCES.map((value) => ({ value, label: t(`spans.north.${value}`) }))}
          value={azimuthRef}
          onChange={(value) => setValue('azimuthRef', value, EDIT_OPTIONS)}
        />
      )}
      {isMeasured && azimuthRef === 'magnetic' && !isTargetListed && (
        <AppText variant="caption" color="caption">
          {t('spans.magneticHint')}
        </AppText>
      )}
    </>
  );
};

import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { RadioCard } from '@/components/shared/RadioCard';
import { Section } from '@/components/shared/Section';
import { SelectField } from '@/components/shared/SelectField';
import { useCurrentFix } from '@/hooks/position/usePosition';
import { formatTravelDistance } from '@/i18n/localizedFormats';
import { findProjectedSystem, PROJECTED_SYSTEMS } from '@/services/projection/projectedSystems';
import { useAppSettings } from '@/store/storeHooks';
import type { CoordinateReading, RouteChoices, RouteLayout } from '@/types/routeImport.types';
import { computeGreatCircleDistance } from '@/utils/geodesy';
import { formatCoordinates } from '@/utils/geoFormatting';

const CRS_OPTIONS = PROJECTED_SYSTEMS.map(({ crs, displayName }) => ({ value: crs, name: `${displayName} (${crs})` }));

interface ReadingFieldsProps {
  layout: RouteLayout;
  /** The chosen or suggested system. */
  crs: string | null;
  onChange: (choices: RouteChoices) => void;
}

/** Each plausible meaning of the coordinates with its distance from the user, and then every other system. */
export const ReadingFields: FC<ReadingFieldsProps> = ({
  layout: { readings, columnMapping, isCrsRequired },
  crs,
  onChange,
}) => {
  const { t } = useTranslation();
  const { coordFormat, units } = useAppSettings();
  const fix = useCurrentFix();

  const selectReading = (reading: Omit<CoordinateReading, 'center'>): void =>
    onChange({ crs: reading.crs, columnMapping: { ...columnMapping, areAxesSwapped: reading.areAxesSwapped } });

  const selectSystem = (chosenCrs: string): void =>
    selectReading(readings.find((reading) => reading.crs === chosenCrs) ?? { crs: chosenCrs, areAxesSwapped: false });

  const formatLabel = (reading: CoordinateReading): string => {
    const system = findProjectedSystem(reading.crs ?? '')?.displayName;
    if (!system) return t(reading.areAxesSwapped ? 'routeImport.readings.lonFirst' : 'routeImport.readings.latFirst');
    return reading.areAxesSwapped ? t('routeImport.readings.swappedSystem', { system }) : system;
  };

  const formatCaption = ({ center }: CoordinateReading): string =>
    fix
      ? t('routeImport.readings.distance', {
          distance: formatTravelDistance(computeGreatCircleDistance(fix, center), units),
        })
      : formatCoordinates(center, coordFormat);

  return (
    <>
      {readings.length > 0 && (
        <Section title={t('routeImport.readings.title')}>
          {readings.map((reading) => (
            <RadioCard
              key={formatLabel(reading)}
              label={formatLabel(reading)}
              caption={formatCaption(reading)}
              isSelected={reading.crs === crs && reading.areAxesSwapped === columnMapping.areAxesSwapped}
              onPress={() => selectReading(reading)}
            />
          ))}
        </Section>
      )}
      {isCrsRequired && (
        <Section title={t('routeImport.crs')}>
          <SelectField
            icon="public"
            label={t('routeImport.crs')}
            options={CRS_OPTIONS}
            value={crs}
            onChange={selectSystem}
          />
        </Section>
      )}
    </>
  );
};

import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationCard } from '@/components/shared/NavigationCard';
import { Section } from '@/components/shared/Section';
import { SelectField } from '@/components/shared/SelectField';
import type { LayerOption } from '@/types/routeImport.types';

interface LayerFieldProps {
  layerOptions: LayerOption[];
  /** Null until a layer is chosen. The layers are then all in view. */
  layerName: string | null;
  onChange: (layerName: string) => void;
}

export const LayerField: FC<LayerFieldProps> = ({ layerOptions, layerName, onChange }) => {
  const { t } = useTranslation();
  const options = layerOptions.map(({ name, pointCount }) => ({
    value: name,
    name,
    caption: pointCount > 0 ? t('common.pointCount', { count: pointCount }) : t('routeImport.noCoordinatesFound'),
  }));

  if (layerName === null) {
    return (
      <Section title={t('routeImport.layerQuestion')}>
        {options.map(({ name, caption }) => (
          <NavigationCard key={name} icon="layers" label={name} caption={caption} onPress={() => onChange(name)} />
        ))}
      </Section>
    );
  }
  return (
    <Section title={t('routeImport.layer')}>
      <SelectField
        icon="layers"
        label={t('routeImport.layer')}
        options={options}
        value={layerName}
        onChange={onChange}
      />
    </Section>
  );
};

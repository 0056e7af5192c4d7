import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/shared/Button';
import { CheckboxTile } from '@/components/shared/CheckboxTile';
import { DialogFrame } from '@/components/shared/DialogFrame';
import { ModalView } from '@/components/shared/ModalView';
import { OptionTiles } from '@/components/shared/OptionTiles';
import { Section } from '@/components/shared/Section';
import { MARKER_LAYERS, type BaseLayer, type LayerChoices } from '@/services/map/layerChoices';
import { spacing } from '@/theme/dimensions';
import type { MarkerLayer } from '@/types/mapCluster.types';

const BASE_LAYERS: BaseLayer[] = ['streets', 'satellite', 'grid'];

interface LayersDialogProps {
  choices: LayerChoices;
  onChange: (choices: LayerChoices) => void;
  onClose: () => void;
}

export const LayersDialog: FC<LayersDialogProps> = ({ choices, onChange, onClose }) => {
  const { t } = useTranslation();
  const { baseLayer, markerLayers } = choices;

  const toggleLayer = (layer: MarkerLayer): void => {
    const otherLayers = markerLayers.filter((other) => other !== layer);
    onChange({ baseLayer, markerLayers: markerLayers.includes(layer) ? otherLayers : [...otherLayers, layer] });
  };

  return (
    <ModalView onClose={onClose}>
      <DialogFrame title={t('map.layers')}>
        <Section title={t('map.baseLayerTitle')}>
          <OptionTiles
            label={t('map.baseLayerTitle')}
            options={BASE_LAYERS.map((value) => ({ value, label: t(`map.baseLayer.${value}`) }))}
            value={baseLayer}
            onChange={(value) => onChange({ baseLayer: value, markerLayers })}
          />
        </Section>
        <Section title={t('map.markerLayersTitle')}>
          {MARKER_LAYERS.map((layer) => (
            <CheckboxTile
              key={layer}
              label={t(`map.markerLayer.${layer}`)}
              isChecked={markerLayers.includes(layer)}
              style={styles.checkbox}
              onChange={() => toggleLayer(layer)}
            />
          ))}
        </Section>
        <Button label={t('common.close')} onPress={onClose} />
      </DialogFrame>
    </ModalView>
  );
};

const styles = StyleSheet.create({
  checkbox: { justifyContent: 'flex-start', paddingHorizontal: spacing.md },
});

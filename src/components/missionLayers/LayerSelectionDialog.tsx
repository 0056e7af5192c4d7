import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/shared/Button';
import { CheckboxTile } from '@/components/shared/CheckboxTile';
import { DialogFrame } from '@/components/shared/DialogFrame';
import { ModalView } from '@/components/shared/ModalView';
import type { NewMissionLayer } from '@/services/missionLayers/editMissionLayers';
import { spacing } from '@/theme/dimensions';

interface LayerSelectionDialogProps {
  layers: NewMissionLayer[];
  onConfirm: (layers: NewMissionLayer[]) => void;
  onClose: () => void;
}

export const LayerSelectionDialog: FC<LayerSelectionDialogProps> = ({ layers, onConfirm, onClose }) => {
  const { t } = useTranslation();
  const [checkedLayers, setCheckedLayers] = useState(layers);

  const handleChange = (changedLayer: NewMissionLayer, isChecked: boolean): void =>
    setCheckedLayers(layers.filter((layer) => (layer === changedLayer ? isChecked : checkedLayers.includes(layer))));

  return (
    <ModalView onClose={onClose}>
      <DialogFrame title={t('missionLayers.chooseTitle')}>
        {layers.map((layer, index) => (
          <CheckboxTile
            key={index}
            label={`${layer.name} (${layer.features.length})`}
            isChecked={checkedLayers.includes(layer)}
            style={styles.checkbox}
            onChange={(isChecked) => handleChange(layer, isChecked)}
          />
        ))}
        <Button label={t('missionLayers.addChosen')} disabled={checkedLayers.length === 0} onPress={() => onConfirm(checkedLayers)} />
        <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
      </DialogFrame>
    </ModalView>
  );
};

const styles = StyleSheet.create({
  checkbox: { justifyContent: 'flex-start', paddingHorizontal: spacing.md },
});

import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/shared/Button';
import { CheckboxTile } from '@/components/shared/CheckboxTile';
import { FooterBar } from '@/components/shared/FooterBar';
import { ModalView } from '@/components/shared/ModalView';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { ScrollContent } from '@/components/shared/ScrollContent';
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
      <Screen header={<ScreenHeader title={t('missionLayers.chooseTitle')} onBack={onClose} />}>
        <ScrollContent>
          {layers.map((layer, index) => (
            <CheckboxTile
              key={index}
              label={`${layer.name} (${layer.features.length})`}
              isChecked={checkedLayers.includes(layer)}
              style={styles.checkbox}
              onChange={(isChecked) => handleChange(layer, isChecked)}
            />
          ))}
        </ScrollContent>
        <FooterBar style={styles.footer}>
          <Button
            label={t('missionLayers.addChosen')}
            disabled={checkedLayers.length === 0}
            onPress={() => onConfirm(checkedLayers)}
          />
        </FooterBar>
      </Screen>
    </ModalView>
  );
};

const styles = StyleSheet.create({
  checkbox: { justifyContent: 'flex-start', paddingHorizontal: spacing.md },
  footer: { padding: spacing.md },
});

import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeCoverage } from '@/components/mapFiles/describeCoverage';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { ButtonRow, type RowButton } from '@/components/shared/ButtonRow';
import { CheckboxTile } from '@/components/shared/CheckboxTile';
import { FooterBar } from '@/components/shared/FooterBar';
import { ModalView } from '@/components/shared/ModalView';
import { OptionTiles } from '@/components/shared/OptionTiles';
import { RadioCard } from '@/components/shared/RadioCard';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { ScrollContent } from '@/components/shared/ScrollContent';
import { Section } from '@/components/shared/Section';
import type { UpdateLayerChoices } from '@/hooks/map/useLayerChoices';
import { useImportMapFile } from '@/hooks/mapFiles/useImportMapFile';
import { useMapFileSummaries } from '@/hooks/mapFiles/useMapFileSummaries';
import { formatByteSize } from '@/i18n/localizedFormats';
import { MARKER_LAYERS, type BaseLayer, type LayerChoices } from '@/services/map/layerChoices';
import { MAX_SPAN_COUNT } from '@/services/map/spanLayer';
import { useGetSpanLayerQuery, useListMissionLayersQuery } from '@/store/mapShapeEndpoints';
import { spacing } from '@/theme/dimensions';
import type { MarkerLayer } from '@/types/mapCluster.types';
import type { MapFile } from '@/types/mapFile.types';
import { joinLabels } from '@/utils/photoLabels';

const BUILT_IN_BASE_LAYERS = ['streets', 'satellite', 'grid'] as const;

interface LayersDialogProps {
  choices: LayerChoices;
  /** The mission whose layers can be edited from here. */
  missionId: string | undefined;
  onChange: UpdateLayerChoices;
  onMapFileSelect: (mapFile: MapFile) => void;
  onClose: () => void;
}

export const LayersDialog: FC<LayersDialogProps> = ({ choices, missionId, onChange, onMapFileSelect, onClose }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: summaries = [] } = useMapFileSummaries();
  const importMapFile = useImportMapFile(onMapFileSelect);
  const { baseLayer, mapFileId, markerLayers, hasLines } = choices;

  const { data: missionLayers = [] } = useListMissionLayersQuery(choices.missionId);
  const omittedLayerCount = missionLayers.filter(({ isDrawn }) => !isDrawn).length;
  const { data: spanLayer } = useGetSpanLayerQuery(hasLines ? choices.missionId : skipToken);

  const toggleLayer = (layer: MarkerLayer): void => {
    const otherLayers = markerLayers.filter((other) => other !== layer);
    onChange({ markerLayers: markerLayers.includes(layer) ? otherLayers : [...otherLayers, layer] });
  };

  const importButton: RowButton = {
    variant: 'secondary',
    icon: 'file-open',
    label: t('mapFiles.import'),
    onPress: importMapFile,
  };
  const manageButton: RowButton = {
    variant: 'secondary',
    icon: 'map',
    label: t('mapFiles.manage'),
    onPress: () => {
      onClose();
      navigation.navigate('MapFiles');
    },
  };

  return (
    <ModalView onClose={onClose}>
      <Screen header={<ScreenHeader title={t('map.layers')} onBack={onClose} />}>
        <ScrollContent>
          <Section title={t('map.baseLayerTitle')}>
            <OptionTiles<BaseLayer>
              label={t('map.baseLayerTitle')}
              options={BUILT_IN_BASE_LAYERS.map((value) => ({ value, label: t(`map.status.${value}`) }))}
              value={baseLayer}
              onChange={(value) => onChange({ baseLayer: value })}
            />
            {summaries.map((summary) => (
              <RadioCard
                key={summary.mapFile.id}
                label={summary.mapFile.name}
                caption={joinLabels([formatByteSize(summary.mapFile.sizeBytes), describeCoverage(summary, t)])}
                isSelected={baseLayer === 'file' && summary.mapFile.id === mapFileId}
                onPress={() => onMapFileSelect(summary.mapFile)}
              />
            ))}
            <ButtonRow buttons={summaries.length > 0 ? [importButton, manageButton] : [importButton]} />
          </Section>
          <Section title={t('map.markerLayersTitle')}>
            <View style={styles.checkboxes}>
              {MARKER_LAYERS.map((layer) => (
                <CheckboxTile
                  key={layer}
                  label={t(`map.markerLayer.${layer}`)}
                  isChecked={markerLayers.includes(layer)}
                  style={styles.checkbox}
                  onChange={() => toggleLayer(layer)}
                />
              ))}
              <CheckboxTile
                label={t('map.lines')}
                isChecked={hasLines}
                style={styles.checkbox}
                onChange={(isChecked) => onChange({ hasLines: isChecked })}
              />
            </View>
            {omittedLayerCount > 0 && (
              <AppText variant="caption" color="caption">
                {t('missionLayers.notDrawn', { count: omittedLayerCount })}
              </AppText>
            )}
            {spanLayer?.isTruncated && (
              <AppText variant="caption" color="caption">
                {t('map.spansTruncated', { maxSpanCount: MAX_SPAN_COUNT })}
              </AppText>
            )}
            {missionId !== undefined && (
              <Button
                variant="secondary"
                icon="polyline"
                label={t('missionLayers.manage')}
                onPress={() => {
                  onClose();
                  navigation.navigate('MissionLayers', { missionId });
                }}
              />
            )}
          </Section>
        </ScrollContent>
        <FooterBar style={styles.footer}>
          <Button label={t('common.close')} onPress={onClose} />
        </FooterBar>
      </Screen>
    </ModalView>
  );
};

const styles = StyleSheet.create({
  checkboxes: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  checkbox: { flexGrow: 1, flexBasis: '45%', justifyContent: 'flex-start', paddingHorizontal: spacing.md },
  footer: { padding: spacing.md },
});

import { skipToken } from '@reduxjs/toolkit/query';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { DetailRow } from '@/components/shared/DetailRow';
import { Icon } from '@/components/shared/Icon';
import { Touchable } from '@/components/shared/Touchable';
import type { ShapeReference } from '@/services/map/findPressTarget';
import { SPAN_LAYER_ID, type MapSpan } from '@/services/map/spanLayer';
import type { ShapeAttributes } from '@/services/missionLayers/missionLayerQueries';
import { useGetMapSpanQuery, useGetShapeAttributesQuery, useGetSpanLayerQuery } from '@/store/mapShapeEndpoints';
import { useAppSettings } from '@/store/storeHooks';
import { spacing } from '@/theme/dimensions';
import { formatAzimuth, formatLength } from '@/utils/geoFormatting';
import { FloatingCard } from './FloatingCard';

interface ShapeCardProps {
  shape: ShapeReference;
  /** Includes `shape`. */
  overlappingShapes: ShapeReference[];
  missionId: string | null;
  onShapeChange: (shape: ShapeReference) => void;
  onClose: () => void;
}

/** The attributes of a line, an area or a span. */
export const ShapeCard: FC<ShapeCardProps> = ({ shape, overlappingShapes, missionId, onShapeChange, onClose }) => {
  const { layer, featureIndex } = shape;
  const { t } = useTranslation();
  const { units } = useAppSettings();
  const isSpan = layer.id === SPAN_LAYER_ID;
  const { data: layerShape } = useGetShapeAttributesQuery(isSpan ? skipToken : { layerId: layer.id, featureIndex });
  const { data: spanLayer } = useGetSpanLayerQuery(isSpan ? missionId : skipToken);
  const { currentData: span } = useGetMapSpanQuery(spanLayer ? (spanLayer.spanIds[featureIndex] ?? '') : skipToken);

  const describeSpan = ({ originName, targetName, lengthM, azimuthDeg, azimuthRef }: MapSpan): ShapeAttributes => ({
    layerName: t('map.span', { originName, targetName }),
    attributes: {
      [t('map.spanLength')]: lengthM === null ? '' : formatLength(lengthM, units),
      [t('map.spanAzimuth')]: azimuthDeg === null || !azimuthRef ? '' : formatAzimuth({ azimuthDeg, azimuthRef }, t),
    },
  });

  const details = isSpan ? span && describeSpan(span) : layerShape;
  if (!details) return null;
  const entries = Object.entries(details.attributes);
  const shapeNumber = overlappingShapes.indexOf(shape) + 1;
  const shapeCount = overlappingShapes.length;
  const nextButton = shapeCount > 1 && (
    <Touchable
      label={t('map.nextShape', { shapeNumber, shapeCount })}
      style={styles.nextButton}
      onPress={() => onShapeChange(overlappingShapes[shapeNumber % shapeCount] ?? shape)}
    >
      <AppText variant="control" color="accent">{`${shapeNumber}/${shapeCount}`}</AppText>
      <Icon name="chevron-right" />
    </Touchable>
  );

  return (
    <FloatingCard header={{ title: details.layerName, accessory: nextButton, onClose }}>
      <ScrollView contentContainerStyle={styles.rows}>
        {entries.map(([label, value]) => (
          <DetailRow key={label} label={label} value={String(value)} />
        ))}
        {entries.length === 0 && (
          <AppText variant="caption" color="caption" style={styles.empty}>
            {t('missionLayers.noAttributes')}
          </AppText>
        )}
      </ScrollView>
    </FloatingCard>
  );
};

const styles = StyleSheet.create({
  rows: { paddingHorizontal: spacing.md },
  nextButton: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.sm },
  empty: { paddingVertical: spacing.md },
});

import { skipToken } from '@reduxjs/toolkit/query';
import isDeepEqual from 'fast-deep-equal';
import { useEffect, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { DetailRow } from '@/components/shared/DetailRow';
import type { ShapeReference } from '@/services/map/findPressTarget';
import { SPAN_LAYER_ID, type MapSpan } from '@/services/map/listMapSpans';
import type { ShapeAttributes } from '@/services/missionLayers/missionLayerQueries';
import { useGetShapeAttributesQuery, useListMapSpansQuery } from '@/store/mapShapeEndpoints';
import { useAppSettings } from '@/store/storeHooks';
import { spacing } from '@/theme/dimensions';
import { formatAzimuth, formatLength } from '@/utils/geoFormatting';
import { FloatingCard } from './FloatingCard';

interface ShapeCardProps {
  shape: ShapeReference;
  missionId: string | null;
  onClose: () => void;
}

/** The attributes of a line, an area or a span. It closes once that no longer exists. */
export const ShapeCard: FC<ShapeCardProps> = ({ shape: { layerId, featureIndex, geometry }, missionId, onClose }) => {
  const { t } = useTranslation();
  const { units } = useAppSettings();
  const isSpan = layerId === SPAN_LAYER_ID;
  const { data: layerShape } = useGetShapeAttributesQuery(isSpan ? skipToken : { layerId, featureIndex });
  const { data: spans } = useListMapSpansQuery(isSpan ? missionId : skipToken);

  const describeSpan = ({ originName, targetName, lengthM, azimuthDeg, azimuthRef }: MapSpan): ShapeAttributes => ({
    layerName: t('map.span', { originName, targetName }),
    attributes: {
      [t('map.spanLength')]: lengthM === null ? '' : formatLength(lengthM, units),
      [t('map.spanAzimuth')]: azimuthDeg === null || !azimuthRef ? '' : formatAzimuth({ azimuthDeg, azimuthRef }, t),
    },
  });

  // A new survey shifts the indexes of the spans.
  const span = spans && (spans.find((candidate) => isDeepEqual(candidate.geometry, geometry)) ?? null);
  const details = isSpan ? span && describeSpan(span) : layerShape;
  const isDeleted = details === null;

  useEffect(() => {
    if (isDeleted) onClose();
  }, [isDeleted, onClose]);

  if (!details) return null;
  const entries = Object.entries(details.attributes);
  return (
    <FloatingCard header={{ title: details.layerName, onClose }}>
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
  empty: { paddingVertical: spacing.md },
});

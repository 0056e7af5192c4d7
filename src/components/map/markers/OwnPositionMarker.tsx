import type { ComponentType, FC } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentFix } from '@/hooks/position/usePosition';
import { palette } from '@/theme/palette';
import type { MarkerProps } from '@/types/mapView.types';
import { projectToMercator } from '@/utils/mercator';
import { MarkerDisc } from './MarkerDisc';

/** Translucent orange. It stays visible around a marker that covers the dot. */
const HALO_COLOR = `${palette.orange}40`;

interface OwnPositionMarkerProps {
  Marker: ComponentType<MarkerProps>;
}

export const OwnPositionMarker: FC<OwnPositionMarkerProps> = ({ Marker }) => {
  const { t } = useTranslation();
  const fix = useCurrentFix();
  if (!fix) return null;
  return (
    <Marker
      {...projectToMercator(fix)}
      label={t('map.ownPosition')}
      view={<MarkerDisc diameter={22} color={palette.orange} haloColor={HALO_COLOR} />}
    />
  );
};

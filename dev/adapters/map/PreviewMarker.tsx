import { Marker } from 'maplibre-gl';
import { useEffect, useState, type FC } from 'react';
import { createPortal } from 'react-dom';
import { useRequiredContext } from '@/contexts/useRequiredContext';
import type { MarkerProps } from '@/types/mapView.types';
import { toLngLat } from '@/utils/mapLibreCamera';
import { PreviewMapContext } from './PreviewMapContext';

const createMarker = (): Marker => {
  const element = Object.assign(document.createElement('div'), { role: 'presentation', ariaLabel: '' });
  return new Marker({ element }).setLngLat([0, 0]);
};

export const PreviewMarker: FC<MarkerProps> = (props) => {
  const { mercatorX, mercatorY, label, view, zIndex, rotationDeg, isSelected, onPress } = props;
  const { map } = useRequiredContext(PreviewMapContext, 'PreviewMapContext');
  const [marker] = useState(createMarker);

  useEffect(() => {
    marker.setLngLat(toLngLat({ mercatorX, mercatorY })).setRotation(rotationDeg);
    marker.getElement().style.setProperty('z-index', String(zIndex));
  }, [marker, mercatorX, mercatorY, rotationDeg, zIndex]);

  useEffect(() => {
    marker.addTo(map);
    return () => void marker.remove();
  }, [marker, map]);

  return createPortal(
    <div
      role={onPress ? 'button' : 'img'}
      aria-label={label}
      aria-hidden={label === undefined}
      aria-selected={isSelected}
      onClick={() => onPress?.()}
    >
      {view}
    </div>,
    marker.getElement(),
  );
};

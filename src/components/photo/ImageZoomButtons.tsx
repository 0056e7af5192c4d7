import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/shared/IconButton';

const SCALE_FACTOR = 2;

interface ImageZoomButtonsProps {
  onZoom: (factor: number) => void;
}

/** The alternative to a pinch. They belong in the header, where they cover no part of the image. */
export const ImageZoomButtons: FC<ImageZoomButtonsProps> = ({ onZoom }) => {
  const { t } = useTranslation();
  return (
    <>
      <IconButton isRepeatable icon="zoom-out" label={t('common.zoomOut')} onPress={() => onZoom(1 / SCALE_FACTOR)} />
      <IconButton isRepeatable icon="zoom-in" label={t('common.zoomIn')} onPress={() => onZoom(SCALE_FACTOR)} />
    </>
  );
};

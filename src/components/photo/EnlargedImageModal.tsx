import type { ComponentProps, FC } from 'react';
import { useTranslation } from 'react-i18next';
import { ModalView } from '@/components/shared/ModalView';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { useImageZoom } from '@/hooks/photo/useImageZoom';
import { ImageZoomButtons } from './ImageZoomButtons';
import { ZoomableImage } from './ZoomableImage';

interface EnlargedImageModalProps extends Pick<ComponentProps<typeof ZoomableImage>, 'path' | 'renderOverlay'> {
  pointName: string | null;
  onClose: () => void;
}

export const EnlargedImageModal: FC<EnlargedImageModalProps> = ({ pointName, onClose, ...imageProps }) => {
  const { t } = useTranslation();
  const zoom = useImageZoom(1);
  return (
    <ModalView onClose={onClose}>
      <Screen
        header={
          <ScreenHeader title={pointName ?? t('photo.title')} onBack={onClose}>
            <ImageZoomButtons onZoom={zoom.scaleAboutCenter} />
          </ScreenHeader>
        }
      >
        <ZoomableImage {...imageProps} zoom={zoom} />
      </Screen>
    </ModalView>
  );
};

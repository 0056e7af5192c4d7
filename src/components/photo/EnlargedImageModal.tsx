import type { ComponentProps, FC } from 'react';
import { useTranslation } from 'react-i18next';
import { ModalView } from '@/components/shared/ModalView';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { FittedImage } from './FittedImage';
import { ZoomableView } from './ZoomableView';

interface EnlargedImageModalProps extends Pick<ComponentProps<typeof FittedImage>, 'path' | 'renderOverlay'> {
  pointName: string | null;
  onClose: () => void;
}

export const EnlargedImageModal: FC<EnlargedImageModalProps> = ({ pointName, onClose, ...imageProps }) => {
  const { t } = useTranslation();
  return (
    <ModalView onClose={onClose}>
      <Screen header={<ScreenHeader title={pointName ?? t('photo.title')} onBack={onClose} />}>
        <ZoomableView>
          <FittedImage isFullResolution {...imageProps} />
        </ZoomableView>
      </Screen>
    </ModalView>
  );
};

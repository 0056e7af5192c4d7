import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/shared/Banner';
import type { Photo } from '@/types/photo.types';

interface OriginalStateBannerProps {
  photo: Photo;
}

/** Says that a photo's original is damaged or on a drive, and what the user has instead. */
export const OriginalStateBanner: FC<OriginalStateBannerProps> = ({ photo }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (photo.originalState === 'present') return null;

  const action = { label: t('restore.confirm'), onPress: () => navigation.navigate('Backup') };
  if (photo.originalState === 'freed') {
    return <Banner icon="usb" message={t('photoFiles.freed', { location: photo.backupLocation })} action={action} />;
  }
  const stampedKey = photo.renderedRevision === photo.stampRevision ? 'damaged' : 'damagedAndOutdated';
  return (
    <Banner
      icon="broken-image"
      message={t(`photoFiles.${photo.stampedPath ? stampedKey : 'damagedAndUnstamped'}`)}
      action={action}
    />
  );
};

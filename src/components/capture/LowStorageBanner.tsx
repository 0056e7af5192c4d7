import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/shared/Banner';
import { useLowStorage } from '@/hooks/capture/useLowStorage';
import { formatByteSize } from '@/i18n/localizedFormats';

export const LowStorageBanner: FC = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const freeBytes = useLowStorage();
  return freeBytes === null ? null : (
    <Banner
      icon="sd-card-alert"
      message={t('capture.lowStorage', { freeSize: formatByteSize(freeBytes) })}
      action={{ label: t('storage.freeUpShort'), onPress: () => navigation.navigate('Storage') }}
    />
  );
};

import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/shared/IconButton';

interface TorchButtonProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export const TorchButton: FC<TorchButtonProps> = ({ isOn, onChange }) => {
  const { t } = useTranslation();
  return (
    <IconButton
      variant="overlay"
      icon="flashlight-on"
      label={t('capture.torch')}
      isOn={isOn}
      onPress={() => onChange(!isOn)}
    />
  );
};

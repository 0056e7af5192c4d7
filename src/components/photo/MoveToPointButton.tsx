import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';

interface MoveToPointButtonProps {
  photoId: string;
}

export const MoveToPointButton: FC<MoveToPointButtonProps> = ({ photoId }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="secondary"
      icon="flag"
      label={t('photo.moveToPoint')}
      onPress={() => navigation.navigate('PointPicker', { photoIds: [photoId] })}
    />
  );
};

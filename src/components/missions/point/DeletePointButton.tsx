import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { deletePoint } from '@/services/missions/editPoints';
import type { PointSummary } from '@/types/mission.types';

interface DeletePointButtonProps {
  point: PointSummary;
}

export const DeletePointButton: FC<DeletePointButtonProps> = ({ point }) => {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useNavigation();
  const { runAction, requestConfirmation } = useFeedback();

  const confirmAndDelete = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t('missions.deleteTitle', { name: point.name }),
      message: t('missions.deletePointMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deletePoint(services, point.id);
    navigation.goBack();
  };

  return (
    <Button
      variant="danger"
      icon="delete"
      label={t('missions.deletePoint')}
      onPress={() => runAction(confirmAndDelete)}
    />
  );
};

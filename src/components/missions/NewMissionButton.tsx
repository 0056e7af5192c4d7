import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';

export const NewMissionButton: FC = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return <Button icon="add" label={t('routeImport.title')} onPress={() => navigation.navigate('NewMission')} />;
};

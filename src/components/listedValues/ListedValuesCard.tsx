import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationCard } from '@/components/shared/NavigationCard';
import { usePairingInputs } from '@/hooks/listedValues/usePairingInputs';
import { findFieldColumn } from '@/services/listedValues/columnPairing';
import type { Mission } from '@/types/mission.types';

interface ListedValuesCardProps {
  mission: Mission;
}

/** Absent unless the mission has a template and imported columns. */
export const ListedValuesCard: FC<ListedValuesCardProps> = ({ mission }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fields, columns } = usePairingInputs(mission);
  if (fields.length === 0 || columns.length === 0) return null;

  const columnNames = columns.map(({ name }) => name);
  const pairedFields = fields.filter((field) => findFieldColumn(mission, field, columnNames) !== null);
  return (
    <NavigationCard
      icon="view-column"
      label={t('listedValues.title')}
      caption={pairedFields.map(({ label }) => label).join(', ') || t('listedValues.nonePaired')}
      onPress={() => navigation.navigate('ListedValues', { missionId: mission.id })}
    />
  );
};

import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/AppText';
import { ScrollContent } from '@/components/shared/ScrollContent';
import { usePairingInputs } from '@/hooks/listedValues/usePairingInputs';
import type { Mission } from '@/types/mission.types';
import { FieldColumnSetting } from './FieldColumnSetting';

interface FieldColumnListProps {
  mission: Mission;
}

export const FieldColumnList: FC<FieldColumnListProps> = ({ mission }) => {
  const { t } = useTranslation();
  const { fields, columns } = usePairingInputs(mission);
  return (
    <ScrollContent>
      <AppText color="caption">{t('listedValues.hint')}</AppText>
      {fields.map((field) => (
        <FieldColumnSetting key={field.id} mission={mission} field={field} columns={columns} />
      ))}
    </ScrollContent>
  );
};

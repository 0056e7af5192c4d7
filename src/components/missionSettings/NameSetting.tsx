import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { NameDialog } from '@/components/missions/NameDialog';
import { NavigationCard } from '@/components/shared/NavigationCard';
import { Section } from '@/components/shared/Section';
import { useServices } from '@/contexts/ServicesContext';
import { renameMission } from '@/services/missions/editMission';
import type { Mission } from '@/types/mission.types';

interface NameSettingProps {
  mission: Mission;
}

export const NameSetting: FC<NameSettingProps> = ({ mission }) => {
  const { t } = useTranslation();
  const services = useServices();
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <Section title={t('missions.settings.name')}>
      <NavigationCard
        icon="flag"
        label={mission.name}
        caption={mission.sourceFile || t('missions.withoutFile')}
        trailingIcon="edit"
        aria-label={t('missions.rename')}
        aria-valuetext={mission.name}
        onPress={() => setIsRenaming(true)}
      />
      {isRenaming && (
        <NameDialog
          title={t('missions.rename')}
          fieldLabel={t('missions.missionName')}
          initialName={mission.name}
          caption={t('missions.renameMessage')}
          submitLabel={t('common.save')}
          onSubmit={(name) => renameMission(services, mission.id, name)}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </Section>
  );
};
